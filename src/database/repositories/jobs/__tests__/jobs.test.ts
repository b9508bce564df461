import { toInstant } from "@/domain/dates";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { listJobs, listVehicleJobs } from "../jobs";

const TODAY = "2027-01-08";

const database = setUpDatabase({ now: toInstant(TODAY, "10:20") });

function createJob(overrides = {}) {
  return database.createRecord("job", buildJob(overrides));
}

function getTitles(jobs) {
  return jobs.map(({ data }) => data.title);
}

async function listTitles(filter) {
  return getTitles(await listJobs(database.reader, filter, FIRST_PAGE));
}

describe("listJobs", () => {
  beforeEach(async () => {
    await createJob({
      title: "Next week",
      scheduledAt: toInstant("2027-01-15"),
      type: "fleet_ops",
    });
    await createJob({ title: "Today", scheduledAt: toInstant(TODAY), status: "in_progress" });
    await createJob({
      title: "Last week",
      scheduledAt: toInstant("2027-01-01"),
      status: "completed",
    });
  });

  it("lists all jobs latest first", async () => {
    expect(await listTitles({})).toEqual(["Next week", "Today", "Last week"]);
  });

  it("lists open jobs earliest first", async () => {
    expect(await listTitles({ status: "open" })).toEqual(["Today", "Next week"]);
  });

  it("filters by status", async () => {
    expect(await listTitles({ status: "completed" })).toEqual(["Last week"]);
  });

  it("filters by type", async () => {
    expect(await listTitles({ type: "fleet_ops" })).toEqual(["Next week"]);
  });
});

describe("jobs of a client with two vehicles", () => {
  let van;
  let vanJob;

  beforeEach(async () => {
    const { id: clientId } = await database.createRecord(
      "client",
      buildClient({ name: "Harbor Plumbing" }),
    );
    van = await database.createRecord("vehicle", buildVehicle({ clientId, plate: "VAN111" }));
    const truck = await database.createRecord(
      "vehicle",
      buildVehicle({ clientId, plate: "TRK222" }),
    );
    vanJob = await createJob({ title: "Van brakes", clientId, vehicleIds: [van.id] });
    await createJob({ title: "Truck oil", clientId, vehicleIds: [truck.id] });
    await createJob({ title: "Other brakes" });
  });

  it("searches the title and the client together", async () => {
    expect(await listTitles({ search: "harbor brakes" })).toEqual(["Van brakes"]);
  });

  it("matches a plate only on the jobs for that vehicle", async () => {
    expect(await listTitles({ search: "trk222" })).toEqual(["Truck oil"]);
  });

  it("matches a client's new name", async () => {
    await database.updateRecord("client", van.data.clientId, { name: "Bay Pipes" });

    expect(await listTitles({ search: "pipes brakes" })).toEqual(["Van brakes"]);
  });

  it("matches a vehicle's new plate", async () => {
    await database.updateRecord("vehicle", van.id, { plate: "NEW333" });

    expect(await listTitles({ search: "new333" })).toEqual(["Van brakes"]);
  });

  it("lists one vehicle's history", async () => {
    expect(getTitles(await listVehicleJobs(database.reader, van.id, FIRST_PAGE))).toEqual([
      "Van brakes",
    ]);
  });

  it("omits a deleted job from the client's history", async () => {
    await database.deleteRecord("job", vanJob.id);

    expect(await listTitles({ clientId: van.data.clientId })).toEqual(["Truck oil"]);
  });

  it("omits a deleted job from the vehicle's history", async () => {
    await database.deleteRecord("job", vanJob.id);

    expect(await listVehicleJobs(database.reader, van.id, FIRST_PAGE)).toEqual([]);
  });
});
