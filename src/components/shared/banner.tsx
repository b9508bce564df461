import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Column } from "./column";
import { Icon, toneIcons, type IconName } from "./icon";
import { SplitRow } from "./split-row";
import { Text } from "./text";
import { TextAction, type LabeledAction } from "./text-action";
import { Touchable } from "./touchable";

type BannerProps = {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** Shares the width of a Row with other banners. */
  grow?: boolean;
} & (
  { onPress?: () => void; action?: undefined } | { action?: LabeledAction; onPress?: undefined }
);

/** A longer message takes the full width, with the action under it. */
const MAX_INLINE_MESSAGE_LENGTH = 55;

export function Banner({
  tone,
  message,
  icon = toneIcons[tone],
  grow,
  onPress,
  action,
}: BannerProps) {
  const { colors, tones } = useTheme();
  // The light neutral tint equals the page color.
  const backgroundColor = tone === "neutral" ? colors.track : tones[tone].tint;
  const style = [styles.banner, { backgroundColor }, grow && styles.grow];
  const actionLink = action && <TextAction {...action} tone={tone} />;
  const isActionInline = message.length <= MAX_INLINE_MESSAGE_LENGTH;

  const content = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <Column grow>
        <SplitRow trailing={isActionInline && actionLink}>
          <Text
            accessibilityRole={tone === "danger" && !onPress ? "alert" : undefined}
            variant="control"
            tone={tone}
          >
            {message}
          </Text>
        </SplitRow>
        {!isActionInline && actionLink && <View style={styles.stackedAction}>{actionLink}</View>}
      </Column>
    </>
  );

  return onPress ? (
    <Touchable accessibilityLabel={message} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: layout.cardGap,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  stackedAction: { alignItems: "flex-start", marginTop: spacing.xs },
  grow: { flex: 1, alignSelf: "stretch" },
});
