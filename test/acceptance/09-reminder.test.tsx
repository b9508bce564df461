import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { addDays, toLocalDate } from "@/domain/dates";
import { fillField, openFromMore, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildMaintenanceRecord } from "@test/builders/maintenance";
import { buildVehicle } from "@test/builders/vehicles";

async function seedOldService(tx) {
  const client = await createRecord(tx, "client", buildClient());
  const vehicle = await createRecord(tx, "vehicle", buildVehicle({ clientId: client.id }));
  const date = addDays(toLocalDate(new Date()), -91);
  await createRecord(
    tx,
    "maintenanceRecord",
    buildMaintenanceRecord({ vehicleId: vehicle.id, date }),
  );
}

it("shows a 90-day service done 91 days ago as overdue, with a health score of 90", async () => {
  const { user } = await renderApp({ seed: seedOldService, online: false });
  await openFromMore(user, "Reminders");
  await pressButton(user, "Set up service intervals");
  await pressButton(user, "New maintenance template");
  await fillField(user, "Name", "Oil and filter");
  await fillField(user, "Day interval", "90");
  await pressButton(user, "Save template");
  await screen.findByText("Every 90 days");

  await pressButton(user, "Back");

  expect(await screen.findByRole("header", { name: "Overdue" })).toBeOnTheScreen();
  await pressButton(user, /1 day over/);
  expect(await screen.findByRole("button", { name: "Health score 90" })).toBeOnTheScreen();
});
