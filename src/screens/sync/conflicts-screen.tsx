import { ConflictRow } from "@/components/conflicts/conflict-row";
import { EmptyState } from "@/components/shared/empty-state";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { SegmentedControl } from "@/components/shared/segmented-control";
import type { ConflictFilter } from "@/database/repositories/sync/conflicts";
import { useConflicts } from "@/hooks/sync/use-conflicts";
import type { RootScreenProps } from "@/navigation/types";

const FILTER_OPTIONS: { value: ConflictFilter; label: string }[] = [
  { value: "unreviewed", label: "To review" },
  { value: "reviewed", label: "Reviewed" },
];

export function ConflictsScreen({ navigation, route }: RootScreenProps<"Conflicts">) {
  const { filter } = route.params;
  const query = useConflicts(filter);

  return (
    <Screen
      title="Conflicts"
      scrollable={false}
      headerTabs={
        <SegmentedControl
          accessibilityLabel="Conflicts to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(nextFilter) => navigation.setParams({ filter: nextFilter })}
        />
      }
    >
      <PagedList
        query={query}
        grouped
        renderItem={(conflict) => <ConflictRow conflict={conflict} />}
        empty={
          <EmptyState
            icon="done-all"
            tone="success"
            title={filter === "unreviewed" ? "Nothing to review" : "Nothing reviewed yet"}
            message="When two devices change the same thing, the older version is kept here."
          />
        }
      />
    </Screen>
  );
}
