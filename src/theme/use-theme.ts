import { useContext } from "react";
import { useColorScheme } from "react-native";

import { surfaceColors, toneColors } from "./colors";
import type { Colors, ColorScheme, Tone, ToneColors } from "./colors";
import { SurfaceContext } from "./surface-context";

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

/** Returns the colors for the system color scheme and the surface that the caller is drawn on. */
export function useTheme(): Theme {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const surface = useContext(SurfaceContext);
  return {
    colorScheme,
    colors: surfaceColors[colorScheme][surface],
    tones: toneColors[colorScheme],
  };
}
