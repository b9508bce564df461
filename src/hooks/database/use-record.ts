import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { deleteRecord, findRecord, restoreRecord } from "@/database/records";
import { syncedTables } from "@/database/schema/synced-tables";
import type { EntityName, StoredRecord } from "@/domain/records";

import { useLocalQuery } from "./use-local-query";
import { useUndoableMutation } from "./use-undoable-mutation";

/** Reads one record, even a deleted one. `data` is `null` when `id` is undefined or unknown. */
export function useRecord<E extends EntityName>(
  entity: E,
  id: string | undefined,
): UseQueryResult<StoredRecord<E> | null> {
  return useLocalQuery({
    queryKey: ["record", entity, id],
    tables: [syncedTables[entity]],
    queryFn: async (reader) => (id ? ((await findRecord(reader, entity, id)) ?? null) : null),
  });
}

/** Deletes the record whose id is passed to `mutate`, and shows `message` with Undo. */
export function useDeleteRecord(
  entity: EntityName,
  message: string,
): UseMutationResult<void, Error, string> {
  return useUndoableMutation({
    action: (tx, id: string) => deleteRecord(tx, entity, id),
    undoAction: (tx, id) => restoreRecord(tx, entity, id),
    getMessage: () => message,
  });
}
