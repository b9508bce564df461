import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { Database } from "@/database/database";
import { updateRecord } from "@/database/records";
import { addJobPhoto, type JobPhoto, listJobPhotos } from "@/database/repositories/media/photos";
import { photos } from "@/database/schema/jobs";
import { mediaFiles } from "@/database/schema/media";
import type { Photo, PhotoKind } from "@/domain/entities";
import type { PhotoInput } from "@/domain/media/photos";
import { useDatabase } from "@/hooks/database/database-provider";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import {
  type PhotoCapture,
  type PhotoSource,
  type StoreOptions,
  usePhotoCapture,
} from "@/hooks/media/use-photo-capture";
import { showToast } from "@/stores/toast-store";
import { formatCount } from "@/utils/text";

const LIBRARY_SELECTION_LIMIT = 20;

export function useJobPhotos(jobId: string): UseQueryResult<JobPhoto[]> {
  return useLocalQuery({
    queryKey: ["photos", "job", jobId],
    tables: [photos, mediaFiles],
    queryFn: (reader) => listJobPhotos(reader, jobId),
  });
}

export function useUpdatePhoto(photoId: string): UseMutationResult<Photo, Error, PhotoInput> {
  return useLocalMutation((tx, input: PhotoInput) => updateRecord(tx, "photo", photoId, input));
}

export function createJobPhotoOptions(
  database: Database,
  jobId: string,
  kind: PhotoKind,
): StoreOptions {
  return {
    attachImage: (remoteId) => database.write((tx) => addJobPhoto(tx, { jobId, kind, remoteId })),
    onSuccess: (imageCount) =>
      showToast({
        message: `${formatCount(imageCount, "photo")} added to the job`,
        tone: "success",
      }),
  };
}

export function useJobPhotoCapture(
  jobId: string,
): PhotoCapture<{ source: PhotoSource; kind: PhotoKind }> {
  const database = useDatabase();
  const capture = usePhotoCapture();
  return {
    ...capture,
    capturePhotos: ({ source, kind }) =>
      capture.capturePhotos({
        source,
        selectionLimit: LIBRARY_SELECTION_LIMIT,
        target: { type: "jobPhoto", jobId, kind },
        ...createJobPhotoOptions(database, jobId, kind),
      }),
  };
}
