import type { PressableProps } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";

import type { ChoiceOption } from "./choice-options";

/** The props that ChipRow, SegmentedControl and TileGroup share. */
export interface SingleChoiceProps<Value, Option = ChoiceOption<Value>> {
  accessibilityLabel: string;
  options: readonly Option[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

type RadioProps = Pick<
  PressableProps,
  "accessibilityRole" | "accessibilityLabel" | "aria-checked" | "onPress"
>;

/** Returns a function that gives each option's Touchable the behavior of a radio button. */
export function useSingleChoice<Value>(
  selectedValue: Value | undefined,
  onChange: (value: Value) => void,
): (option: ChoiceOption<Value>) => RadioProps {
  const { haptics } = useAdapters();
  return ({ value, label }) => ({
    accessibilityRole: "radio",
    accessibilityLabel: label,
    "aria-checked": value === selectedValue,
    onPress: () => {
      if (value === selectedValue) return;
      haptics.notifySelection();
      onChange(value);
    },
  });
}
