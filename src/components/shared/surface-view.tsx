import { View, type ViewProps } from "react-native";

import { surfaceColors, type Surface } from "@/theme/colors";
import { SurfaceContext } from "@/theme/surface-context";
import { useTheme } from "@/theme/use-theme";

interface SurfaceViewProps extends ViewProps {
  surface: Surface;
}

/** Paints a surface and makes `useTheme` return that surface's colors for its children. */
export function SurfaceView({ surface, style, ...viewProps }: SurfaceViewProps) {
  const { colorScheme } = useTheme();
  const { background, border } = surfaceColors[colorScheme][surface];
  return (
    <SurfaceContext value={surface}>
      <View style={[{ backgroundColor: background, borderColor: border }, style]} {...viewProps} />
    </SurfaceContext>
  );
}
