import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { addDays, toLocalDate } from "@/domain/dates";
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
  waitForTextRemoval,
} from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";

function getRelativeDate(dayOffset) {
  return addDays(toLocalDate(new Date()), dayOffset);
}

async function renderBilling(invoiceOverrides) {
  const app = await renderApp({
    seed: async (tx) => {
      for (const overrides of invoiceOverrides) {
        await createRecord(tx, "invoice", buildInvoice(overrides));
      }
    },
  });
  await openTab(app.user, "Billing");
  return app;
}

/** Dana Ruiz owes 100.00 on the overdue INV-00001 and 200.00 on INV-00002. */
function renderOwingClient() {
  return renderApp({
    seed: async (tx) => {
      const client = buildClient({ name: "Dana Ruiz", phone: "555-010-0142" });
      const { id: clientId } = await createRecord(tx, "client", client);
      for (const overrides of [
        { totalCents: 10000, issuedAt: getRelativeDate(-9), dueAt: getRelativeDate(-9) },
        {
          number: "INV-00002",
          totalCents: 20000,
          issuedAt: getRelativeDate(0),
          dueAt: getRelativeDate(7),
        },
      ]) {
        await createRecord(tx, "invoice", buildInvoice({ clientId, ...overrides }));
      }
    },
  });
}

describe("Billing", () => {
  it("shows an overdue invoice with its age", async () => {
    await renderBilling([{ totalCents: 42000, dueAt: getRelativeDate(-41) }]);

    expect(await screen.findByText("41 days late")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Over 30 days: $420.00")).toBeOnTheScreen();
  });

  it("lists every invoice while none is open", async () => {
    await renderBilling([{ status: "draft", billTo: { name: "Dana Ruiz" } }]);

    expect(await screen.findByText("Dana Ruiz")).toBeOnTheScreen();
  });

  it("leads from its duplicate warning to a flagged invoice", async () => {
    const { user } = await renderBilling([{ number: "INV-00001" }, { number: "INV-00001" }]);

    await pressButton(user, "Review");

    expect(await screen.findByText(/Another invoice has the same number/)).toBeOnTheScreen();
  });

  it("searches invoices of every status", async () => {
    const { user } = await renderBilling([
      { status: "draft", billTo: { name: "Dana Ruiz" } },
      { number: "INV-00002", billTo: { name: "Lee Okafor" } },
    ]);

    await pressButton(user, "Search");
    await fillField(user, "Search invoices", "ruiz");

    await waitForTextRemoval("Lee Okafor");
    expect(screen.getByText("Dana Ruiz")).toBeOnTheScreen();
  });
});

describe("a client's account", () => {
  async function startClientPayment(amount) {
    const { user } = await renderOwingClient();
    await openTab(user, "Clients");
    await pressButton(user, /Dana Ruiz/);
    await selectOption(user, /Invoices/);
    await pressButton(user, "Statement");
    await screen.findByText("Open invoices");
    await pressButton(user, "Record payment");
    await fillField(user, "Amount", amount);
    return user;
  }

  it("sends a reminder for an overdue invoice with one tap on Today", async () => {
    const { user } = await renderOwingClient();

    await pressButton(user, "Remind about INV-00001");

    expect(await screen.findByText(/reminder handed to your messaging app/)).toBeOnTheScreen();
  });

  it("applies one check to the oldest invoice first", async () => {
    const user = await startClientPayment("130");

    await pressButton(user, "Record $130.00");

    expect(await screen.findByLabelText("Not due yet: $170.00")).toBeOnTheScreen();
    expect(screen.getByLabelText("1–30 days late: $0.00")).toBeOnTheScreen();
  });

  it("keeps an adjusted share when the amount changes", async () => {
    const user = await startClientPayment("130");
    await fillField(user, /^INV-00001 · /, "20");

    await fillField(user, "Amount", "50");

    expect(screen.getByLabelText(/^INV-00001 · /)).toHaveDisplayValue(/^20/);
  });

  it("refuses shares that do not add up to the check", async () => {
    const user = await startClientPayment("130");
    await fillField(user, /^INV-00001 · /, "20");

    await pressButton(user, "Record $130.00");

    expect(await screen.findByText(/add up to this payment/)).toBeOnTheScreen();
  });
});
