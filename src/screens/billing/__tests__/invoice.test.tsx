import { screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { updateSettings } from "@/database/repositories/settings";
import { discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { addDays, toLocalDate } from "@/domain/dates";
import {
  addPartLine,
  openInvoice,
  startInvoice,
  submitPayment,
} from "@test/actions/billing-actions";
import { fillField, pressButton, pressMenuAction, pressText } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildQuote, buildQuoteApproval } from "@test/builders/quotes";

async function renderNewInvoice(clientOverrides = {}) {
  const app = await renderApp({
    seed: async (tx) => {
      await updateSettings(tx, { tax: { taxRate: "8" } });
      await createRecord(tx, "client", buildClient({ name: "Dana Ruiz", ...clientOverrides }));
    },
  });
  await startInvoice(app.user, "Dana Ruiz");
  return app;
}

async function renderInvoice({ status = "sent", paidCents = 0, providerRef = undefined } = {}) {
  const app = await renderApp({
    seed: async (tx) => {
      const { id: clientId } = await createRecord(
        tx,
        "client",
        buildClient({ phone: "555-010-0142" }),
      );
      const invoiceData = buildInvoice({
        clientId,
        status,
        totalCents: 30000,
        dueAt: addDays(toLocalDate(new Date()), 7),
      });
      const { id: invoiceId } = await createRecord(tx, "invoice", invoiceData);
      if (paidCents > 0) {
        await createRecord(
          tx,
          "payment",
          buildPayment({ invoiceId, amountCents: paidCents, providerRef }),
        );
      }
    },
  });
  await openInvoice(app.user, "INV-00001");
  return app;
}

describe("invoice editor", () => {
  it("updates the total and margin when a line is added", async () => {
    const { user } = await renderNewInvoice();

    await addPartLine(user, { Quantity: "2", "Price each": "50", "Cost each": "30" });

    expect(await screen.findByLabelText("Total: $108.00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Margin: 40%")).toBeOnTheScreen();
  });

  it("explains an invalid price and keeps what was typed", async () => {
    const { user } = await renderNewInvoice();

    await addPartLine(user, { "Price each": "5o" });

    expect(await screen.findByText("Enter an amount like 45.50.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Price each")).toHaveDisplayValue("5o");
  });

  it("refuses a discount above the subtotal", async () => {
    const { user } = await renderNewInvoice();
    await addPartLine(user, { "Price each": "50" });

    await fillField(user, "Discount", "60");
    await pressButton(user, "Save invoice");

    expect(await screen.findByText("Enter no more than the subtotal.")).toBeOnTheScreen();
  });

  it("sets the due date from the chosen client's payment terms", async () => {
    await renderNewInvoice({ paymentTermsDays: 1 });

    expect(
      await screen.findByRole("button", { name: "Due date", value: { text: "Tomorrow" } }),
    ).toBeOnTheScreen();
  });

  it("restores a removed line with Undo", async () => {
    const { user } = await renderNewInvoice();
    await addPartLine(user, { "Price each": "50" });
    await pressText(user, "Front rotor");
    await pressButton(user, "Remove line");
    await screen.findByLabelText("Subtotal: $0.00");

    await pressButton(user, "Undo");

    expect(await screen.findByLabelText("Subtotal: $50.00")).toBeOnTheScreen();
  });

  it("shows the new balance after a line is edited", async () => {
    const { user } = await renderInvoice({ paidCents: 10000 });
    await pressMenuAction(user, /Edit invoice/);
    await pressButton(user, "Edit anyway");
    await pressButton(user, /Replace front brake pads/);

    await fillField(user, "Hours", "1.5");
    await pressButton(user, "Save line");
    await pressButton(user, "Save invoice");

    expect(await screen.findByLabelText("Balance: $350.00")).toBeOnTheScreen();
  });
});

describe("invoice detail", () => {
  it("records an overpayment after confirmation", async () => {
    const { user } = await renderInvoice();

    await submitPayment(user, "320");
    await pressButton(user, "Record anyway");

    expect(await screen.findByLabelText("Overpaid by: $20.00")).toBeOnTheScreen();
  });

  it("returns to the amount when an overpayment is declined", async () => {
    const { user } = await renderInvoice();

    await submitPayment(user, "3000");
    await pressButton(user, "Change amount");

    expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("3000");
    expect(screen.getByText("$2,700.00 more than the balance")).toBeOnTheScreen();
  });

  it("corrects a payment up to the total without confirmation", async () => {
    const { user } = await renderInvoice({ paidCents: 25000 });
    await pressText(user, "Cash");

    await fillField(user, "Amount", "300");
    await pressButton(user, "Save $300.00");

    expect(await screen.findByText("Paid in full")).toBeOnTheScreen();
  });

  it("reopens a paid invoice when its payment is deleted", async () => {
    const { user } = await renderInvoice({ paidCents: 30000 });
    await pressText(user, "Cash");

    await pressButton(user, "Delete payment");

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });

  it("exports the PDF to the share sheet", async () => {
    const { user, standIns } = await renderInvoice({ paidCents: 10000 });

    await pressMenuAction(user, "Export PDF");

    await waitFor(() =>
      expect(standIns.share.sharedFiles).toMatchObject([{ mimeType: "application/pdf" }]),
    );
  });

  it("refunds the excess of an overpayment", async () => {
    const { user } = await renderInvoice({ paidCents: 32000 });

    await pressButton(user, "Refund it");
    await pressButton(user, "Record $20.00 refund");

    expect(await screen.findByLabelText("Balance: $0.00")).toBeOnTheScreen();
  });

  it("refuses a refund above what was paid", async () => {
    const { user } = await renderInvoice({ paidCents: 10000 });
    await pressButton(user, "Refund");

    await fillField(user, "Amount", "150");
    await pressButton(user, "Record $150.00 refund");

    expect(await screen.findByText("Enter no more than the $100.00 paid.")).toBeOnTheScreen();
  });

  it("shows a provider's payment as read-only", async () => {
    await renderInvoice({ paidCents: 10000, providerRef: "cs_1" });

    expect(await screen.findByText(/Paid online/)).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: /Paid online/ }).length).toBe(0);
  });

  it("warns when the total is above the approved amount", async () => {
    const { user } = await renderApp({
      seed: async (tx) => {
        const quote = buildQuote({ totalCents: 25000 });
        const { id: quoteId } = await createRecord(tx, "quote", quote);
        await createRecord(tx, "quoteApproval", buildQuoteApproval({ quoteId, quote }));
        await createRecord(tx, "invoice", buildInvoice({ quoteIds: [quoteId], totalCents: 30000 }));
      },
    });

    await openInvoice(user, "INV-00001");

    expect(await screen.findByText(/\$50.00 more than the \$250.00/)).toBeOnTheScreen();
  });

  it("issues a draft when it is sent", async () => {
    const { user } = await renderInvoice({ status: "draft" });

    await pressButton(user, "Send invoice");
    await pressButton(user, "Send by text");

    expect(await screen.findByRole("button", { name: "Send reminder" })).toBeOnTheScreen();
  });

  it("marks a draft as sent", async () => {
    const { user } = await renderInvoice({ status: "draft" });

    await pressMenuAction(user, /Mark as sent/);

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });

  it("moves a sent invoice back to draft", async () => {
    const { user } = await renderInvoice();

    await pressMenuAction(user, /Move back to draft/);

    expect(await screen.findByText("Not sent yet")).toBeOnTheScreen();
  });

  it("voids a sent invoice", async () => {
    const { user } = await renderInvoice();

    await pressMenuAction(user, /Void invoice/);

    expect(await screen.findByText("Void")).toBeOnTheScreen();
  });

  it("returns to Billing after deleting a draft", async () => {
    const { user } = await renderInvoice({ status: "draft" });

    await pressMenuAction(user, /Delete draft/);

    expect(await screen.findByText("Write your first invoice")).toBeOnTheScreen();
  });
});

describe("with no invoice number left offline", () => {
  async function saveUnnumberedInvoice() {
    const app = await renderApp({
      online: false,
      seed: async (tx) => {
        await discardNumberBlocks(tx);
        await createRecord(tx, "client", buildClient({ name: "Dana Ruiz" }));
      },
    });
    await startInvoice(app.user, "Dana Ruiz");
    await pressButton(app.user, "Save invoice");
    await screen.findByText("Not sent yet");
    return app;
  }

  it("says why the draft has no number", async () => {
    await saveUnnumberedInvoice();

    expect(await screen.findByText(/run out of invoice numbers/)).toBeOnTheScreen();
  });

  it("assigns a number after reconnecting", async () => {
    const { user, standIns } = await saveUnnumberedInvoice();

    standIns.network.setOnline(true);
    await pressButton(user, "Assign now");

    expect(await screen.findByText("INV-00021")).toBeOnTheScreen();
  });
});
