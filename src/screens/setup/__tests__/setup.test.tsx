import { screen } from "@testing-library/react-native";

import { getSettings } from "@/database/repositories/settings";
import { getReservedNumbers } from "@/database/repositories/sync/number-blocks";
import { fillField, pressButton, toggleSwitch } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

async function advanceToRatesStep(user) {
  await fillField(user, "Business name", "Ortega Mobile Auto");
  await pressButton(user, "Continue");
}

async function advanceToInvoicingStep(user) {
  await advanceToRatesStep(user);
  await fillField(user, "Hourly rate", "120");
  await fillField(user, "Tax rate", "8.25");
  await toggleSwitch(user, "Tax fees");
  await pressButton(user, "Continue");
}

async function finishSetup(user) {
  await pressButton(user, "Finish setup");
  await screen.findByRole("tab", { name: "Today" });
}

it("saves the answers of every step", async () => {
  const { user, database } = await renderApp({ setUp: false });
  await advanceToInvoicingStep(user);
  await fillField(user, "Invoice prefix", "OMA-");

  await finishSetup(user);

  expect(await getSettings(database.reader)).toMatchObject({
    business: { name: "Ortega Mobile Auto", email: "owner@example.com" },
    pricing: { hourlyRateCents: 12000 },
    tax: { taxRate: "8.25", laborTaxable: false, feesTaxable: true },
    numbering: { invoicePrefix: "OMA-" },
  });
});

it("reserves invoice numbers from the chosen one", async () => {
  const { user, database, runSync } = await renderApp({ setUp: false });
  await advanceToInvoicingStep(user);
  await fillField(user, "Next number", "1043");

  await finishSetup(user);
  await runSync();

  expect(await getReservedNumbers(database.reader, "invoice")).toMatchObject({ nextNumber: 1043 });
});

it("requires a business name", async () => {
  const { user } = await renderApp({ setUp: false });

  await pressButton(user, "Continue");

  expect(await screen.findByText("Enter your business name.")).toBeOnTheScreen();
});

it("keeps a step's text after going back and forward", async () => {
  const { user } = await renderApp({ setUp: false });
  await advanceToRatesStep(user);
  await fillField(user, "Hourly rate", "120");

  await pressButton(user, "Back");
  await pressButton(user, "Continue");

  expect(await screen.findByLabelText("Hourly rate")).toHaveDisplayValue("120");
});

it("keeps the next number when the server cannot store it", async () => {
  const { user, standIns } = await renderApp({ setUp: false });
  await advanceToInvoicingStep(user);
  await fillField(user, "Next number", "1043");
  standIns.network.setOnline(false);

  await pressButton(user, "Finish setup");

  expect(await screen.findByText(/Needs connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Next number")).toHaveDisplayValue("1043");
});

it("waits for the first sync before it offers set-up", async () => {
  const { standIns } = await renderApp({ setUp: false, online: false });
  await screen.findByText("Getting your records");

  standIns.network.setOnline(true);

  expect(await screen.findByText("Your business")).toBeOnTheScreen();
});

it("allows signing out while the first sync is incomplete", async () => {
  const { user } = await renderApp({ setUp: false, online: false });

  await pressButton(user, "Sign out");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
