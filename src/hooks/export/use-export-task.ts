import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { ExportCancelledError, type ExportControl } from "@/export/export-progress";

export interface ExportTask<Result> {
  startExport: (onSuccess: (result: Result) => void) => void;
  cancelExport: () => void;
  /** From 0 to 1 while the export runs; otherwise undefined. */
  progress: number | undefined;
  result: Result | undefined;
  /** Why the last run failed. A cancellation is not a failure. */
  error: Error | null;
}

/** Runs `createExport` with progress. Unmounting the caller cancels it. */
export function useExportTask<Result>(
  createExport: (control: ExportControl) => Promise<Result>,
): ExportTask<Result> {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  const { mutate, data, error, isPending } = useMutation({
    // Runs exports in series, so that a cancelled one cannot delete the files of the next.
    scope: { id: "export" },
    mutationFn: (signal: AbortSignal) => createExport({ signal, onProgress: setProgress }),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    startExport(onSuccess) {
      if (isPending) return;
      controllerRef.current = new AbortController();
      setProgress(0);
      mutate(controllerRef.current.signal, { onSuccess });
    },
    cancelExport: () => controllerRef.current?.abort(),
    progress: isPending ? progress : undefined,
    result: data,
    error: error instanceof ExportCancelledError ? null : error,
  };
}
