import { screen, waitFor } from "@testing-library/react-native";

import type { Transaction } from "@/database/database";
import { createRecord } from "@/database/records";
import { saveOwnerRate } from "@/database/repositories/expenses/mileage-rates";
import { listRunningTrips } from "@/database/repositories/expenses/trips";
import { getYearRange, toInstant } from "@/domain/dates";
import type { TripData } from "@/domain/entities";
import { logTrip, openMileage } from "@test/actions/mileage-actions";
import { fillField, openTab, pressButton, waitForTextRemoval } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildJob } from "@test/builders/jobs";
import { buildTrip } from "@test/builders/mileage";

const YEAR = new Date().getFullYear();

async function seedJob(tx: Transaction) {
  const client = await createRecord(tx, "client", buildClient());
  const job = buildJob({ clientId: client.id, title: "Water pump", address: "418 Alder St" });
  await createRecord(tx, "job", job);
}

/** Opens Mileage on an account that has this year's rate and one trip per item of `trips`. */
async function renderMileage(...trips: Partial<TripData>[]) {
  const app = await renderApp({
    seed: async (tx) => {
      await saveOwnerRate(tx, { ...getYearRange(YEAR), ratePerMile: "0.7" });
      for (const overrides of trips) {
        await createRecord(
          tx,
          "trip",
          buildTrip({ start: new Date().toISOString(), ...overrides }),
        );
      }
    },
  });
  await openMileage(app.user);
  return app;
}

async function renderRecording() {
  const app = await renderMileage();
  await pressButton(app.user, "Start trip");
  await screen.findByText("Recording");
  app.standIns.location.driveTo("418 Alder St");
  await screen.findByText("4.0 mi");
  return app;
}

async function renderNavigateOffer() {
  const app = await renderApp({ seed: seedJob });
  await openTab(app.user, "Jobs");
  await pressButton(app.user, /Water pump/);
  await pressButton(app.user, "Navigate");
  return app;
}

it("logs a recorded drive with its addresses and miles", async () => {
  const { user } = await renderRecording();

  await pressButton(user, "End trip");

  expect(await screen.findByText("2210 Burleson Rd to 418 Alder St")).toBeOnTheScreen();
  expect(screen.getByText("4.0 business miles at $0.70 a mile")).toBeOnTheScreen();
});

it("shows the miles so far above the tabs after a restart", async () => {
  const { restartApp } = await renderRecording();

  await restartApp();

  expect(await screen.findByRole("button", { name: /^End trip: / })).toBeOnTheScreen();
  expect(await screen.findByText("4.0 mi")).toBeOnTheScreen();
});

it("stops tracking when the trip is discarded", async () => {
  const { user, standIns } = await renderRecording();

  await pressButton(user, /Recording/);
  await pressButton(user, "Discard trip");
  await pressButton(user, "Discard");

  expect(await screen.findByText(`No trips in ${YEAR}`)).toBeOnTheScreen();
  await waitFor(() => expect(standIns.location.isTracking).toBe(false));
});

it("opens the manual form with a link to settings when location is denied", async () => {
  const { user, standIns } = await renderMileage();
  standIns.location.setPermission("denied");

  await pressButton(user, "Start trip");

  expect(await screen.findByLabelText("Miles")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("says that location is off on the phone when a trip is started", async () => {
  const { user, standIns } = await renderMileage();
  standIns.location.setServicesEnabled(false);

  await pressButton(user, "Start trip");

  expect(await screen.findByText(/^Location is off on this phone/)).toBeOnTheScreen();
});

it("does not record a trip that is running on another phone", async () => {
  const { standIns } = await renderMileage({ distanceSource: "gps", end: undefined });

  expect(await screen.findByText(/Another phone is recording/)).toBeOnTheScreen();
  expect(standIns.location.isTracking).toBe(false);
});

it("saves a trip that has no rate and prompts for one", async () => {
  const { user } = await renderApp();
  await openMileage(user);

  await logTrip(user, "10");
  await fillField(user, "Rate per mile", ".725");
  await pressButton(user, "Save rate");

  expect(await screen.findByText("10.0 business miles at $0.725 a mile")).toBeOnTheScreen();
});

it("applies the suggested rate of late 2026 once it is confirmed", async () => {
  const { user } = await renderMileage({ start: toInstant("2026-08-03", "09:00"), miles: "10" });
  await pressButton(user, /^Change year/);
  await pressButton(user, "2026");

  await pressButton(user, "Review");
  await pressButton(user, "Confirm rate");

  expect(await screen.findByText("10.0 business miles at $0.76 a mile")).toBeOnTheScreen();
});

it("shows all trips again once the last incomplete one is filled in", async () => {
  const { user } = await renderMileage({ purpose: "" }, { purpose: "Oil change" });
  await pressButton(user, "Show");
  await waitForTextRemoval("Oil change");

  await pressButton(user, /Add purpose/);
  await fillField(user, "Purpose", "Parts pickup");
  await pressButton(user, "Save trip");

  expect(await screen.findByText("Oil change")).toBeOnTheScreen();
  expect(await screen.findByText("Parts pickup")).toBeOnTheScreen();
});

it.each([
  [/Share PDF/, `Mileage log ${YEAR}.pdf`],
  [/Share trips as CSV/, `Mileage log ${YEAR}.csv`],
])("shares a file for %s", async (action, fileName) => {
  const { user, standIns } = await renderMileage({});

  await pressButton(user, "Export log");
  await pressButton(user, action);

  await waitFor(() => expect(standIns.share.sharedFiles).toMatchObject([{ fileName }]));
});

it("starts a trip for the job when the offer of Navigate is accepted", async () => {
  const { user, standIns, database } = await renderNavigateOffer();

  await pressButton(user, "Start trip");

  await waitFor(() => expect(standIns.linking.openedUrls).toHaveLength(1));
  expect(await listRunningTrips(database.reader)).toMatchObject([
    { data: { purpose: "Water pump", jobId: expect.any(String) } },
  ]);
});

it("only opens the maps app when the offer of Navigate is declined", async () => {
  const { user, standIns } = await renderNavigateOffer();

  await pressButton(user, "Just navigate");

  await waitFor(() => expect(standIns.linking.openedUrls).toHaveLength(1));
  expect(standIns.location.isTracking).toBe(false);
});
