import { and, asc, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { createRecord, getRecordColumns } from "@/database/records";
import { photos } from "@/database/schema/jobs";
import type { Photo, PhotoData } from "@/domain/entities";
import { PHOTO_KINDS } from "@/domain/media/photos";

import { filterPendingUploads } from "./media-files";

export interface JobPhoto extends Photo {
  /** Whether the server still lacks the record's latest version or its image. */
  isUnsynced: boolean;
}

/** Lists the before, after and other photos of a job, each kind oldest first. */
export async function listJobPhotos(reader: Reader, jobId: string): Promise<JobPhoto[]> {
  const records = await reader
    .select(getRecordColumns(photos))
    .from(photos)
    .where(and(eq(photos.jobId, jobId), isNotDeleted(photos)))
    .orderBy(asc(photos.takenAt), asc(photos.id));
  const remoteIds = records.flatMap(({ data }) => data.remoteId ?? []);
  const pendingIds = new Set<string | undefined>(await filterPendingUploads(reader, remoteIds));

  return PHOTO_KINDS.flatMap((kind) => records.filter(({ data }) => data.kind === kind)).map(
    (photo) => ({
      ...photo,
      isUnsynced: photo.syncState !== "synced" || pendingIds.has(photo.data.remoteId),
    }),
  );
}

export function addJobPhoto(tx: Transaction, photo: Omit<PhotoData, "takenAt">): Promise<Photo> {
  return createRecord(tx, "photo", { ...photo, takenAt: tx.getNow().toISOString() });
}
