import type { AnySQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { EntityData, EntityName, SyncState } from "@/domain/records";

import { invoices, payments } from "./billing";
import { clients } from "./clients";
import { conflictResolutions, syncConflicts } from "./conflicts";
import { jobs } from "./jobs";
import {
  businessSettings,
  documentSettings,
  numberingSettings,
  pricingSettings,
  taxSettings,
} from "./settings";
import { vehicles } from "./vehicles";

type RequiredColumn<T> = AnySQLiteColumn<{ data: T; notNull: true }>;
type NullableColumn<T> = AnySQLiteColumn<{ data: T; notNull: false }>;

/** A table that stores records of entity `E`, seen through the columns that all such tables have. */
export interface SyncedTable<E extends EntityName = EntityName> extends SQLiteTable {
  id: RequiredColumn<string>;
  revision: RequiredColumn<string>;
  ancestorRevisions: RequiredColumn<string[]>;
  createdAt: RequiredColumn<string>;
  updatedAt: RequiredColumn<string>;
  deletedAt: NullableColumn<string>;
  syncState: RequiredColumn<SyncState>;
  syncError: NullableColumn<string>;
  data: RequiredColumn<EntityData<E>>;
}

export const syncedTables = {
  client: clients,
  vehicle: vehicles,
  job: jobs,
  invoice: invoices,
  payment: payments,
  businessSettings,
  taxSettings,
  pricingSettings,
  numberingSettings,
  documentSettings,
  syncConflict: syncConflicts,
  conflictResolution: conflictResolutions,
} satisfies { [E in EntityName]: SyncedTable<E> };
