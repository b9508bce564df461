import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/shared/button";
import { PagedList, type PagedQueryState } from "@/components/shared/paged-list";
import { SearchBar } from "@/components/shared/search-bar";
import { Text } from "@/components/shared/text";
import { layout, spacing } from "@/theme/metrics";

import { PickerRow, type PickerOption } from "./picker-row";

export interface PickerSource<TRow> {
  /** A hook that pages the rows matching `search`. It runs only while the list is open. */
  useOptions: (search: string) => PagedQueryState<TRow>;
  getOption: (row: TRow) => PickerOption;
  /** Scrolls with the rows, above them. */
  listHeader?: ReactNode;
}

interface PickerListProps<TRow> extends PickerSource<TRow> {
  selectedIds: readonly string[];
  isMultiple: boolean;
  onRowPress: (row: TRow) => void;
  createAction?: { label: string; onPress: (search: string) => void };
}

export function PickerList<TRow>({
  useOptions,
  getOption,
  listHeader,
  selectedIds,
  isMultiple,
  onRowPress,
  createAction,
}: PickerListProps<TRow>) {
  const [searchText, setSearchText] = useState("");
  const search = searchText.trim();
  const query = useOptions(search);

  function renderRow(row: TRow) {
    const option = getOption(row);
    return (
      <PickerRow
        option={option}
        role={isMultiple ? "checkbox" : "radio"}
        isSelected={selectedIds.includes(option.id)}
        onPress={() => onRowPress(row)}
      />
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        <SearchBar
          accessibilityLabel="Search"
          placeholder="Search"
          value={searchText}
          onChangeText={setSearchText}
        />
        {createAction && (
          <Button
            label={createAction.label}
            icon="add"
            variant="tinted"
            onPress={() => createAction.onPress(search)}
          />
        )}
      </View>
      <PagedList
        grouped
        query={query}
        header={listHeader}
        keyExtractor={(row) => getOption(row).id}
        renderItem={renderRow}
        empty={
          <Text color="muted" align="center" style={styles.emptyMessage}>
            {search ? `Nothing matches “${search}”.` : "Nothing to choose from yet."}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: layout.gutter },
  emptyMessage: { paddingVertical: spacing.xl },
});
