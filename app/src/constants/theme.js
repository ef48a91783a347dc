export const colors = {
  brand: "#0071ce",
  deep: "#0b3a66",
  tint: "#e3f2fd",
  sky: "#4aa3ee",
  orange: "#e08600",
  canvas: "#f5f7fa",
  surface: "#ffffff",
  ink: "#1f2937",
  muted: "#5b6472",
  line: "#e5e7eb",
  fieldEdge: "#8a94a3",
  error: "#c62828",
  onDeep: "#d5e6f7",
  deepArt: "#325a7e",
  scrim: "rgba(15, 23, 42, 0.55)",
  clear: "transparent",
};

export const tones = {
  grey: { text: "#4b5563", ground: "#eceff3" },
  teal: { text: "#006570", ground: "#e0f7fa" },
  blue: { text: "#005ba6", ground: "#e3f2fd" },
  green: { text: "#256b29", ground: "#e8f5e9" },
  violet: { text: "#5e35b1", ground: "#ede7f6" },
  amber: { text: "#9a4d00", ground: "#fff3e0" },
  red: { text: "#b71c1c", ground: "#ffebee" },
};

export const shadows = {
  card: "0 1px 3px rgba(15, 23, 42, 0.1)",
  raised: "0 8px 28px rgba(15, 23, 42, 0.22)",
  brand: "0 4px 12px rgba(0, 113, 206, 0.4)",
};

export const typefaces = {
  regular: "PublicSans-Regular",
  semibold: "PublicSans-SemiBold",
  bold: "PublicSans-Bold",
};

export const corners = { control: 8, card: 12, pill: 16 };

export const sizes = {
  page: 16,
  gap: 12,
  touch: 44,
  control: 48,
  form: 560,
  twoColumns: 700,
  content: 1040,
  wide: 900,
};
