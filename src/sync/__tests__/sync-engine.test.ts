import type { ApiRequest } from "@/api/api-client";
import { ApiError, ConnectionError } from "@/api/api-error";
import { MAX_PUSH_RECORD_COUNT, pullRecords, pushRecords } from "@/api/sync-api";
import { createRecord, getRecord, updateRecord, writeRecords } from "@/database/records";
import {
  getSyncCheckpoint,
  updateSyncCheckpoint,
} from "@/database/repositories/sync/sync-checkpoint";
import { countUnsyncedRecords, listQueuedRecords } from "@/database/repositories/sync/sync-queue";
import { clients } from "@/database/schema/clients";
import { type FakeBackend, startFakeBackend } from "@dev/fake-backend/fake-backend";
import { buildClient } from "@test/builders/clients";
import { buildSyncRecord } from "@test/builders/sync-records";
import { openTestDatabase } from "@test/storage/test-database";
import { registerApiAccount } from "@test/sync/api-account";

import { pullChanges } from "../pull";
import { MAX_BATCH_JSON_LENGTH, pushBatch, readPendingBatch } from "../push";
import type { SyncContext } from "../sync-context";
import { syncRecords } from "../sync-engine";

const INVALID_FIELDS = { type: "unknown" };

let backend: FakeBackend;
let device: SyncContext;

beforeAll(async () => {
  backend = await startFakeBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  const { apiClient } = await registerApiAccount(backend.url);
  device = { apiClient, database: await openTestDatabase() };
});

function addClient(fields = {}) {
  return device.database.write((tx) => createRecord(tx, "client", buildClient(fields)));
}

function editClient(id: string, fields: object) {
  return device.database.write((tx) => updateRecord(tx, "client", id, fields));
}

function getClient(id: string) {
  return getRecord(device.database.reader, "client", id);
}

function interceptRequests(sendRequest: (request: ApiRequest) => Promise<unknown>): SyncContext {
  return { ...device, apiClient: { sendRequest: jest.fn().mockImplementation(sendRequest) } };
}

describe("push", () => {
  it("leaves a pushed record pending until a pull returns it", async () => {
    const { id } = await addClient();

    await pushBatch(device, await readPendingBatch(device.database.reader));
    expect((await getClient(id)).syncState).toBe("pending");

    await pullChanges(device);
    expect((await getClient(id)).syncState).toBe("synced");
  });

  it("stores a record once when the first response is lost", async () => {
    const { id } = await addClient();
    const lossyDevice = interceptRequests(async (request) => {
      await device.apiClient.sendRequest(request);
      throw new ConnectionError("Response lost");
    });
    await expect(syncRecords(lossyDevice)).rejects.toThrow("Response lost");

    await syncRecords(device);

    expect((await pullRecords(device.apiClient)).records).toMatchObject([{ id }]);
  });

  it("sends a queue that exceeds one batch", async () => {
    await device.database.write((tx) => {
      const writes = Array.from({ length: MAX_PUSH_RECORD_COUNT + 1 }, () => ({
        id: tx.createId(),
        data: buildClient(),
      }));
      return writeRecords(tx, "client", writes);
    });

    await syncRecords(device);

    expect(await countUnsyncedRecords(device.database.reader)).toEqual({ pending: 0, rejected: 0 });
  });

  it("limits a batch by its length", async () => {
    const notes = "x".repeat(MAX_BATCH_JSON_LENGTH);
    await addClient({ notes });
    await addClient({ notes });

    expect(await readPendingBatch(device.database.reader)).toHaveLength(1);
  });

  it("fails instead of looping when the server drops what it accepts", async () => {
    await addClient();
    const droppingDevice = interceptRequests(async (request) =>
      request.url === "/sync/push"
        ? { rejectedRecords: [] }
        : device.apiClient.sendRequest(request),
    );

    await expect(syncRecords(droppingDevice)).rejects.toThrow("confirmed none");
  });
});

describe("rejection", () => {
  it("keeps a rejected record with the server's reason", async () => {
    const { id } = await addClient(INVALID_FIELDS);

    await syncRecords(device);

    expect(await listQueuedRecords(device.database.reader, "rejected", 10)).toMatchObject([
      { record: { id }, error: expect.any(String) },
    ]);
  });

  it("sends a rejected record again after an edit", async () => {
    const { id } = await addClient(INVALID_FIELDS);
    await syncRecords(device);
    await editClient(id, { type: "commercial" });

    await syncRecords(device);

    expect((await getClient(id)).syncState).toBe("synced");
  });

  it("does not reject an edit that was saved during the push", async () => {
    const { id } = await addClient(INVALID_FIELDS);
    const batch = await readPendingBatch(device.database.reader);
    await editClient(id, { type: "commercial" });

    await pushBatch(device, batch);

    expect((await getClient(id)).syncState).toBe("pending");
  });

  it("rejects only the record that exceeds the body limit", async () => {
    const oversized = await addClient({ notes: "x".repeat(2000) });
    const ordinary = await addClient();
    const limitedDevice = interceptRequests(async (request) => {
      if (JSON.stringify(request).length > 2000) {
        throw new ApiError(413, undefined, "Body too large");
      }
      return device.apiClient.sendRequest(request);
    });

    await syncRecords(limitedDevice);

    expect((await getClient(oversized.id)).syncState).toBe("rejected");
    expect((await getClient(ordinary.id)).syncState).toBe("synced");
  });
});

describe("pull", () => {
  it("keeps an edit that was saved between a push and its pull", async () => {
    const { id } = await addClient();
    await pushBatch(device, await readPendingBatch(device.database.reader));
    await editClient(id, { notes: "Dog in the yard" });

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
      expect(await device.database.reader.$count(clients)).toBe(1);
    });

    it("does not count as a completed sync", async () => {
      expect((await getSyncCheckpoint(device.database.reader)).lastSyncedAt).toBeNull();
    });

    it("records its progress", async () => {
      expect(await getSyncCheckpoint(device.database.reader)).toMatchObject({
        pulledCount: 1,
        remainingCount: 1,
      });
    });

    it("resumes from the stored cursor", async () => {
      const { cursor } = await getSyncCheckpoint(device.database.reader);
      const sendRequest = jest.fn(device.apiClient.sendRequest);

      await pullChanges(interceptRequests(sendRequest));

      expect(sendRequest.mock.calls).toMatchObject([[{ params: { since: cursor } }]]);
      expect(await device.database.reader.$count(clients)).toBe(2);
    });
  });

  it("requests a media re-upload when the server refuses the cursor", async () => {
    await device.database.write((tx) => updateSyncCheckpoint(tx, { cursor: "1:unknown" }));

    await pullChanges(device);

    expect((await getSyncCheckpoint(device.database.reader)).needsMediaReupload).toBe(true);
  });
});
