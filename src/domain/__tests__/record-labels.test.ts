import { buildSyncConflict } from "@test/builders/conflicts";
import { buildSyncRecord } from "@test/builders/sync-records";

import { formatRecordLabel } from "../record-labels";

it("labels a record with its entity and name", () => {
  expect(formatRecordLabel(buildSyncRecord())).toBe("Client: Dana Ruiz");
});

it("labels a record that has no name with its entity in words", () => {
  expect(formatRecordLabel(buildSyncConflict(buildSyncRecord()))).toBe("Sync conflict");
});
