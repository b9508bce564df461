import type { FieldValues } from "react-hook-form";

import { DatePickerField, type DatePickerFieldProps } from "./date-picker-field";

/** The value is a local time as `HH:mm`, or "" when blank. */
export function TimeField<TValues extends FieldValues, TParsed>(
  props: DatePickerFieldProps<TValues, TParsed>,
) {
  return <DatePickerField {...props} mode="time" />;
}
