import { DEMO_CLIENTS_CSV } from "@dev/demo/spreadsheets";
import { listSavedRecords, planCsv, previewCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { PlanCancelledError } from "../import-plan";
import { ROWS_PER_CHUNK } from "../spreadsheet";

const FOUR_CHUNKS_CSV = `Name\n${"Dana\n".repeat(ROWS_PER_CHUNK * 4)}`;

const database = setUpDatabase();

it("counts the rows by outcome", async () => {
  const { rowCounts } = await planCsv(database, "clients", DEMO_CLIENTS_CSV);

  expect(rowCounts).toEqual({ ready: 4, warning: 1, duplicate: 1, invalid: 1 });
});

it("counts the records that it would create", async () => {
  const { recordCounts } = await planCsv(database, "clients", DEMO_CLIENTS_CSV);

  expect(recordCounts).toEqual({ client: 4, vehicle: 4 });
});

it("saves no record", async () => {
  await planCsv(database, "clients", DEMO_CLIENTS_CSV);

  expect(await listSavedRecords(database, "client")).toEqual([]);
});

it("leaves out only the row that has a layout problem", async () => {
  const rows = await previewCsv(database, "clients", "Name\nDana\nTotal\nMia");

  expect(rows.map(({ status }) => status)).toEqual(["ready", "invalid", "ready"]);
});

it("finds no duplicates in an earlier plan that was not saved", async () => {
  await planCsv(database, "clients", "Name\nMia\nDana");

  const rows = await previewCsv(database, "clients", "Name\nDana");

  expect(rows).toMatchObject([{ title: "Dana", status: "ready" }]);
});

it("reports progress between chunks", async () => {
  const onProgress = jest.fn();

  await planCsv(database, "clients", FOUR_CHUNKS_CSV, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
});

it("stops at the chunk in which it is cancelled", async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = planCsv(database, "clients", FOUR_CHUNKS_CSV, {
    signal: controller.signal,
    onProgress,
  });

  await expect(result).rejects.toThrow(PlanCancelledError);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
