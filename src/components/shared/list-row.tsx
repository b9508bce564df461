import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TextColor, Tone } from "@/theme/colors";
import { layout } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";

import { Column } from "./column";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Row } from "./row";
import { SplitRow } from "./split-row";
import { SubtitleLine } from "./subtitle-line";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { UnsyncedMark } from "./unsynced-mark";

interface ListRowProps {
  title: string;
  subtitle?: string;
  plate?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** In place of `icon`: an Avatar or a thumbnail. */
  leading?: ReactNode;
  value?: string;
  valueCaption?: string;
  valueCaptionColor?: TextColor;
  /** Non-interactive content under the value, such as a Badge. */
  trailing?: ReactNode;
  /** A control of its own, outside the pressable area so that buttons are never nested. */
  action?: ReactNode;
  onPress?: () => void;
  /** Replaces the label that the row takes from its text. */
  accessibilityLabel?: string;
  /** Defaults to true for a pressable row with nothing else at its trailing edge. */
  chevron?: boolean;
  destructive?: boolean;
  unsynced?: boolean;
}

export function ListRow({
  title,
  subtitle,
  plate,
  icon,
  iconTone,
  leading,
  value,
  valueCaption,
  valueCaptionColor = "muted",
  trailing,
  action,
  onPress,
  accessibilityLabel,
  chevron,
  destructive = false,
  unsynced = false,
}: ListRowProps) {
  const stacksAction = useIsLargeText() && Boolean(action);
  const hasDetails = Boolean(value || valueCaption || trailing);
  const hasChevron = chevron ?? (onPress !== undefined && !hasDetails && !action);

  const details = hasDetails && (
    <>
      {value ? (
        <Text variant="bodyStrong" align="right" tabular>
          {value}
        </Text>
      ) : null}
      {valueCaption ? (
        <Text variant="small" color={valueCaptionColor}>
          {valueCaption}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? "danger" : iconTone} /> : leading}
      <Column grow>
        <SplitRow trailing={details}>
          <Row gap="xs">
            <Text variant="bodyStrong" color={destructive ? "danger" : "text"}>
              {title}
            </Text>
            {unsynced && <UnsyncedMark />}
          </Row>
          <SubtitleLine text={subtitle} plate={plate} />
        </SplitRow>
      </Column>
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
    </>
  );

  const contentStyle = [styles.content, stacksAction ? styles.fullWidth : styles.grow];

  return (
    <Row gap="none" justify="flex-end" wrap={stacksAction}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          feedback="highlight"
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {action ? (
        <View style={[styles.action, stacksAction && styles.stackedAction]}>{action}</View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: layout.cardGap,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 11,
  },
  grow: { flex: 1 },
  fullWidth: { width: "100%" },
  action: { paddingRight: layout.cardPadding },
  stackedAction: { paddingBottom: layout.cardGap },
});
