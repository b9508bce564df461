import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame } from "./field-frame";
import type { FieldProps } from "./field-props";
import { SwitchRow } from "./switch-row";

export function SwitchField<TValues extends FieldValues, TParsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues, TParsed, boolean>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame errorMessage={fieldState.error?.message}>
      <SwitchRow
        label={label}
        hint={hint}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
