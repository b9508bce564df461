import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, Switch, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { FieldFrame } from "./field-frame";
import type { FieldProps } from "./field-props";
import { useInputBoxStyle } from "./use-input-box-style";

/** The whole row is the control; the native switch only shows its state. */
export function SwitchField<TValues extends FieldValues, TParsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues, TParsed, boolean>) {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const boxStyle = useInputBoxStyle({ isActive: false, isInvalid: fieldState.invalid });

  function toggleValue() {
    haptics.notifySelection();
    field.onChange(!field.value);
  }

  return (
    <FieldFrame errorMessage={fieldState.error?.message}>
      <Touchable
        accessibilityRole="switch"
        accessibilityLabel={label}
        accessibilityHint={hint}
        aria-checked={field.value}
        onPress={toggleValue}
        style={[boxStyle, styles.row]}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        <View style={styles.indicator} aria-hidden>
          <Switch
            value={field.value}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            thumbColor={colors.onPrimary}
          />
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
