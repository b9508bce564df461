import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { openTestDatabase } from "@test/storage/test-database";

import { DatabaseProvider } from "../database-provider";
import { createQueryClient } from "../query-client";
import { useLocalQuery } from "../use-local-query";

it("delivers data that is first read after the query has finished", async () => {
  const database = await openTestDatabase();
  const queryClient = createQueryClient();
  const { result, unmount } = renderHook(
    () => {
      const query = useLocalQuery({ queryKey: ["rows"], tables: [], queryFn: async () => ["row"] });
      // Reading one property is what turns on react-query's tracking.
      return { query, isError: query.isError };
    },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          <DatabaseProvider database={database}>{children}</DatabaseProvider>
        </QueryClientProvider>
      ),
    },
  );

  await act(() => queryClient.refetchQueries());

  await waitFor(() => expect(result.current.query.data).toEqual(["row"]));
  unmount();
  queryClient.clear();
});
