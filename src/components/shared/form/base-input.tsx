import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { RefCallBack } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";

import { useIsInsideSheet } from "@/components/shared/sheet";
import { useTheme } from "@/theme/use-theme";

interface BaseInputProps extends TextInputProps {
  /** The form focuses the first invalid field through this ref. */
  inputRef: RefCallBack;
}

/** A themed text input. Inside a sheet it is the variant that lifts the sheet above the keyboard. */
export function BaseInput({ inputRef, style, ...inputProps }: BaseInputProps) {
  const { colors, colorScheme } = useTheme();
  const Input = useIsInsideSheet() ? BottomSheetTextInput : TextInput;

  return (
    <Input
      ref={inputRef}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      style={[{ color: colors.text }, style]}
      {...inputProps}
    />
  );
}
