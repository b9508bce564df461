import type { FieldValues } from "react-hook-form";

import { Text } from "@/components/shared/text";

import { DisplayMoneyField } from "./display-money-field";
import { InputField, type KeyboardFieldProps } from "./input-field";

interface MoneyFieldProps<TValues extends FieldValues, TParsed> extends KeyboardFieldProps<
  TValues,
  TParsed
> {
  /** "display" is a large centered figure, for a form whose subject is one amount. */
  variant?: "boxed" | "display";
}

export function MoneyField<TValues extends FieldValues, TParsed>({
  variant = "boxed",
  placeholder = "0.00",
  ...fieldProps
}: MoneyFieldProps<TValues, TParsed>) {
  if (variant === "display") return <DisplayMoneyField {...fieldProps} placeholder={placeholder} />;

  return (
    <InputField
      {...fieldProps}
      placeholder={placeholder}
      inputProps={{ keyboardType: "decimal-pad", selectTextOnFocus: true }}
      leading={
        <Text variant="input" color="muted" aria-hidden>
          $
        </Text>
      }
    />
  );
}
