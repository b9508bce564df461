import { QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** The tables that a local query reads. A commit to one of them refetches the query. */
      tableNames?: string[];
    };
  }
}

/** Nothing waits for a network: local work needs none, and a server call fails immediately without one. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
