import { ApiError, ConnectionError } from "@/api/api-error";
import { MAX_PUSH_RECORD_COUNT, pullRecords } from "@/api/sync-api";
import { writeRecords } from "@/database/records";
import { countUnsyncedRecords, listQueuedRecords } from "@/database/repositories/sync/sync-queue";
import { buildClient } from "@test/builders/clients";
import { setUpSyncFixture } from "@test/fixtures/sync-fixture";

import { syncRecords } from "../sync-engine";

const INVALID_FIELDS = { type: "unknown" };

const { database, device, createClient, getClient, interceptRequests } = setUpSyncFixture();

it("stores a record once when the first response is lost", async () => {
  const { id } = await createClient();
  const lossyDevice = interceptRequests(async (request) => {
    await device.apiClient.sendRequest(request);
    throw new ConnectionError("Response lost");
  });
  await expect(syncRecords(lossyDevice)).rejects.toThrow("Response lost");

  await syncRecords(device);

  expect((await pullRecords(device.apiClient)).records).toMatchObject([{ id }]);
});

it("sends a queue that exceeds one batch", async () => {
  await database.write((tx) => {
    const writes = Array.from({ length: MAX_PUSH_RECORD_COUNT + 1 }, () => ({
      id: tx.createId(),
      data: buildClient(),
    }));
    return writeRecords(tx, "client", writes);
  });

  await syncRecords(device);

  expect(await countUnsyncedRecords(database.reader)).toEqual({ pending: 0, rejected: 0 });
});

it("fails instead of looping when the server drops what it accepts", async () => {
  await createClient();
  const droppingDevice = interceptRequests(async (request) =>
    request.url === "/sync/push" ? { rejectedRecords: [] } : device.apiClient.sendRequest(request),
  );

  await expect(syncRecords(droppingDevice)).rejects.toThrow("confirmed none");
});

describe("rejection", () => {
  it("keeps a rejected record with the server's reason", async () => {
    const { id } = await createClient(INVALID_FIELDS);

    await syncRecords(device);

    expect(await listQueuedRecords(database.reader, "rejected", 10)).toMatchObject([
      { record: { id }, error: expect.any(String) },
    ]);
  });

  it("sends a rejected record again after an edit", async () => {
    const { id } = await createClient(INVALID_FIELDS);
    await syncRecords(device);
    await database.updateRecord("client", id, { type: "commercial" });

    await syncRecords(device);

    expect((await getClient(id)).syncState).toBe("synced");
  });

  it("rejects only the record that exceeds the body limit", async () => {
    const oversized = await createClient({ notes: "x".repeat(2000) });
    const ordinary = await createClient();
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
