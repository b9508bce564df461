import { createPaymentLink } from "@/api/payments-api";
import { pullRecords } from "@/api/sync-api";
import { calculateInvoiceBalance } from "@/domain/billing/invoice-balance";
import { payLink, refundPayment, settleDebit } from "@dev/fake-stripe/payments";
import { type FakeStripeState, getObject } from "@dev/fake-stripe/state";
import { deliverEvent } from "@dev/fake-stripe/webhooks";
import { buildPayment } from "@test/builders/billing";
import { DEFAULT_TIMESTAMP } from "@test/builders/defaults";
import { waitUntil } from "@test/wait-until";

import {
  createLinkedInvoice,
  type LinkedInvoice,
  type PaymentServers,
  pullData,
  pushEdit,
  pushNewRecord,
  startPaymentServers,
  TOTAL_CENTS,
} from "./payment-link-fixtures";

let servers: PaymentServers;
let stripe: FakeStripeState;
let account: LinkedInvoice;

function setUpServers(variables = {}) {
  beforeAll(async () => {
    servers = await startPaymentServers(variables);
    stripe = servers.stripe.state;
  });
  afterAll(() => servers.close());
  beforeEach(async () => {
    Object.assign(stripe, { webhookUrl: servers.webhookUrl, failureCount: 0, events: [] });
    account = await createLinkedInvoice(servers);
  });
}

function pullPayments() {
  return pullData(account.apiClient, "payment");
}

function pullLinks() {
  return pullData(account.apiClient, "paymentLink");
}

async function pullBalance() {
  return calculateInvoiceBalance({ status: "sent", totalCents: TOTAL_CENTS }, await pullPayments());
}

function payWithoutWebhook() {
  stripe.webhookUrl = undefined;
  return payLink(stripe, account.linkRef);
}

/** Pays as a client who opened the page before the link was deactivated. */
async function payAfterDeactivation() {
  const link = getObject(stripe.links, account.linkRef);
  await waitUntil(() => !link.active);
  link.active = true;
  return payLink(stripe, account.linkRef);
}

function waitForOwnerMail() {
  return waitUntil(() =>
    servers.server.sentMail.find(({ recipient }) => recipient === account.credentials.email),
  );
}

