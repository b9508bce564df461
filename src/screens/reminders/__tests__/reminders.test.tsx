import { screen, waitFor } from "@testing-library/react-native";

import { fillField, openFromMore, pressButton, selectOption } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { seedServicedVehicle } from "@test/fixtures/maintenance-records";

async function renderServicedVehicle(daysAgo) {
  let vehicleId;
  const app = await renderApp({
    online: false,
    seed: async (tx) => {
      ({ vehicleId } = await seedServicedVehicle(tx, { daysAgo }));
    },
  });
  return Object.assign(app, { vehicleId });
}

async function openReminders(daysAgo = 91) {
  const app = await renderServicedVehicle(daysAgo);
  await pressButton(app.user, "1 service due");
  return app;
}

async function openVehicle() {
  const app = await openReminders();
  await pressButton(app.user, /1 day over/);
  return app;
}

describe("Reminders", () => {
  it("sends a prefilled message and marks the reminder sent", async () => {
    const { user } = await openReminders();
    await pressButton(user, "Send reminder");
    await screen.findByDisplayValue(/2018 Honda Accord is due for service: Oil and filter/);

    await pressButton(user, "Send by text");

    expect(await screen.findByRole("button", { name: "Send again" })).toBeOnTheScreen();
  });

  it("clears a reminder that is marked done", async () => {
    const { user } = await openReminders();
    await pressButton(user, "More actions for Oil and filter");
    await pressButton(user, /starts the next interval/);
    await fillField(user, "Odometer", "52100");

    await pressButton(user, "Mark done");

    expect(await screen.findByText("Nothing is due")).toBeOnTheScreen();
  });

  it("moves a dismissed reminder to Dismissed", async () => {
    const { user } = await openReminders();
    await pressButton(user, "More actions for Oil and filter");

    await pressButton(user, /Dismiss reminder/);

    await selectOption(user, "Dismissed");
    expect(await screen.findByRole("button", { name: "Restore reminder" })).toBeOnTheScreen();
  });

  it("books a job that includes the service", async () => {
    const { user } = await openReminders();

    await pressButton(user, "Book job");
    await pressButton(user, "Save job");

    expect(await screen.findByText("Recorded when the job is finished")).toBeOnTheScreen();
  });
});

describe("Vehicle detail", () => {
  it("shows what lowers the health score", async () => {
    const { user } = await openVehicle();

    await pressButton(user, "Health score 90");

    expect(await screen.findByText("−10")).toBeOnTheScreen();
  });

  it("restores the health score when the service is recorded", async () => {
    const { user } = await openVehicle();

    await pressButton(user, "Add record");
    await selectOption(user, "Oil and filter");
    await pressButton(user, "Save record");

    expect(await screen.findByRole("button", { name: "Health score 100" })).toBeOnTheScreen();
  });

  it("corrects a reading from the odometer history", async () => {
    const { user } = await openVehicle();
    await pressButton(user, /^Odometer/);

    await pressButton(user, /^52,000 mi/);
    await fillField(user, "Odometer", "51,000");
    await pressButton(user, "Save reading");

    expect(await screen.findByRole("button", { name: /^51,000 mi/ })).toBeOnTheScreen();
  });
});

describe("notifications", () => {
  async function turnOnNotifications() {
    const app = await openReminders(80);
    await pressButton(app.user, "Turn on");
    await waitFor(() => expect(app.standIns.notifications.getScheduled()).not.toEqual([]));
    return app;
  }

  it("are scheduled once they are turned on", async () => {
    const { standIns } = await turnOnNotifications();

    expect(standIns.notifications.getScheduled()).toMatchObject([
      { title: "Oil and filter overdue" },
    ]);
  });

  it("are refilled on launch", async () => {
    const { standIns, restartApp } = await turnOnNotifications();
    await standIns.notifications.clearAll();

    await restartApp();

    await waitFor(() => expect(standIns.notifications.getScheduled()).toHaveLength(1));
  });

  it("are cleared at sign-out", async () => {
    const { user, standIns } = await turnOnNotifications();
    await pressButton(user, "Back");
    await openFromMore(user, "Settings");

    await pressButton(user, /^Sign out/);
    await pressButton(user, "Sign out anyway");

    await waitFor(() => expect(standIns.notifications.getScheduled()).toEqual([]));
  });

  it("link to the system settings when denied", async () => {
    const { user, standIns } = await openReminders();
    await screen.findByRole("button", { name: "Turn on" });
    standIns.notifications.setPermission("denied");

    await pressButton(user, "Turn on");

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  });

  it("open Reminders on a tap that names no vehicle", async () => {
    const { standIns } = await renderServicedVehicle(91);
    await screen.findByRole("button", { name: "1 service due" });

    standIns.notifications.tapNotification({});

    expect(await screen.findByRole("button", { name: "Send reminder" })).toBeOnTheScreen();
  });

  it("open the vehicle when the tap launches the app", async () => {
    const { standIns, restartApp, vehicleId } = await renderServicedVehicle(91);
    await screen.findByRole("button", { name: "1 service due" });
    standIns.notifications.setLaunchTarget({ vehicleId });

    await restartApp();

    expect(await screen.findByRole("button", { name: "Health score 90" })).toBeOnTheScreen();
  });
});
