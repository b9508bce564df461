import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface DetailLineProps {
  icon: IconName;
  /** Names the value for screen readers, which skip the icon. */
  label: string;
  value?: string;
}

/** An icon beside a value that can be copied. Renders nothing for a blank `value`. */
export function DetailLine({ icon, label, value }: DetailLineProps) {
  if (!value) return null;

  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="muted" />
      <Text selectable accessibilityLabel={`${label}: ${value}`} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  value: { flex: 1 },
});
