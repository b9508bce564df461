import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/theme/use-theme";

import type { DatePickerProps } from "./date-picker-adapter";
import { DatePickerModal } from "./date-picker-modal";

export function IosDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <DatePickerModal mode={mode} onConfirm={() => onConfirm(selectedDate)} onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.link}
        themeVariant={colorScheme}
        style={styles.picker}
      />
    </DatePickerModal>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
