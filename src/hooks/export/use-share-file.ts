import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { SharedFile } from "@/adapters/share/share-adapter";
import { showToast } from "@/stores/toast-store";

/** `mutate(file)` opens the share sheet. A failure shows a toast. */
export function useShareFile(): UseMutationResult<void, Error, SharedFile> {
  const { share } = useAdapters();
  return useMutation({
    mutationFn: async (file: SharedFile) => {
      if ((await share.shareFile(file)) === "unavailable") {
        throw new Error(`Sharing is unavailable for file ${file.fileName}`);
      }
    },
    onError: () => showToast({ message: "Couldn't open the share sheet.", tone: "danger" }),
  });
}
