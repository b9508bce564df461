import { ApiError, hasErrorCode, isConnectionError } from "@/api/api-error";
import { findMissingMedia, uploadMedia } from "@/api/media-api";
import {
  listMediaFiles,
  markMediaUnverified,
  type MediaFile,
  recordUploadFailure,
  setUploadState,
} from "@/database/repositories/media/media-files";
import {
  getSyncCheckpoint,
  updateSyncCheckpoint,
} from "@/database/repositories/sync/sync-checkpoint";

import type { MediaContext } from "./media-context";
import { discardImage } from "./media-store";

/** The server's limit on the ids in one `/media/missing` request. */
const BATCH_SIZE = 1000;

/** After a server restore, queues the uploaded files that the server no longer has. */
async function requeueMissingFiles({ apiClient, database }: MediaContext): Promise<void> {
  if ((await getSyncCheckpoint(database.reader)).needsMediaReupload) {
    await database.write(async (tx) => {
      await markMediaUnverified(tx);
      await updateSyncCheckpoint(tx, { needsMediaReupload: false });
    });
  }

  let batch = await listMediaFiles(database.reader, "unverified", BATCH_SIZE);
  while (batch.length > 0) {
    const remoteIds = batch.map((file) => file.remoteId);
    const missingIds = await findMissingMedia(apiClient, remoteIds);
    await database.write(async (tx) => {
      await setUploadState(tx, remoteIds, "uploaded");
      await setUploadState(tx, missingIds, "pending");
    });
    batch = await listMediaFiles(database.reader, "unverified", BATCH_SIZE);
  }
}

function isFileRejection(error: unknown): boolean {
  return hasErrorCode(error, "payload_too_large") || hasErrorCode(error, "unsupported_media_type");
}

/** Whether the next file's upload would fail in the same way. */
function affectsEveryFile(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    (error instanceof ApiError && [401, 426, 429, 502, 503].includes(error.status))
  );
}

async function uploadFile(context: MediaContext, file: MediaFile): Promise<void> {
  const { adapters, apiClient, database } = context;
  const { remoteId, filePath, mimeType } = file;
  if (!(await adapters.files.hasFile(filePath))) {
    return discardImage(context, remoteId);
  }
  try {
    const body = adapters.files.createFormData({ fieldName: "file", path: filePath, mimeType });
    await uploadMedia(apiClient, remoteId, body);
    await database.write((tx) => setUploadState(tx, [remoteId], "uploaded"));
  } catch (error) {
    if (!isFileRejection(error)) {
      throw error;
    }
    await database.write((tx) => setUploadState(tx, [remoteId], "rejected"));
  }
}

/**
 * Attempts one batch of the queue, and rejects if any file needs a retry. A file that fails moves
 * behind the others, so it cannot block them.
 */
export async function uploadPendingMedia(context: MediaContext): Promise<void> {
  const { database } = context;
  await requeueMissingFiles(context);

  const errors: unknown[] = [];
  for (const file of await listMediaFiles(database.reader, "pending", BATCH_SIZE)) {
    try {
      await uploadFile(context, file);
    } catch (error) {
      await database.write((tx) => recordUploadFailure(tx, file.remoteId));
      if (affectsEveryFile(error)) {
        throw error;
      }
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
