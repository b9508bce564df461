import type { ExpenseCategory } from "@/domain/expenses/expense-categories";
import { MISSING_RECORD_ID } from "@test/builders/defaults";
import { buildExpense } from "@test/builders/expenses";
import { buildJobPart, buildPart, buildPurchase, buildSupplier } from "@test/builders/inventory";
import { buildJob } from "@test/builders/jobs";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import {
  listCategoryTotals,
  listExpenseEntries,
  listJobExpenses,
  sumJobExpenses,
} from "../expenses";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

// 6:30 PM on January 31 in the test time zone.
const database = setUpDatabase({ now: "2027-02-01T02:30:00.000Z" });

function listJanuaryEntries(category?: ExpenseCategory) {
  return listExpenseEntries(database.reader, { range: JANUARY, category }, FIRST_PAGE);
}

describe("listExpenseEntries", () => {
  it("includes both ends of the range, latest first", async () => {
    for (const date of ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"]) {
      await database.createRecord("expense", buildExpense({ date }));
    }

    const entries = await listJanuaryEntries();

    expect(entries.map(({ date }) => date)).toEqual(["2027-01-31", "2027-01-01"]);
  });

  it("filters by category", async () => {
    await database.createRecord("expense", buildExpense({ category: "tools" }));
    const { id } = await database.createRecord("expense", buildExpense({ category: "fuel" }));

    expect(await listJanuaryEntries("fuel")).toMatchObject([{ id }]);
  });

  it("lists a purchase with its part, supplier and rounded cost", async () => {
    const part = await database.createRecord("part", buildPart({ name: "0W-20 oil" }));
    const supplier = await database.createRecord(
      "supplier",
      buildSupplier({ name: "Valley Parts" }),
    );
    await database.createRecord(
      "purchase",
      buildPurchase({ partId: part.id, supplierId: supplier.id, qty: "5.7", unitCostCents: 645 }),
    );

    expect(await listJanuaryEntries()).toMatchObject([
      { category: "parts", description: "0W-20 oil", vendor: "Valley Parts", amountCents: 3677 },
    ]);
  });

  it("lists a part bought for one job, on the local date of its creation", async () => {
    await database.createRecord(
      "jobPart",
      buildJobPart({ partId: undefined, date: undefined, qty: "2", unitCostCents: 6000 }),
    );

    expect(await listJanuaryEntries()).toMatchObject([{ date: "2027-01-31", amountCents: 12000 }]);
  });

  it("omits a part taken from stock, whose purchase was already counted", async () => {
    await database.createRecord("jobPart", buildJobPart({ partId: MISSING_RECORD_ID }));

    expect(await listJanuaryEntries()).toEqual([]);
  });

  it("follows a correction to a purchase", async () => {
    const { id } = await database.createRecord(
      "purchase",
      buildPurchase({ qty: "1", unitCostCents: 1000 }),
    );

    await database.updateRecord("purchase", id, { qty: "3" });

    expect(await listJanuaryEntries()).toMatchObject([{ amountCents: 3000 }]);
  });

  it("omits a deleted expense", async () => {
    const { id } = await database.createRecord("expense", buildExpense());

    await database.deleteRecord("expense", id);

    expect(await listJanuaryEntries()).toEqual([]);
  });

  it("reads an unknown category as other", async () => {
    await database.createRecord("expense", buildExpense({ category: "constructor" }));

    expect(await listJanuaryEntries()).toMatchObject([{ category: "other" }]);
  });
});

describe("listCategoryTotals", () => {
  it("subtracts a return from the parts total", async () => {
    await database.createRecord("purchase", buildPurchase({ qty: "4", unitCostCents: 1000 }));
    await database.createRecord("purchase", buildPurchase({ qty: "-1", unitCostCents: 1000 }));
    await database.createRecord("expense", buildExpense({ category: "fuel", amountCents: 7800 }));

    expect(await listCategoryTotals(database.reader, JANUARY)).toEqual([
      { category: "fuel", amountCents: 7800, entryCount: 1 },
      { category: "parts", amountCents: 3000, entryCount: 2 },
    ]);
  });
});

describe("a job with an expense and a part", () => {
  let jobId;

  beforeEach(async () => {
    ({ id: jobId } = await database.createRecord("job", buildJob()));
    await database.createRecord("expense", buildExpense({ jobId, amountCents: 800 }));
    await database.createRecord("expense", buildExpense());
    await database.createRecord("jobPart", buildJobPart({ jobId }));
  });

  it("sums only its expense", async () => {
    expect(await sumJobExpenses(database.reader, jobId)).toBe(800);
  });

  it("lists only its expense", async () => {
    expect(await listJobExpenses(database.reader, jobId)).toMatchObject([{ amountCents: 800 }]);
  });
});
