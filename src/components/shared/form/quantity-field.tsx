import type { FieldValues } from "react-hook-form";

import { Text } from "@/components/shared/text";

import { InputField, type KeyboardFieldProps } from "./input-field";

interface QuantityFieldProps<TValues extends FieldValues, TParsed> extends KeyboardFieldProps<
  TValues,
  TParsed
> {
  /** The unit, such as "%", "mi" or "h". */
  suffix?: string;
  /** Selects the keypad that has no decimal separator. */
  integer?: boolean;
}

export function QuantityField<TValues extends FieldValues, TParsed>({
  suffix,
  integer = false,
  ...fieldProps
}: QuantityFieldProps<TValues, TParsed>) {
  return (
    <InputField
      {...fieldProps}
      inputProps={{ keyboardType: integer ? "number-pad" : "decimal-pad", selectTextOnFocus: true }}
      trailing={
        suffix ? (
          <Text variant="input" color="muted">
            {suffix}
          </Text>
        ) : null
      }
    />
  );
}
