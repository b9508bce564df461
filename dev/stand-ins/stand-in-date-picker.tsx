import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import type { DatePickerProps } from "@/adapters/date-picker/date-picker-adapter";
import { DatePickerModal } from "@/adapters/date-picker/date-picker-modal";
import { Text } from "@/components/shared/text";
import { toLocalDate, toLocalTime } from "@/domain/dates";
import { radius, spacing } from "@/theme/metrics";
import { typography } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";

/** Takes the date (YYYY-MM-DD) or the time (HH:mm) as text. */
export function StandInDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  const { colors } = useTheme();
  const [parts, setParts] = useState({ date: toLocalDate(value), time: toLocalTime(value) });
  const selection = dayjs(`${parts.date}T${parts.time}`);

  function confirmSelection(): void {
    if (selection.isValid()) {
      onConfirm(selection.toDate());
    }
  }

  return (
    <DatePickerModal mode={mode} onConfirm={confirmSelection} onCancel={onCancel}>
      <TextInput
        aria-label="Picker value"
        value={parts[mode]}
        onChangeText={(text) => setParts({ ...parts, [mode]: text })}
        style={[styles.input, { borderColor: colors.inputBorder, color: colors.text }]}
      />
      <Text variant="caption" color={selection.isValid() ? "muted" : "danger"}>
        {mode === "date" ? "YYYY-MM-DD" : "HH:mm"}. A phone shows its own picker here.
      </Text>
    </DatePickerModal>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.input,
  },
});
