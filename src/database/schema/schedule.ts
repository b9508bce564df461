import { isNotNull } from "drizzle-orm";
import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const appointments = sqliteTable(
  "appointments",
  {
    ...defineRecordColumns<"appointment">(),
    jobId: defineTextField("job_id", "jobId"),
    start: defineTextField("start", "start").notNull(),
    end: defineTextField("end", "end").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("appointments", table),
    index("appointments_by_start").on(table.start),
    index("appointments_by_job").on(table.jobId).where(isNotNull(table.jobId)),
  ],
);

export const routePlans = sqliteTable(
  "route_plans",
  defineRecordColumns<"routePlan">(),
  (table) => [defineUnsyncedIndex("route_plans", table)],
);
