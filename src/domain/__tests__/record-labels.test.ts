import { buildSyncConflict } from "@test/builders/conflicts";
import { buildFirstVersion } from "@test/builders/record-versions";

import { formatRecordLabel } from "../record-labels";

it("labels a record with its entity and name", () => {
  expect(formatRecordLabel(buildFirstVersion())).toBe("Client: Dana Ruiz");
});

it("labels a record that has no name with its entity in words", () => {
  expect(formatRecordLabel(buildSyncConflict(buildFirstVersion()))).toBe("Sync conflict");
});
