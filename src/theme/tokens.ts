export const colors = {
  ink: "#1F2230",
  muted: "#4F5366",
  hairline: "rgba(31,34,48,0.1)",
  well: "rgba(31,34,48,0.07)",
  scrim: "rgba(31,34,48,0.45)",
  action: "#2A2D3C",
  alert: "#C4301F",
  white: "#FFFFFF",
  onAlertWell: "rgba(255,255,255,0.18)",
  ground: "#F8F5F1",
  card: "rgba(255,255,255,0.58)",
  rim: "rgba(255,255,255,0.85)",
  dock: "rgba(255,255,255,0.94)",
  field: "rgba(255,255,255,0.9)",
  fieldBorder: "#8A8D9C",
  placeholder: "#6C7082",
  badge: "#D3D6F2",
  markHouse: "#F8DEC0",
  markSpark: "#FF7A5C",
} as const;

/** Text on its fill. Red means only alert, allergy or destruction. */
export const tones = {
  neutral: { text: colors.muted, fill: colors.well },
  bad: { text: "#A3230F", fill: "#FCE4DF" },
  warning: { text: "#7D4A00", fill: "#FCEBC8" },
  good: { text: "#1B6644", fill: "#DCF0E4" },
} as const;

export type Tone = keyof typeof tones;

export const wash = {
  top: colors.ground,
  bottom: "#EAEFF4",
  fields: ["#F8DEC0", "#F3CFCB", "#D3D6F2", "#C2DCEB", "#C9E2D4"],
  fieldOpacity: 0.75,
} as const;

export const initialFills = ["#F6D2A8", "#F1C2BC", "#C8CCF2", "#B4D6EA", "#BADDC9"] as const;

export const shadows = {
  card: "0 8px 20px -6px rgba(52,50,84,0.16)",
  raised: "0 2px 6px rgba(52,50,84,0.16)",
  alert: "0 10px 22px -8px rgba(196,48,31,0.55)",
} as const;

export const radius = { card: 26, field: 16, well: 14, thumbnail: 8, pill: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const sizes = {
  target: 44,
  button: 52,
  form: 560,
  page: 1180,
  sidebar: 248,
  tight: 360,
  /** From this window width, a sidebar replaces the dock. */
  wide: 900,
} as const;

export const fonts = {
  regular: "GolosText-Regular",
  medium: "GolosText-Medium",
  semibold: "GolosText-SemiBold",
  bold: "GolosText-Bold",
} as const;

export const type = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 35, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  medium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  kicker: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: "uppercase",
  },
  responderFact: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  responderDetail: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 26 },
} as const;
