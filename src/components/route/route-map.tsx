import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { Text } from "@/components/shared/text";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { isJobDone } from "@/domain/jobs/jobs";
import { findCurrentStop } from "@/domain/schedule/stops";
import { toneColors } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

const PIN_SIZE = 26;

interface RouteMapProps {
  stops: readonly Stop[];
  /** Must set a height. */
  style: StyleProp<ViewStyle>;
}

/** Renders nothing in a build without a map, or while no stop has coordinates. */
export function RouteMap({ stops, style }: RouteMapProps) {
  const { MapView } = useAdapters();
  const { colorScheme, colors, tones } = useTheme();
  const currentStop = findCurrentStop(stops);
  const markers = stops.flatMap((stop) => {
    const element = <StopPin stop={stop} isCurrent={stop === currentStop} />;
    return stop.coordinates ? { id: stop.id, coordinates: stop.coordinates, element } : [];
  });
  if (!MapView || markers.length === 0) return null;

  return (
    <View style={[{ backgroundColor: colors.fill }, style]}>
      <MapView markers={markers} lineColor={tones.info.accent} colorScheme={colorScheme} />
    </View>
  );
}

interface StopPinProps {
  stop: Stop;
  isCurrent: boolean;
}

function StopPin({ stop, isCurrent }: StopPinProps) {
  const { colors } = useTheme();
  // Each fill carries white text in both color schemes.
  const openColor = isCurrent ? colors.primary : toneColors.light.neutral.text;
  const backgroundColor = isJobDone(stop.status) ? colors.successButton : openColor;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Stop ${stop.stopNumber} on the map`}
      style={[styles.pin, { backgroundColor, borderColor: colors.onPrimary }]}
    >
      <Text variant="small" color="onPrimary" allowFontScaling={false}>
        {stop.stopNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
