import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/shared/divider";
import { layout } from "@/theme/metrics";

import { type PickerOption, PickerRow } from "./picker-row";

interface PickerGroupProps<Item> {
  items: readonly Item[];
  getOption: (item: Item) => PickerOption;
  selectedId: string;
  onSelect: (item: Item) => void;
}

/** A fixed list of radio rows for a Sheet. */
export function PickerGroup<Item>({
  items,
  getOption,
  selectedId,
  onSelect,
}: PickerGroupProps<Item>) {
  return (
    <View style={styles.rows}>
      {items.map((item, index) => {
        const option = getOption(item);
        return (
          <Fragment key={option.id}>
            {index > 0 && <Divider inset />}
            <PickerRow
              role="radio"
              option={option}
              isSelected={option.id === selectedId}
              onPress={() => onSelect(item)}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -layout.cardPadding },
});
