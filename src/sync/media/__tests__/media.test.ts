import { type ApiClient, createApiClient } from "@/api/api-client";
import { ApiError, ConnectionError } from "@/api/api-error";
import { createTokenClient } from "@/api/authenticated-client";
import { findMissingMedia } from "@/api/media-api";
import { countPendingUploads, setUploadState } from "@/database/repositories/media/media-files";
import { updateSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import { type FakeBackend, startFakeBackend } from "@dev/fake-backend/fake-backend";
import { createStandInFiles, type StandInFiles } from "@dev/stand-ins/stand-in-files";
import { getPictureUri } from "@dev/stand-ins/stand-in-photo-picker";
import { type ApiAccount, registerApiAccount } from "@test/sync/api-account";
import { createMediaContext } from "@test/sync/media-context";

import type { MediaContext } from "../media-context";
import { deleteAccountMedia } from "../media-paths";
import { loadImage, readMediaDataUri, storeImage } from "../media-store";
import { uploadPendingMedia } from "../media-upload";

const PICTURE_URI = getPictureUri("logo");

let backend: FakeBackend;
let account: ApiAccount;
let files: StandInFiles;
let device: MediaContext;

beforeEach(async () => {
  backend = await startFakeBackend();
  account = await registerApiAccount(backend.url);
  files = createStandInFiles();
  device = await createMediaContext(account, files);
});
afterEach(() => backend.close());

async function storeUploadedImage() {
  const remoteId = await storeImage(device, PICTURE_URI);
  await uploadPendingMedia(device);
  return remoteId;
}

function createClientFailingFor(remoteId: string, error: Error): ApiClient {
  return {
    sendRequest: (request) =>
      request.params?.remoteId === remoteId
        ? Promise.reject(error)
        : account.apiClient.sendRequest(request),
  };
}

describe("media store", () => {
  it("stores an image and its thumbnail in the account's documents directory", async () => {
    const remoteId = await storeImage(device, PICTURE_URI);

    expect(files.listPaths()).toEqual([
      `documents/media/${device.accountId}/${remoteId}.png`,
      `documents/media/${device.accountId}/${remoteId}-thumbnail.png`,
    ]);
  });

  it("queues nothing when the file cannot be written", async () => {
    files.setStorageFull(true);

    await expect(storeImage(device, PICTURE_URI)).rejects.toThrow("No space left");

    expect(await countPendingUploads(device.database.reader)).toBe(0);
  });

  it("keeps a downloaded image for offline use", async () => {
    const remoteId = await storeUploadedImage();
    const secondDevice = await createMediaContext(account);
    await loadImage(secondDevice, remoteId);

    backend.switches.isUnavailable = true;

    expect(await readMediaDataUri(secondDevice, remoteId)).toBe(PICTURE_URI);
  });

  it("downloads an image again when its file has disappeared", async () => {
    const remoteId = await storeUploadedImage();

    await files.deleteDirectory("documents/media");

    expect(await readMediaDataUri(device, remoteId)).toBe(PICTURE_URI);
  });

  it("refreshes an expired session token during a download", async () => {
    const remoteId = await storeUploadedImage();
    const apiClient = createTokenClient(createApiClient({ baseUrl: backend.url }), {
      ...account.tokens,
      sessionToken: "expired",
    });
    const secondDevice = await createMediaContext({ ...account, apiClient });

    expect(await readMediaDataUri(secondDevice, remoteId)).toBe(PICTURE_URI);
  });

  it("has no data URI for an image that cannot be downloaded", async () => {
    const remoteId = await storeUploadedImage();
    backend.switches.isUnavailable = true;

    expect(await readMediaDataUri(await createMediaContext(account), remoteId)).toBeUndefined();
  });

  it("deletes one account's files and keeps another's", async () => {
    const otherDevice = await createMediaContext(await registerApiAccount(backend.url), files);
    await storeImage(otherDevice, PICTURE_URI);
    const otherPaths = files.listPaths();
    await storeImage(device, PICTURE_URI);

    await deleteAccountMedia(files, device.accountId);

    expect(files.listPaths()).toEqual(otherPaths);
  });
});

describe("upload queue", () => {
  it("keeps the local copy queued after a failed upload", async () => {
    const remoteId = await storeImage(device, PICTURE_URI);
    backend.switches.isUnavailable = true;

    await expect(uploadPendingMedia(device)).rejects.toMatchObject({ status: 503 });

    expect(await countPendingUploads(device.database.reader)).toBe(1);
    expect(await readMediaDataUri(device, remoteId)).toBe(PICTURE_URI);
  });

  it("continues past a file that causes a server error", async () => {
    const failingId = await storeImage(device, PICTURE_URI);
    const otherId = await storeImage(device, PICTURE_URI);
    device.apiClient = createClientFailingFor(failingId, new ApiError(500, undefined, "Failed"));

    await expect(uploadPendingMedia(device)).rejects.toMatchObject({ status: 500 });

    expect(await findMissingMedia(account.apiClient, [failingId, otherId])).toEqual([failingId]);
  });

  it("moves a file that times out behind the others", async () => {
    const failingId = await storeImage(device, PICTURE_URI);
    const otherId = await storeImage(device, PICTURE_URI);
    device.apiClient = createClientFailingFor(failingId, new ConnectionError("Timeout"));
    await expect(uploadPendingMedia(device)).rejects.toThrow("Timeout");

    await expect(uploadPendingMedia(device)).rejects.toThrow("Timeout");

    expect(await findMissingMedia(account.apiClient, [failingId, otherId])).toEqual([failingId]);
  });

  it("removes a queue entry whose file no longer exists", async () => {
    await storeImage(device, PICTURE_URI);
    await files.deleteDirectory("documents/media");

    await uploadPendingMedia(device);

    expect(await countPendingUploads(device.database.reader)).toBe(0);
  });

  it("uploads again only the files that a restored server lacks", async () => {
    await storeUploadedImage();
    const lostId = await storeImage(device, PICTURE_URI);
    await device.database.write(async (tx) => {
      await setUploadState(tx, [lostId], "uploaded");
      await updateSyncCheckpoint(tx, { needsMediaReupload: true });
    });
    const sendRequest = jest.spyOn(device.apiClient, "sendRequest");

    await uploadPendingMedia(device);

    const uploadedIds = sendRequest.mock.calls.flatMap(([{ params }]) => params?.remoteId ?? []);
    expect(uploadedIds).toEqual([lostId]);
  });
});
