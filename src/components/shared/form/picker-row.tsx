import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { useInputBoxStyle } from "./use-input-box-style";

const ICONS = {
  radio: { selected: "check-circle", unselected: "radio-button-unchecked" },
  checkbox: { selected: "check-box", unselected: "check-box-outline-blank" },
} as const;

export interface PickerOption {
  id: string;
  title: string;
  subtitle?: string;
}

interface PickerRowProps {
  option: PickerOption;
  role: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function PickerRow({ option, role, isSelected, onPress }: PickerRowProps) {
  const { colors } = useTheme();
  const boxStyle = useInputBoxStyle({ isActive: isSelected, isInvalid: false });

  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={option.title}
      accessibilityHint={option.subtitle}
      aria-checked={isSelected}
      onPress={onPress}
      style={[boxStyle, styles.row, isSelected && { backgroundColor: colors.selected }]}
    >
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {option.title}
        </Text>
        {option.subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {option.subtitle}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        color={isSelected ? "link" : "muted"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
