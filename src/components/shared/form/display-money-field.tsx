import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/shared/text";
import { spacing } from "@/theme/metrics";
import { typography } from "@/theme/typography";

import { BaseInput } from "./base-input";
import { FieldFrame } from "./field-frame";
import type { KeyboardFieldProps } from "./input-field";

/** Keeps a seven-digit amount on one line at 360 dp. */
const MAX_FONT_SCALE = 1.1;

export function DisplayMoneyField<TValues extends FieldValues, TParsed>({
  control,
  name,
  label,
  hint,
  placeholder,
  autoFocus,
  onSubmitEditing,
}: KeyboardFieldProps<TValues, TParsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FieldFrame hint={hint} errorMessage={error?.message} align="center">
      <View style={styles.row}>
        <Text
          variant="display"
          color={value ? "text" : "muted"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-hidden
        >
          $
        </Text>
        <View style={styles.amount}>
          {/* A transparent copy of the text sizes the input, which keeps the figure centered. */}
          <Text
            variant="display"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.sizingText}
            aria-hidden
          >
            {value || placeholder}
          </Text>
          <BaseInput
            inputRef={ref}
            accessibilityLabel={label}
            accessibilityHint={error?.message ?? hint}
            value={value}
            placeholder={placeholder}
            autoFocus={autoFocus}
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={onChange}
            onBlur={onBlur}
            onSubmitEditing={onSubmitEditing}
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: spacing.xxl,
  },
  // The right padding fits one more digit, so that the input never scrolls between two renders.
  amount: { flexShrink: 1, paddingRight: spacing.xxl, paddingVertical: spacing.xs },
  sizingText: { opacity: 0 },
  input: {
    padding: 0,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    letterSpacing: typography.display.letterSpacing,
  },
});
