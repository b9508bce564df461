import { createApiClient } from "@/api/api-client";
import { createTokenClient } from "@/api/authenticated-client";
import { countPendingUploads } from "@/database/repositories/media/media-files";
import {
  type MediaDevice,
  PICTURE_URI,
  startMediaDevice,
  storeUploadedImage,
} from "@test/fixtures/media-device";
import { createMediaContext } from "@test/sync/media-context";

import { loadImage, readMediaDataUri, storeImage } from "../media-store";

let device: MediaDevice;

beforeEach(async () => {
  device = await startMediaDevice();
});

afterEach(() => device.stop());

it("stores an image and its thumbnail in the account's documents directory", async () => {
  const remoteId = await storeImage(device, PICTURE_URI);

  expect(device.files.listPaths()).toEqual([
    `documents/media/${device.accountId}/${remoteId}.png`,
    `documents/media/${device.accountId}/${remoteId}-thumbnail.png`,
  ]);
});

it("queues nothing when the file cannot be written", async () => {
  device.files.setStorageFull(true);

  await expect(storeImage(device, PICTURE_URI)).rejects.toThrow("No space left");

  expect(await countPendingUploads(device.database.reader)).toBe(0);
});

it("keeps a downloaded image for offline use", async () => {
  const remoteId = await storeUploadedImage(device);
  const secondDevice = await createMediaContext(device.account);
  await loadImage(secondDevice, remoteId);

  device.backend.switches.isUnavailable = true;

  expect(await readMediaDataUri(secondDevice, remoteId)).toBe(PICTURE_URI);
});

it("downloads an image again when its file has disappeared", async () => {
  const remoteId = await storeUploadedImage(device);

  await device.files.deleteDirectory("documents/media");

  expect(await readMediaDataUri(device, remoteId)).toBe(PICTURE_URI);
});

it("refreshes an expired session token during a download", async () => {
  const remoteId = await storeUploadedImage(device);
  const apiClient = createTokenClient(createApiClient({ baseUrl: device.backend.url }), {
    ...device.account.tokens,
    sessionToken: "expired",
  });
  const secondDevice = await createMediaContext({ ...device.account, apiClient });

  expect(await readMediaDataUri(secondDevice, remoteId)).toBe(PICTURE_URI);
});

it("has no data URI for an image that cannot be downloaded", async () => {
  const remoteId = await storeUploadedImage(device);
  device.backend.switches.isUnavailable = true;

  expect(
    await readMediaDataUri(await createMediaContext(device.account), remoteId),
  ).toBeUndefined();
});
