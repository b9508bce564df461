import fc from "fast-check";

import { createRecord } from "@/database/records";
import {
  getAgingSummary,
  getClientBalanceCents,
} from "@/database/repositories/billing/invoice-queries";
import { getBusinessReport } from "@/database/repositories/reports/business-report";
import { listClientValues } from "@/database/repositories/reports/client-values";
import { getClientLifetimeValueCents } from "@/database/repositories/reports/revenue";
import { listSalesEntries } from "@/database/repositories/reports/sales";
import { getProfitAndLoss, getSalesTaxReport } from "@/database/repositories/reports/tax-reports";
import { parseMoney } from "@/domain/money";
import { splitRange } from "@/domain/reports/report-periods";
import { SALES_TAX_MEASURES } from "@/domain/reports/sales-totals";
import { invoiceExportTable } from "@/export/tables/invoices";
import { paymentExportTable } from "@/export/tables/payments";
import { sumBy } from "@/utils/collections";
import { buildLineItem } from "@test/builders/documents";
import { buildTimeEntry } from "@test/builders/time";
import { type CsvRow, exportCsvRows } from "@test/documents/exported-csv";
import {
  businessArbitrary,
  GENERATED_CLIENTS,
  GENERATED_RANGE,
  openGeneratedBusiness,
} from "@test/fixtures/generated-business";
import { createPaidInvoice } from "@test/fixtures/paid-invoice";
import { openTestDatabase } from "@test/storage/test-database";

const SEED = 20270108;
const RUN_COUNT = 25;
const TODAY = GENERATED_RANGE.endDate;
const DECEMBER = { startDate: "2026-12-01", endDate: "2026-12-31" };
const ALL_ROWS = { limit: 1000, offset: 0 };
const BASES = ["payment", "invoice"] as const;

