import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "info" }: IconTileProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={20} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
  },
});
