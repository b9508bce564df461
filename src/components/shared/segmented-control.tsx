import { StyleSheet, View } from "react-native";

import { getVerticalHitSlop, radius, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { useTheme } from "@/theme/use-theme";

import { ChipRow } from "./chip-row";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useSingleChoice, type SingleChoiceProps } from "./use-single-choice";

const SEGMENT_HEIGHT = 34;
const MAX_LARGE_TEXT_SEGMENT_COUNT = 3;

/** Two to four short options of equal width. With large text, four options scroll as chips. */
export function SegmentedControl<Value>(props: SingleChoiceProps<Value>) {
  const overflows = useIsLargeText() && props.options.length > MAX_LARGE_TEXT_SEGMENT_COUNT;
  return overflows ? <ChipRow {...props} /> : <SegmentTrack {...props} />;
}

function SegmentTrack<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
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
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="control"
              color={isSelected ? "onPrimary" : "label"}
              numberOfLines={1}
              adjustsFontSizeToFit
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
  track: { flexDirection: "row", padding: 3, borderRadius: radius.input },
  segment: {
    flex: 1,
    minHeight: SEGMENT_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.smallButton,
  },
});
