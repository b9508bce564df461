import { randomUUID } from "node:crypto";

import type { ApiClient } from "@/api/api-client";
import { downloadMedia, findMissingMedia, uploadMedia } from "@/api/media-api";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 1, 2, 3);

function buildForm(...parts: BlobPart[]) {
  const form = new FormData();
  form.append("file", new Blob(parts, { type: "image/jpeg" }), "photo.jpg");
  return form;
}

describeBackends((getUrl) => {
  let client: ApiClient;
  let remoteId: string;
  beforeEach(async () => {
    client = (await registerApiAccount(getUrl())).apiClient;
    remoteId = randomUUID();
  });

  it.each([
    ["JPEG", JPEG_BYTES],
    ["PNG", PNG_BYTES],
  ])("returns an uploaded %s unchanged", async (_name, bytes) => {
    await uploadMedia(client, remoteId, buildForm(bytes));

    expect(await downloadMedia(client, remoteId)).toEqual(bytes);
  });

  it("keeps the first upload of an id", async () => {
    await uploadMedia(client, remoteId, buildForm(JPEG_BYTES));

    await uploadMedia(client, remoteId, buildForm(PNG_BYTES));

    expect(await downloadMedia(client, remoteId)).toEqual(JPEG_BYTES);
  });

  it("derives an omitted id from the content", async () => {
    const [first, repeated, different] = await Promise.all(
      [JPEG_BYTES, JPEG_BYTES, PNG_BYTES].map((bytes) =>
        client.sendRequest({ method: "POST", url: "/media", data: buildForm(bytes) }),
      ),
    );

    expect(repeated).toEqual(first);
    expect(different).not.toEqual(first);
  });

  it.each([
    ["text", "<html></html>"],
    ["an empty file", ""],
  ])("refuses %s that is declared as a JPEG", async (_name, content) => {
    await expect(uploadMedia(client, remoteId, buildForm(content))).rejects.toMatchObject({
      status: 415,
      code: "unsupported_media_type",
    });
  });

  it("refuses a file above the size limit", async () => {
    const form = buildForm(JPEG_BYTES, new Uint8Array(MAX_FILE_BYTES));

    await expect(uploadMedia(client, remoteId, form)).rejects.toMatchObject({
      status: 413,
      code: "payload_too_large",
    });
  });

  it("lists the ids that it lacks", async () => {
    const missingId = randomUUID();
    await uploadMedia(client, remoteId, buildForm(JPEG_BYTES));

    expect(await findMissingMedia(client, [remoteId, missingId])).toEqual([missingId]);
  });

  describe("another account", () => {
    let otherClient: ApiClient;
    beforeEach(async () => {
      otherClient = (await registerApiAccount(getUrl())).apiClient;
      await uploadMedia(client, remoteId, buildForm(JPEG_BYTES));
    });

    it("cannot download the file", async () => {
      await expect(downloadMedia(otherClient, remoteId)).rejects.toMatchObject({ status: 404 });
    });

    it("cannot detect the file", async () => {
      expect(await findMissingMedia(otherClient, [remoteId])).toEqual([remoteId]);
    });

    it("cannot overwrite the file", async () => {
      await uploadMedia(otherClient, remoteId, buildForm(PNG_BYTES));

      expect(await downloadMedia(client, remoteId)).toEqual(JPEG_BYTES);
    });
  });
});
