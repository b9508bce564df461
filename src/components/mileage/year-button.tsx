import { useState } from "react";
import { StyleSheet } from "react-native";

import { ActionSheet } from "@/components/shared/action-sheet";
import { Icon } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { getYear } from "@/domain/dates";
import { useLogYears } from "@/hooks/mileage/use-trips";
import { useToday } from "@/hooks/time/use-today";
import { layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

const PILL_HEIGHT = 32;

interface YearButtonProps {
  year: number;
  onChange: (year: number) => void;
}

export function YearButton({ year, onChange }: YearButtonProps) {
  const { colors } = useTheme();
  const { data: years = [year] } = useLogYears(getYear(useToday()));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityLabel={`Change year, ${year}`}
        hitSlop={(layout.touchTarget - PILL_HEIGHT) / 2}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, { backgroundColor: colors.fill }]}
      >
        <Text variant="control">{year}</Text>
        <Icon name="expand-more" size={18} />
      </Touchable>
      <ActionSheet
        visible={isOpen}
        title="Tax year"
        onClose={() => setIsOpen(false)}
        actions={years.map((option) => ({
          label: String(option),
          icon: option === year ? "check" : "calendar-today",
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minHeight: PILL_HEIGHT,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
  },
});
