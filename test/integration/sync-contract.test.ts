import type { ApiClient } from "@/api/api-client";
import type { PullResponse } from "@/api/api-types";
import { MAX_PUSH_RECORD_COUNT, pushRecords, pullRecords } from "@/api/sync-api";
import { buildClient } from "@test/builders/clients";
import { buildSyncConflict } from "@test/builders/conflicts";
import { buildNextVersion, buildSyncRecord } from "@test/builders/sync-records";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

const original = buildSyncRecord();
const olderEdit = buildNextVersion(original, 1000);
const newerEdit = buildNextVersion(original, 2000);

describeBackends((getUrl) => {
  let apiClient: ApiClient;
  beforeEach(async () => {
    ({ apiClient } = await registerApiAccount(getUrl()));
  });

  async function listRecords(cursor?: string) {
    const page = await pullRecords(apiClient, cursor);
    return page.records;
  }

  it("returns only what was pushed after the cursor", async () => {
    await pushRecords(apiClient, [buildSyncRecord()]);
    const { cursor } = await pullRecords(apiClient);

    await pushRecords(apiClient, [original]);

    expect(await listRecords(cursor)).toEqual([original]);
  });

  it("returns pages in push order", async () => {
    const records = [buildSyncRecord(), buildSyncRecord(), buildSyncRecord()];
    await pushRecords(apiClient, records);

    const firstPage = await apiClient.sendRequest<PullResponse>({
      url: "/sync/pull",
      params: { limit: 2 },
    });
    const lastPage = await pullRecords(apiClient, firstPage.cursor);

    expect(firstPage).toMatchObject({ records: records.slice(0, 2), hasMore: true });
    expect(lastPage).toMatchObject({ records: records.slice(2), hasMore: false });
  });

  it("ignores a repeated push", async () => {
    await pushRecords(apiClient, [original]);
    const { cursor } = await pullRecords(apiClient);

    await pushRecords(apiClient, [original]);

    expect(await listRecords(cursor)).toEqual([]);
  });

  it.each([
    ["in order", original, newerEdit],
    ["out of order", newerEdit, original],
  ])("keeps only the edit when it and its ancestor arrive %s", async (_order, first, second) => {
    await pushRecords(apiClient, [first]);
    await pushRecords(apiClient, [second]);

    expect(await listRecords()).toEqual([newerEdit]);
  });

  it.each([
    ["first", olderEdit, newerEdit],
    ["last", newerEdit, olderEdit],
  ])(
    "sequences a conflict before the newer edit when the older arrives %s",
    async (_order, first, second) => {
      await pushRecords(apiClient, [first]);
      await pushRecords(apiClient, [second]);

      expect(await listRecords()).toEqual([buildSyncConflict(olderEdit), newerEdit]);
    },
  );

  it("orders edits with equal timestamps by revision", async () => {
    const lesser = { ...newerEdit, revision: "0aaaaaaa-0000-4000-8000-000000000000" };
    const greater = { ...newerEdit, revision: "f0000000-0000-4000-8000-000000000000" };

    await pushRecords(apiClient, [greater, lesser]);

    expect(await listRecords()).toEqual([buildSyncConflict(lesser), greater]);
  });

  it.each([
    ["a missing field", { data: { type: "individual" } }],
    ["an unknown entity", { entity: "boat" }],
    ["a malformed timestamp", { updatedAt: "yesterday" }],
    ["a NUL character", { data: buildClient({ notes: "a\0b" }) }],
    ["an oversized note", { data: buildClient({ notes: "x".repeat(1024 * 1024) }) }],
  ])("rejects a record with %s and stores the rest of its batch", async (_name, overrides) => {
    const invalid = Object.assign(buildSyncRecord(), overrides);

    const { rejectedRecords } = await pushRecords(apiClient, [invalid, original]);

    expect(rejectedRecords).toEqual([
      { id: invalid.id, revision: invalid.revision, error: expect.any(String) },
    ]);
    expect(await listRecords()).toEqual([original]);
  });

  it("rejects a version that changes its record's entity", async () => {
    await pushRecords(apiClient, [original]);
    const supplier = { ...newerEdit, entity: "supplier", data: { name: "Harbor Auto Parts" } };

    const { rejectedRecords } = await pushRecords(apiClient, [supplier]);

    const error = `entity of record ${original.id} must stay client, got supplier`;
    expect(rejectedRecords).toEqual([{ id: original.id, revision: supplier.revision, error }]);
    expect(await listRecords()).toEqual([original]);
  });

  it("refuses a batch above the record limit", async () => {
    const records = Array.from({ length: MAX_PUSH_RECORD_COUNT + 1 }, () => buildSyncRecord());

    await expect(pushRecords(apiClient, records)).rejects.toMatchObject({
      status: 413,
      code: "payload_too_large",
    });
  });

  it("returns none of another account's records", async () => {
    const otherAccount = await registerApiAccount(getUrl());

    await pushRecords(otherAccount.apiClient, [original]);

    expect(await listRecords()).toEqual([]);
  });

  it("does not let another account overwrite a record by its id", async () => {
    const otherAccount = await registerApiAccount(getUrl());
    await pushRecords(apiClient, [original]);

    await pushRecords(otherAccount.apiClient, [newerEdit]);

    expect(await listRecords()).toEqual([original]);
  });

  it("refuses a cursor from a history that the account does not have", async () => {
    const otherAccount = await registerApiAccount(getUrl());
    await pushRecords(otherAccount.apiClient, [original]);
    const { cursor } = await pullRecords(otherAccount.apiClient);

    await expect(pullRecords(apiClient, cursor)).rejects.toMatchObject({
      status: 409,
      code: "cursor_invalid",
    });
  });
});
