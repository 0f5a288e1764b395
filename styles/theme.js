export const colors = {
  background: "#020617",
  surface: "#0f172a",
  raised: "#1e293b",
  track: "#334155",
  scrim: "#020617d9",
  cardBorder: "#94a3b873",
  inputBorder: "#94a3b899",
  divider: "#1f2937",

  title: "#f9fafb",
  body: "#e5f3ff",
  secondary: "#cbd5f5",
  muted: "#9ca3af",
  white: "#ffffff",

  primary: "#2563eb",
  selected: "#172b5e",
  link: "#93c5fd",
  accent: "#38bdf8",
  orange: "#f97316",
  orangeText: "#fb923c",

  success: "#4ade80",
  warning: "#fbbf24",
  warningFill: "#422006",
  infoFill: "#082f49",
  dangerText: "#fca5a5",
  dangerFill: "#dc2626",
};

export const rankColors = {
  Rookie: "#94a3b8",
  Starter: "#38bdf8",
  Crack: "#a78bfa",
  Legend: "#fbbf24",
};

/** Keys of `colors`. */
export const teamColorNames = { A: "accent", B: "orangeText", C: "secondary" };

/** Each has a contrast of at least 4.5 with white. */
export const avatarColors = [
  "#0369a1",
  "#b45309",
  "#0f766e",
  "#7c3aed",
  "#be185d",
  "#4338ca",
  "#15803d",
];

export const courtColors = {
  asphalt: ["#334155", "#1f2937"],
  concrete: ["#57606f", "#475569"],
  synthetic: ["#155e75", "#166534"],
  wood: ["#92591c", "#854d0e"],
  unknown: ["#1e3a5f", "#134e4a", "#312e81"],
  paint: ["#b45309", "#1d4ed8", "#c2410c", "#0e7490", "#6d28d9"],
};

export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, large: 24 };

export const radii = { tile: 12, input: 14, flash: 16, card: 18, dialog: 20, map: 22, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The largest scale of text in a part that does not scroll or cannot grow, such as a bar. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

export const typography = {
  display: {
    fontSize: 34,
    lineHeight: 39,
    fontWeight: "800",
    letterSpacing: -0.8,
    color: colors.title,
  },
  title: {
    fontSize: 26,
    lineHeight: 31,
    fontWeight: "800",
    letterSpacing: -0.6,
    color: colors.title,
  },
  heading: {
    fontSize: 18,
    lineHeight: 23,
    fontWeight: "800",
    letterSpacing: -0.2,
    color: colors.title,
  },
  subheading: { fontSize: 16, lineHeight: 21, fontWeight: "700", color: colors.title },
  button: { fontSize: 15, lineHeight: 19, fontWeight: "700", color: colors.body },
  body: { fontSize: 15, lineHeight: 21, color: colors.body },
  label: { fontSize: 14, lineHeight: 18, fontWeight: "700", color: colors.body },
  caption: { fontSize: 13, lineHeight: 18, color: colors.muted },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: "700", color: colors.body },
};

/** Returns a six-digit hex `color` at an `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}
