import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { layout, spacing } from "@/theme/metrics";
import { typography } from "@/theme/typography";

import { BaseInput } from "./base-input";
import { FieldFrame } from "./field-frame";
import type { FieldProps } from "./field-props";
import { useInputBoxStyle } from "./use-input-box-style";

/** Props common to the fields that take keyboard input. */
export interface KeyboardFieldProps<TValues extends FieldValues, TParsed> extends FieldProps<
  TValues,
  TParsed
> {
  placeholder?: string;
  autoFocus?: boolean;
  /** Marks the form's last input, whose return key closes the keyboard instead of moving on. */
  last?: boolean;
  /** Replaces the return key's action, typically with the form's submit. */
  onSubmitEditing?: () => void;
}

interface InputFieldProps<TValues extends FieldValues, TParsed> extends KeyboardFieldProps<
  TValues,
  TParsed
> {
  inputProps: TextInputProps;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function getReturnKeyProps(isLast: boolean, onSubmitEditing?: () => void): TextInputProps {
  if (onSubmitEditing) return { returnKeyType: "go", onSubmitEditing };
  if (isLast) return { returnKeyType: "done" };
  return {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => KeyboardController.setFocusTo("next"),
  };
}

/** The boxed input behind the text, password, money and quantity fields. */
export function InputField<TValues extends FieldValues, TParsed>({
  control,
  name,
  label,
  hint,
  placeholder,
  autoFocus,
  last = false,
  onSubmitEditing,
  inputProps,
  leading,
  trailing,
}: InputFieldProps<TValues, TParsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isActive: isFocused, isInvalid: error !== undefined });

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message}>
      <View style={boxStyle}>
        {leading}
        <BaseInput
          inputRef={ref}
          accessibilityLabel={label}
          accessibilityHint={error?.message ?? hint}
          value={value}
          placeholder={placeholder}
          autoFocus={autoFocus}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...(!inputProps.multiline && getReturnKeyProps(last, onSubmitEditing))}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
  multilineInput: { minHeight: 96, textAlignVertical: "top" },
});
