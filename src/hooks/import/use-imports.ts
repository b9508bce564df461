import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { undoImport } from "@/database/repositories/transfer/import-undo";
import { listImportBatches, saveImport } from "@/database/repositories/transfer/imports";
import { importBatches } from "@/database/schema/imports";
import type { ImportBatch } from "@/domain/entities";
import { formatUndoResult, type ImportPlan, type UndoResult } from "@/domain/transfer/imports";
import { useDatabase } from "@/hooks/database/database-provider";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery } from "@/hooks/database/use-local-query";
import { useToday } from "@/hooks/time/use-today";
import { type ImportRequest, planImport } from "@/import/import-plan";
import { readSpreadsheet, type Spreadsheet } from "@/import/spreadsheet";
import { showToast } from "@/stores/toast-store";

/** `progress` runs from 0 to 1 while the mutation is pending. */
type MutationWithProgress<Result, Input> = UseMutationResult<Result, Error, Input> & {
  progress: number;
};

export function useImportBatches(): UseInfiniteQueryResult<ImportBatch[]> {
  return useLocalPagedQuery({
    queryKey: ["importBatches"],
    tables: [importBatches],
    queryFn: listImportBatches,
  });
}

/** Opens the file picker and reads the file. The result is undefined if the picker is cancelled. */
export function usePickSpreadsheet(): UseMutationResult<Spreadsheet | undefined, Error, void> {
  const { documentPicker } = useAdapters();
  return useMutation({
    // The result can be tens of megabytes.
    gcTime: 0,
    mutationFn: async () => {
      const document = await documentPicker.pickDocument();
      return document && readSpreadsheet(document);
    },
  });
}

export function usePlanImport(): MutationWithProgress<ImportPlan, ImportRequest> {
  const { createId } = useAdapters();
  const { reader } = useDatabase();
  const today = useToday();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    gcTime: 0,
    mutationFn: (request: ImportRequest) =>
      planImport({ reader, createId, today }, request, setProgress),
    onMutate: () => setProgress(0),
    onError: () => showToast({ message: "Couldn't check the file. Try again.", tone: "danger" }),
  });
  return { ...mutation, progress };
}

export function useSaveImport(): MutationWithProgress<ImportBatch, ImportPlan> {
  const [progress, setProgress] = useState(0);
  const mutation = useLocalMutation((tx, plan: ImportPlan) => {
    setProgress(0);
    return saveImport(tx, plan, setProgress);
  });
  return { ...mutation, progress };
}

/** `mutate` takes the id of an import batch. */
export function useUndoImport(): UseMutationResult<UndoResult, Error, string> {
  return useLocalMutation(undoImport, {
    onSuccess: (result) => showToast({ message: formatUndoResult(result) }),
  });
}
