import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/shared/column";
import { Icon } from "@/components/shared/icon";
import { SubtitleLine } from "@/components/shared/subtitle-line";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { layout, spacing } from "@/theme/metrics";

const ICONS = {
  radio: { selected: "check-circle", unselected: "radio-button-unchecked" },
  checkbox: { selected: "check-box", unselected: "check-box-outline-blank" },
} as const;

export interface PickerOption {
  id: string;
  title: string;
  subtitle?: string;
  plate?: string;
  /** An Avatar or an IconTile. */
  leading?: ReactNode;
}

interface PickerRowProps {
  option: PickerOption;
  role: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function PickerRow({ option, role, isSelected, onPress }: PickerRowProps) {
  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={option.title}
      accessibilityHint={[option.subtitle, option.plate].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {option.leading}
      <Column grow>
        <Text variant="bodyStrong" numberOfLines={2}>
          {option.title}
        </Text>
        <SubtitleLine text={option.subtitle} plate={option.plate} />
      </Column>
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        color={isSelected ? "link" : "muted"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.md,
  },
});