function assertForAnyBusiness(assertFigures) {
  const property = fc.asyncProperty(businessArbitrary, async (sales) => {
    const database = await openGeneratedBusiness(sales);
    try {
      await assertFigures(database.reader);
    } finally {
      await database.close();
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

function getReport(reader, basis, period, date = DECEMBER.startDate) {
  return getBusinessReport(reader, { basis, period, date, today: TODAY });
}

function sumCsvColumn(rows: CsvRow[], header) {
  return sumBy(rows, (row) => parseMoney(row[header]) ?? 0);
}

function sumOwedCents(invoiceRows: CsvRow[]) {
  return sumCsvColumn(
    invoiceRows.filter((row) => row.Status !== "Paid"),
    "Balance",
  );
}

describe("for any generated business", () => {
  it("Billing, Client detail and the invoice CSV show the same amount owed", () =>
    assertForAnyBusiness(async (reader) => {
      const rows = await exportCsvRows(reader, { table: invoiceExportTable });

      expect((await getAgingSummary(reader, TODAY)).owedCents).toBe(sumOwedCents(rows));
      for (const client of GENERATED_CLIENTS) {
        const clientRows = rows.filter((row) => row.Client === client);
        expect(await getClientBalanceCents(reader, client)).toBe(sumOwedCents(clientRows));
      }
    }));

  it("Client detail, Reports and the payment CSV show the same lifetime value", () =>
    assertForAnyBusiness(async (reader) => {
      const rows = await exportCsvRows(reader, { table: paymentExportTable });
      const ranking = await listClientValues(reader, ALL_ROWS);

      for (const client of GENERATED_CLIENTS) {
        const expected = sumCsvColumn(
          rows.filter((row) => row.Client === client),
          "Revenue",
        );
        expect(await getClientLifetimeValueCents(reader, client)).toBe(expected);
        expect(ranking.find(({ id }) => id === client)?.lifetimeValueCents ?? 0).toBe(expected);
      }
    }));

  it("a month's revenue plus its sales tax equals the money in the payment CSV", () =>
    assertForAnyBusiness(async (reader) => {
      const rows = await exportCsvRows(reader, { table: paymentExportTable, range: DECEMBER });
      const report = await getReport(reader, "payment", "month");
      const { totals } = await getSalesTaxReport(reader, report);

      // The payments of a void invoice net to zero, and have no revenue.
      const countedRows = rows.filter((row) => row.Revenue !== "");
      expect(report.revenueCents + totals.taxCents).toBe(sumCsvColumn(countedRows, "Amount"));
      expect(totals.taxCents).toBe(sumCsvColumn(rows, "Sales tax"));
    }));

  it("invoiced sales plus tax equal the invoice CSV's totals less its credits", () =>
    assertForAnyBusiness(async (reader) => {
      const rows = await exportCsvRows(reader, { table: invoiceExportTable });
      const { totals } = await getSalesTaxReport(reader, {
        basis: "invoice",
        range: GENERATED_RANGE,
      });

      const issuedRows = rows.filter((row) => !["Draft", "Void"].includes(row.Status));
      expect(totals.revenueCents + totals.taxCents).toBe(
        sumCsvColumn(issuedRows, "Total") - sumCsvColumn(issuedRows, "Credited"),
      );
    }));

  it("each invoice's taxable sales times its rate is within a cent of its tax", () =>
    assertForAnyBusiness(async (reader) => {
      const rows = await exportCsvRows(reader, { table: invoiceExportTable });

      for (const row of rows.filter(({ Sales }) => Sales !== "")) {
        const expectedCents = Number(row["Taxable sales"]) * Number(row["Tax rate"]);
        expect(Math.abs(Number(row.Tax) * 100 - expectedCents)).toBeLessThan(1);
      }
    }));

  it.each(BASES)(
    "the days add up to the month, its chart and the year's income by %s date",
    (basis) =>
      assertForAnyBusiness(async (reader) => {
        const days = await Promise.all(
          splitRange(DECEMBER, "day").map(({ startDate }) =>
            getReport(reader, basis, "day", startDate),
          ),
        );
        const month = await getReport(reader, basis, "month");
        const { income } = await getProfitAndLoss(reader, { year: 2026, basis });

        const expected = sumBy(days, ({ revenueCents }) => revenueCents);
        expect(month.revenueCents).toBe(expected);
        expect(sumBy(month.buckets, ({ revenueCents }) => revenueCents)).toBe(expected);
        expect(income.totalCents).toBe(expected);
      }),
  );

  it.each(BASES)("each breakdown adds up to its total by %s date", (basis) =>
    assertForAnyBusiness(async (reader) => {
      const report = await getReport(reader, basis, "month");
      const { totals, rateTotals } = await getSalesTaxReport(reader, report);

      expect(totals.exemptCents + totals.untaxedCents + totals.taxableCents).toBe(
        report.revenueCents,
      );
      expect(sumBy(rateTotals, ({ taxCents }) => taxCents)).toBe(totals.taxCents);
      expect(sumBy(rateTotals, ({ taxableCents }) => taxableCents)).toBe(totals.taxableCents);
      expect(sumBy(report.kindMargins, ({ profitCents }) => profitCents)).toBe(
        report.businessMargin.profitCents,
      );
    }),
  );

  it.each(BASES)("the records behind each figure add up to it by %s date", (basis) =>
    assertForAnyBusiness(async (reader) => {
      const scope = { basis, range: DECEMBER };
      const { totals } = await getSalesTaxReport(reader, scope);

      for (const measure of SALES_TAX_MEASURES) {
        const entries = await listSalesEntries(reader, { ...scope, measure }, ALL_ROWS);
        expect(sumBy(entries, ({ amountCents }) => amountCents)).toBe(totals[measure]);
      }
    }),
  );
});

describe("50 minutes at 95.00 an hour", () => {
  let database;

  beforeAll(async () => {
    database = await openTestDatabase();
    await database.write(async (tx) => {
      const times = { start: "2026-12-01T17:00:00.000Z", end: "2026-12-01T17:50:00.000Z" };
      await createRecord(
        tx,
        "timeEntry",
        buildTimeEntry({ ...times, minutes: 50, rateCents: 9500 }),
      );
      await createPaidInvoice(tx, "2026-12-01", {
        lineItems: [buildLineItem({ minutes: 50, unitPriceCents: 9500 })],
        taxRate: "8.25",
      });
    });
  });
  afterAll(() => database.close());

  it("is 79.17 in the CSV", async () => {
    expect(await exportCsvRows(database.reader, { table: invoiceExportTable })).toMatchObject([
      { Labor: "79.17" },
    ]);
  });

  it("is 79.17 in the report", async () => {
    expect(await getReport(database.reader, "payment", "day")).toMatchObject({
      revenueCents: 7917,
      kindMargins: [{ label: "Labor", salesCents: 7917 }],
      time: { billableCents: 7917 },
    });
  });
});
