import { useCallback, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { getVerticalHitSlop, layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Text } from "./text";
import { Touchable } from "./touchable";
import { type SingleChoiceProps, useSingleChoice } from "./use-single-choice";

const CHIP_HEIGHT = 36;
const HIT_SLOP = getVerticalHitSlop(CHIP_HEIGHT);
/** A selected chip scrolls to this distance from the leading edge, which reveals its neighbors. */
const SELECTED_CHIP_INSET = 160;

/** Filters or tabs in one line. Place it inside the gutter; it scrolls out to the screen's edges. */
export function ChipRow<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const { colors } = useTheme();
  const getRadioProps = useSingleChoice(value, onChange);
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value | undefined, number>());

  const scrollToSelection = useCallback(
    (animated: boolean) => {
      const chipOffset = chipOffsets.current.get(value);
      if (chipOffset === undefined) return;
      scrollViewRef.current?.scrollTo({
        x: Math.max(chipOffset - SELECTED_CHIP_INSET, 0),
        animated,
      });
    },
    [value],
  );

  useEffect(() => scrollToSelection(true), [scrollToSelection]);

  function handleChipLayout(chipValue: Value, chipOffset: number) {
    chipOffsets.current.set(chipValue, chipOffset);
    if (chipValue === value) scrollToSelection(false);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      onLayout={() => scrollToSelection(false)}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...getRadioProps(option)}
            hitSlop={HIT_SLOP}
            onLayout={(event) => handleChipLayout(option.value, event.nativeEvent.layout.x)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.fill }]}
          >
            <Text variant="control" color={isSelected ? "onPrimary" : "label"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A ScrollView clips touches, so it is enlarged by the hit slop without taking more space.
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -layout.gutter,
    marginVertical: -HIT_SLOP.top,
  },
  content: { gap: 6, paddingHorizontal: layout.gutter, paddingVertical: HIT_SLOP.top },
  chip: {
    minWidth: layout.touchTarget,
    minHeight: CHIP_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
