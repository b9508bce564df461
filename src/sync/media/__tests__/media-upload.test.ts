import type { ApiClient } from "@/api/api-client";
import { ApiError, ConnectionError } from "@/api/api-error";
import { findMissingMedia } from "@/api/media-api";
import { countPendingUploads, setUploadState } from "@/database/repositories/media/media-files";
import { updateSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import {
  type MediaDevice,
  PICTURE_URI,
  startMediaDevice,
  storeUploadedImage,
} from "@test/fixtures/media-device";

import { readMediaDataUri, storeImage } from "../media-store";
import { uploadPendingMedia } from "../media-upload";

let device: MediaDevice;

beforeEach(async () => {
  device = await startMediaDevice();
});

afterEach(() => device.stop());

function createClientFailingFor(remoteId: string, error: Error): ApiClient {
  return {
    sendRequest: (request) =>
      request.params?.remoteId === remoteId
        ? Promise.reject(error)
        : device.account.apiClient.sendRequest(request),
  };
}

describe("after a failed upload", () => {
  let remoteId: string;

  beforeEach(async () => {
    remoteId = await storeImage(device, PICTURE_URI);
    device.backend.switches.isUnavailable = true;

    await expect(uploadPendingMedia(device)).rejects.toMatchObject({ status: 503 });
  });

  it("keeps the image queued", async () => {
    expect(await countPendingUploads(device.database.reader)).toBe(1);
  });

  it("keeps the local copy", async () => {
    expect(await readMediaDataUri(device, remoteId)).toBe(PICTURE_URI);
  });
});

it("continues past a file that causes a server error", async () => {
  const failingId = await storeImage(device, PICTURE_URI);
  const otherId = await storeImage(device, PICTURE_URI);
  device.apiClient = createClientFailingFor(failingId, new ApiError(500, undefined, "Failed"));

  await expect(uploadPendingMedia(device)).rejects.toMatchObject({ status: 500 });

  expect(await findMissingMedia(device.account.apiClient, [failingId, otherId])).toEqual([
    failingId,
  ]);
});

it("moves a file that times out behind the others", async () => {
  const failingId = await storeImage(device, PICTURE_URI);
  const otherId = await storeImage(device, PICTURE_URI);
  device.apiClient = createClientFailingFor(failingId, new ConnectionError("Timeout"));
  await expect(uploadPendingMedia(device)).rejects.toThrow("Timeout");

  await expect(uploadPendingMedia(device)).rejects.toThrow("Timeout");

  expect(await findMissingMedia(device.account.apiClient, [failingId, otherId])).toEqual([
    failingId,
  ]);
});

it("removes a queue entry whose file no longer exists", async () => {
  await storeImage(device, PICTURE_URI);
  await device.files.deleteDirectory("documents/media");

  await uploadPendingMedia(device);

  expect(await countPendingUploads(device.database.reader)).toBe(0);
});

it("uploads again only the files that a restored server lacks", async () => {
  await storeUploadedImage(device);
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
