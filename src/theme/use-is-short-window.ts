import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** Whether full-size artwork would push a screen's actions out of the window. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
