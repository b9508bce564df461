import { MISSING_RECORD_ID } from "@test/builders/defaults";
import { buildPart } from "@test/builders/inventory";
import { setUpInventoryFixture } from "@test/fixtures/inventory-fixture";

import { findStockedPart } from "../parts";
import { recordStockCount } from "../stock";

const { database, createJobPart, createPart, createPurchase } = setUpInventoryFixture();

async function getQuantity(partId: string) {
  return (await findStockedPart(database.reader, partId))?.qty;
}

it("sums a part's movements of every kind", async () => {
  const partId = await createPart({ openingQty: "3" });

  await createPurchase({ partId, qty: "10" });
  await createPurchase({ partId, qty: "-2" });
  await createJobPart({ partId, qty: "4" });

  expect(await getQuantity(partId)).toBe("7");
});

it("sums fractional quantities exactly", async () => {
  const partId = await createPart({ openingQty: "6" });

  for (const qty of ["5.7", "0.1", "0.2"]) await createJobPart({ partId, qty });

  expect(await getQuantity(partId)).toBe("0");
});

it("restores the quantity of a removed job part", async () => {
  const partId = await createPart({ openingQty: "3" });
  const { id } = await createJobPart({ partId, qty: "2" });

  await database.deleteRecord("jobPart", id);

  expect(await getQuantity(partId)).toBe("3");
});

it("corrects negative stock with a count", async () => {
  const partId = await createPart();
  await createJobPart({ partId, qty: "2" });

  await database.write((tx) => recordStockCount(tx, { partId, countedQty: "4" }));

  expect(await getQuantity(partId)).toBe("4");
});

it("counts a use that was stored before its part", async () => {
  await createJobPart({ partId: MISSING_RECORD_ID, qty: "2" });

  await database.createRecord("part", buildPart(), MISSING_RECORD_ID);

  expect(await getQuantity(MISSING_RECORD_ID)).toBe("-2");
});

it.each([
  [true, 750],
  [false, 600],
])(
  "with updatesPartCost %s, leaves the part's cost at %i cents",
  async (updatesPartCost, expectedCents) => {
    const partId = await createPart({ unitCostCents: 600 });

    await createPurchase({ partId, unitCostCents: 750, updatesPartCost });

    const part = await findStockedPart(database.reader, partId);
    expect(part?.data.unitCostCents).toBe(expectedCents);
  },
);
