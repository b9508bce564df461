import { getYearRange } from "@/domain/dates";
import { SELECTABLE_EXPENSE_CATEGORIES } from "@/domain/expenses/expense-categories";
import { buildExpense } from "@test/builders/expenses";
import { buildJobPart, buildPart, buildPurchase } from "@test/builders/inventory";
import { buildTrip } from "@test/builders/mileage";
import {
  PART_LINE,
  REPORT_DATE,
  setUpReportFixture,
  UNTAXED_LABOR_LINE,
} from "@test/fixtures/report-fixture";

import { getProfitAndLoss, getSalesTaxReport, hasTaxRecordsUntil } from "../tax-reports";

const { database, createSale, createRefund } = setUpReportFixture();

function createExpense(category, amountCents) {
  return database.createRecord(
    "expense",
    buildExpense({ category, amountCents, date: REPORT_DATE }),
  );
}

function createTrip(overrides = {}, date = REPORT_DATE) {
  const interval = { start: `${date}T17:00:00.000Z`, end: `${date}T18:00:00.000Z` };
  return database.createRecord("trip", buildTrip({ ...interval, miles: "100", ...overrides }));
}

describe.each(["payment", "invoice"] as const)("getSalesTaxReport on the %s basis", (basis) => {
  const getReport = () => getSalesTaxReport(database.reader, { basis, range: getYearRange(2025) });

  it("splits gross sales into exempt, untaxed and taxable", async () => {
    await createSale({
      lineItems: [PART_LINE, UNTAXED_LABOR_LINE],
      taxRate: "8.25",
      discountCents: 5000,
    });
    await createSale({ lineItems: [PART_LINE], taxRate: "8.25", taxExempt: true });

    expect((await getReport()).totals).toMatchObject({
      revenueCents: 65000,
      exemptCents: 20000,
      untaxedCents: 27000,
      taxableCents: 18000,
      taxCents: 1485,
    });
  });

  it("lists rates in numeric order", async () => {
    await createSale({ lineItems: [PART_LINE], taxRate: "10" });
    await createSale({ lineItems: [PART_LINE], taxRate: "8.25" });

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
    const { id } = await createSale({ lineItems: [PART_LINE], taxRate: "8" });
    await createRefund(id, 5400);

    expect((await getStatement()).income.lines).toMatchObject([
      { lineNumber: "1", amountCents: 20000 },
      { lineNumber: "2", amountCents: -5000 },
    ]);
  });

  it("deducts a part once when it is purchased, used and invoiced", async () => {
    const { id: partId } = await database.createRecord("part", buildPart());
    const cost = { partId, qty: "1", unitCostCents: 12000, date: REPORT_DATE };
    await database.createRecord("purchase", buildPurchase(cost));
    await database.createRecord("jobPart", buildJobPart(cost));
    await createSale({ lineItems: [PART_LINE] });

    expect((await getStatement()).netProfitCents).toBe(8000);
  });

  it.each(["fuel", "vehicle_repairs", "vehicle_insurance"])(
    "excludes %s in a year with business miles",
    async (category) => {
      await createExpense(category, 5000);
      await createTrip();

      expect(await getStatement()).toMatchObject({
        netProfitCents: -7000,
        excludedItems: [{ amountCents: 5000 }],
      });
    },
  );

  it("deducts fuel, with a warning, in a year without business miles", async () => {
    await createExpense("fuel", 5000);

    expect(await getStatement()).toMatchObject({
      netProfitCents: -5000,
      warnings: [expect.stringContaining("No business miles")],
    });
  });

  it("lists parking and tolls from trips and from expenses separately", async () => {
    await createTrip({ parkingCents: 300, tollsCents: 200 });
    await createExpense("parking_tolls", 900);

    const [vehicleLine] = (await getStatement()).expenses.lines;

    expect(vehicleLine.items.map(({ amountCents }) => amountCents)).toEqual([7000, 500, 900]);
  });

  it("deducts half of meals", async () => {
    await createExpense("meals", 2501);

    expect(await getStatement()).toMatchObject({
      netProfitCents: -1251,
      excludedItems: [{ amountCents: 1250 }],
    });
  });

  it("excludes large equipment", async () => {
    await createExpense("equipment", 400000);

    expect(await getStatement()).toMatchObject({
      netProfitCents: 0,
      excludedItems: [{ amountCents: 400000 }],
    });
  });

  it("gives every deducted category a titled line, in the order of the form", async () => {
    for (const category of SELECTABLE_EXPENSE_CATEGORIES) await createExpense(category, 1000);

    const { lines } = (await getStatement()).expenses;

    expect(lines.map(({ lineNumber, title }) => title && lineNumber).join(" ")).toBe(
      "8 9 10 11 15 16b 17 18 20a 20b 21 22 23 24a 24b 25 48",
    );
  });

  it("warns about a trip without a rate", async () => {
    await createTrip({}, "2019-06-10");

    expect((await getStatement(2019)).warnings).toEqual([
      expect.stringContaining("No mileage rate"),
    ]);
  });

  it("warns about a trip without a purpose", async () => {
    await createTrip({ purpose: "" });

    expect((await getStatement()).warnings).toEqual([expect.stringContaining("purpose")]);
  });
});

describe("hasTaxRecordsUntil", () => {
  describe.each([
    ["a sale", () => createSale({ lineItems: [PART_LINE] })],
    ["an expense", () => createExpense("supplies", 1000)],
    ["a trip", () => createTrip()],
  ])("with only %s", (_description, createTaxRecord) => {
    beforeEach(createTaxRecord);

    it("is true for its date", async () => {
      expect(await hasTaxRecordsUntil(database.reader, REPORT_DATE)).toBe(true);
    });

    it("is false for the previous year", async () => {
      expect(await hasTaxRecordsUntil(database.reader, "2024-12-31")).toBe(false);
    });
  });
});
