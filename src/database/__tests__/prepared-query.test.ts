import { eq, sql } from "drizzle-orm";

import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { isOneOf } from "../conditions";
import { defineBulkQuery } from "../prepared-query";
import { clients } from "../schema/clients";
import { vehicles } from "../schema/vehicles";

const database = setUpDatabase();

const selectVehicles = defineBulkQuery(
  { id: vehicles.id, vehicle: vehicles.data, client: clients.data },
  (selection) =>
    selection
      .from(vehicles)
      .leftJoin(clients, eq(clients.id, vehicles.clientId))
      .where(isOneOf(vehicles.id, sql.placeholder("ids"))),
);

beforeEach(async () => {
  await database.createRecord("vehicle", buildVehicle({ make: "Ford" }), "van");
  await database.createRecord("vehicle", buildVehicle(), "sedan");
});

it("decodes a JSON column", async () => {
  const [{ vehicle }] = await selectVehicles(database.reader, { ids: ["van"] });

  expect(vehicle.make).toBe("Ford");
});

it("reads the column of an unmatched join as null", async () => {
  const [{ client }] = await selectVehicles(database.reader, { ids: ["van"] });

  expect(client).toBeNull();
});

it("binds a new list on each run", async () => {
  await selectVehicles(database.reader, { ids: ["van"] });

  expect(await selectVehicles(database.reader, { ids: ["sedan"] })).toMatchObject([
    { id: "sedan" },
  ]);
});
