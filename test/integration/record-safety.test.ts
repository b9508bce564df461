import { type ApiClient, createApiClient } from "@/api/api-client";
import { SessionExpiredError } from "@/api/api-error";
import { createSession, revokeSession } from "@/api/auth-api";
import { createAuthenticatedClient, createMemoryTokenStorage } from "@/api/authenticated-client";
import { createRecord, deleteRecord, findRecord, updateRecord } from "@/database/records";
import { countConflicts } from "@/database/repositories/sync/conflicts";
import { listQueuedRecords } from "@/database/repositories/sync/sync-queue";
import { toInstant } from "@/domain/dates";
import { formatRejectionReason } from "@/domain/sync/sync-queue-labels";
import { syncRecords } from "@/sync/sync-engine";
import { buildClient } from "@test/builders/clients";
import { buildExpense } from "@test/builders/expenses";
import { buildJob } from "@test/builders/jobs";
import { openTestDatabase } from "@test/storage/test-database";
import { type ApiAccount, registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

const MEBIBYTE = 1024 * 1024;

async function createDevice(apiClient: ApiClient, time = "09:00") {
  const clock = { time };
  const database = await openTestDatabase({
    getNow: () => new Date(toInstant("2027-01-08", clock.time)),
  });
  return { apiClient, database, clock };
}

function addRecord({ database }, entity, data) {
  return database.write((tx) => createRecord(tx, entity, data));
}

describeBackends((getUrl) => {
  let account: ApiAccount;

  beforeEach(async () => {
    account = await registerApiAccount(getUrl());
  });

  it("delivers a job saved at 9:00 and pushed at 11:00 to a device that pulled at 10:00", async () => {
    const deviceA = await createDevice(account.apiClient, "09:00");
    const job = await addRecord(deviceA, "job", buildJob());
    const deviceB = await createDevice(account.apiClient, "10:00");
    await addRecord(deviceB, "client", buildClient());
    await syncRecords(deviceB);

    deviceA.clock.time = "11:00";
    await syncRecords(deviceA);
    await syncRecords(deviceB);

    expect(await findRecord(deviceB.database.reader, "job", job.id)).toEqual({
      ...job,
      syncState: "synced",
    });
  });

  it("lets a later correction win over an edit from a clock that is an hour fast", async () => {
    const deviceA = await createDevice(account.apiClient, "10:00");
    const deviceB = await createDevice(account.apiClient, "09:05");
    const { id } = await addRecord(deviceA, "client", buildClient({ notes: "Gate code 1234" }));
    await syncRecords(deviceA);
    await syncRecords(deviceB);

    await deviceB.database.write((tx) =>
      updateRecord(tx, "client", id, { notes: "Gate code 4321" }),
    );
    await syncRecords(deviceB);
    await syncRecords(deviceA);

    expect((await findRecord(deviceA.database.reader, "client", id))?.data.notes).toBe(
      "Gate code 4321",
    );
    expect((await countConflicts(deviceA.database.reader)).unreviewed).toBe(0);
  });

  it("keeps a deleted expense deleted on a new phone", async () => {
    const phone = await createDevice(account.apiClient);
    const { id } = await addRecord(phone, "expense", buildExpense());
    await syncRecords(phone);
    await phone.database.write((tx) => deleteRecord(tx, "expense", id));
    await syncRecords(phone);

    const newPhone = await createDevice(account.apiClient);
    await syncRecords(newPhone);

    expect(await findRecord(newPhone.database.reader, "expense", id)).toMatchObject({
      deletedAt: expect.any(String),
    });
  });

  it("keeps pending work through an expired session and sends it after sign-in", async () => {
    const phone = await createDevice(account.apiClient);
    const job = await addRecord(phone, "job", buildJob());
    await revokeSession(account.apiClient);
    await expect(syncRecords(phone)).rejects.toThrow(SessionExpiredError);

    const client = createApiClient({ baseUrl: getUrl() });
    const tokenStorage = createMemoryTokenStorage(await createSession(client, account.credentials));
    await syncRecords({ ...phone, apiClient: createAuthenticatedClient(client, tokenStorage) });

    expect(await findRecord(phone.database.reader, "job", job.id)).toEqual({
      ...job,
      syncState: "synced",
    });
  });

  it("asks for no review of the same edit made on two devices", async () => {
    const deviceA = await createDevice(account.apiClient, "09:00");
    const deviceB = await createDevice(account.apiClient, "10:00");
    const { id } = await addRecord(deviceA, "client", buildClient());
    await syncRecords(deviceA);
    await syncRecords(deviceB);

    for (const device of [deviceA, deviceB]) {
      await device.database.write((tx) => updateRecord(tx, "client", id, { notes: "Gate 1234" }));
      await syncRecords(device);
    }

    expect(await countConflicts(deviceB.database.reader)).toEqual({ unreviewed: 0, reviewed: 1 });
  });

  it.each([
    ["a NUL character", "Gate\0code"],
    ["an oversized note", "x".repeat(2 * MEBIBYTE)],
  ])("syncs the deletion of a record with %s", async (_name, notes) => {
    const phone = await createDevice(account.apiClient);
    const { id } = await addRecord(phone, "client", buildClient({ notes }));
    await phone.database.write((tx) => deleteRecord(tx, "client", id));

    await syncRecords(phone);

    expect(await findRecord(phone.database.reader, "client", id)).toMatchObject({
      deletedAt: expect.any(String),
      syncState: "synced",
    });
  });

  it.each([
    ["a NUL character", "Gate\0code", /hidden character/],
    ["an oversized note", "x".repeat(2 * MEBIBYTE), /too big/],
    ["a note above the request body limit", "x".repeat(17 * MEBIBYTE), /too big/],
  ])("rejects a record with %s and syncs the others", async (_name, notes, expectedReason) => {
    const phone = await createDevice(account.apiClient);
    const { id } = await addRecord(phone, "client", buildClient({ notes }));
    const job = await addRecord(phone, "job", buildJob());

    await syncRecords(phone);

    const rejected = await listQueuedRecords(phone.database.reader, "rejected", 10);
    expect(rejected.map(({ record }) => record.id)).toEqual([id]);
    expect(formatRejectionReason(rejected[0].error ?? "")).toMatch(expectedReason);
    expect((await findRecord(phone.database.reader, "job", job.id))?.syncState).toBe("synced");
  });
});