describe("webhook", () => {
  setUpServers();

  it("records a card payment on the invoice", async () => {
    const session = await payLink(stripe, account.linkRef);

    expect(await pullPayments()).toMatchObject([
      {
        invoiceId: account.invoice.id,
        amountCents: TOTAL_CENTS,
        method: "link",
        providerRef: session.id,
      },
    ]);
  });

  it("marks the link as paid without a sync conflict", async () => {
    await payLink(stripe, account.linkRef);

    expect(await pullLinks()).toMatchObject([{ status: "paid" }]);
    expect(await pullData(account.apiClient, "syncConflict")).toEqual([]);
  });

  it("dates a payment in the account's time zone", async () => {
    const settings = { name: "Ortega Auto", timeZone: "America/Chicago" };
    await pushNewRecord(account.apiClient, "businessSettings", settings);

    await payLink(stripe, account.linkRef, "card", Date.parse("2027-01-01T03:00:00Z") / 1000);

    expect(await pullPayments()).toMatchObject([{ date: "2026-12-31" }]);
  });

  it("e-mails the owner about a payment", async () => {
    await payLink(stripe, account.linkRef);

    expect(await waitForOwnerMail()).toMatchObject({ subject: "$216.00 paid on INV-00001" });
  });

  it("records one payment for a repeated event", async () => {
    await payWithoutWebhook();

    const statuses = await Promise.all(
      Array.from({ length: 3 }, () => deliverEvent(servers.webhookUrl, stripe.events[0])),
    );

    expect(statuses).toEqual([200, 200, 200]);
    expect(await pullPayments()).toHaveLength(1);
  });

  it("does not restore a deleted payment", async () => {
    await payLink(stripe, account.linkRef);
    const { records } = await pullRecords(account.apiClient);
    const [payment] = records.filter(({ entity }) => entity === "payment");
    await pushEdit(account.apiClient, payment, { deletedAt: DEFAULT_TIMESTAMP });

    await deliverEvent(servers.webhookUrl, stripe.events[0]);

    expect(await pullPayments()).toEqual([]);
  });

  it("records nothing for a bad signature", async () => {
    await payWithoutWebhook();

    const status = await deliverEvent(servers.webhookUrl, stripe.events[0], "whsec_other");

    expect(status).toBe(400);
    expect(await pullPayments()).toEqual([]);
  });

  it("records nothing for an event from another account", async () => {
    const otherAccount = await createLinkedInvoice(servers);
    const otherMerchant = getObject(stripe.links, otherAccount.linkRef).account;
    await payWithoutWebhook();

    await deliverEvent(servers.webhookUrl, { ...stripe.events[0], account: otherMerchant.id });

    expect(await pullPayments()).toEqual([]);
    expect(await pullData(otherAccount.apiClient, "payment")).toEqual([]);
  });

  it("fails while Stripe's API is down, so that the event is sent again", async () => {
    await payWithoutWebhook();
    stripe.failureCount = Infinity;

    expect(await deliverEvent(servers.webhookUrl, stripe.events[0])).toBe(502);
  });

  it("deactivates the newer link when the one that it replaced is paid", async () => {
    const { ref } = await createPaymentLink(account.apiClient, account.invoice.id, {
      amountCents: 100,
    });

    await payAfterDeactivation();

    expect(await pullLinks()).toMatchObject([
      { providerRef: account.linkRef, status: "paid" },
      { providerRef: ref, status: "deactivated" },
    ]);
  });

  it("records each partial refund once", async () => {
    const session = await payLink(stripe, account.linkRef);

    await refundPayment(stripe, session, 5400);
    await refundPayment(stripe, session, 1000);

    expect(await pullPayments()).toMatchObject([
      { amountCents: TOTAL_CENTS },
      { amountCents: -5400 },
      { amountCents: -1000 },
    ]);
  });

  it("leaves nothing due after a refund", async () => {
    await refundPayment(stripe, await payLink(stripe, account.linkRef), 5400);

    expect(await pullBalance()).toMatchObject({ creditCents: 5400, balanceCents: 0 });
  });

  it("gives no credit for the refund of an overpayment", async () => {
    const cashPayment = buildPayment({ invoiceId: account.invoice.id, amountCents: 2000 });
    await pushNewRecord(account.apiClient, "payment", cashPayment);

    await refundPayment(stripe, await payAfterDeactivation(), 2000);

    expect(await pullBalance()).toMatchObject({ creditCents: 0, balanceCents: 0 });
  });

  it("records the payment with a refund whose event arrives first", async () => {
    await refundPayment(stripe, await payWithoutWebhook(), 5400);

    await deliverEvent(servers.webhookUrl, stripe.events[1]);

    expect(await pullPayments()).toMatchObject([
      { amountCents: TOTAL_CENTS },
      { amountCents: -5400 },
    ]);
  });

  it("reads refunds beyond the first page", async () => {
    const session = await payWithoutWebhook();
    await Promise.all(Array.from({ length: 101 }, () => refundPayment(stripe, session, 1)));

    await deliverEvent(servers.webhookUrl, stripe.events[0]);

    expect(await pullBalance()).toMatchObject({ creditCents: 101 });
  });

  it("does not record a pending refund", async () => {
    const session = await payWithoutWebhook();
    await refundPayment(stripe, session, 5400);
    session.refunds[0].status = "pending";

    await deliverEvent(servers.webhookUrl, stripe.events[1]);

    expect(await pullPayments()).toMatchObject([{ amountCents: TOTAL_CENTS }]);
  });
});

describe("bank debit", () => {
  setUpServers();

  it("records no payment while it is processing", async () => {
    await payLink(stripe, account.linkRef, "bank");

    expect(await pullLinks()).toMatchObject([{ status: "processing" }]);
    expect(await pullPayments()).toEqual([]);
  });

  it("prevents a new link while it is processing", async () => {
    await payLink(stripe, account.linkRef, "bank");

    await expect(
      createPaymentLink(account.apiClient, account.invoice.id, { amountCents: TOTAL_CENTS }),
    ).rejects.toMatchObject({ code: "invoice_not_payable" });
  });

  it("pays the invoice when it settles", async () => {
    await settleDebit(stripe, await payLink(stripe, account.linkRef, "bank"), "succeeded");

    expect(await pullBalance()).toMatchObject({ status: "paid" });
  });

  it("ends the link and tells the owner when it fails", async () => {
    await settleDebit(stripe, await payLink(stripe, account.linkRef, "bank"), "failed");

    expect(await pullLinks()).toMatchObject([{ status: "deactivated" }]);
    expect(await waitForOwnerMail()).toMatchObject({ subject: "Bank payment failed on INV-00001" });
  });
});

describe("reconciliation", () => {
  setUpServers({ PAYMENT_RECONCILIATION_SECONDS: "1" });

  it("records a payment whose event was missed", async () => {
    await payWithoutWebhook();

    const payment = await waitUntil(async () => (await pullPayments()).at(0));

    expect(payment.amountCents).toBe(TOTAL_CENTS);
  });

  it("records a refund whose event was missed", async () => {
    const session = await payLink(stripe, account.linkRef);
    stripe.webhookUrl = undefined;
    await refundPayment(stripe, session, 5400);

    const refund = await waitUntil(async () => (await pullPayments()).at(1));

    expect(refund.amountCents).toBe(-5400);
  });
});
