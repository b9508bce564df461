import { StyleSheet, View } from "react-native";

import { radius, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { useTheme } from "@/theme/use-theme";

import type { ChoiceOption } from "./choice-options";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { type SingleChoiceProps, useSingleChoice } from "./use-single-choice";

export interface TileOption<Value> extends ChoiceOption<Value> {
  icon: IconName;
}

/** Up to five options with icons, such as payment methods. */
export function TileGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, TileOption<Value>>) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const getRadioProps = useSingleChoice(value, onChange);
  const selectedColors = { backgroundColor: colors.selected, borderColor: colors.link };
  const unselectedColors = { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={styles.group}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? "info" : undefined;
        return (
          <Touchable
            key={option.label}
            {...getRadioProps(option)}
            style={[
              styles.tile,
              isLargeText && styles.halfWidth,
              isSelected ? selectedColors : unselectedColors,
            ]}
          >
            <Icon name={option.icon} tone={tone} />
            <Text variant="control" tone={tone} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 52,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
    borderWidth: 2,
    borderRadius: radius.button,
  },
  halfWidth: { flexBasis: "40%" },
});
