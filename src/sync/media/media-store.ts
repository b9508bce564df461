import { Semaphore } from "async-mutex";

import type { FilePath } from "@/adapters/files/files-adapter";
import { ApiError, isConnectionError } from "@/api/api-error";
import { downloadMedia } from "@/api/media-api";
import {
  deleteMediaFile,
  findMediaFile,
  type MediaLocation,
  saveMediaFile,
  type UploadState,
} from "@/database/repositories/media/media-files";
import { IMAGE_PROFILES, type ImageProfile, THUMBNAIL_EDGE_PIXELS } from "@/domain/media/media";

import type { MediaContext } from "./media-context";
import { getMediaPath } from "./media-paths";

/** The server stores only JPEG and PNG files, which differ in their first byte. */
const PNG_FIRST_BYTE = 0x89;

// Bounds the memory of a screen that shows many images: each download is decoded for its thumbnail.
const downloadSemaphore = new Semaphore(3);

/**
 * The row is written last, so that no row ever refers to an incomplete file. A failure, as on a
 * full phone, deletes the file and its thumbnail, which nothing could find without their row.
 */
async function registerFile(
  { accountId, adapters: { files, photoPicker }, database }: MediaContext,
  file: Omit<MediaLocation, "thumbnailPath">,
  uploadState: UploadState,
): Promise<MediaLocation> {
  const { remoteId, filePath, mimeType } = file;
  const thumbnailPath = getMediaPath(accountId, `${remoteId}-thumbnail`, mimeType);
  const location = { ...file, thumbnailPath };
  try {
    const thumbnail = await photoPicker.resizeImage(files.getUri(filePath), {
      maxEdgePixels: THUMBNAIL_EDGE_PIXELS,
      mimeType,
    });
    await files.importFile(thumbnail.uri, thumbnailPath);
    await database.write((tx) => saveMediaFile(tx, location, uploadState));
  } catch (error) {
    await files.deleteFile(filePath);
    await files.deleteFile(thumbnailPath);
    throw error;
  }
  return location;
}

/** Stores a resized copy of the image at `sourceUri`, queues its upload and returns its media id. */
export async function storeImage(
  context: MediaContext,
  sourceUri: string,
  profile: ImageProfile = "photo",
): Promise<string> {
  const { createId, files, photoPicker } = context.adapters;
  const remoteId = createId();
  const { uri, mimeType } = await photoPicker.resizeImage(sourceUri, IMAGE_PROFILES[profile]);
  const filePath = getMediaPath(context.accountId, remoteId, mimeType);
  await files.importFile(uri, filePath);
  await registerFile(context, { remoteId, filePath, mimeType }, "pending");
  return remoteId;
}

async function downloadImage(context: MediaContext, remoteId: string): Promise<MediaLocation> {
  const { createId, files } = context.adapters;
  const bytes = await downloadMedia(context.apiClient, remoteId);
  const mimeType = bytes[0] === PNG_FIRST_BYTE ? "image/png" : "image/jpeg";
  const filePath = getMediaPath(context.accountId, remoteId, mimeType);
  const temporaryPath: FilePath = `cache/downloads/${createId()}`;
  await files.writeFile(temporaryPath, bytes);
  await files.moveFile(temporaryPath, filePath);
  return registerFile(context, { remoteId, filePath, mimeType }, "uploaded");
}

/** Returns undefined if the image `remoteId` is not on this device. */
export async function findLocalImage(
  context: MediaContext,
  remoteId: string,
): Promise<MediaLocation | undefined> {
  const file = await findMediaFile(context.database.reader, remoteId);
  return file && (await context.adapters.files.hasFile(file.filePath)) ? file : undefined;
}

/** Returns the paths of the image `remoteId`, after downloading it if this device lacks it. */
export async function loadImage(context: MediaContext, remoteId: string): Promise<MediaLocation> {
  const image = await findLocalImage(context, remoteId);
  return image ?? downloadSemaphore.runExclusive(() => downloadImage(context, remoteId));
}

/** Returns undefined if the image is not on this device and cannot be downloaded now. */
export async function readMediaDataUri(
  context: MediaContext,
  remoteId: string,
): Promise<string | undefined> {
  try {
    const { filePath, mimeType } = await loadImage(context, remoteId);
    return `data:${mimeType};base64,${await context.adapters.files.readBase64(filePath)}`;
  } catch (error) {
    if (error instanceof ApiError || isConnectionError(error)) {
      return undefined;
    }
    throw error;
  }
}

/** Removes an image from this device and from the upload queue. */
export async function discardImage(
  { adapters: { files }, database }: MediaContext,
  remoteId: string,
): Promise<void> {
  const file = await findMediaFile(database.reader, remoteId);
  if (file) {
    await database.write((tx) => deleteMediaFile(tx, remoteId));
    await files.deleteFile(file.filePath);
    await files.deleteFile(file.thumbnailPath);
  }
}
