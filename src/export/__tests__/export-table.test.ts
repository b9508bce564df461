import type { Database } from "@/database/database";
import { createRecord, writeRecords } from "@/database/records";
import { buildInvoice } from "@test/builders/billing";
import { buildExpense } from "@test/builders/expenses";
import { exportCsvRows } from "@test/documents/exported-csv";
import { seedClients } from "@test/fixtures/seed-clients";
import { openTestDatabase } from "@test/storage/test-database";

import { clientExportTable } from "../tables/clients";
import { expenseExportTable } from "../tables/expenses";
import { invoiceExportTable } from "../tables/invoices";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => new Date(2027, 0, 8, 23, 30) });
});
afterEach(() => database.close());

async function seedInvoices(...issueDates: string[]) {
  for (const issuedAt of issueDates) {
    await database.write((tx) => createRecord(tx, "invoice", buildInvoice({ issuedAt })));
  }
}

it("reads each row once when rows of one date span several batches", async () => {
  const descriptions = Array.from({ length: 1100 }, (_, index) => `Item ${index}`);
  await database.write((tx) => {
    const writes = descriptions.map((description) => ({
      id: tx.createId(),
      data: buildExpense({ description }),
    }));
    return writeRecords(tx, "expense", writes);
  });

  const rows = await exportCsvRows(database.reader, { table: expenseExportTable });

  expect(rows.map((row) => row.Description).sort()).toEqual(descriptions.sort());
});

it("reads the earliest row first", async () => {
  await seedInvoices("2026-12-31", "2026-01-01", "2026-06-15");

  const rows = await exportCsvRows(database.reader, { table: invoiceExportTable });

  expect(rows.map((row) => row.Date)).toEqual(["2026-01-01", "2026-06-15", "2026-12-31"]);
});

it("includes the first and last day of a range, and no others", async () => {
  await seedInvoices("2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01");

  const rows = await exportCsvRows(database.reader, {
    table: invoiceExportTable,
    range: { startDate: "2026-12-01", endDate: "2026-12-31" },
  });

  expect(rows.map((row) => row.Date)).toEqual(["2026-12-01", "2026-12-31"]);
});

it.each([
  ["2027-01-08", 1],
  ["2027-01-09", 0],
])("selects clients by the local date added: %s has %i", async (date, expectedCount) => {
  await seedClients(database, 1);

  const rows = await exportCsvRows(database.reader, {
    table: clientExportTable,
    range: { startDate: date, endDate: date },
  });

  expect(rows).toHaveLength(expectedCount);
});
