import { buildSupplier } from "@test/builders/inventory";
import { setUpInventoryFixture } from "@test/fixtures/inventory-fixture";

import { listPartSuppliers } from "../suppliers";

const { database, createPart, createPurchase } = setUpInventoryFixture();

async function createSupplier(name) {
  return (await database.createRecord("supplier", buildSupplier({ name }))).id;
}

it("lists a part's preferred supplier before those it was bought from", async () => {
  const partId = await createPart({ supplierId: await createSupplier("Preferred") });
  await createPurchase({ partId, supplierId: await createSupplier("Other") });

  const suppliers = await listPartSuppliers(database.reader, partId);

  expect(suppliers.map(({ data }) => data.name)).toEqual(["Preferred", "Other"]);
});

it("reports the cost of the latest purchase that is not a return", async () => {
  const ids = { partId: await createPart(), supplierId: await createSupplier("Depot") };
  await createPurchase({ ...ids, date: "2027-01-05", unitCostCents: 700 });
  await createPurchase({ ...ids, date: "2027-01-02", unitCostCents: 650 });
  await createPurchase({ ...ids, date: "2027-01-07", unitCostCents: 500, qty: "-1" });

  const [supplier] = await listPartSuppliers(database.reader, ids.partId);

  expect(supplier.lastPurchase?.unitCostCents).toBe(700);
});
