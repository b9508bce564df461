import { getPeriodRange, toInstant } from "@/domain/dates";
import { setUpVisitFixture } from "@test/fixtures/visit-fixture";

import { saveGeocode } from "../geocodes";
import { listVisits } from "../visits";

const TODAY = "2027-01-08";

const { database, createAppointment, createJob } = setUpVisitFixture();

function listDayVisits() {
  return listVisits(database.reader, getPeriodRange(TODAY, "day"));
}

it("lists the jobs and appointments of the local day in time order", async () => {
  await createJob({ title: "Late", scheduledAt: toInstant(TODAY, "23:59") });
  await createJob({ title: "Early", scheduledAt: toInstant(TODAY, "00:00") });
  await createJob({ title: "Yesterday", scheduledAt: toInstant("2027-01-07", "23:00") });
  await createJob({ title: "Tomorrow", scheduledAt: toInstant("2027-01-09", "00:00") });
  await createJob({ title: "Unscheduled", scheduledAt: undefined });
  await createAppointment({ title: "Estimate" });

  const visits = await listDayVisits();

  expect(visits.map(({ title }) => title)).toEqual(["Early", "Estimate", "Late"]);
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
