import type { Database } from "@/database/database";
import { createOrUpdateRecord, createRecord, deleteRecord } from "@/database/records";
import { listJobParts } from "@/database/repositories/jobs/job-parts";
import { listRecordsByName } from "@/database/repositories/named-records";
import type { JobPartData } from "@/domain/entities";
import type { PartInput } from "@/domain/inventory/inventory";
import { MISSING_RECORD_ID } from "@test/builders/defaults";
import { buildJobPart, buildPart, buildPurchase, buildSupplier } from "@test/builders/inventory";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import {
  findStockedPart,
  getInventoryTotals,
  listParts,
  type PartFilter,
  savePart,
} from "../parts";
import { type PurchaseInput, recordStockCount, savePurchase } from "../stock";
import { listStockMovements } from "../stock-history";
import { listPartSuppliers } from "../suppliers";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => new Date(2027, 0, 8, 12) });
});
afterEach(() => database.close());

async function addPart(overrides: Partial<PartInput> = {}) {
  return (await database.write((tx) => savePart(tx, { ...buildPart(), ...overrides }))).id;
}

async function addSupplier(name: string) {
  return (
    await database.write((tx) => createOrUpdateRecord(tx, "supplier", buildSupplier({ name })))
  ).id;
}

function addPurchase(overrides: Partial<PurchaseInput>) {
  return database.write((tx) => savePurchase(tx, { ...buildPurchase(), ...overrides }));
}

function addJobPart(overrides: Partial<JobPartData>) {
  return database.write((tx) => createOrUpdateRecord(tx, "jobPart", buildJobPart(overrides)));
}

async function getQuantity(partId: string) {
  return (await findStockedPart(database.reader, partId))?.qty;
}

async function listPartNames(filter: PartFilter) {
  return (await listParts(database.reader, filter, FIRST_PAGE)).map(({ data }) => data.name);
}

describe("stock", () => {
  it("adds purchases, and subtracts returns and uses", async () => {
    const partId = await addPart({ openingQty: "3" });

    await addPurchase({ partId, qty: "10" });
    await addPurchase({ partId, qty: "-2" });
    await addJobPart({ partId, qty: "4" });

    expect(await getQuantity(partId)).toBe("7");
  });

  it("sums fractional quantities exactly", async () => {
    const partId = await addPart({ openingQty: "6" });

    for (const qty of ["5.7", "0.1", "0.2"]) await addJobPart({ partId, qty });

    expect(await getQuantity(partId)).toBe("0");
  });

  it("restores the quantity of a removed job part", async () => {
    const partId = await addPart({ openingQty: "3" });
    const { id } = await addJobPart({ partId, qty: "2" });

    await database.write((tx) => deleteRecord(tx, "jobPart", id));

    expect(await getQuantity(partId)).toBe("3");
  });

  it("corrects negative stock with a count", async () => {
    const partId = await addPart();
    await addJobPart({ partId, qty: "2" });

    await database.write((tx) => recordStockCount(tx, { partId, countedQty: "4" }));

    expect(await getQuantity(partId)).toBe("4");
  });

  it("counts a use that was stored before its part", async () => {
    await addJobPart({ partId: MISSING_RECORD_ID, qty: "2" });

    await database.write((tx) => createRecord(tx, "part", buildPart(), MISSING_RECORD_ID));

    expect(await getQuantity(MISSING_RECORD_ID)).toBe("-2");
  });

  it.each([
    [true, 750],
    [false, 600],
  ])(
    "with updatesPartCost %s, leaves the part's cost at %i cents",
    async (updatesPartCost, expectedCents) => {
      const partId = await addPart({ unitCostCents: 600 });

      await addPurchase({ partId, unitCostCents: 750, updatesPartCost });

      const part = await findStockedPart(database.reader, partId);
      expect(part?.data.unitCostCents).toBe(expectedCents);
    },
  );

  it("lists a part's movements newest first", async () => {
    const partId = await addPart({ openingQty: "1" });
    await addJobPart({ partId, date: "2027-01-10" });
    await addPurchase({ partId, date: "2027-01-05" });

    const movements = await listStockMovements(database.reader, partId, FIRST_PAGE);

    expect(movements.map(({ kind }) => kind)).toEqual(["use", "count", "purchase"]);
  });
});

describe("part list", () => {
  it("filters to the parts at or below their reorder level", async () => {
    await addPart({ name: "At level", openingQty: "2", reorderLevel: "2" });
    await addPart({ name: "Above level", openingQty: "10", reorderLevel: "2" });

    expect(await listPartNames({ isLow: true })).toEqual(["At level"]);
  });

  it("alerts on a part that was never stocked only if it has a reorder level", async () => {
    await addPart({ name: "Saved listing", openingQty: "0", reorderLevel: "0" });
    await addPart({ name: "To stock", openingQty: "0", reorderLevel: "2" });

    expect(await listPartNames({ isLow: true })).toEqual(["To stock"]);
  });

  it("finds a part number typed without its punctuation", async () => {
    await addPart({ name: "Pads", partNumber: "CP-1843" });
    await addPart({ name: "Rotor" });

    expect(await listPartNames({ search: "cp1843" })).toEqual(["Pads"]);
  });

  it("values stock at cost, and negative stock at zero", async () => {
    await addPart({ openingQty: "5.7", unitCostCents: 540 });
    await addJobPart({ partId: await addPart() });

    expect(await getInventoryTotals(database.reader)).toEqual({
      partCount: 2,
      lowCount: 1,
      valueCents: 3078,
    });
  });

  it("raises no alert for a deleted part", async () => {
    const partId = await addPart();

    await database.write((tx) => deleteRecord(tx, "part", partId));

    expect(await getInventoryTotals(database.reader)).toMatchObject({ lowCount: 0 });
  });
});

describe("job parts", () => {
  it("takes a missing name from the inventory part, even a deleted one", async () => {
    const partId = await addPart({ name: "Cabin filter" });
    const { data } = await addJobPart({ partId, name: undefined });
    await database.write((tx) => deleteRecord(tx, "part", partId));

    expect(await listJobParts(database.reader, data.jobId)).toMatchObject([
      { name: "Cabin filter" },
    ]);
  });
});

describe("suppliers", () => {
  it("lists a part's preferred supplier before those it was bought from", async () => {
    const partId = await addPart({ supplierId: await addSupplier("Preferred") });
    await addPurchase({ partId, supplierId: await addSupplier("Other") });

    const suppliers = await listPartSuppliers(database.reader, partId);

    expect(suppliers.map(({ data }) => data.name)).toEqual(["Preferred", "Other"]);
  });

  it("reports the cost of the latest purchase that is not a return", async () => {
    const ids = { partId: await addPart(), supplierId: await addSupplier("Depot") };
    await addPurchase({ ...ids, date: "2027-01-05", unitCostCents: 700 });
    await addPurchase({ ...ids, date: "2027-01-02", unitCostCents: 650 });
    await addPurchase({ ...ids, date: "2027-01-07", unitCostCents: 500, qty: "-1" });

    const [supplier] = await listPartSuppliers(database.reader, ids.partId);

    expect(supplier.lastPurchase?.unitCostCents).toBe(700);
  });

  it("finds a supplier whose name has an apostrophe", async () => {
    const id = await addSupplier("O'Brien Parts");
    await addSupplier("Depot");

    expect(
      await listRecordsByName(database.reader, "supplier", "o’brien", FIRST_PAGE),
    ).toMatchObject([{ id }]);
  });
});
