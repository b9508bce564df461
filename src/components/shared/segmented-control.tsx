import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getVerticalHitSlop, radius, spacing } from "@/theme/metrics";
import { getMaxFontScale } from "@/theme/typography";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { useTheme } from "@/theme/use-theme";
import { sumBy } from "@/utils/collections";

import { ChipRow } from "./chip-row";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useSingleChoice, type SingleChoiceProps } from "./use-single-choice";

const SEGMENT_HEIGHT = 34;
/** How many label characters fit in the track at 100% text, on a screen 360 dp wide. */
const MAX_CHARACTER_COUNT = 36;
const MAX_WRAPPING_OPTION_COUNT = 3;

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  /** Caps the labels' font scale, for a control of fixed width. */
  maxFontScale?: number;
}

/** Two to four short options. Where large text does not fit, up to three wrap and four scroll. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { fontScale } = useWindowDimensions();
  const characterCount = sumBy(props.options, ({ label }) => label.length);
  const labelScale = Math.min(fontScale, getMaxFontScale("control"));
  const overflows = characterCount * labelScale > MAX_CHARACTER_COUNT;
  const scrolls = overflows && props.options.length > MAX_WRAPPING_OPTION_COUNT;
  return scrolls ? <ChipRow {...props} /> : <SegmentTrack {...props} />;
}

function SegmentTrack<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  maxFontScale = getMaxFontScale("control"),
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const getRadioProps = useSingleChoice(value, onChange);

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            {...getRadioProps(option)}
            hitSlop={getVerticalHitSlop(SEGMENT_HEIGHT)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="control"
              color={isSelected ? "onPrimary" : "label"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: radius.input },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SEGMENT_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.smallButton,
  },
  equalWidth: { flexBasis: 0 },
});
