import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { FilePath } from "@/adapters/files/files-adapter";
import type { Reader } from "@/database/database";
import { CSV_MIME_TYPE, type CsvFile } from "@/documents/csv";
import { useDatabase } from "@/hooks/database/database-provider";
import { showWriteError } from "@/hooks/database/use-local-mutation";
import { shareFileOrThrow } from "@/hooks/device/use-share-file";

type CsvLoader = (reader: Reader) => Promise<CsvFile>;

/** `mutate(loadCsv)` writes the file and opens the share sheet. A failure shows a toast. */
export function useShareCsv(): UseMutationResult<void, Error, CsvLoader> {
  const { files, share } = useAdapters();
  const { reader } = useDatabase();

  return useMutation<void, Error, CsvLoader>({
    mutationFn: async (loadCsv) => {
      const { fileName, content } = await loadCsv(reader);
      const path: FilePath = `cache/exports/${fileName}`;
      await files.writeFile(path, content);
      const file = { uri: files.getUri(path), mimeType: CSV_MIME_TYPE, fileName };
      await shareFileOrThrow(share, file);
    },
    onError: showWriteError,
  });
}
