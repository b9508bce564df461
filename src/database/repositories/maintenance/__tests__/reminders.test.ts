import { deleteRecord, updateRecord } from "@/database/records";
import { findVehicleDetail } from "@/database/repositories/vehicles/vehicles";
import { addDays, toInstant } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { OIL_TEMPLATE_ID, seedServicedVehicle } from "@test/fixtures/maintenance-records";

import { createMaintenanceRecord } from "../maintenance-records";
import {
  completeReminder,
  countReminders,
  dismissReminder,
  listReminders,
  markReminderSent,
  revertReminderCompletion,
} from "../reminders";

const TODAY = "2027-01-08";
const OIL_CHANGE = { service: "OIL AND FILTER", date: TODAY, odometer: 52000 };

const database = setUpDatabase({ now: toInstant(TODAY, "12:00") });

function seedVehicle(daysAgo) {
  return database.write((tx) => seedServicedVehicle(tx, { daysAgo }));
}

function listServices(filter, { today = TODAY, limit = 30, offset = 0 } = {}) {
  return listReminders(database.reader, filter, today, { limit, offset });
}

describe("the due list", () => {
  it("pages through overdue services, then due ones", async () => {
    for (const daysAgo of [80, 100, 10, 91, 85, 200]) await seedVehicle(daysAgo);

    const services = [];
    for (const offset of [0, 2, 4]) {
      services.push(...(await listServices("all", { limit: 2, offset })));
    }

    expect(services.map(({ dueDate }) => dueDate)).toEqual(
      [-1, -10, -110, 5, 10].map((dayCount) => addDays(TODAY, dayCount)),
    );
  });

  it.each([
    { today: TODAY, expectedCount: 0 },
    { today: addDays(TODAY, 1), expectedCount: 1 },
  ])(
    "counts $expectedCount on $today for a service that falls due without a write",
    async ({ today, expectedCount }) => {
      await seedVehicle(75);

      expect(await countReminders(database.reader, "all", today)).toBe(expectedCount);
    },
  );
});

describe("an overdue service", () => {
  let ids;
  let service;

  beforeEach(async () => {
    ids = await seedVehicle(91);
    [service] = await listServices("overdue");
  });

  function bookJob() {
    const job = buildJob({
      vehicleIds: [ids.vehicleId],
      maintenanceTemplateIds: [OIL_TEMPLATE_ID],
    });
    return database.createRecord("job", job);
  }

  it("is not advanced by listing it", async () => {
    expect(await listServices("overdue", { today: addDays(TODAY, 400) })).toEqual([service]);
  });

  it("is not advanced by a record of another service", async () => {
    const input = { ...OIL_CHANGE, service: "Wipers" };

    await database.write((tx) => createMaintenanceRecord(tx, ids.vehicleId, input));

    expect(await listServices("overdue")).toHaveLength(1);
  });

  it.each([
    ["a matching record is added", (tx) => createMaintenanceRecord(tx, ids.vehicleId, OIL_CHANGE)],
    ["its vehicle is deleted", (tx) => deleteRecord(tx, "vehicle", ids.vehicleId)],
    ["its client is deleted", (tx) => deleteRecord(tx, "client", ids.clientId)],
    [
      "its client is archived",
      (tx) => updateRecord(tx, "client", ids.clientId, { archivedAt: toInstant(TODAY) }),
    ],
    ["its template is deleted", (tx) => deleteRecord(tx, "maintenanceTemplate", OIL_TEMPLATE_ID)],
    [
      "its interval is extended",
      (tx) => updateRecord(tx, "maintenanceTemplate", OIL_TEMPLATE_ID, { intervalDays: 180 }),
    ],
  ])("leaves the list when %s", async (_description, applyChange) => {
    await database.write(applyChange);

    expect(await listServices("all")).toEqual([]);
  });

  it("stays listed after a reminder is sent", async () => {
    await database.write((tx) => markReminderSent(tx, service));

    expect(await listServices("all")).toMatchObject([{ sentAt: toInstant(TODAY, "12:00") }]);
  });

  it("moves to the dismissed list when it is dismissed", async () => {
    await database.write((tx) => dismissReminder(tx, service));

    expect(await listServices("dismissed")).toHaveLength(1);
  });

  it("still lowers the health score after it is dismissed", async () => {
    await database.write((tx) => dismissReminder(tx, service));

    expect((await findVehicleDetail(database.reader, ids.vehicleId, TODAY)).healthScore).toBe(90);
  });

  it("is reminded again in the interval after a dismissed one", async () => {
    await database.write((tx) => dismissReminder(tx, service));

    await database.write((tx) => createMaintenanceRecord(tx, ids.vehicleId, OIL_CHANGE));

    expect(await listServices("all", { today: addDays(TODAY, 90) })).toHaveLength(1);
  });

  it("returns when marking it done is undone", async () => {
    const record = await database.write((tx) => completeReminder(tx, service, OIL_CHANGE));

    await database.write((tx) => revertReminderCompletion(tx, service, record.id));

    expect(await listServices("all")).toEqual([service]);
  });

  it("is booked while an open job includes it", async () => {
    const job = await bookJob();

    expect(await listServices("booked")).toMatchObject([{ jobId: job.id }]);
  });

  it.each([
    ["cancelled", (tx, jobId) => updateRecord(tx, "job", jobId, { status: "cancelled" })],
    ["deleted", (tx, jobId) => deleteRecord(tx, "job", jobId)],
    ["moved off the vehicle", (tx, jobId) => updateRecord(tx, "job", jobId, { vehicleIds: [] })],
  ])("returns when its job is %s", async (_description, changeJob) => {
    const job = await bookJob();

    await database.write((tx) => changeJob(tx, job.id));

    expect(await listServices("all")).toEqual([service]);
  });
});
