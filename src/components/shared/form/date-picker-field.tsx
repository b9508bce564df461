import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useAdapters } from "@/adapters/adapters-context";
import { formatDate, formatTime } from "@/domain/date-format";
import {
  parseLocalDate,
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
} from "@/domain/dates";
import { useToday } from "@/hooks/time/use-today";

import type { FieldProps } from "./field-props";
import { SelectBox } from "./select-box";

const INITIAL_TIME = "09:00";

/** `parseValue` maps a blank value to the date at which the picker opens. */
const MODES = {
  date: {
    icon: "calendar-month",
    placeholder: "Pick a date",
    parseValue: (date: string, today: LocalDate) => parseLocalDate(date || today),
    serializeValue: toLocalDate,
    formatValue: formatDate,
  },
  time: {
    icon: "schedule",
    placeholder: "Pick a time",
    parseValue: (time: string, today: LocalDate) =>
      new Date(toInstant(today, time || INITIAL_TIME)),
    serializeValue: toLocalTime,
    formatValue: (time: string, today: LocalDate) => formatTime(toInstant(today, time)),
  },
} as const;

export interface DatePickerFieldProps<TValues extends FieldValues, TParsed> extends FieldProps<
  TValues,
  TParsed
> {
  placeholder?: string;
  /** Offers a button that resets the value to "". */
  clearable?: boolean;
}

/** The implementation of `DateField` and `TimeField`, on the platform's own picker. */
export function DatePickerField<TValues extends FieldValues, TParsed>({
  mode,
  control,
  name,
  label,
  hint,
  placeholder = MODES[mode].placeholder,
  clearable = false,
}: DatePickerFieldProps<TValues, TParsed> & { mode: keyof typeof MODES }) {
  const { DatePicker } = useAdapters();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, parseValue, serializeValue, formatValue } = MODES[mode];

  function confirmDate(date: Date) {
    setIsOpen(false);
    field.onChange(serializeValue(date));
  }

  return (
    <>
      <SelectBox
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        valueText={field.value ? formatValue(field.value, today) : undefined}
        placeholder={placeholder}
        icon={icon}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
        onClear={clearable ? () => field.onChange("") : undefined}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={parseValue(field.value, today)}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
