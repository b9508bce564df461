import { screen, waitFor } from "@testing-library/react-native";

import { getSettings, updateSettings } from "@/database/repositories/settings";
import {
  fillField,
  openFromMore,
  pressButton,
  pressText,
  toggleSwitch,
} from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";

async function openSettingsRow(title, options = {}) {
  const app = await renderApp(options);
  await openFromMore(app.user, "Settings", title);
  return app;
}

describe("Business profile", () => {
  it("shows a saved name in Settings", async () => {
    const { user } = await openSettingsRow("Business profile");

    await fillField(user, "Business name", "Ortega & Sons");
    await pressButton(user, "Save");

    expect(await screen.findByText("Ortega & Sons")).toBeOnTheScreen();
  });

  it("switches the business to the phone's time zone", async () => {
    const { database, user } = await openSettingsRow("Business profile", {
      seed: (tx) => updateSettings(tx, { business: { timeZone: "America/Chicago" } }),
    });

    await pressButton(user, "Switch");

    await waitFor(async () =>
      expect((await getSettings(database.reader)).business.timeZone).toBe("America/Los_Angeles"),
    );
  });

  it("keeps the text when the user declines to discard it", async () => {
    const { user } = await openSettingsRow("Business profile");
    await fillField(user, "Business name", "Ortega & Sons");

    await pressButton(user, "Back");
    await pressButton(user, "Keep editing");

    expect(await screen.findByLabelText("Business name")).toHaveDisplayValue("Ortega & Sons");
  });

  it("leaves without saving when the user discards", async () => {
    const { user } = await openSettingsRow("Business profile");
    await fillField(user, "Business name", "Ortega & Sons");

    await pressButton(user, "Back");
    await pressButton(user, "Discard");

    expect(await screen.findByText("Ortega Mobile Auto")).toBeOnTheScreen();
  });
});

describe("Tax and rates", () => {
  it("summarizes the saved values in Settings", async () => {
    const { user } = await openSettingsRow("Tax and rates");

    await fillField(user, "Hourly rate", "135");
    await toggleSwitch(user, "Tax labor");
    await pressButton(user, "Save");

    expect(await screen.findByText("$135.00/h · 8% tax on parts and fees")).toBeOnTheScreen();
  });

  it("explains an out-of-range tax rate and keeps it", async () => {
    const { user } = await openSettingsRow("Tax and rates");

    await fillField(user, "Tax rate", "825");
    await pressButton(user, "Save");

    expect(await screen.findByText("Enter a percentage from 0 to 100.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Tax rate")).toHaveDisplayValue("825");
  });
});

it("changes quote numbering without changing invoice numbering", async () => {
  const { user } = await openSettingsRow("Quote settings");

  await fillField(user, "Quote prefix", "EST-");
  await fillField(user, "Next number", "300");
  await fillField(user, "Valid for", "14");
  await pressButton(user, "Save");
  await pressButton(user, "Change number");

  expect(await screen.findByText("Next EST-00300 · Valid for 14 days")).toBeOnTheScreen();
  expect(screen.getByText("Next INV-00001 · Due on receipt")).toBeOnTheScreen();
});

it("keeps a saved warranty", async () => {
  const { user } = await openSettingsRow("Terms and warranty");

  await fillField(user, "Warranty", "12 months");
  await pressButton(user, "Save");
  await pressText(user, "Printed on quotes and invoices");

  expect(await screen.findByLabelText("Warranty")).toHaveDisplayValue("12 months");
});

describe("Invoice settings", () => {
  async function submitNextNumber(user, text) {
    await fillField(user, "Next number", text);
    await pressButton(user, "Save");
    await pressButton(user, "Change number");
  }

  it("changes the prefix offline", async () => {
    const { user } = await openSettingsRow("Invoice settings", { online: false });

    await fillField(user, "Invoice prefix", "OMA-");
    await pressButton(user, "Save");

    expect(await screen.findByText(/Next OMA-00001/)).toBeOnTheScreen();
  });

  it("continues from a higher next number", async () => {
    const { user } = await openSettingsRow("Invoice settings");

    await submitNextNumber(user, "500");

    expect(await screen.findByText(/Next INV-00500/)).toBeOnTheScreen();
  });

  it("names the lowest free number when the entered one is reserved", async () => {
    const { user } = await openSettingsRow("Invoice settings");

    await submitNextNumber(user, "7");

    expect(await screen.findByText(/Enter 21 or higher/)).toBeOnTheScreen();
  });

  it("needs a connection to change the next number", async () => {
    const { user } = await openSettingsRow("Invoice settings", { online: false });

    await submitNextNumber(user, "500");

    expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
  });
});

it("warns before signing out with unsynced records", async () => {
  await openSettingsRow("Sign out", { online: false });

  expect(await screen.findByText("Sign out with unsynced work?")).toBeOnTheScreen();
});
