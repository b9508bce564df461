import { mkdtemp, readFile, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { findMissingMedia } from "@/api/media-api";
import { findMediaFile } from "@/database/repositories/media/media-files";
import { loadImage, readMediaDataUri, storeImage } from "@/sync/media/media-store";
import { uploadPendingMedia } from "@/sync/media/media-upload";
import { getPicture } from "@dev/pictures/pictures";
import { getPictureUri } from "@dev/stand-ins/stand-in-photo-picker";
import { createNodeFiles } from "@test/storage/node-files";
import { registerApiAccount } from "@test/sync/api-account";
import { createMediaContext } from "@test/sync/media-context";

import { describeBackends } from "./describe-backends";

const PICTURE_URI = getPictureUri("logo");

describeBackends((getUrl) => {
  it("downloads on a second device the photo that the first uploaded", async () => {
    const account = await registerApiAccount(getUrl());
    const firstDevice = await createMediaContext(account);
    const secondDevice = await createMediaContext(account);
    const remoteId = await storeImage(firstDevice, PICTURE_URI);

    await uploadPendingMedia(firstDevice);

    expect(await readMediaDataUri(secondDevice, remoteId)).toBe(PICTURE_URI);
  });

  it("reports a photo that the first device has not uploaded as not found", async () => {
    const account = await registerApiAccount(getUrl());
    const remoteId = await storeImage(await createMediaContext(account), PICTURE_URI);

    const download = loadImage(await createMediaContext(account), remoteId);

    await expect(download).rejects.toMatchObject({ code: "not_found" });
  });

  it("uploads the other photos when the server rejects one file", async () => {
    const device = await createMediaContext(await registerApiAccount(getUrl()));
    const corruptId = await storeImage(device, `data:image/png;base64,${btoa("not an image")}`);
    const validId = await storeImage(device, PICTURE_URI);

    await uploadPendingMedia(device);

    expect(await findMissingMedia(device.apiClient, [corruptId, validId])).toEqual([corruptId]);
    expect(await findMediaFile(device.database.reader, corruptId)).toMatchObject({
      uploadState: "rejected",
    });
  });

  describe("after the documents directory moves", () => {
    let temporaryDirectory: string;
    beforeEach(async () => {
      temporaryDirectory = await mkdtemp(join(tmpdir(), "jackstand-sandbox-"));
    });
    afterEach(() => rm(temporaryDirectory, { recursive: true }));

    async function storePhotoAndMoveSandbox() {
      const oldSandbox = join(temporaryDirectory, "old");
      const newSandbox = join(temporaryDirectory, "new");
      const account = await registerApiAccount(getUrl());
      const device = await createMediaContext(account, createNodeFiles(oldSandbox));
      const remoteId = await storeImage(device, PICTURE_URI);
      await rename(oldSandbox, newSandbox);
      device.adapters.files = createNodeFiles(newSandbox);
      return { device, remoteId };
    }

    it("still shows the photo and its thumbnail", async () => {
      const { device, remoteId } = await storePhotoAndMoveSandbox();

      const { filePath, thumbnailPath } = await loadImage(device, remoteId);

      for (const path of [filePath, thumbnailPath]) {
        const content = await readFile(new URL(device.adapters.files.getUri(path)));
        expect(content.equals(getPicture("logo"))).toBe(true);
      }
    });

    it("still uploads the photo", async () => {
      const { device, remoteId } = await storePhotoAndMoveSandbox();

      await uploadPendingMedia(device);

      expect(await findMissingMedia(device.apiClient, [remoteId])).toEqual([]);
    });
  });
});
