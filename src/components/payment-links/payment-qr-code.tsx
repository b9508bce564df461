import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { toQR } from "toqr";

import { surfaceColors } from "@/theme/colors";
import { radius, spacing } from "@/theme/metrics";

const CODE_SIZE = 192;
// Cameras read dark on light most reliably, so the code ignores the dark theme.
const colors = surfaceColors.light.card;

interface PaymentQrCodeProps {
  url: string;
}

/** An SVG path with a unit square for each dark module of the code. */
function encodeQrPath(text: string): { path: string; sideLength: number } {
  const modules = toQR(text);
  const sideLength = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % sideLength} ${Math.floor(index / sideLength)}h1v1h-1z` : "",
  );
  return { path: squares.join(""), sideLength };
}

export function PaymentQrCode({ url }: PaymentQrCodeProps) {
  const { path, sideLength } = useMemo(() => encodeQrPath(url), [url]);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel="QR code for the payment link"
      style={styles.frame}
    >
      <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
