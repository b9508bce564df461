import type { FilePath, FilesAdapter } from "@/adapters/files/files-adapter";
import type { ImageMimeType } from "@/adapters/photo-picker/photo-picker-adapter";

function getMediaDirectory(accountId: string): FilePath {
  return `documents/media/${accountId}`;
}

export function getMediaPath(
  accountId: string,
  baseName: string,
  mimeType: ImageMimeType,
): FilePath {
  return `${getMediaDirectory(accountId)}/${baseName}.${mimeType === "image/png" ? "png" : "jpg"}`;
}

/** Deletes every image that this device holds for the account. */
export function deleteAccountMedia(files: FilesAdapter, accountId: string): Promise<void> {
  return files.deleteDirectory(getMediaDirectory(accountId));
}
