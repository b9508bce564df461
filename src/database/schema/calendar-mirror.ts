import { integer, sqliteTable } from "drizzle-orm/sqlite-core";

/**
 * This device's mirroring switch: one row at most, never synced. A disabled row stays until the
 * events have been removed, so that an interrupted removal resumes.
 */
export const calendarMirror = sqliteTable("calendar_mirror", {
  id: integer("id").primaryKey(),
  isEnabled: integer("is_enabled", { mode: "boolean" }).notNull(),
});
