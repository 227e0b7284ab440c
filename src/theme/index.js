export const colors = {
  page: "#F3F4F6",
  card: "#FFFFFF",
  line: "#E5E7EB",
  outline: "#858C99",
  text: "#111827",
  body: "#374151",
  quiet: "#4B5563",
  primary: "#4F46E5",
  onPrimary: "#FFFFFF",
};

/** Text colours with the tint that each one reads on. */
export const tones = {
  primary: { color: colors.primary, tint: "#EEF2FF" },
  correct: { color: "#047857", tint: "#ECFDF5" },
  wrong: { color: "#B91C1C", tint: "#FEE2E2" },
  warning: { color: "#92400E", tint: "#FEF3C7" },
  neutral: { color: colors.quiet, tint: colors.page },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 48 };

export const radius = { badge: 8, control: 12, card: 16, pill: 999 };

export const sizes = {
  target: 44,
  control: 50,
  border: 2,
  progress: 4,
  bar: 8,
  marker: 24,
  smallIcon: 16,
  icon: 22,
  largeIcon: 44,
  textArea: 112,
  result: 64,
  aboveKeyboard: 440,
  column: 640,
};

export const typography = {
  score: { fontSize: 52, fontWeight: "800", color: colors.text },
  figure: { fontSize: 24, fontWeight: "800", color: colors.text },
  title: { fontSize: 20, fontWeight: "700", color: colors.text },
  question: { fontSize: 18, fontWeight: "700", lineHeight: 26, color: colors.text },
  heading: { fontSize: 16, fontWeight: "700", color: colors.text },
  strong: { fontSize: 15, fontWeight: "700", lineHeight: 22, color: colors.text },
  body: { fontSize: 15, lineHeight: 22, color: colors.body },
  label: { fontSize: 13, fontWeight: "600", color: colors.body },
  hint: { fontSize: 13, lineHeight: 18, color: colors.quiet },
  badge: { fontSize: 12, fontWeight: "700", color: colors.quiet },
  input: { fontSize: 16, color: colors.text },
};

export const effects = {
  shadow: { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.06)" },
  pressed: { opacity: 0.65 },
};

export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  wrap: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", gap: space.sm },
  spread: { justifyContent: "space-between" },
  tight: { gap: space.xs },
  snug: { gap: space.sm },
  stack: { gap: space.md },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
};
