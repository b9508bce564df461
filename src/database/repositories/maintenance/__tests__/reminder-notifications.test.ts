import { addDays, toInstant } from "@/domain/dates";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { seedServicedVehicle } from "@test/fixtures/maintenance-records";

import { listReminderNotifications } from "../reminder-notifications";

const TODAY = "2027-01-08";

const database = setUpDatabase({ now: toInstant(TODAY, "12:00") });

function seedVehicle(daysAgo) {
  return database.write((tx) => seedServicedVehicle(tx, { daysAgo }));
}

it("announces a service when it becomes due and when it becomes overdue", async () => {
  const { vehicleId } = await seedVehicle(70);

  const details = { body: "Dana Ruiz · 2018 Honda Accord", target: { vehicleId } };
  expect(await listReminderNotifications(database.reader, TODAY)).toEqual([
    { ...details, at: toInstant("2027-01-14", "08:00"), title: "Oil and filter due soon" },
    { ...details, at: toInstant("2027-01-29", "08:00"), title: "Oil and filter overdue" },
  ]);
});

it("merges the services of one date into a notification that opens Reminders", async () => {
  await seedVehicle(75);
  await seedVehicle(90);

  const [notification] = await listReminderNotifications(database.reader, TODAY);

  expect(notification).toEqual({
    at: toInstant("2027-01-09", "08:00"),
    title: "2 services to follow up",
    body: "1 now overdue · 1 due soon",
    target: {},
  });
});

it("keeps the nearest 64", async () => {
  for (let daysAgo = 2; daysAgo <= 75; daysAgo++) await seedVehicle(daysAgo);

  const notifications = await listReminderNotifications(database.reader, TODAY);

  expect(notifications).toHaveLength(64);
  expect(notifications.at(-1).at).toBe(toInstant(addDays(TODAY, 64), "08:00"));
});
