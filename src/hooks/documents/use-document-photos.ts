import type { UseMutationResult } from "@tanstack/react-query";

import {
  type DocumentKey,
  type PhotoInclusion,
  setPhotosIncluded,
} from "@/database/repositories/billing/printed-documents";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";

export function useSetPhotosIncluded(
  key: DocumentKey,
): UseMutationResult<void, Error, PhotoInclusion> {
  return useLocalMutation((tx, inclusion: PhotoInclusion) => setPhotosIncluded(tx, key, inclusion));
}
