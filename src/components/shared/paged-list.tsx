import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useContext } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Banner } from "./banner";
import { BottomInsetContext } from "./bottom-inset-context";
import { Divider } from "./divider";
import { ListHeaderContext } from "./list-header-context";
import { type QueryState, QueryView } from "./query-view";
import { useIsInsideSheet } from "./sheet";
import { SurfaceView } from "./surface-view";

/** The part of a `useLocalPagedQuery` result that PagedList reads. */
export interface PagedQueryState<Item> extends QueryState<readonly Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
}

/** Presents `items`, which are already in memory, as a query with one page. */
export function toLoadedQuery<Item>(items: readonly Item[] | undefined): PagedQueryState<Item> {
  return {
    data: items,
    isError: false,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: () => undefined,
    refetch: () => undefined,
  };
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Defaults to the item's `id`, or to its index if it has none. */
  keyExtractor?: (item: Item, index: number) => string;
  /** Scrolls with the items, and stays mounted in every state. */
  header?: ReactNode;
  empty: ReactNode;
  /** Joins the items, which should be ListRows, into one card. */
  grouped?: boolean;
}

function getDefaultKey(item: unknown, index: number): string {
  const hasId = typeof item === "object" && item !== null && "id" in item;
  return String(hasId ? item.id : index);
}

/** A virtualized list with its loading, empty and error states. Its Screen or Sheet must not scroll. */
export function PagedList<Item>({
  query,
  renderItem,
  keyExtractor = getDefaultKey,
  header,
  empty,
  grouped = false,
}: PagedListProps<Item>) {
  const screenHeader = useContext(ListHeaderContext);
  const bottomInset = useContext(BottomInsetContext);
  const isInsideSheet = useIsInsideSheet();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const items = query.data ?? [];

  function loadNextPage() {
    // Canceling a running refetch would leave the loaded pages stale.
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) =>
        grouped ? (
          <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </GroupedCell>
        ) : (
          <View style={styles.separateCell}>{renderItem(item, index)}</View>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {screenHeader ? <View style={styles.screenHeader}>{screenHeader}</View> : null}
          {header}
          {/* Adds the gap under the header only if the header renders something. */}
          <View />
        </View>
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={items.length > 0 ? <PageStatus query={query} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // Otherwise a record inserted at the top of the list appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={isInsideSheet ? SheetScrollView : undefined}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: layout.gutter,
        paddingBottom: bottomInset,
      }}
    />
  );
}

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

function GroupedCell({ isFirst, isLast, children }: GroupedCellProps) {
  const isInsideSheet = useIsInsideSheet();
  return (
    <SurfaceView
      surface="card"
      style={[
        styles.groupedCell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        isInsideSheet && styles.sheetCell,
      ]}
    >
      {!isFirst && <Divider inset />}
      {children}
    </SurfaceView>
  );
}

function PageStatus({ query }: { query: PagedQueryState<unknown> }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading more"
        color={colors.muted}
        style={styles.status}
      />
    );
  }
  if (!query.isError) return null;
  return (
    <View style={styles.status}>
      <Banner
        tone="danger"
        message="Couldn't load the rest of this list."
        action={{ label: "Try again", onPress: query.refetch }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: layout.cardGap, paddingTop: spacing.md },
  screenHeader: { marginHorizontal: -layout.gutter, marginTop: -spacing.md },
  separateCell: { gap: layout.cardGap, paddingBottom: layout.cardGap },
  groupedCell: { overflow: "hidden" },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  // A sheet has the card's color, so the rows' text aligns with the sheet's title instead.
  sheetCell: { marginHorizontal: -layout.cardPadding },
  status: { paddingVertical: spacing.md },
});
