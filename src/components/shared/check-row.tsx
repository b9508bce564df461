import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { layout, spacing } from "@/theme/metrics";
import { joinDetails } from "@/utils/text";

import { Column } from "./column";
import { Icon } from "./icon";
import { Row } from "./row";
import { SubtitleLine } from "./subtitle-line";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { UnsyncedMark } from "./unsynced-mark";

interface CheckRowProps {
  title: string;
  subtitle?: string;
  plate?: string;
  checked: boolean;
  unsynced?: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({
  title,
  subtitle,
  plate,
  checked,
  unsynced = false,
  onChange,
}: CheckRowProps) {
  const { haptics } = useAdapters();

  function toggleChecked() {
    haptics.notifySelection();
    onChange(!checked);
  }

  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={joinDetails([title, subtitle, plate])}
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
        <Row gap="xs">
          <Text variant="bodyMedium">{title}</Text>
          {unsynced && <UnsyncedMark />}
        </Row>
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
