import type { ComponentType } from "react";

export interface DatePickerProps {
  /** The part of `value` that the user changes. The other part is preserved. */
  mode: "date" | "time";
  value: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** The picker is open while it is mounted; the caller unmounts it in both callbacks. */
export type DatePickerAdapter = ComponentType<DatePickerProps>;
