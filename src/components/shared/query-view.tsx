import type { ReactNode } from "react";

import { EmptyState } from "./empty-state";
import { ErrorState } from "./error-state";
import { Screen } from "./screen";
import { SkeletonList } from "./skeleton-list";

/** The part of a react-query result that QueryView reads. `null` data means "not found". */
export interface QueryState<Data> {
  data: Data | null | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  notFoundTitle?: string;
  /** Set it when `children` renders the Screen; the other states then get a Screen with this title. */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  notFoundTitle = "Not found",
  screenTitle,
  children,
}: QueryViewProps<Data>) {
  // Loaded data outlives a failed refetch, so that an open form keeps what was typed.
  if (query.data !== undefined && query.data !== null) return children(query.data);

  const fallback = <QueryFallback query={query} notFoundTitle={notFoundTitle} />;
  return screenTitle === undefined ? fallback : <Screen title={screenTitle}>{fallback}</Screen>;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  notFoundTitle: string;
}

function QueryFallback({ query, notFoundTitle }: QueryFallbackProps) {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <SkeletonList />;
  return (
    <EmptyState
      icon="search-off"
      title={notFoundTitle}
      message="It may have been deleted, here or on another device."
    />
  );
}
