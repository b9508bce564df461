import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";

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
  const isLargeText = useIsLargeText();
  if (!value) return null;

  return (
    <View style={styles.line}>
      <View style={isLargeText && styles.largeTextIcon}>
        <Icon name={icon} size={20} color="muted" />
      </View>
      <Text selectable accessibilityLabel={`${label}: ${value}`} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  largeTextIcon: { paddingTop: spacing.sm },
  value: { flex: 1 },
});
