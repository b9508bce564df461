import { screen, waitFor } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { listActiveLinks, payLink, updateLinkStatus } from "@dev/fake-backend/payment-links";
import { openInvoice, submitPayment } from "@test/actions/billing-actions";
import { openFromMore, pressButton, pressText } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { buildInvoice, buildPayment } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildLineItem } from "@test/builders/documents";

const QR_CODE_LABEL = "QR code for the payment link";

async function renderAccount(merchantStatus, seed = undefined) {
  const app = await renderApp({ seed });
  const [account] = app.backend.state.accountsByEmail.values();
  account.merchantStatus = merchantStatus;
  return { ...app, account };
}

/** Opens an invoice for 300.00. */
async function renderInvoice({ merchantStatus = "active", status = "sent", paidCents = 0 } = {}) {
  const app = await renderAccount(merchantStatus, async (tx) => {
    const client = await createRecord(tx, "client", buildClient({ phone: "555-010-0142" }));
    const lineItems = [buildLineItem({ unitCostCents: 18000, unitPriceCents: 30000 })];
    const invoiceData = buildInvoice({ clientId: client.id, status, lineItems, totalCents: 30000 });
    const { id: invoiceId } = await createRecord(tx, "invoice", invoiceData);
    if (paidCents > 0) {
      await createRecord(tx, "payment", buildPayment({ invoiceId, amountCents: paidCents }));
    }
  });
  await openInvoice(app.user, "INV-00001");
  return app;
}

async function renderLinkSheet(options = {}) {
  const app = await renderInvoice(options);
  await pressButton(app.user, "Send payment link");
  await screen.findByLabelText(QR_CODE_LABEL);
  await app.runSync();
  return { ...app, link: listActiveLinks(app.account)[0] };
}

async function renderLinkedInvoice() {
  const app = await renderLinkSheet();
  await pressButton(app.user, "Close");
  return app;
}

describe("Card payments", () => {
  it("shows the new status when onboarding closes", async () => {
    const { user, standIns, account } = await renderAccount("not_connected");
    standIns.browser.openAuthSession = async () => {
      account.merchantStatus = "active";
    };
    await openFromMore(user, "Settings", "Card payments");

    await pressButton(user, "Connect Stripe");

    expect(await screen.findByText("You can take cards")).toBeOnTheScreen();
  });

  it("offers to continue an onboarding that was left unfinished", async () => {
    const { user } = await renderAccount("not_connected");
    await openFromMore(user, "Settings", "Card payments");

    await pressButton(user, "Connect Stripe");

    expect(await screen.findByRole("button", { name: "Continue setup" })).toBeOnTheScreen();
  });

  it("explains a server without Stripe settings", async () => {
    const { user, backend } = await renderAccount("not_connected");
    backend.switches.hasStripeKeys = false;

    await openFromMore(user, "Settings", "Card payments");

    expect(await screen.findByText("Card payments aren't available")).toBeOnTheScreen();
  });
});

describe("Send payment link", () => {
  it("creates a link for the balance", async () => {
    const { link } = await renderLinkSheet({ paidCents: 10000 });

    expect(link.data.amountCents).toBe(20000);
  });

  it("writes the link into a text message", async () => {
    const { user, standIns, link } = await renderLinkSheet();

    await pressButton(user, "Send message");
    await pressButton(user, "Send by text");

    await waitFor(() => expect(standIns.messaging.smsMessages[0].body).toContain(link.data.url));
  });

  it("opens the payment page", async () => {
    const { user, standIns, link } = await renderLinkSheet();

    await pressButton(user, "Open page");

    expect(standIns.browser.openedUrls).toEqual([link.data.url]);
  });

  it("hides margins while the client can see the screen", async () => {
    const { user } = await renderInvoice();
    await screen.findByText("40% margin");

    await pressButton(user, "Send payment link");
    await screen.findByLabelText(QR_CODE_LABEL);

    expect(screen.queryByText("40% margin", { includeHiddenElements: true })).toBeNull();
  });

  it("issues a draft", async () => {
    const { user } = await renderLinkSheet({ status: "draft" });

    await pressButton(user, "Close");

    expect(await screen.findByRole("button", { name: "Send reminder" })).toBeOnTheScreen();
  });

  it("shows a payment as soon as the client makes it", async () => {
    const { account, link } = await renderLinkSheet();

    payLink(account, link);

    expect(await screen.findByText("$300.00 paid")).toBeOnTheScreen();
  });

  it.each([
    ["offline", ({ standIns }) => standIns.network.setOnline(false)],
    ["refused", ({ backend }) => Object.assign(backend.switches, { isUnavailable: true })],
  ])("needs a connection and leaves a draft unchanged when %s", async (_cause, disconnect) => {
    const app = await renderInvoice({ status: "draft" });
    disconnect(app);

    await pressButton(app.user, "Send payment link");
    await screen.findByText("Needs connection");
    await pressButton(app.user, "Close");

    expect(await screen.findByText("Draft")).toBeOnTheScreen();
  });

  it("leads an account that is not connected to Card payments", async () => {
    const { user } = await renderInvoice({ merchantStatus: "not_connected" });

    await pressButton(user, "Send payment link");
    await pressButton(user, "Set up card payments");

    expect(await screen.findByRole("button", { name: "Connect Stripe" })).toBeOnTheScreen();
  });
});

describe("an invoice with a link", () => {
  it("shows the QR code again without a connection", async () => {
    const { user, standIns } = await renderLinkedInvoice();
    standIns.network.setOnline(false);

    await pressText(user, "Payment link is active");

    expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
  });

  it("warns before a payment is recorded by hand", async () => {
    const { user } = await renderLinkedInvoice();

    await pressButton(user, "Record payment");

    expect(await screen.findByText(/the client could pay twice/)).toBeOnTheScreen();
  });

  it("says that the link stays payable after a payment recorded offline", async () => {
    const { user, standIns } = await renderLinkedInvoice();
    standIns.network.setOnline(false);

    await submitPayment(user, "300");

    expect(await screen.findByText(/can still be paid until this phone syncs/)).toBeOnTheScreen();
  });

  it("refuses a new link while a bank payment is processing", async () => {
    const { user, account, link } = await renderLinkedInvoice();
    updateLinkStatus(account, link, "processing");

    await pressButton(user, "Send payment link");

    expect(await screen.findByText(/already paid by bank/)).toBeOnTheScreen();
  });

  it("turns the link off", async () => {
    const { user } = await renderLinkSheet();

    await pressButton(user, "Turn off link");
    await pressButton(user, "Turn off");

    expect(await screen.findByText("This link is turned off")).toBeOnTheScreen();
  });
});
