import { mkdir, rm, writeFile } from "node:fs/promises";

import { findMissingMedia } from "@/api/media-api";
import { pushRecords, pullRecords } from "@/api/sync-api";
import { summarizeSync } from "@/components/sync/sync-summary";
import { createRecord, findRecord } from "@/database/records";
import { clients } from "@/database/schema/clients";
import { storeImage } from "@/sync/media/media-store";
import { uploadPendingMedia } from "@/sync/media/media-upload";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { getPictureUri } from "@dev/stand-ins/stand-in-photo-picker";
import { buildClient } from "@test/builders/clients";
import { buildSyncRecord } from "@test/builders/sync-records";
import { type ApiAccount, registerApiAccount } from "@test/sync/api-account";
import { type LiveDevice, startLiveDevice } from "@test/sync/live-device";
import { createMediaContext } from "@test/sync/media-context";
import { waitUntil } from "@test/wait-until";

import { type RealServer, startRealServer } from "./real-server";

/** Larger than the free space in a database's existing pages. */
const LARGE_CLIENT = buildClient({ notes: "x".repeat(100_000) });
const PICTURE_URI = getPictureUri("logo");

let server: RealServer;
let account: ApiAccount;

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await registerApiAccount(server.url);
});

describe("an open app", () => {
  let device: LiveDevice;

  beforeEach(async () => {
    device = await startLiveDevice(server.url, account);
  });
  afterEach(() => device.stop());

  function saveClient(data = buildClient()) {
    return device.database.write((tx) => createRecord(tx, "client", data));
  }

  async function failPullOnFullPhone() {
    const record = buildSyncRecord({ data: LARGE_CLIENT });
    await device.setStorageFull(true);
    await pushRecords(account.apiClient, [record]);
    return { record, failure: await waitUntil(() => device.syncFailures[0]) };
  }

  it("sends a save by itself once a killed server is back", async () => {
    await server.kill();
    const { id } = await saveClient();
    await waitUntil(() => device.syncFailures[0]);

    await server.restart();

    await waitUntil(() => device.isUpToDate());
    expect((await pullRecords(account.apiClient)).records).toMatchObject([{ id }]);
  });

  it("rolls back only the save that a full phone has no room for", async () => {
    await saveClient();
    await device.setStorageFull(true);

    await expect(saveClient(LARGE_CLIENT)).rejects.toMatchObject({ code: "SQLITE_FULL" });

    expect(await device.database.reader.$count(clients)).toBe(1);
  });

  it("says that the phone is full when a pull has no room", async () => {
    const { failure } = await failPullOnFullPhone();

    const summary = summarizeSync(failure, {
      pending: 0,
      rejected: 0,
      conflictCount: 0,
      uploadCount: 0,
    });

    expect(summary.title).toBe("This phone is full");
  });

  it("repeats the pull by itself once the phone has room", async () => {
    const { record } = await failPullOnFullPhone();

    await device.setStorageFull(false);

    const client = await waitUntil(() => findRecord(device.database.reader, "client", record.id));
    expect(client.data).toEqual(LARGE_CLIENT);
  });
});

describe("a killed server", () => {
  it("keeps the push that it acknowledged", async () => {
    const record = buildSyncRecord();
    await pushRecords(account.apiClient, [record]);

    await server.kill();
    await server.restart();

    expect((await pullRecords(account.apiClient)).records).toEqual([record]);
  });
});

describe("a photo whose row cannot be written", () => {
  it("leaves no file behind", async () => {
    const files = createStandInFiles();
    const context = await createMediaContext(account, files);
    jest.spyOn(context.database, "write").mockRejectedValue(new Error("database or disk is full"));

    await expect(storeImage(context, PICTURE_URI)).rejects.toThrow("disk is full");

    expect(files.listPaths()).toEqual([]);
  });
});

describe("an unwritable media directory", () => {
  async function restoreDirectory() {
    await rm(server.mediaDirectory, { recursive: true });
    await mkdir(server.mediaDirectory);
  }

  // A file in the directory's place fails every write, even for root.
  beforeEach(async () => {
    await rm(server.mediaDirectory, { recursive: true });
    await writeFile(server.mediaDirectory, "");
  });
  afterEach(restoreDirectory);

  it("stops the upload queue at its first photo", async () => {
    const context = await createMediaContext(account);
    await storeImage(context, PICTURE_URI);
    await storeImage(context, PICTURE_URI);
    const sendRequest = jest.spyOn(context.apiClient, "sendRequest");

    await expect(uploadPendingMedia(context)).rejects.toThrow();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it("takes the queued photo once it is writable again", async () => {
    const context = await createMediaContext(account);
    const remoteId = await storeImage(context, PICTURE_URI);
    await expect(uploadPendingMedia(context)).rejects.toThrow();
    await restoreDirectory();

    await uploadPendingMedia(context);

    expect(await findMissingMedia(account.apiClient, [remoteId])).toEqual([]);
  });
});
