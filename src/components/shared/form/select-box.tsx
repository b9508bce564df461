import { Keyboard, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { layout, spacing } from "@/theme/metrics";

import { FieldButton } from "./field-button";
import { FieldFrame } from "./field-frame";
import { useInputBoxStyle } from "./use-input-box-style";

interface SelectBoxProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** The selection as the user reads it; empty or undefined when nothing is selected. */
  valueText?: string;
  placeholder: string;
  icon: IconName;
  isOpen: boolean;
  onOpen: () => void;
  /** When given, a clear button replaces `icon` while there is a selection. */
  onClear?: () => void;
}

/** The closed state of a field whose value is chosen in a picker. */
export function SelectBox({
  label,
  hint,
  errorMessage,
  valueText,
  placeholder,
  icon,
  isOpen,
  onOpen,
  onClear,
}: SelectBoxProps) {
  const boxStyle = useInputBoxStyle({ isActive: isOpen, isInvalid: errorMessage !== undefined });
  const isClearable = onClear !== undefined && Boolean(valueText);

  function openPicker() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View style={boxStyle}>
        <Touchable
          accessibilityRole="button"
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText || placeholder }}
          onPress={openPicker}
          style={styles.button}
        >
          <Text
            variant="input"
            color={valueText ? "text" : "muted"}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText || placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={20} color="muted" />}
        </Touchable>
        {isClearable && (
          <FieldButton
            icon="close"
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
