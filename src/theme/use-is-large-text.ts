import { useWindowDimensions } from "react-native";

const LARGE_TEXT_FONT_SCALE = 1.4;

/** Whether the system text size is too large for two columns of text to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
