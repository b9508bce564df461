import { useState } from "react";
import type { FieldValues } from "react-hook-form";

import { FieldButton } from "./field-button";
import { InputField, type KeyboardFieldProps } from "./input-field";

interface PasswordFieldProps<TValues extends FieldValues, TParsed> extends KeyboardFieldProps<
  TValues,
  TParsed
> {
  /** "new-password" makes the password manager suggest a password instead of filling a saved one. */
  autoComplete?: "current-password" | "new-password";
}

export function PasswordField<TValues extends FieldValues, TParsed>({
  autoComplete = "current-password",
  ...fieldProps
}: PasswordFieldProps<TValues, TParsed>) {
  const [isMasked, setIsMasked] = useState(true);

  return (
    <InputField
      {...fieldProps}
      inputProps={{
        secureTextEntry: isMasked,
        autoCapitalize: "none",
        autoCorrect: false,
        autoComplete,
      }}
      trailing={
        <FieldButton
          icon={isMasked ? "visibility" : "visibility-off"}
          accessibilityLabel={isMasked ? "Show password" : "Hide password"}
          onPress={() => setIsMasked(!isMasked)}
        />
      }
    />
  );
}
