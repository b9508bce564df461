import { QueryCache, QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** The tables that a local query reads. A commit to one of them refetches the query. */
      tableNames?: string[];
    };
  }
}

function refetchFailedLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    type: "active",
    predicate: ({ meta, state }) => meta?.tableNames !== undefined && state.status === "error",
  });
}

/** Nothing waits for a network: local work needs none, and a server call fails immediately without one. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      // A screen has several queries but one "Try again", so one recovery retries the others.
      onSuccess(_data, { state }) {
        const hasRecovered = state.dataUpdateCount === 1 && state.errorUpdateCount > 0;
        if (hasRecovered) void refetchFailedLocalQueries(queryClient);
      },
    }),
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  return queryClient;
}
