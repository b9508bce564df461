import { ConnectionError } from "@/api/api-error";
import { pushRecords } from "@/api/sync-api";
import {
  getSyncCheckpoint,
  updateSyncCheckpoint,
} from "@/database/repositories/sync/sync-checkpoint";
import { clients } from "@/database/schema/clients";
import { buildSyncRecord } from "@test/builders/sync-records";
import { setUpSyncFixture } from "@test/fixtures/sync-fixture";

import { pullChanges } from "../pull";
import { pushBatch, readPendingBatch } from "../push";

const { database, device, createClient, getClient, interceptRequests } = setUpSyncFixture();

it("marks a pushed record as synced", async () => {
  const { id } = await createClient();
  await pushBatch(device, await readPendingBatch(database.reader));

  await pullChanges(device);

  expect((await getClient(id)).syncState).toBe("synced");
});

it("keeps an edit that was saved between a push and its pull", async () => {
  const { id } = await createClient();
  await pushBatch(device, await readPendingBatch(database.reader));
  await database.updateRecord("client", id, { notes: "Dog in the yard" });

  await pullChanges(device);

  expect(await getClient(id)).toMatchObject({
    syncState: "pending",
    data: { notes: "Dog in the yard" },
  });
});

describe("interrupted after its first page", () => {
  beforeEach(async () => {
    await pushRecords(device.apiClient, [buildSyncRecord(), buildSyncRecord()]);
    const interruptedDevice = interceptRequests(async (request) => {
      if (request.params.since) {
        throw new ConnectionError("Signal lost");
      }
      return device.apiClient.sendRequest({ ...request, params: { limit: 1 } });
    });
    await expect(pullChanges(interruptedDevice)).rejects.toThrow("Signal lost");
  });

  it("keeps that page", async () => {
    expect(await database.reader.$count(clients)).toBe(1);
  });

  it("does not count as a completed sync", async () => {
    expect((await getSyncCheckpoint(database.reader)).lastSyncedAt).toBeNull();
  });

  it("records its progress", async () => {
    expect(await getSyncCheckpoint(database.reader)).toMatchObject({
      pulledCount: 1,
      remainingCount: 1,
    });
  });

  it("resumes from the stored cursor", async () => {
    const { cursor } = await getSyncCheckpoint(database.reader);
    const sendRequest = jest.fn(device.apiClient.sendRequest);

    await pullChanges(interceptRequests(sendRequest));

    expect(sendRequest.mock.calls).toMatchObject([[{ params: { since: cursor } }]]);
    expect(await database.reader.$count(clients)).toBe(2);
  });
});

it("requests a media re-upload when the server refuses the cursor", async () => {
  await database.write((tx) => updateSyncCheckpoint(tx, { cursor: "1:unknown" }));

  await pullChanges(device);

  expect((await getSyncCheckpoint(database.reader)).needsMediaReupload).toBe(true);
});
