import type { Database } from "@/database/database";
import { DEMO_CLIENTS_CSV } from "@dev/demo/spreadsheets";
import { planCsv } from "@test/actions/import-actions";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import { listPlannedRows } from "../import-plan";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await planCsv(database, "clients", DEMO_CLIENTS_CSV);
});
afterEach(() => database.close());

it("lists the rows that need attention first, then in the file's order", async () => {
  const rows = await listPlannedRows(database.reader, undefined, FIRST_PAGE);

  expect(rows.map(({ status, rowNumber }) => `${status} ${rowNumber}`)).toEqual([
    "invalid 9",
    "warning 6",
    "duplicate 8",
    "ready 3",
    "ready 4",
    "ready 5",
    "ready 7",
  ]);
});

it("lists the rows of one status", async () => {
  const rows = await listPlannedRows(database.reader, "duplicate", FIRST_PAGE);

  expect(rows).toMatchObject([{ title: "Imani Brooks" }]);
});

it("lists one page", async () => {
  const rows = await listPlannedRows(database.reader, "ready", { limit: 2, offset: 1 });

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
});
