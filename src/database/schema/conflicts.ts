import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import type { EntityName } from "@/domain/records";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const syncConflicts = sqliteTable(
  "sync_conflicts",
  {
    ...defineRecordColumns<"syncConflict">(),
    recordEntity: defineTextField<EntityName>("record_entity", "entity").notNull(),
    recordId: defineTextField("record_id", "id").notNull(),
    /** The job that the conflicting record belongs to, whose timeline shows the conflict. */
    jobId: defineTextField("job_id", "data.jobId"),
  },
  (table) => [
    defineUnsyncedIndex("sync_conflicts", table),
    index("sync_conflicts_by_record").on(table.recordId),
    index("sync_conflicts_by_job").on(table.jobId),
    index("sync_conflicts_by_time").on(table.updatedAt),
  ],
);

export const conflictResolutions = sqliteTable(
  "conflict_resolutions",
  {
    ...defineRecordColumns<"conflictResolution">(),
    conflictId: defineTextField("conflict_id", "conflictId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("conflict_resolutions", table),
    index("conflict_resolutions_by_conflict").on(table.conflictId),
  ],
);
