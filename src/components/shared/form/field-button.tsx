import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/shared/icon";
import { Touchable } from "@/components/shared/touchable";
import { layout, spacing } from "@/theme/metrics";

interface FieldButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

/** An icon button at the trailing edge of an input box. */
export function FieldButton({ icon, accessibilityLabel, onPress }: FieldButtonProps) {
  return (
    <Touchable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: layout.touchTarget,
    height: layout.touchTarget,
    // Extends the target over the box's padding.
    marginRight: -spacing.md,
  },
});
