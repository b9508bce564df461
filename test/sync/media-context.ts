import { randomUUID } from "node:crypto";

import type { FilesAdapter } from "@/adapters/files/files-adapter";
import type { MediaContext } from "@/sync/media/media-context";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { createStandInPhotoPicker } from "@dev/stand-ins/stand-in-photo-picker";
import { openTestDatabase } from "@test/storage/test-database";

import type { ApiAccount } from "./api-account";

/** One device of `account`, with an empty database. */
export async function createMediaContext(
  { apiClient, tokens }: ApiAccount,
  files: FilesAdapter = createStandInFiles(),
): Promise<MediaContext> {
  return {
    accountId: tokens.accountId,
    adapters: { createId: randomUUID, files, photoPicker: createStandInPhotoPicker() },
    apiClient,
    database: await openTestDatabase(),
  };
}
