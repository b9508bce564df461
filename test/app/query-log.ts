import { AsyncLocalStorage } from "node:async_hooks";

import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/g;

/**
 * A query may list a projection's `sources` in place of the projection. An entry with a `pattern`
 * applies only to the statements whose text or parameters match it.
 */
const PROJECTION_SOURCES: { table: string; sources: string[]; pattern?: RegExp }[] = [
  { table: "daily_time", sources: ["time_entries"] },
  { table: "declined_work_entries", sources: ["quotes", "quote_approvals", "invoices"] },
  { table: "expense_entries", sources: ["expenses", "purchases", "job_parts"] },
  { table: "invoice_quotes", sources: ["invoices"] },
  { table: "invoice_summaries", sources: ["invoices"] },
  { table: "invoice_summaries", sources: ["payments"], pattern: /balance_cents|is_open/ },
  { table: "job_vehicles", sources: ["jobs"] },
  { table: "name_entries", sources: ["blueprints"], pattern: /"blueprint"/ },
  { table: "name_entries", sources: ["maintenance_templates"], pattern: /"maintenanceTemplate"/ },
  { table: "name_entries", sources: ["suppliers"], pattern: /"supplier"/ },
  { table: "part_summaries", sources: ["parts", "purchases", "stock_counts", "job_parts"] },
  { table: "quote_summaries", sources: ["quotes", "quote_approvals", "invoices"] },
  { table: "revenue_entries", sources: ["invoices", "payments", "quotes"] },
  { table: "service_intervals", sources: ["maintenance_templates"] },
  { table: "search_entries", sources: ["clients", "vehicles"], pattern: /"client"/ },
  { table: "search_entries", sources: ["vehicles"], pattern: /"vehicle"/ },
  {
    table: "search_entries",
    sources: ["jobs", "clients", "vehicles", "invoices"],
    pattern: /"job"/,
  },
  {
    table: "last_services",
    sources: [
      "clients",
      "diagnostic_scans",
      "jobs",
      "maintenance_records",
      "maintenance_templates",
      "odometer_readings",
      "reminders",
      "vehicles",
    ],
  },
];

const runningQuery = new AsyncLocalStorage<Query>();
const refetchedQueryKeys: QueryKey[] = [];
const undeclaredReads: string[] = [];

function isDeclared(tableName: string, statementText: string, declaredNames: string[]): boolean {
  const sourceNames = PROJECTION_SOURCES.filter(
    ({ table, pattern }) => table === tableName && (pattern?.test(statementText) ?? true),
  ).flatMap(({ sources }) => sources);
  const hasAllSources =
    sourceNames.length > 0 && sourceNames.every((name) => declaredNames.includes(name));
  return declaredNames.includes(tableName) || hasAllSources;
}

function logUndeclaredReads(statementText: string): void {
  const query = runningQuery.getStore();
  const declaredNames = query?.meta?.tableNames;
  if (!declaredNames) return;
  for (const [, tableName] of statementText.matchAll(READ_TABLE_PATTERN)) {
    if (!isDeclared(tableName, statementText, declaredNames)) {
      undeclaredReads.push(
        `Query ${query.queryHash} reads "${tableName}", which its tables option lacks`,
      );
    }
  }
}

/** Logs each fetch of `queryClient`. A persister is React Query's wrapper around every `queryFn`. */
export function logFetches(queryClient: QueryClient): QueryClient {
  queryClient.setQueryDefaults([], {
    persister: (queryFn, context, query) => {
      if (query.state.isInvalidated) refetchedQueryKeys.push(query.queryKey);
      return runningQuery.run(query, () => queryFn(context));
    },
  });
  return queryClient;
}

export function logReads(connection: SqliteConnection): SqliteConnection {
  return {
    ...connection,
    executeStatement(statement, parameters) {
      logUndeclaredReads(`${statement} ${JSON.stringify(parameters)}`);
      return connection.executeStatement(statement, parameters);
    },
  };
}

/** Returns the keys of the queries that a commit has refetched since the previous call. */
export function takeRefetchedQueryKeys(): QueryKey[] {
  return refetchedQueryKeys.splice(0);
}

/** Returns the reads since the previous call after which a commit would leave a screen stale. */
export function takeUndeclaredReads(): string[] {
  return [...new Set(undeclaredReads.splice(0))];
}
