import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { updateSettings } from "@/database/repositories/settings";
import { addPartLine, openInvoice, startInvoice, submitPayment } from "@test/billing-actions";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { renderApp } from "@test/render-app";
import { pressButton } from "@test/screen-actions";

describe("tax-exempt invoice", () => {
  it("charges no tax on 2 × $50 at a rate of 8%", async () => {
    const { user } = await renderApp({
      seed: async (tx) => {
        await updateSettings(tx, { tax: { taxRate: "8" } });
        await createRecord(
          tx,
          "client",
          buildClient({ name: "Food Bank", taxExempt: true, taxId: "00-4417290" }),
        );
      },
    });

    await startInvoice(user, "Food Bank");
    await addPartLine(user, { Quantity: "2", "Price each": "50" });
    await pressButton(user, "Save invoice");

    expect(await screen.findByText("INV-00001")).toBeOnTheScreen();
    expect(screen.getByLabelText("Tax (exempt): $0.00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Total: $100.00")).toBeOnTheScreen();
  });
});

describe("partial payments", () => {
  it("takes a $300 invoice to partial with $100, then to paid with $200", async () => {
    const { user } = await renderApp({
      seed: (tx) =>
        createRecord(tx, "invoice", buildInvoice({ totalCents: 30000, dueAt: "2099-01-01" })),
    });
    await openInvoice(user, "INV-00001");

    await submitPayment(user, "100");

    expect(await screen.findByText("Partial")).toBeOnTheScreen();
    expect(screen.getByLabelText("Balance: $200.00")).toBeOnTheScreen();

    await submitPayment(user, "200");

    expect(await screen.findByText("Paid")).toBeOnTheScreen();
    expect(screen.getByLabelText("Balance: $0.00")).toBeOnTheScreen();
  });
});
