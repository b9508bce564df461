import type { UseMutationResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import {
  countMediaFiles,
  countPendingUploads,
  requeueRejectedMedia,
} from "@/database/repositories/media/media-files";
import { mediaFiles } from "@/database/schema/media";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useActiveSession } from "@/session/session-provider";
import type { SyncPhase } from "@/sync/sync-scheduler";

/** The number of images that exist only on this device, rejected ones included. */
export function usePendingUploadCount(): number {
  const { data = 0 } = useLocalQuery({
    queryKey: ["media", "pendingCount"],
    tables: [mediaFiles],
    queryFn: countPendingUploads,
  });
  return data;
}

export function useRejectedUploadCount(): number {
  const { data = 0 } = useLocalQuery({
    queryKey: ["media", "rejectedCount"],
    tables: [mediaFiles],
    queryFn: (reader) => countMediaFiles(reader, ["rejected"]),
  });
  return data;
}

export function useUploadPhase(): SyncPhase {
  return useStore(useActiveSession().uploadScheduler.store, (state) => state.phase);
}

export function useRetryUploads(): UseMutationResult<void, Error, void> {
  const { uploadScheduler } = useActiveSession();
  return useLocalMutation(requeueRejectedMedia, {
    onSuccess: () => void uploadScheduler.requestSync(),
  });
}
