import { randomUUID } from "node:crypto";

import { createRecord, writeRecords } from "@/database/records";
import { voidInvoice } from "@/database/repositories/billing/invoices";
import { saveRefund } from "@/database/repositories/payments/payments";
import { getYearRange } from "@/domain/dates";
import { buildInvoice } from "@test/builders/billing";
import { buildLineItem } from "@test/builders/documents";
import { buildExpense } from "@test/builders/expenses";
import { buildQuote } from "@test/builders/quotes";
import { exportCsvRows } from "@test/documents/exported-csv";
import { createPaidInvoice } from "@test/fixtures/sales-actions";
import { openTestDatabase } from "@test/storage/test-database";

import { expenseExportTable } from "../tables/expenses";
import { invoiceExportTable } from "../tables/invoices";
import { paymentExportTable } from "../tables/payments";
import { quoteExportTable } from "../tables/quotes";

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

describe("writeCsv", () => {
  it("writes each row once when rows of one date span several batches", async () => {
    const writes = Array.from({ length: 1100 }, (_, index) => ({
      id: randomUUID(),
      data: buildExpense({ description: `Item ${index}` }),
    }));
    await database.write((tx) => writeRecords(tx, "expense", writes));

    const rows = await exportCsvRows(database.reader, { table: expenseExportTable });

    expect(rows.map((row) => row.Description).sort()).toEqual(
      writes.map(({ data }) => data.description).sort(),
    );
  });

  it("includes the first and last day of the range, in date order", async () => {
    for (const issuedAt of ["2027-01-01", "2026-12-31", "2026-01-01", "2025-12-31"]) {
      await database.write((tx) => createRecord(tx, "invoice", buildInvoice({ issuedAt })));
    }

    const rows = await exportCsvRows(database.reader, {
      table: invoiceExportTable,
      range: getYearRange(2026),
    });

    expect(rows.map((row) => row.Date)).toEqual(["2026-01-01", "2026-12-31"]);
  });

  it("lists the payments of a void invoice without revenue", async () => {
    const { id } = await database.write((tx) => createPaidInvoice(tx, "2026-03-01"));
    await database.write((tx) =>
      saveRefund(tx, { invoiceId: id }, { amountCents: 10000, method: "cash", date: "2026-03-02" }),
    );
    await database.write((tx) => voidInvoice(tx, id));

    expect(await exportCsvRows(database.reader, { table: paymentExportTable })).toMatchObject([
      { Type: "Payment", Invoice: "INV-00001", Amount: "100.00", Revenue: "" },
      { Type: "Refund", Invoice: "INV-00001", Amount: "-100.00", Revenue: "" },
    ]);
  });
});

it("exports a quote's discount, so that its amounts add up", async () => {
  const lineItems = [buildLineItem({ unitPriceCents: 30000 })];
  const quote = buildQuote({ lineItems, discountCents: 5000, taxRate: "0" });
  await database.write((tx) => createRecord(tx, "quote", quote));

  expect(await exportCsvRows(database.reader, { table: quoteExportTable })).toMatchObject([
    { Subtotal: "300.00", Discount: "50.00", Tax: "0.00", Total: "250.00" },
  ]);
});
