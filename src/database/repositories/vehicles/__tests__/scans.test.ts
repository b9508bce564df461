import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { findLatestScan } from "../scans";

const database = setUpDatabase();

function createScan(at) {
  return database.createRecord("diagnosticScan", buildDiagnosticScan({ vehicleId: "van", at }));
}

it("finds the latest scan by the time of the scan, not of its entry", async () => {
  const laterScan = await createScan("2026-06-01T10:00:00.000Z");
  await createScan("2026-05-01T10:00:00.000Z");

  expect((await findLatestScan(database.reader, { vehicleId: "van" })).id).toBe(laterScan.id);
});
