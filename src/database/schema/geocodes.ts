import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Coordinates } from "@/domain/coordinates";

/** The geocoder's results. They are never synced, so a lookup cannot conflict with an edit. */
export const geocodes = sqliteTable("geocodes", {
  address: text("address").primaryKey(),
  /** Null if the geocoder found no match. */
  coordinates: text("coordinates", { mode: "json" }).$type<Coordinates>(),
  geocodedAt: text("geocoded_at").notNull(),
});
