import { SessionExpiredError } from "@/api/api-error";
import { revokeSession } from "@/api/auth-api";
import { deleteRecord, findRecord } from "@/database/records";
import { countConflicts } from "@/database/repositories/sync/conflicts";
import { listQueuedRecords } from "@/database/repositories/sync/sync-queue";
import { formatRejectionReason } from "@/domain/sync/sync-queue-labels";
import { syncRecords } from "@/sync/sync-engine";
import { buildClient } from "@test/builders/clients";
import { buildExpense } from "@test/builders/expenses";
import { buildJob } from "@test/builders/jobs";
import { type ApiAccount, registerApiAccount, signInApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";
import { addRecord, createOfflineDevice, editNotes } from "./offline-device";

const MEBIBYTE = 1024 * 1024;

describeBackends((getUrl) => {
  let account: ApiAccount;

  beforeEach(async () => {
    account = await registerApiAccount(getUrl());
  });

  it("delivers a job saved at 9:00 and pushed at 11:00 to a device that pulled at 10:00", async () => {
    const deviceA = await createOfflineDevice(account.apiClient, "09:00");
    const job = await addRecord(deviceA, "job", buildJob());
    const deviceB = await createOfflineDevice(account.apiClient, "10:00");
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
    const deviceA = await createOfflineDevice(account.apiClient, "10:00");
    const deviceB = await createOfflineDevice(account.apiClient, "09:05");
    const { id } = await addRecord(deviceA, "client", buildClient({ notes: "Gate code 1234" }));
    await syncRecords(deviceA);
    await syncRecords(deviceB);

    await editNotes(deviceB, id, "Gate code 4321");
    await syncRecords(deviceB);
    await syncRecords(deviceA);

    expect((await findRecord(deviceA.database.reader, "client", id))?.data.notes).toBe(
      "Gate code 4321",
    );
    expect((await countConflicts(deviceA.database.reader)).unreviewed).toBe(0);
  });

  it("keeps a deleted expense deleted on a new phone", async () => {
    const phone = await createOfflineDevice(account.apiClient);
    const { id } = await addRecord(phone, "expense", buildExpense());
    await syncRecords(phone);
    await phone.database.write((tx) => deleteRecord(tx, "expense", id));
    await syncRecords(phone);

    const newPhone = await createOfflineDevice(account.apiClient);
    await syncRecords(newPhone);

    expect(await findRecord(newPhone.database.reader, "expense", id)).toMatchObject({
      deletedAt: expect.any(String),
    });
  });

  it("keeps pending work through an expired session and sends it after sign-in", async () => {
    const phone = await createOfflineDevice(account.apiClient);
    const job = await addRecord(phone, "job", buildJob());
    await revokeSession(account.apiClient);
    await expect(syncRecords(phone)).rejects.toThrow(SessionExpiredError);

    const { apiClient } = await signInApiAccount(getUrl(), account.credentials);
    await syncRecords({ ...phone, apiClient });

    expect(await findRecord(phone.database.reader, "job", job.id)).toEqual({
      ...job,
      syncState: "synced",
    });
  });

  it("asks for no review of the same edit made on two devices", async () => {
    const deviceA = await createOfflineDevice(account.apiClient, "09:00");
    const deviceB = await createOfflineDevice(account.apiClient, "10:00");
    const { id } = await addRecord(deviceA, "client", buildClient());
    await syncRecords(deviceA);
    await syncRecords(deviceB);

    for (const device of [deviceA, deviceB]) {
      await editNotes(device, id, "Gate 1234");
      await syncRecords(device);
    }

    expect(await countConflicts(deviceB.database.reader)).toEqual({ unreviewed: 0, reviewed: 1 });
  });

  it.each([
    ["a NUL character", "Gate\0code"],
    ["an oversized note", "x".repeat(2 * MEBIBYTE)],
  ])("syncs the deletion of a record with %s", async (_name, notes) => {
    const phone = await createOfflineDevice(account.apiClient);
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
    const phone = await createOfflineDevice(account.apiClient);
    const { id } = await addRecord(phone, "client", buildClient({ notes }));
    const job = await addRecord(phone, "job", buildJob());

    await syncRecords(phone);

    const rejected = await listQueuedRecords(phone.database.reader, "rejected", 10);
    expect(rejected.map(({ record }) => record.id)).toEqual([id]);
    expect(formatRejectionReason(rejected[0].error ?? "")).toMatch(expectedReason);
    expect((await findRecord(phone.database.reader, "job", job.id))?.syncState).toBe("synced");
  });
});
