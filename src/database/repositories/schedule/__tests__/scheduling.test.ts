import { getRecord } from "@/database/records";
import { getPeriodRange, toInstant } from "@/domain/dates";
import { createVisitInterval } from "@/domain/schedule/calendar";
import { buildJob } from "@test/builders/jobs";
import { buildAppointment } from "@test/builders/schedule";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { listUnscheduledJobs, rescheduleVisit, restoreVisitTime } from "../scheduling";
import { listVisits } from "../visits";

const DATE = "2027-03-02";
const INTERVAL = createVisitInterval(toInstant(DATE, "14:00"), 90);

const database = setUpDatabase();

it.each([
  ["job", buildJob()],
  ["appointment", buildAppointment()],
] as const)("lists a rescheduled %s once, at its new time", async (kind, data) => {
  const { id } = await database.createRecord(kind, data);

  await database.write((tx) => rescheduleVisit(tx, { id, kind, ...INTERVAL }));

  const visits = await listVisits(database.reader, getPeriodRange(DATE, "year"));
  expect(visits).toMatchObject([{ id, ...INTERVAL }]);
});

it("undoes a booking without reverting a later edit", async () => {
  const { id, data } = await database.createRecord("job", buildJob());
  const previousTime = await database.write((tx) =>
    rescheduleVisit(tx, { id, kind: "job", ...INTERVAL }),
  );
  await database.updateRecord("job", id, { title: "Rear brakes" });

  await database.write((tx) => restoreVisitTime(tx, previousTime));

  const job = await getRecord(database.reader, "job", id);
  expect(job.data).toEqual({ ...data, title: "Rear brakes" });
});

it("lists only open jobs without a date as unscheduled", async () => {
  const { id } = await database.createRecord("job", buildJob());
  await database.createRecord("job", buildJob({ scheduledAt: INTERVAL.start }));
  await database.createRecord("job", buildJob({ status: "cancelled" }));

  const unscheduledJobs = await listUnscheduledJobs(database.reader, FIRST_PAGE);

  expect(unscheduledJobs).toMatchObject([{ id }]);
});
