import { StyleSheet } from "react-native";

import type { Tone } from "@/theme/colors";
import { getVerticalHitSlop, spacing } from "@/theme/metrics";
import { typography } from "@/theme/typography";

import { Text } from "./text";
import { Touchable } from "./touchable";

export interface LabeledAction {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface TextActionProps extends LabeledAction {
  /** For an action on that tone's tint, where an underline replaces the link color. */
  tone?: Tone;
}

const HIT_SLOP = {
  ...getVerticalHitSlop(typography.control.lineHeight),
  left: spacing.md,
  right: spacing.md,
};

/** A link that occupies only the space of its text, with a full-size touch target around it. */
export function TextAction({ label, onPress, accessibilityLabel = label, tone }: TextActionProps) {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} hitSlop={HIT_SLOP} onPress={() => onPress()}>
      <Text variant="control" color="link" tone={tone} style={tone && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: "underline" },
});
