import { createRecord, getRecord } from "@/database/records";
import { getPeriodRange, toInstant } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";
import { buildAppointment } from "@test/builders/schedule";
import { openTestDatabase } from "@test/storage/test-database";

import { saveGeocode } from "../geocodes";
import { buildRoute, listStops } from "../route-plans";
import { listVisits } from "../visits";

const TODAY = "2027-01-08";
const NOW = toInstant(TODAY, "08:00");

let database;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => new Date(NOW) });
});

afterEach(() => database.close());

function createJob(overrides = {}) {
  const data = buildJob({ scheduledAt: toInstant(TODAY, "09:00"), ...overrides });
  return database.write((tx) => createRecord(tx, "job", data));
}

function createAppointment(overrides = {}) {
  const times = { start: toInstant(TODAY, "11:00"), end: toInstant(TODAY, "12:00") };
  const data = buildAppointment({ ...times, ...overrides });
  return database.write((tx) => createRecord(tx, "appointment", data));
}

function listDayVisits() {
  return listVisits(database.reader, getPeriodRange(TODAY, "day"));
}

function getTitles(visits) {
  return visits.map(({ title }) => title);
}

describe("listVisits", () => {
  it("lists the jobs and appointments of the local day in time order", async () => {
    await createJob({ title: "Late", scheduledAt: toInstant(TODAY, "23:59") });
    await createJob({ title: "Early", scheduledAt: toInstant(TODAY, "00:00") });
    await createJob({ title: "Yesterday", scheduledAt: toInstant("2027-01-07", "23:00") });
    await createJob({ title: "Tomorrow", scheduledAt: toInstant("2027-01-09", "00:00") });
    await createJob({ title: "Unscheduled", scheduledAt: undefined });
    await createAppointment({ title: "Estimate" });

    expect(getTitles(await listDayVisits())).toEqual(["Early", "Estimate", "Late"]);
  });

  it("includes a job that continues from the day before", async () => {
    await createJob({ scheduledAt: toInstant("2027-01-07", "23:00"), durationMinutes: 61 });

    expect(await listDayVisits()).toHaveLength(1);
  });

  it("omits a cancelled job and its appointments", async () => {
    const job = await createJob({ status: "cancelled" });
    await createAppointment({ jobId: job.id });

    expect(await listDayVisits()).toEqual([]);
  });

  it("gives an appointment the title and address of its job", async () => {
    const details = { title: "Water pump", address: "418 Alder St" };
    const job = await createJob({ ...details, scheduledAt: undefined });
    await createAppointment({ jobId: job.id });

    expect(await listDayVisits()).toMatchObject([{ ...details, kind: "appointment" }]);
  });

  it("prefers a job's own coordinates to the cached ones", async () => {
    await createJob({ address: "418 Alder St", lat: 1, lng: 2 });
    await database.write((tx) => saveGeocode(tx, "418 Alder St", { lat: 3, lng: 4 }));

    expect(await listDayVisits()).toMatchObject([{ coordinates: { lat: 1, lng: 2 } }]);
  });
});

describe("listStops", () => {
  it.each([
    ["11:59", "scheduled"],
    ["12:00", "completed"],
  ])("at %s gives an appointment that ends at noon the status %s", async (time, status) => {
    await createAppointment();

    expect(await listStops(database.reader, TODAY, toInstant(TODAY, time))).toMatchObject([
      { status },
    ]);
  });

  it.each([
    [TODAY, "completed"],
    ["2027-01-07", "scheduled"],
  ])("gives the appointment of a job finished on %s the status %s", async (date, status) => {
    const completedAt = toInstant(date, "07:00");
    const job = await createJob({ scheduledAt: undefined, status: "completed", completedAt });
    await createAppointment({ jobId: job.id });

    expect(await listStops(database.reader, TODAY, NOW)).toMatchObject([{ status }]);
  });
});

describe("buildRoute", () => {
  let farJob;

  beforeEach(async () => {
    farJob = await createJob({ title: "Far", lat: 0, lng: 0.2 });
    await createAppointment({ title: "Near", lat: 0, lng: 0.1 });
    await database.write((tx) => buildRoute(tx, TODAY, { lat: 0, lng: 0 }));
  });

  it("stores the shorter order", async () => {
    expect(getTitles(await listStops(database.reader, TODAY, NOW))).toEqual(["Near", "Far"]);
  });

  it("leaves the job that it moved unchanged", async () => {
    expect(await getRecord(database.reader, "job", farJob.id)).toEqual(farJob);
  });
});
