import { eq } from "drizzle-orm";

import { createRecord, updateRecord } from "@/database/records";
import { searchEntries } from "@/database/schema/search";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";
import { openTestDatabase } from "@test/storage/test-database";

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (tx) => {
    await createRecord(tx, "client", buildClient({ name: "Dana" }), "seller");
    await createRecord(tx, "client", buildClient({ name: "Lee" }), "buyer");
    await createRecord(tx, "vehicle", buildVehicle({ clientId: "seller", plate: "OLD1" }), "van");
    await createRecord(tx, "job", buildJob({ clientId: "seller", vehicleIds: ["van"] }), "job");
  });
});

afterEach(() => database.close());

function editRecord(entity, id, changes) {
  return database.write((tx) => updateRecord(tx, entity, id, changes));
}

async function getSearchText(recordId) {
  const [entry] = await database.reader
    .select()
    .from(searchEntries)
    .where(eq(searchEntries.recordId, recordId));
  return entry.searchText;
}

it("gives a job its client's new name", async () => {
  await editRecord("client", "seller", { name: "Morgan" });

  expect(await getSearchText("job")).toContain("morgan");
});

it("moves a vehicle's text to its new client", async () => {
  await editRecord("vehicle", "van", { clientId: "buyer" });

  expect(await getSearchText("seller")).not.toContain("old1");
  expect(await getSearchText("buyer")).toContain("old1");
});

it("gives a job the new plate of a vehicle that another client now owns", async () => {
  await editRecord("vehicle", "van", { clientId: "buyer" });

  await editRecord("vehicle", "van", { plate: "NEW2" });

  expect(await getSearchText("job")).toContain("new2");
});
