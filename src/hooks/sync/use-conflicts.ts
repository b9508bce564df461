import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import {
  type ConflictDetail,
  type ConflictReview,
  findConflictDetail,
  reviewConflict,
  undoConflictReview,
} from "@/database/repositories/sync/conflict-review";
import {
  type Conflict,
  type ConflictFilter,
  conflictTables,
  countConflicts,
  findUnreviewedConflict,
  listConflicts,
} from "@/database/repositories/sync/conflicts";
import { syncedTables } from "@/database/schema/synced-tables";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

export function useConflicts(filter: ConflictFilter): UseInfiniteQueryResult<Conflict[]> {
  return useLocalPagedQuery({
    queryKey: ["sync", "conflicts", filter],
    tables: conflictTables,
    queryFn: (reader, page) => listConflicts(reader, filter, page),
  });
}

export function useConflictCounts(): Record<ConflictFilter, number> {
  const { data } = useLocalQuery({
    queryKey: ["sync", "conflictCounts"],
    tables: conflictTables,
    queryFn: countConflicts,
  });
  return data ?? { unreviewed: 0, reviewed: 0 };
}

export function useUnreviewedConflict(recordId: string): UseQueryResult<Conflict | null> {
  return useLocalQuery({
    queryKey: ["sync", "recordConflict", recordId],
    tables: conflictTables,
    queryFn: async (reader) => (await findUnreviewedConflict(reader, recordId)) ?? null,
  });
}

export function useConflictDetail(conflictId: string): UseQueryResult<ConflictDetail | null> {
  return useLocalQuery({
    queryKey: ["sync", "conflictDetail", conflictId],
    tables: Object.values(syncedTables),
    queryFn: async (reader) => (await findConflictDetail(reader, conflictId)) ?? null,
  });
}

export function useReviewConflict(): UseMutationResult<ConflictDetail, Error, ConflictReview> {
  return useUndoableMutation({
    action: reviewConflict,
    undoAction: undoConflictReview,
    getMessage: ({ outcome }) =>
      outcome === "restored_older" ? "Older version restored" : "Current version kept",
  });
}
