import { useContext } from "react";
import { Appearance } from "react-native";
import { create } from "zustand";

import { surfaceColors, toneColors } from "./colors";
import type { Colors, ColorScheme, Tone, ToneColors } from "./colors";
import { SurfaceContext } from "./surface-context";

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

function getSystemColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

// One Appearance listener serves every component, so that all of them switch in the same render.
const useSystemColorScheme = create<ColorScheme>((setColorScheme) => {
  Appearance.addChangeListener(() => setColorScheme(getSystemColorScheme()));
  return getSystemColorScheme();
});

/** Returns the colors for the system color scheme and the surface that the caller is drawn on. */
export function useTheme(): Theme {
  const colorScheme = useSystemColorScheme();
  const surface = useContext(SurfaceContext);
  return {
    colorScheme,
    colors: surfaceColors[colorScheme][surface],
    tones: toneColors[colorScheme],
  };
}
