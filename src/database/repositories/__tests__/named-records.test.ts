import { buildSupplier } from "@test/builders/inventory";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { listRecordsByName } from "../named-records";

const database = setUpDatabase();

it("finds a name with an apostrophe", async () => {
  const { id } = await database.createRecord("supplier", buildSupplier({ name: "O'Brien Parts" }));
  await database.createRecord("supplier", buildSupplier({ name: "Depot" }));

  const suppliers = await listRecordsByName(database.reader, "supplier", "o’brien", FIRST_PAGE);

  expect(suppliers).toMatchObject([{ id }]);
});
