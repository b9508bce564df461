import { StyleSheet, Switch, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { useInputBoxStyle } from "./use-input-box-style";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  isInvalid?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the native switch only shows its state. */
export function SwitchRow({ label, hint, value, isInvalid = false, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const boxStyle = useInputBoxStyle({ isActive: false, isInvalid });

  function toggleValue() {
    haptics.notifySelection();
    onChange(!value);
  }

  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={hint}
      aria-checked={value}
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
          value={value}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.onPrimary}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
