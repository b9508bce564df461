import type { components } from "@/api/schema";

type Schemas = components["schemas"];

type DataByEntity = {
  [Variant in Schemas["EntityData"] as Variant["entity"]]: Variant["data"];
};

export type EntityName = keyof DataByEntity;

export type EntityData<E extends EntityName = EntityName> = DataByEntity[E];

/** A record as it is pushed and pulled. Checking `entity` narrows `data`. */
export type SyncRecord = Schemas["SyncRecord"];

/** A row's position in the sync queue. A conflict is not stored here: it is an unreviewed `syncConflict`. */
export type SyncState = "pending" | "synced" | "rejected";

/** A record as the local database holds it. Timestamps are UTC ISO 8601 with three decimals. */
export interface StoredRecord<E extends EntityName = EntityName> {
  id: string;
  revision: string;
  ancestorRevisions: string[];
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  syncState: SyncState;
  data: EntityData<E>;
}
