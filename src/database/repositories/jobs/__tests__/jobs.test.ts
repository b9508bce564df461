import { createRecord, deleteRecord, getRecord, updateRecord } from "@/database/records";
import { toInstant } from "@/domain/dates";
import { RuleError } from "@/domain/rule-error";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildVehicle } from "@test/builders/vehicles";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import { findJobDraft } from "../job-drafts";
import { saveJob } from "../job-mutations";
import { revertJobStatus, setJobStatus } from "../job-status";
import { listJobs, listVehicleJobs } from "../jobs";

const TODAY = "2027-01-08";
const NOW = new Date(toInstant(TODAY, "10:20"));

let database;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => NOW });
});

afterEach(() => database.close());

function insertRecord(entity, data) {
  return database.write((tx) => createRecord(tx, entity, data));
}

function createJob(overrides = {}) {
  return insertRecord("job", buildJob(overrides));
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
    const { id: clientId } = await insertRecord("client", buildClient({ name: "Harbor Plumbing" }));
    van = await insertRecord("vehicle", buildVehicle({ clientId, plate: "VAN111" }));
    const truck = await insertRecord("vehicle", buildVehicle({ clientId, plate: "TRK222" }));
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
    await database.write((tx) =>
      updateRecord(tx, "client", van.data.clientId, { name: "Bay Pipes" }),
    );

    expect(await listTitles({ search: "pipes brakes" })).toEqual(["Van brakes"]);
  });

  it("matches a vehicle's new plate", async () => {
    await database.write((tx) => updateRecord(tx, "vehicle", van.id, { plate: "NEW333" }));

    expect(await listTitles({ search: "new333" })).toEqual(["Van brakes"]);
  });

  it("lists one vehicle's history", async () => {
    expect(getTitles(await listVehicleJobs(database.reader, van.id, FIRST_PAGE))).toEqual([
      "Van brakes",
    ]);
  });

  it("omits a deleted job from the client's and the vehicle's history", async () => {
    await database.write((tx) => deleteRecord(tx, "job", vanJob.id));

    expect(await listTitles({ clientId: van.data.clientId })).toEqual(["Truck oil"]);
    expect(await listVehicleJobs(database.reader, van.id, FIRST_PAGE)).toEqual([]);
  });
});

describe("findJobDraft", () => {
  it("takes the client's address and only vehicle", async () => {
    const { id: clientId } = await insertRecord("client", buildClient({ address: "418 Alder St" }));
    const vehicle = await insertRecord("vehicle", buildVehicle({ clientId }));

    const draft = await findJobDraft(database.reader, { clientId }, NOW);

    expect(draft).toMatchObject({ address: "418 Alder St", vehicleIds: [vehicle.id] });
  });

  it("selects the given vehicle and its owner", async () => {
    const { id: clientId } = await insertRecord("client", buildClient());
    await insertRecord("vehicle", buildVehicle({ clientId }));
    const { id: vehicleId } = await insertRecord("vehicle", buildVehicle({ clientId }));

    const draft = await findJobDraft(database.reader, { vehicleId }, NOW);

    expect(draft).toMatchObject({ clientId, vehicleIds: [vehicleId] });
  });

  it.each([
    ["10:20", "11:00"],
    ["23:20", "23:00"],
  ])("at %s suggests %s today", async (time, expectedTime) => {
    const draft = await findJobDraft(database.reader, {}, new Date(toInstant(TODAY, time)));

    expect(draft.scheduledAt).toBe(toInstant(TODAY, expectedTime));
  });
});

describe("saveJob", () => {
  it("clears the coordinates when the address changes", async () => {
    const { id, data } = await createJob({ address: "418 Alder St", lat: 30.2, lng: -97.7 });

    const saved = await database.write((tx) =>
      saveJob(tx, { ...data, address: "92 Pine Ave" }, id),
    );

    expect(saved.data).toMatchObject({ lat: undefined, lng: undefined });
  });

  it("refuses to move an invoiced job to another client", async () => {
    const { id, data } = await createJob({ status: "completed" });
    await insertRecord("invoice", buildInvoice({ jobId: id }));

    const result = database.write((tx) => saveJob(tx, { ...data, clientId: "other-client" }, id));

    await expect(result).rejects.toThrow(RuleError);
  });
});

describe("setJobStatus", () => {
  it("records when a job was completed", async () => {
    const { id } = await createJob();

    await database.write((tx) => setJobStatus(tx, id, "completed"));

    const { data } = await getRecord(database.reader, "job", id);
    expect(data).toMatchObject({ status: "completed", completedAt: NOW.toISOString() });
  });

  it("schedules a job without a date for the moment that it is started", async () => {
    const { id } = await createJob({ scheduledAt: undefined });

    await database.write((tx) => setJobStatus(tx, id, "in_progress"));

    expect((await getRecord(database.reader, "job", id)).data.scheduledAt).toBe(NOW.toISOString());
  });

  it("restores the completion time when reopening is reverted", async () => {
    const completedAt = toInstant("2027-01-02", "15:00");
    const { id } = await createJob({ status: "completed", completedAt });
    const previous = await database.write((tx) => setJobStatus(tx, id, "in_progress"));

    await database.write((tx) => revertJobStatus(tx, previous));

    const { data } = await getRecord(database.reader, "job", id);
    expect(data).toMatchObject({ status: "completed", completedAt });
  });

  it("refuses to change an invoiced job", async () => {
    const { id } = await createJob({ status: "completed" });
    await insertRecord("invoice", buildInvoice({ jobId: id }));

    await expect(database.write((tx) => setJobStatus(tx, id, "cancelled"))).rejects.toThrow(
      RuleError,
    );
  });
});
