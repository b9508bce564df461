import { pullBulkPage, pullRecords, pushRecords } from "@/api/sync-api";
import { toVersionRow } from "@/domain/sync/version-rows";
import { buildDataByEntity } from "@test/builders/all-entities";
import { buildSyncConflict } from "@test/builders/conflicts";
import { buildSyncRecord } from "@test/builders/sync-records";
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

  it("returns the same records as rows in a bulk page", async () => {
    const { groups } = await pullBulkPage(apiClient);

    expect(
      new Map(
        groups.map(({ entity, arrayJsons }) => [
          entity,
          arrayJsons.flatMap((json) => JSON.parse(json)),
        ]),
      ),
    ).toEqual(new Map(records.map((record) => [record.entity, [toVersionRow(record)]])));
  });
});
