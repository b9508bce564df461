import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { layout, spacing } from "@/theme/metrics";

import { Column } from "./column";
import { Icon } from "./icon";
import { SubtitleLine } from "./subtitle-line";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface CheckRowProps {
  title: string;
  subtitle?: string;
  plate?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ title, subtitle, plate, checked, onChange }: CheckRowProps) {
  const { haptics } = useAdapters();

  function toggleChecked() {
    haptics.notifySelection();
    onChange(!checked);
  }

  return (
    <Touchable
      accessibilityRole="checkbox"
      aria-checked={checked}
      feedback="highlight"
      onPress={toggleChecked}
      style={styles.row}
    >
      <Icon
        name={checked ? "check-circle" : "radio-button-unchecked"}
        size={26}
        color={checked ? "success" : "muted"}
      />
      <Column grow>
        <Text variant="bodyMedium">{title}</Text>
        <SubtitleLine text={subtitle} plate={plate} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: layout.cardGap,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.sm,
  },
});
