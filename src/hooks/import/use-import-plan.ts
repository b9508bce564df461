import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { clearImportPlan, listPlannedRows } from "@/database/repositories/transfer/import-plan";
import { plannedRows } from "@/database/schema/import-plan";
import type { ImportPlan, PlannedRow, RowStatus } from "@/domain/transfer/imports";
import { useDatabase } from "@/hooks/database/database-provider";
import { useLocalPagedQuery } from "@/hooks/database/use-local-query";
import { type ImportRequest, PlanCancelledError, planImport } from "@/import/import-plan";
import { showToast } from "@/stores/toast-store";

interface PlanTask {
  startPlanning: (request: ImportRequest, onPlanned: (plan: ImportPlan) => void) => void;
  cancelPlanning: () => void;
  isPending: boolean;
  /** From 0 to 1 while `isPending`. */
  progress: number;
}

function showPlanError(error: Error): void {
  if (error instanceof PlanCancelledError) return;
  showToast({
    message: "Couldn't check the file. Make sure your phone has free storage, then try again.",
    tone: "danger",
  });
}

/** Unmounting the caller cancels the planning, whose transaction delays every other query. */
export function usePlanImport(): PlanTask {
  const database = useDatabase();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  const { mutate, reset, isPending } = useMutation({
    // The request can be tens of megabytes.
    gcTime: 0,
    mutationFn: ({ request, signal }: { request: ImportRequest; signal: AbortSignal }) =>
      database.write((tx) => planImport(tx, request, { signal, onProgress: setProgress })),
    onError: showPlanError,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    startPlanning(request, onPlanned) {
      controllerRef.current = new AbortController();
      setProgress(0);
      mutate(
        { request, signal: controllerRef.current.signal },
        { onSuccess: (plan) => onPlanned(plan) },
      );
    },
    cancelPlanning() {
      controllerRef.current?.abort();
      reset();
    },
    isPending,
    progress,
  };
}

/** Without a `status`, lists every row of `plan`. */
export function usePlannedRows(
  plan: ImportPlan,
  status: RowStatus | undefined,
): UseInfiniteQueryResult<PlannedRow[]> {
  return useLocalPagedQuery({
    queryKey: ["plannedRows", plan.batchId, status],
    tables: [plannedRows],
    queryFn: (reader, page) => listPlannedRows(reader, status, page),
  });
}

/** Frees the storage of a plan that was not saved. If that fails, the next plan replaces it. */
export function useDiscardImportPlan(): UseMutationResult<void, Error, void> {
  const database = useDatabase();
  return useMutation({ mutationFn: () => database.write(clearImportPlan) });
}
