import { buildSyncConflict } from "@test/builders/conflicts";
import { buildSyncRecord } from "@test/builders/sync-records";

import { formatRecordLabel } from "../record-labels";

it("labels a record with its entity and name", () => {
  expect(formatRecordLabel(buildSyncRecord())).toBe("Client: Dana Ruiz");
});

it("labels a conflict with the name of its record", () => {
  expect(formatRecordLabel(buildSyncConflict(buildSyncRecord()))).toBe("Older version: Dana Ruiz");
});
