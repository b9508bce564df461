import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import {
  fillField,
  openTab,
  pickOption,
  pressButton,
  pressMenuAction,
  selectOption,
  toggleSwitch,
  waitForTextRemoval,
} from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildVehicle } from "@test/builders/vehicles";

async function seedClients(tx) {
  await createRecord(tx, "client", buildClient({ name: "Harbor Plumbing", type: "commercial" }));
  const client = await createRecord(
    tx,
    "client",
    buildClient({ name: "Dana Ruiz", phone: "(512) 555-0142", email: "dana@example.com" }),
  );
  await createRecord(
    tx,
    "vehicle",
    buildVehicle({ clientId: client.id, model: "CR-V", plate: "8KJT204" }),
  );
  return client;
}

async function seedInvoicedClient(tx) {
  const client = await seedClients(tx);
  await createRecord(tx, "invoice", buildInvoice({ clientId: client.id }));
}

async function openClientList(seed?) {
  const app = await renderApp({ seed, online: false });
  await openTab(app.user, "Clients");
  return app;
}

async function openClientDetail(seed = seedClients) {
  const app = await openClientList(seed);
  await pressButton(app.user, /Dana Ruiz/);
  await screen.findByText("Service history");
  return app;
}

describe("clients list", () => {
  it("finds a client by plate", async () => {
    const { user } = await openClientList(seedClients);
    await screen.findByText("Harbor Plumbing");

    await fillField(user, "Search clients", "8kjt");

    await waitForTextRemoval("Harbor Plumbing");
    expect(screen.getByText("Dana Ruiz")).toBeOnTheScreen();
  });

  it("opens the form filled from a picked contact", async () => {
    const { user, standIns } = await openClientList();
    standIns.contacts.setResult({ status: "picked", contact: { name: "Mia Chen" } });

    await pressButton(user, "Import from contacts");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Mia Chen");
  });

  it("links to the settings when access to contacts is denied", async () => {
    const { user, standIns } = await openClientList();
    standIns.contacts.setResult({ status: "denied" });

    await pressButton(user, "Import from contacts");
    await pressButton(user, /settings/i);

    expect(standIns.linking.settingsOpenCount).toBe(1);
  });
});

describe("client form", () => {
  it("asks for the tax ID of a tax-exempt client and keeps the typed name", async () => {
    const { user } = await openClientList();
    await pressButton(user, "Add client");
    await fillField(user, "Name", "Food Bank");
    await toggleSwitch(user, /Tax-exempt/);

    await pressButton(user, "Save client");

    expect(await screen.findByText(/Enter the tax ID/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Food Bank");
  });

  it("shows an edit on the detail screen", async () => {
    const { user } = await openClientDetail();
    await pressButton(user, "Edit client");
    await fillField(user, "Address", "92 Pine Ave");

    await pressButton(user, "Save client");

    expect(await screen.findByText("92 Pine Ave")).toBeOnTheScreen();
  });
});

describe("client detail", () => {
  it("calls the client", async () => {
    const { user, standIns } = await openClientDetail();

    await pressButton(user, "Call");

    expect(standIns.linking.openedUrls).toEqual(["tel:5125550142"]);
  });

  it("shows the number on a device that cannot make calls", async () => {
    const { user, standIns } = await openClientDetail();
    standIns.linking.setResult("unavailable");

    await pressButton(user, "Call");

    expect(await screen.findByText(/Dial \(512\) 555-0142 from a phone/)).toBeOnTheScreen();
  });

  it("opens the mail composer from Message", async () => {
    const { user, standIns } = await openClientDetail();

    await pressButton(user, "Message");
    await pressButton(user, /^E-mail/);

    expect(standIns.messaging.mailMessages).toEqual([{ recipient: "dana@example.com" }]);
  });

  it("reports a device that cannot send text messages", async () => {
    const { user, standIns } = await openClientDetail();
    standIns.messaging.setResult("unavailable");

    await pressButton(user, "Message");
    await pressButton(user, /^Text message/);

    expect(await screen.findByText(/can't send text messages/)).toBeOnTheScreen();
  });

  it("restores a deleted client with Undo", async () => {
    const { user } = await openClientDetail();
    await pressMenuAction(user, "Delete client");
    await screen.findByText("Harbor Plumbing");
    await waitForTextRemoval("Dana Ruiz");

    await pressButton(user, "Undo");

    expect(await screen.findByText("Dana Ruiz")).toBeOnTheScreen();
  });

  it.each([
    ["with invoices", seedInvoicedClient],
    ["without invoices", seedClients],
  ])("archives a client %s", async (_case, seed) => {
    const { user } = await openClientDetail(seed);

    await pressMenuAction(user, /^Archive client/);
    await selectOption(user, "Archived");

    expect(await screen.findByRole("button", { name: /Dana Ruiz/ })).toBeOnTheScreen();
  });

  it("finds an archived client by searching", async () => {
    const { user } = await openClientDetail(seedInvoicedClient);
    await pressMenuAction(user, /^Archive client/);

    await fillField(user, "Search clients", "ruiz");

    expect(await screen.findByRole("button", { name: /Archived/ })).toHaveTextContent(/Dana Ruiz/);
  });
});

describe("a client's vehicles", () => {
  it("finds one vehicle in a fleet of 500", async () => {
    const { user } = await openClientDetail(async (tx) => {
      const { id: clientId } = await createRecord(tx, "client", buildClient({ name: "Dana Ruiz" }));
      for (let unitNumber = 1; unitNumber <= 500; unitNumber += 1) {
        await createRecord(
          tx,
          "vehicle",
          buildVehicle({ clientId, unitNumber: String(unitNumber) }),
        );
      }
    });
    await pressButton(user, "See all 500 vehicles");

    await fillField(user, "Search vehicles", "unit 499");

    expect(await screen.findByText(/Unit 499/)).toBeOnTheScreen();
  });

  it("moves a vehicle to another client", async () => {
    const { user } = await openClientDetail();
    await pressButton(user, /CR-V/);
    await screen.findByText("Owner");
    await pressMenuAction(user, "Change owner");

    await pickOption(user, "Client", /Harbor Plumbing/);
    await pressButton(user, "Save owner");

    await screen.findByText("Owner saved");
    expect(await screen.findByRole("button", { name: /Harbor Plumbing/ })).toBeOnTheScreen();
  });

  it("removes a deleted vehicle from its client", async () => {
    const { user } = await openClientDetail();
    await pressButton(user, /CR-V/);
    await screen.findByText("Owner");

    await pressMenuAction(user, /^Delete vehicle/);

    expect(await screen.findByText("No vehicles yet")).toBeOnTheScreen();
  });
});
