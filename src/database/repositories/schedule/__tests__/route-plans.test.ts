import { getRecord } from "@/database/records";
import { toInstant } from "@/domain/dates";
import { setUpVisitFixture } from "@test/fixtures/visit-fixture";

import { buildRoute, listStops } from "../route-plans";

const TODAY = "2027-01-08";
const NOW = toInstant(TODAY, "08:00");

const { database, createAppointment, createJob } = setUpVisitFixture();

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
    const stops = await listStops(database.reader, TODAY, NOW);

    expect(stops.map(({ title }) => title)).toEqual(["Near", "Far"]);
  });

  it("leaves the job that it moved unchanged", async () => {
    expect(await getRecord(database.reader, "job", farJob.id)).toEqual(farJob);
  });
});
