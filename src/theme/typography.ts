import type { TextStyle } from "react-native";

import { fontFamilies } from "./fonts";

const { regular, medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  hero: { fontFamily: extraBold, fontSize: 30, lineHeight: 37, letterSpacing: -0.6 },
  heading: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  figure: { fontFamily: extraBold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  screenTitle: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  // No lineHeight: iOS misaligns the text of a single-line TextInput that has one.
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_FONT_SCALE = 2;

// Text that starts large grows less, as it does in both platforms' own type scales.
const reducedFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  hero: 1.3,
  heading: 1.5,
  figure: 1.75,
  screenTitle: 1.4,
};

export function getMaxFontScale(variant: TextVariant): number {
  return reducedFontScales[variant] ?? MAX_FONT_SCALE;
}
