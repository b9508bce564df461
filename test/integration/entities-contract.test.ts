import { pullBulkPage, pullRecords, pushRecords } from "@/api/sync-api";
import { parseBulkLines } from "@/database/bulk-lines";
import { buildDataByEntity } from "@test/builders/all-entities";
import { buildSyncConflict } from "@test/builders/conflicts";
import { buildSyncRecord } from "@test/builders/sync-records";
import { openTestDatabase } from "@test/storage/test-database";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

const records = Object.entries(buildDataByEntity()).map(([entity, data]) =>
  entity === "syncConflict" ? buildSyncConflict(data) : { ...buildSyncRecord(), entity, data },
);

describeBackends((getUrl) => {
  let apiClient;
  beforeEach(async () => {
    ({ apiClient } = await registerApiAccount(getUrl()));
    await pushRecords(apiClient, records);
  });

  it("returns a pushed record of every entity unchanged", async () => {
    const page = await pullRecords(apiClient);

    expect(page.records).toEqual(records);
  });

  it("returns the same records in a bulk page", async () => {
    const database = await openTestDatabase();

    const { groups } = await pullBulkPage(apiClient);

    const recordGroups = await Promise.all(
      groups.map(({ entity, lines }) => database.write((tx) => parseBulkLines(tx, entity, lines))),
    );
    await database.close();
    expect(new Set(recordGroups.flat())).toEqual(new Set(records));
  });
});
