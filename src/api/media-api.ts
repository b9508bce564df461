import type { ApiClient } from "./api-client";
import type { components } from "./schema";

type MediaIds = components["schemas"]["MediaIds"];

/** Long enough for one photo on a weak signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** `body` holds the image in the field "file". Repeating an upload stores nothing new. */
export async function uploadMedia(
  client: ApiClient,
  remoteId: string,
  body: FormData,
): Promise<void> {
  await client.sendRequest({
    method: "POST",
    url: "/media",
    params: { remoteId },
    data: body,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export async function downloadMedia(client: ApiClient, remoteId: string): Promise<Uint8Array> {
  const body = await client.sendRequest<ArrayBuffer>({
    method: "GET",
    url: `/media/${remoteId}`,
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(body);
}

/** Returns those of `remoteIds` for which the server has no file. */
export async function findMissingMedia(client: ApiClient, remoteIds: string[]): Promise<string[]> {
  const data: MediaIds = { remoteIds };
  const missing = await client.sendRequest<MediaIds>({
    method: "POST",
    url: "/media/missing",
    data,
  });
  return missing.remoteIds;
}
