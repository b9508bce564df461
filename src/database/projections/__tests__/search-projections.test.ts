import { eq } from "drizzle-orm";

import { searchEntries } from "@/database/schema/search";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

const database = setUpDatabase();

beforeEach(async () => {
  await database.createRecord("client", buildClient({ name: "Dana" }), "seller");
  await database.createRecord("client", buildClient({ name: "Lee" }), "buyer");
  await database.createRecord(
    "vehicle",
    buildVehicle({ clientId: "seller", plate: "OLD1" }),
    "van",
  );
  await database.createRecord("job", buildJob({ clientId: "seller", vehicleIds: ["van"] }), "job");
});

async function getSearchText(recordId) {
  const [entry] = await database.reader
    .select()
    .from(searchEntries)
    .where(eq(searchEntries.recordId, recordId));
  return entry.searchText;
}

it("gives a job its client's new name", async () => {
  await database.updateRecord("client", "seller", { name: "Morgan" });

  expect(await getSearchText("job")).toContain("morgan");
});

it("moves a vehicle's text to its new client", async () => {
  await database.updateRecord("vehicle", "van", { clientId: "buyer" });

  expect(await getSearchText("seller")).not.toContain("old1");
  expect(await getSearchText("buyer")).toContain("old1");
});

it("gives a job the new plate of a vehicle that another client now owns", async () => {
  await database.updateRecord("vehicle", "van", { clientId: "buyer" });

  await database.updateRecord("vehicle", "van", { plate: "NEW2" });

  expect(await getSearchText("job")).toContain("new2");
});
