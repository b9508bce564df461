import type { ReactNode } from "react";

import { ListGroup } from "@/components/shared/list-group";
import { PagedList } from "@/components/shared/paged-list";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import type { SearchFilter, SearchGroup } from "@/database/repositories/search";
import type { SearchKind } from "@/domain/search";
import { useSearchGroups, useSearchResults } from "@/hooks/search/use-search";

import { SearchResultItem } from "./search-result-item";

export const SEARCH_KIND_LABELS: Record<SearchKind, string> = {
  client: "Clients",
  vehicle: "Vehicles",
  job: "Jobs",
  invoice: "Invoices",
  quote: "Quotes",
};

/** The kinds whose results are rows of one card, not cards of their own. */
const ROW_KINDS: SearchKind[] = ["client", "vehicle"];

interface SearchResultsProps {
  filter: SearchFilter;
  empty: ReactNode;
}

interface GroupedSearchResultsProps extends SearchResultsProps {
  onSelectKind: (kind: SearchKind) => void;
}

interface PagedSearchResultsProps extends SearchResultsProps {
  kind: SearchKind;
}

export function GroupedSearchResults({ filter, empty, onSelectKind }: GroupedSearchResultsProps) {
  const groupsQuery = useSearchGroups(filter);

  function renderGroup({ kind, results, hasMore }: SearchGroup) {
    const title = SEARCH_KIND_LABELS[kind];
    const items = results.map((result) => (
      <SearchResultItem key={result.id} result={result} today={filter.today} />
    ));
    const action = {
      label: "See all",
      accessibilityLabel: `See all ${title.toLowerCase()}`,
      onPress: () => onSelectKind(kind),
    };
    return (
      <Section key={kind} title={title} action={hasMore ? action : undefined}>
        {ROW_KINDS.includes(kind) ? <ListGroup>{items}</ListGroup> : items}
      </Section>
    );
  }

  return (
    <QueryView query={groupsQuery}>
      {(groups) => (groups.length > 0 ? groups.map(renderGroup) : empty)}
    </QueryView>
  );
}

export function PagedSearchResults({ kind, filter, empty }: PagedSearchResultsProps) {
  const resultsQuery = useSearchResults(kind, filter);

  return (
    <PagedList
      grouped={ROW_KINDS.includes(kind)}
      query={resultsQuery}
      renderItem={(result) => <SearchResultItem result={result} today={filter.today} />}
      empty={empty}
    />
  );
}
