import type { Database } from "@/database/database";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { importCsv } from "@test/actions/import-actions";
import { createExportContext } from "@test/documents/export-context";
import { readExportedText } from "@test/documents/exported-files";
import { seedClients } from "@test/fixtures/seed-clients";
import { openTestDatabase } from "@test/storage/test-database";

import { exportTable } from "../export-files";
import type { ExportRow, ExportTable } from "../export-table";
import { clientExportTable } from "../tables/clients";
import { partExportTable } from "../tables/inventory";

const getNow = () => new Date(2027, 0, 8);

let sourceDatabase: Database;
let targetDatabase: Database;

beforeEach(async () => {
  sourceDatabase = await openTestDatabase({ getNow });
  targetDatabase = await openTestDatabase({ getNow });
});
afterEach(() => Promise.all([sourceDatabase.close(), targetDatabase.close()]));

async function exportCsv<Row extends ExportRow>({ reader }: Database, table: ExportTable<Row>) {
  const context = createExportContext(reader);
  return readExportedText(context.files, await exportTable(context, { table }, "csv"));
}

it("restores exported clients", async () => {
  await importCsv(sourceDatabase, "clients", DEMO_CLIENTS_CSV);
  const text = await exportCsv(sourceDatabase, clientExportTable);

  await importCsv(targetDatabase, "clients", text);

  expect(await exportCsv(targetDatabase, clientExportTable)).toBe(text);
});

it("restores exported text that looks like a formula", async () => {
  await seedClients(sourceDatabase, 1, { phone: "+1 916 555 0142", notes: '=Gate, "B"\nDog' });
  const text = await exportCsv(sourceDatabase, clientExportTable);

  await importCsv(targetDatabase, "clients", text);

  expect(await exportCsv(targetDatabase, clientExportTable)).toBe(text);
});

it("restores exported parts with their stock", async () => {
  await importCsv(sourceDatabase, "parts", DEMO_PARTS_CSV);
  const text = await exportCsv(sourceDatabase, partExportTable);

  await importCsv(targetDatabase, "parts", text);

  expect(await exportCsv(targetDatabase, partExportTable)).toBe(text);
});
