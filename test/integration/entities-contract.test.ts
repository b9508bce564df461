import { pushRecords } from "@/api/sync-api";
import { pullRecords } from "@dev/pull-records";
import { buildDataByEntity } from "@test/builders/all-entities";
import { buildSyncConflict } from "@test/builders/conflicts";
import { buildSyncRecord } from "@test/builders/sync-records";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

describeBackends((getUrl) => {
  it("returns a pushed record of every entity unchanged", async () => {
    const { apiClient } = await registerApiAccount(getUrl());
    const records = Object.entries(buildDataByEntity()).map(([entity, data]) =>
      entity === "syncConflict" ? buildSyncConflict(data) : { ...buildSyncRecord(), entity, data },
    );

    await pushRecords(apiClient, records);

    const page = await pullRecords(apiClient);
    expect(page.records).toEqual(records);
  });
});
