import { and, asc, eq, inArray, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { captureTargets, mediaFiles } from "@/database/schema/media";
import type { CaptureTarget } from "@/domain/media/media";

export type MediaFile = typeof mediaFiles.$inferSelect;
export type MediaLocation = Pick<MediaFile, "remoteId" | "filePath" | "thumbnailPath" | "mimeType">;
export type UploadState = MediaFile["uploadState"];

export async function findMediaFile(
  reader: Reader,
  remoteId: string,
): Promise<MediaFile | undefined> {
  const [file] = await reader.select().from(mediaFiles).where(eq(mediaFiles.remoteId, remoteId));
  return file;
}

export async function saveMediaFile(
  tx: Transaction,
  location: MediaLocation,
  uploadState: UploadState,
): Promise<void> {
  const row = { ...location, uploadState, createdAt: tx.getNow().toISOString() };
  await tx
    .insert(mediaFiles)
    .values(row)
    .onConflictDoUpdate({ target: mediaFiles.remoteId, set: row });
}

export async function deleteMediaFile(tx: Transaction, remoteId: string): Promise<void> {
  await tx.delete(mediaFiles).where(eq(mediaFiles.remoteId, remoteId));
}

/** In upload order: the fewest failures first, then the oldest. */
export function listMediaFiles(
  reader: Reader,
  uploadState: UploadState,
  limit: number,
): Promise<MediaFile[]> {
  return reader
    .select()
    .from(mediaFiles)
    .where(eq(mediaFiles.uploadState, uploadState))
    .orderBy(asc(mediaFiles.failureCount), asc(mediaFiles.createdAt))
    .limit(limit);
}

export async function countMediaFiles(
  reader: Reader,
  uploadStates: UploadState[],
): Promise<number> {
  return reader.$count(mediaFiles, inArray(mediaFiles.uploadState, uploadStates));
}

const LOCAL_ONLY_STATES: UploadState[] = ["pending", "rejected"];

/** Counts the images that exist only on this device. */
export function countPendingUploads(reader: Reader): Promise<number> {
  return countMediaFiles(reader, LOCAL_ONLY_STATES);
}

/** Returns those of `remoteIds` whose images exist only on this device. */
export async function filterPendingUploads(reader: Reader, remoteIds: string[]): Promise<string[]> {
  const rows = await reader
    .select({ remoteId: mediaFiles.remoteId })
    .from(mediaFiles)
    .where(
      and(
        isOneOf(mediaFiles.remoteId, remoteIds),
        inArray(mediaFiles.uploadState, LOCAL_ONLY_STATES),
      ),
    );
  return rows.map((row) => row.remoteId);
}

export async function setUploadState(
  tx: Transaction,
  remoteIds: string[],
  uploadState: UploadState,
): Promise<void> {
  await tx
    .update(mediaFiles)
    .set({ uploadState, failureCount: 0 })
    .where(isOneOf(mediaFiles.remoteId, remoteIds));
}

export async function recordUploadFailure(tx: Transaction, remoteId: string): Promise<void> {
  await tx
    .update(mediaFiles)
    .set({ failureCount: sql`${mediaFiles.failureCount} + 1` })
    .where(eq(mediaFiles.remoteId, remoteId));
}

async function replaceUploadState(tx: Transaction, from: UploadState, to: UploadState) {
  await tx.update(mediaFiles).set({ uploadState: to }).where(eq(mediaFiles.uploadState, from));
}

export function requeueRejectedMedia(tx: Transaction): Promise<void> {
  return replaceUploadState(tx, "rejected", "pending");
}

/** After a server restore, makes the upload queue ask which files the server still has. */
export function markMediaUnverified(tx: Transaction): Promise<void> {
  return replaceUploadState(tx, "uploaded", "unverified");
}

export async function findCaptureTarget(reader: Reader): Promise<CaptureTarget | undefined> {
  const [row] = await reader.select().from(captureTargets);
  return row?.target;
}

export async function setCaptureTarget(
  tx: Transaction,
  target: CaptureTarget | undefined,
): Promise<void> {
  await tx.delete(captureTargets);
  if (target) {
    await tx.insert(captureTargets).values({ target });
  }
}
