/** The fields that are masked, and kept exactly as typed. */
export const SECRET_FIELDS = [
  { name: "username", label: "Username" },
  { name: "secret", label: "Password" },
  { name: "pinCode", label: "PIN" },
  { name: "securityCode", label: "Security code" },
] as const;
