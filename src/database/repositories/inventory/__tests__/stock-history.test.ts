import { setUpInventoryFixture } from "@test/fixtures/inventory-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { listStockMovements } from "../stock-history";

const { database, createJobPart, createPart, createPurchase } = setUpInventoryFixture();

it("lists a part's movements newest first", async () => {
  const partId = await createPart({ openingQty: "1" });
  await createJobPart({ partId, date: "2027-01-10" });
  await createPurchase({ partId, date: "2027-01-05" });

  const movements = await listStockMovements(database.reader, partId, FIRST_PAGE);

  expect(movements.map(({ kind }) => kind)).toEqual(["use", "count", "purchase"]);
});
