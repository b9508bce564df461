import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ActivityBarProps {
  icon: IconName;
  /** The running time or distance. It never shrinks. */
  figure: ReactNode;
  title: string;
  openLabel: string;
  onOpen: () => void;
  stopLabel: string;
  onStop: () => void;
}

/** One running timer or trip, above the tabs. */
export function ActivityBar({
  icon,
  figure,
  title,
  openLabel,
  onOpen,
  stopLabel,
  onStop,
}: ActivityBarProps) {
  const { colors } = useTheme();

  return (
    <Row gap="none" style={[styles.row, { backgroundColor: colors.primary }]}>
      <Touchable
        accessibilityLabel={`${openLabel}: ${title}`}
        onPress={onOpen}
        style={styles.summary}
      >
        <Icon name={icon} size={20} color="onPrimary" />
        <View>{figure}</View>
        <Text color="onPrimary" numberOfLines={1}>
          {title}
        </Text>
      </Touchable>
      <IconButton
        icon="stop-circle"
        color="onPrimary"
        accessibilityLabel={`${stopLabel}: ${title}`}
        onPress={onStop}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingLeft: layout.gutter,
  },
});
