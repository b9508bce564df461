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
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery } from "@/hooks/database/use-local-query";
import { readSpreadsheet, type Spreadsheet } from "@/import/spreadsheet";
import { showToast } from "@/stores/toast-store";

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

/** `progress` runs from 0 to 1 while the mutation is pending. */
export function useSaveImport(): UseMutationResult<ImportBatch, Error, ImportPlan> & {
  progress: number;
} {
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
