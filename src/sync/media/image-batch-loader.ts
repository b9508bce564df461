import { ApiError, isConnectionError } from "@/api/api-error";
import type { MediaLocation } from "@/database/repositories/media/media-files";

import type { MediaContext } from "./media-context";
import { findLocalImage, loadImage } from "./media-store";

/** Resolves to undefined if the image is not on this device and cannot be downloaded now. */
type ImageLoader = (remoteId: string) => Promise<MediaLocation | undefined>;

/** Downloads stop at the first connection error, so a weak signal costs one timeout in total. */
export function createImageBatchLoader(context: MediaContext): ImageLoader {
  let isServerReachable = true;
  return async (remoteId) => {
    if (!isServerReachable) return findLocalImage(context, remoteId);
    try {
      return await loadImage(context, remoteId);
    } catch (error) {
      if (isConnectionError(error)) isServerReachable = false;
      else if (!(error instanceof ApiError)) throw error;
      return undefined;
    }
  };
}
