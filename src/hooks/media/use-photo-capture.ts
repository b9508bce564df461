import { useRef, useState } from "react";

import { setCaptureTarget } from "@/database/repositories/media/media-files";
import type { CaptureTarget, ImageProfile } from "@/domain/media/media";
import { showToast } from "@/stores/toast-store";
import type { MediaContext } from "@/sync/media/media-context";
import { storeImage } from "@/sync/media/media-store";
import { formatCount } from "@/utils/text";

import { useMediaContext } from "./use-media-context";

export type PhotoSource = "camera" | "library";

export interface StoreOptions {
  profile?: ImageProfile;
  /** Attaches one stored image to its record or form. */
  attachImage: (remoteId: string) => unknown;
  /** Called unless an image failed, in which case an error toast is shown. */
  onSuccess?: (imageCount: number) => void;
}

interface CaptureRequest extends StoreOptions {
  source: PhotoSource;
  selectionLimit?: number;
  /** Where the photos go if Android restarts the app while the picker is open. */
  target?: CaptureTarget;
}

export interface PhotoCapture<Request = CaptureRequest> {
  /** Never rejects: a failure is shown in a toast. */
  capturePhotos: (request: Request) => Promise<void>;
  isCapturing: boolean;
  /** True from a denied camera permission until the next capture or `dismissDenial`. */
  isCameraDenied: boolean;
  dismissDenial: () => void;
}

/** Stores one image at a time, to bound memory. One that fails does not stop the others. */
export async function storePickedImages(
  context: MediaContext,
  uris: string[],
  { profile, attachImage, onSuccess }: StoreOptions,
): Promise<void> {
  let failureCount = 0;
  for (const uri of uris) {
    try {
      await attachImage(await storeImage(context, uri, profile));
    } catch {
      failureCount += 1;
    }
  }
  if (failureCount === 0) {
    onSuccess?.(uris.length);
    return;
  }
  showToast({
    message: `Couldn't save ${formatCount(failureCount, "photo")}. Check that your phone has free storage, then try again.`,
    tone: "danger",
  });
}

/** Opens the camera or the library, and stores what the user picks. */
export function usePhotoCapture(): PhotoCapture {
  const context = useMediaContext();
  const [isCapturing, setIsCapturing] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  // A second tap can arrive before the render that disables its button.
  const isCapturingRef = useRef(false);

  async function pickAndStore({ source, selectionLimit = 1, target, ...options }: CaptureRequest) {
    const { photoPicker } = context.adapters;
    await context.database.write((tx) => setCaptureTarget(tx, target));
    const result = await (source === "camera"
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(selectionLimit));
    setIsCameraDenied(result.status === "denied");
    if (result.status === "picked") {
      await storePickedImages(context, result.uris, options);
    }
  }

  async function capturePhotos(request: CaptureRequest): Promise<void> {
    if (isCapturingRef.current) return;
    isCapturingRef.current = true;
    setIsCapturing(true);
    try {
      await pickAndStore(request);
    } catch {
      const sourceName = request.source === "camera" ? "the camera" : "your photo library";
      showToast({ message: `Couldn't open ${sourceName}. Try again.`, tone: "danger" });
    } finally {
      isCapturingRef.current = false;
      setIsCapturing(false);
    }
  }

  return {
    capturePhotos,
    isCapturing,
    isCameraDenied,
    dismissDenial: () => setIsCameraDenied(false),
  };
}
