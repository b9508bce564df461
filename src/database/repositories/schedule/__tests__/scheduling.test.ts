import { createRecord, getRecord, updateRecord } from "@/database/records";
import { getPeriodRange, toInstant } from "@/domain/dates";
import { createVisitInterval } from "@/domain/schedule/calendar";
import { buildJob } from "@test/builders/jobs";
import { buildAppointment } from "@test/builders/schedule";
import { openTestDatabase } from "@test/storage/test-database";

import { saveAppointment } from "../appointments";
import { listUnscheduledJobs, rescheduleVisit, restoreVisitTime } from "../scheduling";
import { listVisits } from "../visits";

const DATE = "2027-03-02";
const INTERVAL = createVisitInterval(toInstant(DATE, "14:00"), 90);

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

function addRecord(entity, data) {
  return database.write((tx) => createRecord(tx, entity, data));
}

it.each([
  ["job", buildJob()],
  ["appointment", buildAppointment()],
])("lists a rescheduled %s once, at its new time", async (kind, data) => {
  const { id } = await addRecord(kind, data);

  await database.write((tx) => rescheduleVisit(tx, { id, kind, ...INTERVAL }));

  const visits = await listVisits(database.reader, getPeriodRange(DATE, "year"));
  expect(visits).toMatchObject([{ id, ...INTERVAL }]);
});

it("undoes a booking without reverting a later edit", async () => {
  const { id, data } = await addRecord("job", buildJob());
  const previousTime = await database.write((tx) =>
    rescheduleVisit(tx, { id, kind: "job", ...INTERVAL }),
  );
  await database.write((tx) => updateRecord(tx, "job", id, { title: "Rear brakes" }));

  await database.write((tx) => restoreVisitTime(tx, previousTime));

  const job = await getRecord(database.reader, "job", id);
  expect(job.data).toEqual({ ...data, title: "Rear brakes" });
});

it("lists only open jobs without a date as unscheduled", async () => {
  const { id } = await addRecord("job", buildJob());
  await addRecord("job", buildJob({ scheduledAt: INTERVAL.start }));
  await addRecord("job", buildJob({ status: "cancelled" }));

  const unscheduledJobs = await listUnscheduledJobs(database.reader, { limit: 10, offset: 0 });

  expect(unscheduledJobs).toMatchObject([{ id }]);
});

describe("saveAppointment", () => {
  it.each([
    ["has no date yet", buildJob()],
    ["is cancelled", buildJob({ status: "cancelled", scheduledAt: INTERVAL.start })],
  ])("rejects a return visit for a job that %s", async (reason, jobData) => {
    const job = await addRecord("job", jobData);

    const result = database.write((tx) => saveAppointment(tx, buildAppointment({ jobId: job.id })));

    await expect(result).rejects.toThrow(reason);
  });

  it("clears the coordinates of a changed address", async () => {
    const original = buildAppointment({ address: "418 Alder St", lat: 30, lng: -97 });
    const { id } = await addRecord("appointment", original);
    const input = buildAppointment({ address: "92 Pine Ave" });

    const { data } = await database.write((tx) => saveAppointment(tx, input, id));

    expect(data).toEqual(input);
  });
});
