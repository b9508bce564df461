import { useState } from "react";
import { View } from "react-native";

import {
  GroupedSearchResults,
  PagedSearchResults,
  SEARCH_KIND_LABELS,
} from "@/components/search/search-results";
import { ChipRow } from "@/components/shared/chip-row";
import { toChoiceOptions } from "@/components/shared/choice-options";
import { EmptyState } from "@/components/shared/empty-state";
import { NoMatchState } from "@/components/shared/no-match-state";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { parseSearchTerms, SEARCH_KINDS, type SearchKind } from "@/domain/search";
import { useToday } from "@/hooks/time/use-today";

const KIND_OPTIONS: { value: SearchKind | "all"; label: string }[] = [
  { value: "all", label: "All" },
  ...toChoiceOptions(SEARCH_KINDS, SEARCH_KIND_LABELS),
];

export function SearchScreen() {
  const today = useToday();
  const [search, setSearch] = useState("");
  const [kind, setKind] = useState<SearchKind | "all">("all");
  const hasTerms = parseSearchTerms(search).length > 0;
  const filter = { search, today };

  const noMatchState = (
    <NoMatchState
      title={kind === "all" ? "Nothing matches" : `No ${kind}s match`}
      message="Check the spelling, or try fewer words."
      onClearSearch={() => setSearch("")}
    />
  );

  return (
    <Screen
      title="Search"
      scrollable={!hasTerms || kind === "all"}
      headerTabs={
        <>
          <SearchBar
            autoFocus
            value={search}
            onChangeText={setSearch}
            placeholder="Name, plate, job or number"
            accessibilityLabel="Search everything"
          />
          <ChipRow
            accessibilityLabel="Filter results"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    >
      {!hasTerms && (
        // The View holds the hint at the top, because the keyboard opens with the screen.
        <View>
          <EmptyState
            icon="search"
            title="Find anything"
            message="Type part of a name, phone number, plate, VIN or job, or an invoice or quote number."
          />
        </View>
      )}
      {hasTerms && kind === "all" && (
        <GroupedSearchResults filter={filter} empty={noMatchState} onSelectKind={setKind} />
      )}
      {hasTerms && kind !== "all" && (
        <PagedSearchResults key={kind} kind={kind} filter={filter} empty={noMatchState} />
      )}
    </Screen>
  );
}
