import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { ShareAdapter, SharedFile } from "@/adapters/share/share-adapter";
import { RuleError } from "@/domain/rule-error";
import { showToast } from "@/stores/toast-store";

export async function shareFileOrThrow(share: ShareAdapter, file: SharedFile): Promise<void> {
  if ((await share.shareFile(file)) === "unavailable") {
    throw new RuleError("This device can't share files.");
  }
}

/** `mutate(file)` opens the share sheet. A failure shows a toast. */
export function useShareFile(): UseMutationResult<void, Error, SharedFile> {
  const { share } = useAdapters();
  return useMutation({
    mutationFn: (file: SharedFile) => shareFileOrThrow(share, file),
    onError: () => showToast({ message: "Couldn't open the share sheet.", tone: "danger" }),
  });
}
