import { listClients } from "@/database/repositories/clients/clients";
import { listJobs } from "@/database/repositories/jobs/jobs";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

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

async function searchIds(listRecords, search) {
  return (await listRecords(database.reader, { search }, FIRST_PAGE)).map(({ id }) => id);
}

it("finds a job by its client's new name", async () => {
  await database.updateRecord("client", "seller", { name: "Morgan" });

  expect(await searchIds(listJobs, "morgan")).toEqual(["job"]);
});

it("finds only its new client by the plate of a vehicle that was sold", async () => {
  await database.updateRecord("vehicle", "van", { clientId: "buyer" });

  expect(await searchIds(listClients, "old1")).toEqual(["buyer"]);
});

it("finds a job by the new plate of a vehicle that another client now owns", async () => {
  await database.updateRecord("vehicle", "van", { clientId: "buyer" });

  await database.updateRecord("vehicle", "van", { plate: "NEW2" });

  expect(await searchIds(listJobs, "new2")).toEqual(["job"]);
});

it("finds a job by one term of its client and one of its vehicle", async () => {
  expect(await searchIds(listJobs, "dana old1")).toEqual(["job"]);
});

it("does not find a job by another vehicle of its client", async () => {
  await database.createRecord("vehicle", buildVehicle({ clientId: "seller", plate: "SPARE3" }));

  expect(await searchIds(listJobs, "spare3")).toEqual([]);
});
