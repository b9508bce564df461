import { setUpInventoryFixture } from "@test/fixtures/inventory-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { getInventoryTotals, listParts, type PartFilter } from "../parts";

const { database, createJobPart, createPart } = setUpInventoryFixture();

describe("listParts", () => {
  async function listPartNames(filter: PartFilter) {
    return (await listParts(database.reader, filter, FIRST_PAGE)).map(({ data }) => data.name);
  }

  it("filters to the parts at or below their reorder level", async () => {
    await createPart({ name: "At level", openingQty: "2", reorderLevel: "2" });
    await createPart({ name: "Above level", openingQty: "10", reorderLevel: "2" });

    expect(await listPartNames({ isLow: true })).toEqual(["At level"]);
  });

  it("alerts on a part that was never stocked only if it has a reorder level", async () => {
    await createPart({ name: "Saved listing", openingQty: "0", reorderLevel: "0" });
    await createPart({ name: "To stock", openingQty: "0", reorderLevel: "2" });

    expect(await listPartNames({ isLow: true })).toEqual(["To stock"]);
  });

  it("finds a part number typed without its punctuation", async () => {
    await createPart({ name: "Pads", partNumber: "CP-1843" });
    await createPart({ name: "Rotor" });

    expect(await listPartNames({ search: "cp1843" })).toEqual(["Pads"]);
  });
});

describe("getInventoryTotals", () => {
  it("values only positive stock, at cost", async () => {
    await createPart({ openingQty: "5.7", unitCostCents: 540 });
    await createJobPart({ partId: await createPart() });

    expect(await getInventoryTotals(database.reader)).toEqual({
      partCount: 2,
      lowCount: 1,
      valueCents: 3078,
    });
  });

  it("raises no alert for a deleted part", async () => {
    const partId = await createPart();

    await database.deleteRecord("part", partId);

    expect(await getInventoryTotals(database.reader)).toMatchObject({ lowCount: 0 });
  });
});
