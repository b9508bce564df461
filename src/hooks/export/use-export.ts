import type { UseQueryResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { SharedFile } from "@/adapters/share/share-adapter";
import { syncedTables } from "@/database/schema/synced-tables";
import type { DateRange } from "@/domain/dates";
import type { ExportFormat } from "@/domain/transfer/exports";
import type { ExportSource } from "@/export/export-sources";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useMediaContext } from "@/hooks/media/use-media-context";
import { readMediaDataUri } from "@/sync/media/media-store";

import { type ExportTask, useExportTask } from "./use-export-task";

export interface ExportSelection {
  source: ExportSource;
  format: ExportFormat;
  range?: DateRange;
}

export function useExportRecordCount({ source, range }: ExportSelection): UseQueryResult<number> {
  return useLocalQuery({
    queryKey: ["exportRecordCount", source.title, range],
    tables: Object.values(syncedTables),
    queryFn: (reader) => source.countRecords(reader, range),
  });
}

export function useFileExport({ source, format, range }: ExportSelection): ExportTask<SharedFile> {
  const { files, print } = useAdapters();
  const mediaContext = useMediaContext();
  const { reader } = mediaContext.database;
  const readImage = (mediaId: string) => readMediaDataUri(mediaContext, mediaId);
  return useExportTask((control) =>
    source.createFile({ reader, readImage, files, print, control }, format, range),
  );
}
