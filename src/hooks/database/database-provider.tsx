import { type Query, useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, useContext, useEffect } from "react";

import type { Database } from "@/database/database";

const DatabaseContext = createContext<Database | undefined>(undefined);

interface DatabaseProviderProps {
  database: Database;
  children: ReactNode;
}

/** Provides the account's database, and refetches the queries that each commit affects. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps) {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      database.subscribe((changedTableNames) => {
        const predicate = (query: Query) =>
          query.meta?.tableNames?.some((tableName) => changedTableNames.has(tableName)) ?? false;
        // A form must never open on outdated values, so results that nothing shows are dropped.
        queryClient.removeQueries({
          predicate: (query) => predicate(query) && query.getObserversCount() === 0,
        });
        // Invalidating alone would let a first fetch that began before the commit pass as current.
        void queryClient.cancelQueries({ predicate });
        void queryClient.invalidateQueries({ predicate });
      }),
    [database, queryClient],
  );

  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (!database) {
    throw new Error("useDatabase must be called inside a DatabaseProvider");
  }
  return database;
}
