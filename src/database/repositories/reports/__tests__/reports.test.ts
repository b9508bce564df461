import { createRecord, updateRecord } from "@/database/records";
import { saveRefund } from "@/database/repositories/payments/payments";
import { getYearRange } from "@/domain/dates";
import { SELECTABLE_EXPENSE_CATEGORIES } from "@/domain/expenses/expense-categories";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";
import { buildExpense } from "@test/builders/expenses";
import { buildJobPart, buildPart, buildPurchase } from "@test/builders/inventory";
import { buildJob } from "@test/builders/jobs";
import { buildTrip } from "@test/builders/mileage";
import { createPaidInvoice } from "@test/fixtures/sales-actions";
import { openTestDatabase } from "@test/storage/test-database";

import { getBusinessReport } from "../business-report";
import { listClientValues } from "../client-values";
import { getProfitAndLoss, getSalesTaxReport } from "../tax-reports";

const TODAY = "2025-06-10";
const PART = buildLineItem({ kind: "part", unitPriceCents: 20000, unitCostCents: 12000 });
const UNTAXED_LABOR = buildLineItem({ unitPriceCents: 30000, taxable: false });

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

const addRecord = (entity, data) => database.write((tx) => createRecord(tx, entity, data));
const addSale = (overrides, date = TODAY) =>
  database.write((tx) => createPaidInvoice(tx, date, overrides));
const addExpense = (category, amountCents) =>
  addRecord("expense", buildExpense({ category, amountCents, date: TODAY }));

function addRefund(invoiceId, amountCents) {
  return database.write((tx) =>
    saveRefund(tx, { invoiceId }, { amountCents, method: "cash", date: TODAY }),
  );
}

function addTrip(overrides = {}, date = TODAY) {
  return addRecord(
    "trip",
    buildTrip({
      start: `${date}T17:00:00.000Z`,
      end: `${date}T18:00:00.000Z`,
      miles: "100",
      ...overrides,
    }),
  );
}

describe("getBusinessReport", () => {
  function getReport(overrides = {}) {
    return getBusinessReport(database.reader, {
      basis: "payment",
      period: "month",
      date: TODAY,
      today: TODAY,
      ...overrides,
    });
  }

  it("compares a running month with the same days of the previous one", async () => {
    await addSale({ totalCents: 10000 }, "2025-05-10");
    await addSale({ totalCents: 90000 }, "2025-05-11");
    await addSale({ totalCents: 11200 });

    expect((await getReport()).comparison).toMatchObject({
      revenueCents: 10000,
      changePercent: 12,
    });
  });

  it.each([
    ["sent", 10000],
    ["draft", 0],
    ["void", 0],
  ] as const)(
    "counts an unpaid %s invoice as %i on the invoice basis",
    async (status, expected) => {
      await addRecord("invoice", buildInvoice({ status, issuedAt: TODAY }));

      expect((await getReport({ basis: "invoice" })).revenueCents).toBe(expected);
    },
  );

  it("dates a credit by its refund on the invoice basis", async () => {
    const { id } = await addSale({ totalCents: 10000 }, "2025-05-10");
    await addRefund(id, 2500);

    expect(await getReport({ basis: "invoice" })).toMatchObject({
      revenueCents: -2500,
      comparison: { revenueCents: 10000 },
    });
  });

  it("separates the margins of parts and labor", async () => {
    await addSale({ lineItems: [PART, UNTAXED_LABOR], taxRate: "8.25" });

    expect((await getReport()).kindMargins).toMatchObject([
      { label: "Parts", salesCents: 20000, profitCents: 8000 },
      { label: "Labor", salesCents: 30000, profitCents: 30000 },
    ]);
  });

  it("counts the cost of free work on the payment basis", async () => {
    await addRecord(
      "invoice",
      buildInvoice({ issuedAt: TODAY, lineItems: [PART], discountCents: 20000 }),
    );

    expect((await getReport()).businessMargin.profitCents).toBe(-12000);
  });

  it("counts a job with two invoices once, under its current type", async () => {
    const { id: jobId } = await addRecord("job", buildJob({ type: "standard" }));
    await addSale({ jobId });
    await addSale({ jobId });
    await database.write((tx) => updateRecord(tx, "job", jobId, { type: "custom" }));

    expect((await getReport()).jobTypeTotals).toEqual([
      { jobType: "custom", jobCount: 1, invoicedCents: 20000 },
    ]);
  });
});

describe("listClientValues", () => {
  it("ranks clients by revenue without tax", async () => {
    const dana = await addRecord("client", buildClient({ name: "Dana" }));
    const lee = await addRecord("client", buildClient({ name: "Lee" }));
    await addSale({ clientId: dana.id, lineItems: [PART], taxRate: "10" });
    await addSale({ clientId: lee.id, totalCents: 21000 });

    expect(await listClientValues(database.reader, { limit: 10, offset: 0 })).toMatchObject([
      { name: "Lee", lifetimeValueCents: 21000, jobCount: 1 },
      { name: "Dana", lifetimeValueCents: 20000, jobCount: 1 },
    ]);
  });
});

