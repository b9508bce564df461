import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const appointments = sqliteTable(
  "appointments",
  {
    ...defineRecordColumns<"appointment">(),
    start: defineTextField("start", "start").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("appointments", table),
    index("appointments_by_start").on(table.start),
  ],
);

export const routePlans = sqliteTable(
  "route_plans",
  defineRecordColumns<"routePlan">(),
  (table) => [defineUnsyncedIndex("route_plans", table)],
);
