import type { FieldValues } from "react-hook-form";

import { DatePickerField, type DatePickerFieldProps } from "./date-picker-field";

/** The value is a local date as `YYYY-MM-DD`, or "" when blank. */
export function DateField<TValues extends FieldValues, TParsed>(
  props: DatePickerFieldProps<TValues, TParsed>,
) {
  return <DatePickerField {...props} mode="date" />;
}
