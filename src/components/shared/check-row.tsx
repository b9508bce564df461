import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { layout, spacing } from "@/theme/metrics";

import { Icon } from "./icon";
import { Row } from "./row";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { UnsyncedMark } from "./unsynced-mark";

interface CheckRowProps {
  title: string;
  checked: boolean;
  unsynced?: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ title, checked, unsynced = false, onChange }: CheckRowProps) {
  const { haptics } = useAdapters();

  function toggleChecked() {
    haptics.notifySelection();
    onChange(!checked);
  }

  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={title}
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
      <Row grow gap="xs">
        <Text variant="bodyMedium" color={checked ? "muted" : "text"}>
          {title}
        </Text>
        {unsynced && <UnsyncedMark />}
      </Row>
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