describe.each(["payment", "invoice"] as const)("getSalesTaxReport on the %s basis", (basis) => {
  const getReport = () => getSalesTaxReport(database.reader, { basis, range: getYearRange(2025) });

  it("splits gross sales into exempt, untaxed and taxable", async () => {
    await addSale({ lineItems: [PART, UNTAXED_LABOR], taxRate: "8.25", discountCents: 5000 });
    await addSale({ lineItems: [PART], taxRate: "8.25", taxExempt: true });

    expect((await getReport()).totals).toMatchObject({
      revenueCents: 65000,
      exemptCents: 20000,
      untaxedCents: 27000,
      taxableCents: 18000,
      taxCents: 1485,
    });
  });

  it("lists rates in numeric order", async () => {
    await addSale({ lineItems: [PART], taxRate: "10" });
    await addSale({ lineItems: [PART], taxRate: "8.25" });

    expect((await getReport()).rateTotals).toEqual([
      { taxRate: "8.25", taxableCents: 20000, taxCents: 1650 },
      { taxRate: "10", taxableCents: 20000, taxCents: 2000 },
    ]);
  });
});

describe("getProfitAndLoss", () => {
  const getStatement = (year = 2025) =>
    getProfitAndLoss(database.reader, { year, basis: "payment" });

  it("reports receipts and refunds on their own lines, without sales tax", async () => {
    const { id } = await addSale({ lineItems: [PART], taxRate: "8" });
    await addRefund(id, 5400);

    expect((await getStatement()).income.lines).toMatchObject([
      { lineNumber: "1", amountCents: 20000 },
      { lineNumber: "2", amountCents: -5000 },
    ]);
  });

  it("deducts a part once when it is purchased, used and invoiced", async () => {
    const { id: partId } = await addRecord("part", buildPart());
    const cost = { partId, qty: "1", unitCostCents: 12000, date: TODAY };
    await addRecord("purchase", buildPurchase(cost));
    await addRecord("jobPart", buildJobPart(cost));
    await addSale({ lineItems: [PART] });

    expect((await getStatement()).netProfitCents).toBe(8000);
  });

  it.each(["fuel", "vehicle_repairs", "vehicle_insurance"])(
    "excludes %s in a year with business miles",
    async (category) => {
      await addExpense(category, 5000);
      await addTrip();

      expect(await getStatement()).toMatchObject({
        netProfitCents: -7000,
        excludedItems: [{ amountCents: 5000 }],
      });
    },
  );

  it("deducts fuel, with a warning, in a year without business miles", async () => {
    await addExpense("fuel", 5000);

    expect(await getStatement()).toMatchObject({
      netProfitCents: -5000,
      warnings: [expect.stringContaining("No business miles")],
    });
  });

  it("lists parking and tolls from trips and from expenses separately", async () => {
    await addTrip({ parkingCents: 300, tollsCents: 200 });
    await addExpense("parking_tolls", 900);

    const [vehicleLine] = (await getStatement()).expenses.lines;

    expect(vehicleLine.items.map(({ amountCents }) => amountCents)).toEqual([7000, 500, 900]);
  });

  it("deducts half of meals", async () => {
    await addExpense("meals", 2501);

    expect(await getStatement()).toMatchObject({
      netProfitCents: -1251,
      excludedItems: [{ amountCents: 1250 }],
    });
  });

  it("excludes large equipment", async () => {
    await addExpense("equipment", 400000);

    expect(await getStatement()).toMatchObject({
      netProfitCents: 0,
      excludedItems: [{ amountCents: 400000 }],
    });
  });

  it("gives every deducted category a titled line, in the order of the form", async () => {
    for (const category of SELECTABLE_EXPENSE_CATEGORIES) await addExpense(category, 1000);

    const { lines } = (await getStatement()).expenses;

    expect(lines.map(({ lineNumber, title }) => title && lineNumber).join(" ")).toBe(
      "8 9 10 11 15 16b 17 18 20a 20b 21 22 23 24a 24b 25 48",
    );
  });

  it("warns about a trip without a rate", async () => {
    await addTrip({}, "2019-06-10");

    expect((await getStatement(2019)).warnings).toEqual([
      expect.stringContaining("No mileage rate"),
    ]);
  });

  it("warns about a trip without a purpose", async () => {
    await addTrip({ purpose: "" });

    expect((await getStatement()).warnings).toEqual([expect.stringContaining("purpose")]);
  });
});
