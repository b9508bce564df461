import type { Database } from "@/database/database";
import {
  createOrUpdateRecord,
  createRecord,
  deleteRecord,
  getRecord,
  updateRecord,
} from "@/database/records";
import type { ExpenseCategory } from "@/domain/expenses/expense-categories";
import type { EntityData, EntityName } from "@/domain/records";
import { MISSING_RECORD_ID } from "@test/builders/defaults";
import { buildExpense } from "@test/builders/expenses";
import { buildJobPart, buildPart, buildPurchase, buildSupplier } from "@test/builders/inventory";
import { buildJob } from "@test/builders/jobs";
import { openTestDatabase } from "@test/storage/test-database";

import {
  listCategoryTotals,
  listExpenseEntries,
  listJobExpenses,
  sumJobExpenses,
} from "../expenses";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

let database: Database;

beforeEach(async () => {
  // 6:30 PM on January 31 in the test time zone.
  database = await openTestDatabase({ getNow: () => new Date("2027-02-01T02:30:00.000Z") });
});

function addRecord<E extends EntityName>(entity: E, data: EntityData<E>) {
  return database.write((tx) => createRecord(tx, entity, data));
}

function listJanuaryEntries(category?: ExpenseCategory) {
  return listExpenseEntries(
    database.reader,
    { range: JANUARY, category },
    { limit: 30, offset: 0 },
  );
}

describe("listExpenseEntries", () => {
  it("includes both ends of the range, latest first", async () => {
    for (const date of ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"]) {
      await addRecord("expense", buildExpense({ date }));
    }

    const entries = await listJanuaryEntries();

    expect(entries.map(({ date }) => date)).toEqual(["2027-01-31", "2027-01-01"]);
  });

  it("filters by category", async () => {
    await addRecord("expense", buildExpense({ category: "tools" }));
    const { id } = await addRecord("expense", buildExpense({ category: "fuel" }));

    expect(await listJanuaryEntries("fuel")).toMatchObject([{ id }]);
  });

  it("lists a purchase with its part, supplier and rounded cost", async () => {
    const part = await addRecord("part", buildPart({ name: "0W-20 oil" }));
    const supplier = await addRecord("supplier", buildSupplier({ name: "Valley Parts" }));
    await addRecord(
      "purchase",
      buildPurchase({ partId: part.id, supplierId: supplier.id, qty: "5.7", unitCostCents: 645 }),
    );

    expect(await listJanuaryEntries()).toMatchObject([
      { category: "parts", description: "0W-20 oil", vendor: "Valley Parts", amountCents: 3677 },
    ]);
  });

  it("lists a part bought for one job, on the local date of its creation", async () => {
    await addRecord(
      "jobPart",
      buildJobPart({ partId: undefined, date: undefined, qty: "2", unitCostCents: 6000 }),
    );

    expect(await listJanuaryEntries()).toMatchObject([{ date: "2027-01-31", amountCents: 12000 }]);
  });

  it("omits a part taken from stock, whose purchase was already counted", async () => {
    await addRecord("jobPart", buildJobPart({ partId: MISSING_RECORD_ID }));

    expect(await listJanuaryEntries()).toEqual([]);
  });

  it("follows a correction to a purchase", async () => {
    const { id } = await addRecord("purchase", buildPurchase({ qty: "1", unitCostCents: 1000 }));

    await database.write((tx) => updateRecord(tx, "purchase", id, { qty: "3" }));

    expect(await listJanuaryEntries()).toMatchObject([{ amountCents: 3000 }]);
  });

  it("omits a deleted expense", async () => {
    const { id } = await addRecord("expense", buildExpense());

    await database.write((tx) => deleteRecord(tx, "expense", id));

    expect(await listJanuaryEntries()).toEqual([]);
  });

  it("reads an unknown category as other", async () => {
    await addRecord("expense", buildExpense({ category: "constructor" }));

    expect(await listJanuaryEntries()).toMatchObject([{ category: "other" }]);
  });
});

describe("listCategoryTotals", () => {
  it("subtracts a return from the parts total", async () => {
    await addRecord("purchase", buildPurchase({ qty: "4", unitCostCents: 1000 }));
    await addRecord("purchase", buildPurchase({ qty: "-1", unitCostCents: 1000 }));
    await addRecord("expense", buildExpense({ category: "fuel", amountCents: 7800 }));

    expect(await listCategoryTotals(database.reader, JANUARY)).toEqual([
      { category: "fuel", amountCents: 7800, entryCount: 1 },
      { category: "parts", amountCents: 3000, entryCount: 2 },
    ]);
  });
});

describe("job expenses", () => {
  it("excludes the job's parts and unlinked expenses", async () => {
    const { id: jobId } = await addRecord("job", buildJob());
    await addRecord("expense", buildExpense({ jobId, amountCents: 800 }));
    await addRecord("expense", buildExpense());
    await addRecord("jobPart", buildJobPart({ jobId, partId: undefined }));

    expect(await sumJobExpenses(database.reader, jobId)).toBe(800);
    expect(await listJobExpenses(database.reader, jobId)).toMatchObject([{ amountCents: 800 }]);
  });
});

describe("editing an expense", () => {
  it("keeps a field that the form does not edit", async () => {
    const { id } = await addRecord(
      "expense",
      buildExpense({ serviceVehicleId: MISSING_RECORD_ID }),
    );

    await database.write((tx) =>
      createOrUpdateRecord(tx, "expense", buildExpense({ amountCents: 900 }), id),
    );

    const { data } = await getRecord(database.reader, "expense", id);
    expect(data).toMatchObject({ amountCents: 900, serviceVehicleId: MISSING_RECORD_ID });
  });
});
