export type ColorScheme = "light" | "dark";

/** What a component is drawn on. The header is dark in both color schemes. */
export type Surface = "page" | "card" | "header";

export type Tone = "info" | "success" | "warning" | "danger" | "neutral";

export type TextColor =
  "text" | "label" | "muted" | "link" | "success" | "warning" | "danger" | "onPrimary";

export interface ToneColors {
  /** Stripes, dots and bars. Too light for text. */
  accent: string;
  tint: string;
  text: string;
}

export interface Colors extends Record<TextColor, string> {
  /** The color of the current surface. */
  background: string;
  card: string;
  header: string;
  toast: string;
  /** Chips and neutral buttons; always distinct from `background`. */
  fill: string;
  border: string;
  /** The unfilled part of bars, rings and switches. */
  track: string;
  chartBar: string;
  chartBarEmphasized: string;
  input: string;
  inputBorder: string;
  selected: string;
  /** Translucent overlay on a pressed row or card. */
  pressed: string;
  primary: string;
  successButton: string;
  destructiveButton: string;
  backdrop: string;
}

const constantColors = {
  primary: "#2563EB",
  successButton: "#15803D",
  destructiveButton: "#DC2626",
  onPrimary: "#FFFFFF",
  backdrop: "#030712A6",
};

const lightCard: Colors = {
  ...constantColors,
  background: "#FFFFFF",
  card: "#FFFFFF",
  header: "#111827",
  toast: "#1F2937",
  fill: "#F3F4F6",
  border: "#E5E7EB",
  track: "#E5E7EB",
  chartBar: "#93C5FD",
  chartBarEmphasized: "#2563EB",
  input: "#FFFFFF",
  inputBorder: "#D1D5DB",
  selected: "#EFF6FF",
  pressed: "#11182712",
  text: "#111827",
  label: "#374151",
  muted: "#5B6472",
  link: "#2563EB",
  success: "#166534",
  warning: "#854D0E",
  danger: "#B91C1C",
};

const darkCard: Colors = {
  ...constantColors,
  background: "#172033",
  card: "#172033",
  header: "#030712",
  toast: "#2B3750",
  fill: "#232E44",
  border: "#2B3750",
  track: "#2B3750",
  chartBar: "#2563EB",
  chartBarEmphasized: "#93C5FD",
  input: "#232E44",
  inputBorder: "#3B4863",
  selected: "#172554",
  pressed: "#FFFFFF14",
  text: "#F9FAFB",
  label: "#D1D5DB",
  muted: "#9CA3AF",
  link: "#60A5FA",
  success: "#86EFAC",
  warning: "#FDE047",
  danger: "#FCA5A5",
};

export const surfaceColors: Record<ColorScheme, Record<Surface, Colors>> = {
  light: {
    card: lightCard,
    page: { ...lightCard, background: "#F3F4F6", fill: lightCard.card },
    header: {
      ...darkCard,
      background: lightCard.header,
      header: lightCard.header,
      toast: lightCard.toast,
      fill: "#1F2937",
      border: "#374151",
      track: "#374151",
      input: "#1F2937",
      inputBorder: "#374151",
      danger: "#F87171",
    },
  },
  dark: {
    card: darkCard,
    page: { ...darkCard, background: "#0B1120", fill: darkCard.card, input: darkCard.card },
    header: {
      ...darkCard,
      background: darkCard.header,
      fill: darkCard.card,
      input: darkCard.card,
      inputBorder: darkCard.border,
      danger: "#F87171",
    },
  },
};

export const toneColors: Record<ColorScheme, Record<Tone, ToneColors>> = {
  light: {
    info: { accent: "#3B82F6", tint: "#DBEAFE", text: "#1D4ED8" },
    success: { accent: "#22C55E", tint: "#DCFCE7", text: "#166534" },
    warning: { accent: "#EAB308", tint: "#FEF9C3", text: "#854D0E" },
    danger: { accent: "#EF4444", tint: "#FEE2E2", text: "#B91C1C" },
    neutral: { accent: "#6B7280", tint: "#F3F4F6", text: "#374151" },
  },
  dark: {
    info: { accent: "#3B82F6", tint: "#172554", text: "#93C5FD" },
    success: { accent: "#22C55E", tint: "#052E16", text: "#86EFAC" },
    warning: { accent: "#EAB308", tint: "#422006", text: "#FDE047" },
    danger: { accent: "#EF4444", tint: "#450A0A", text: "#FCA5A5" },
    neutral: { accent: "#6B7280", tint: "#232E44", text: "#D1D5DB" },
  },
};

/** Values for the `boxShadow` style. */
export const shadows = {
  card: "0 1px 2px #0307120F",
  floating: "0 4px 12px #03071247",
} as const;
