import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** Props common to every field. `name` accepts only the paths whose value is a `TValue`. */
export interface FieldProps<TValues extends FieldValues, TParsed, TValue = string> {
  control: Control<TValues, unknown, TParsed>;
  name: FieldPathByValue<TValues, TValue>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

/** Props of a PickerField for one entity, which has its own label. */
export type EntityPickerProps<TValues extends FieldValues, TParsed> = Omit<
  FieldProps<TValues, TParsed, string | string[]>,
  "label"
>;
