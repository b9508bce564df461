import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { useTheme } from "@/theme/use-theme";

/** Screens draw their own chrome, so only the color behind a transition needs the app's theme. */
export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors.background, colorScheme],
  );
}
