import { useWatch, type FieldValues } from "react-hook-form";

import { Text } from "@/components/shared/text";

import { DisplayMoneyField } from "./display-money-field";
import { InputField, type KeyboardFieldProps } from "./input-field";

const AMOUNT_PLACEHOLDER = "0.00";

interface MoneyFieldProps<TValues extends FieldValues, TParsed> extends KeyboardFieldProps<
  TValues,
  TParsed
> {
  /** "display" is a large centered figure, for a form whose subject is one amount. */
  variant?: "boxed" | "display";
}

export function MoneyField<TValues extends FieldValues, TParsed>({
  variant = "boxed",
  placeholder = AMOUNT_PLACEHOLDER,
  ...fieldProps
}: MoneyFieldProps<TValues, TParsed>) {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  // A placeholder in words, such as "Optional", takes no currency symbol.
  const hasSymbol = text !== "" || placeholder === AMOUNT_PLACEHOLDER;

  if (variant === "display") return <DisplayMoneyField {...fieldProps} placeholder={placeholder} />;

  return (
    <InputField
      {...fieldProps}
      placeholder={placeholder}
      inputProps={{ keyboardType: "decimal-pad", selectTextOnFocus: true }}
      leading={
        hasSymbol && (
          <Text variant="input" color="muted" aria-hidden>
            $
          </Text>
        )
      }
    />
  );
}
