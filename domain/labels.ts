import type { Category, DocumentSummary, HealthType, MemberKind } from "./records";

// The words that screens, the emergency sheet, file names and the export share.

export const CATEGORY_LABELS: Record<Category, string> = {
  id: "ID",
  licence: "Licence",
  insurance: "Insurance",
  membership: "Membership",
  payment_card: "Payment card",
  medical: "Medical",
  other: "Other",
};

export const HEALTH_HEADINGS: Record<HealthType, string> = {
  allergy: "Allergies",
  condition: "Conditions",
  medication: "Medications",
};

/** Never "None": an empty list is not a promise that there are no allergies. */
export const NONE_RECORDED = "None recorded";

export const CARE_LABELS: Record<MemberKind, { physician: string; lastPhysical: string }> = {
  person: { physician: "Physician", lastPhysical: "Last physical" },
  pet: { physician: "Vet", lastPhysical: "Last check-up" },
};

export const BLOOD_TYPES = ["O+", "O-", "A+", "A-", "B+", "B-", "AB+", "AB-"] as const;

/** "O positive": a small plus or minus is easy to misread in a hurry. */
export function spellBloodType(bloodType: string): string {
  return bloodType.replace(/\s*\+$/, " positive").replace(/\s*[-−–]$/, " negative");
}

export function firstName(name: string): string {
  return name.split(" ")[0] ?? name;
}

export const SIDE_LABELS = ["Front", "Back"] as const;

export function describeSides({ mime, fileKeys }: Pick<DocumentSummary, "mime" | "fileKeys">): string {
  if (fileKeys.length === 0) return "No picture";
  if (mime === "application/pdf") return "PDF";
  return fileKeys.length === 1 ? "Front only" : "Front and back";
}
