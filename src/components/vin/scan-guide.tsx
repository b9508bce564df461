import { StyleSheet, View } from "react-native";

import { Text } from "@/components/shared/text";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface ScanGuideProps {
  /** True after a barcode without a VIN was read. */
  hasRejectedBarcode: boolean;
}

const FRAME_HEIGHT = 180;
const CORNER_SIZE = 32;
const CORNER_WIDTH = 4;

/** Dims the camera image around the area to aim at. */
export function ScanGuide({ hasRejectedBarcode }: ScanGuideProps) {
  const { colors, tones } = useTheme();
  const mask = { backgroundColor: colors.backdrop };
  const borderColor = hasRejectedBarcode ? tones.warning.accent : colors.onPrimary;
  const corners = [styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft];

  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      <View style={[styles.band, mask]} />
      <View style={styles.frameRow}>
        <View style={[styles.margin, mask]} />
        <View style={styles.frame}>
          {corners.map((corner, index) => (
            <View key={index} style={[styles.corner, corner, { borderColor }]} />
          ))}
        </View>
        <View style={[styles.margin, mask]} />
      </View>
      <View style={[styles.band, mask]} aria-live="polite">
        <Text variant="title" color="onPrimary" align="center">
          {hasRejectedBarcode ? "That barcode isn't a VIN" : "Aim at the barcode"}
        </Text>
        <Text color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
          Look on the driver&apos;s door jamb, or through the base of the windshield.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { pointerEvents: "none" },
  band: { flex: 1, gap: spacing.xs, padding: spacing.xl },
  frameRow: { zIndex: 1, flexDirection: "row", height: FRAME_HEIGHT },
  margin: { width: spacing.xl },
  frame: { zIndex: 1, flex: 1 },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    margin: -CORNER_WIDTH,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.smallButton,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
});
