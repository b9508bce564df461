import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface AvatarProps {
  name: string;
  /** Shown in place of the initials, as for a business. */
  icon?: IconName;
  size?: number;
  tone?: Tone;
}

const DEFAULT_SIZE = 40;

/** The first letter or digit of the first and last words; empty if the name has none. */
function getInitials(name: string): string {
  const [first = "", ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

export function Avatar({ name, icon, size = DEFAULT_SIZE, tone = "info" }: AvatarProps) {
  const { tones } = useTheme();
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      {icon || !initials ? (
        <Icon name={icon ?? "person"} size={size / 2} tone={tone} />
      ) : (
        <Text
          variant={size > DEFAULT_SIZE ? "figure" : "control"}
          tone={tone}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
