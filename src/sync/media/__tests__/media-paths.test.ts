import { type MediaDevice, PICTURE_URI, startMediaDevice } from "@test/fixtures/media-device";
import { registerApiAccount } from "@test/sync/api-account";
import { createMediaContext } from "@test/sync/media-context";

import { deleteAccountMedia } from "../media-paths";
import { storeImage } from "../media-store";

let device: MediaDevice;

beforeEach(async () => {
  device = await startMediaDevice();
});

afterEach(() => device.stop());

it("deletes only the given account's files", async () => {
  const { accountId, backend, files } = device;
  const otherDevice = await createMediaContext(await registerApiAccount(backend.url), files);
  await storeImage(otherDevice, PICTURE_URI);
  const otherPaths = files.listPaths();
  await storeImage(device, PICTURE_URI);

  await deleteAccountMedia(files, accountId);

  expect(files.listPaths()).toEqual(otherPaths);
});
