import { randomUUID } from "node:crypto";

import { deleteAccount } from "@/api/account-api";
import {
  createPaymentLink,
  getMerchant,
  ONBOARDING_RETURN_URL,
  startOnboarding,
} from "@/api/payments-api";
import { type FakeStripeState, getObject } from "@dev/fake-stripe/state";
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
  submitOnboarding,
} from "./payment-link-fixtures";

const QUOTE_ID = randomUUID();
/** One call to Stripe makes this many attempts. */
const ATTEMPTS_PER_CALL = 3;

let servers: PaymentServers;
let stripe: FakeStripeState;
let account: LinkedInvoice;

beforeAll(async () => {
  servers = await startPaymentServers();
  stripe = servers.stripe.state;
});
afterAll(() => servers.close());
beforeEach(async () => {
  stripe.failureCount = 0;
  account = await createLinkedInvoice(servers, { status: "draft", quoteIds: [QUOTE_ID] });
});

function getStripeLink(linkRef = account.linkRef) {
  return getObject(stripe.links, linkRef);
}

function editInvoice(changes: Record<string, unknown>) {
  return pushEdit(account.apiClient, account.invoice, changes);
}

function pushPayment(overrides = {}) {
  return pushNewRecord(account.apiClient, "payment", buildPayment(overrides));
}

function requestLink(amountCents: number) {
  return createPaymentLink(account.apiClient, account.invoice.id, { amountCents });
}

async function pullLinkStatus(linkRef = account.linkRef) {
  const links = await pullData(account.apiClient, "paymentLink");
  return links.find(({ providerRef }) => providerRef === linkRef)?.status;
}

describe("onboarding", () => {
  it.each(["active", "pending", "rejected"])("reports an account that is %s", async (status) => {
    await submitOnboarding(account.apiClient, status);

    expect(await getMerchant(account.apiClient)).toEqual({ status });
  });

  it("resumes with the same Stripe account", async () => {
    const accountCount = stripe.accounts.size;

    await startOnboarding(account.apiClient);

    expect(stripe.accounts.size).toBe(accountCount);
  });

  it("connects again after the Stripe account was closed", async () => {
    stripe.accounts.delete(getStripeLink().account.id);

    await submitOnboarding(account.apiClient);

    expect(await getMerchant(account.apiClient)).toEqual({ status: "active" });
  });

  it.each(["return_url", "refresh_url"] as const)("links from %s to the app", async (field) => {
    const [accountLink] = stripe.accountLinks.values();

    const response = await fetch(servers.server.url + new URL(accountLink[field]).pathname);

    expect(await response.text()).toContain(`href="${ONBOARDING_RETURN_URL}"`);
  });
});

describe("deactivation", () => {
  it.each([
    ["the invoice is voided", () => editInvoice({ status: "void" })],
    ["the invoice is deleted", () => editInvoice({ deletedAt: DEFAULT_TIMESTAMP })],
    ["the total changes", () => editInvoice({ totalCents: 30000 })],
    ["another payment arrives", () => pushPayment({ invoiceId: account.invoice.id })],
    ["a deposit arrives", () => pushPayment({ quoteId: QUOTE_ID })],
    ["a link for another amount replaces it", () => requestLink(5000)],
  ])("deactivates the link when %s", async (_cause, applyChange) => {
    await applyChange();

    expect(await pullLinkStatus()).toBe("deactivated");
    await waitUntil(() => !getStripeLink().active);
  });

  it.each([
    ["the draft is issued", () => editInvoice({ status: "sent" })],
    ["the notes change", () => editInvoice({ notes: "Thank you" })],
    ["another invoice is paid", () => pushPayment({ invoiceId: randomUUID() })],
  ])("keeps the link active when %s", async (_cause, applyChange) => {
    await applyChange();

    expect(await pullLinkStatus()).toBe("active");
  });

  it.each([
    ["gets a reference", { reference: "1042" }, "active"],
    ["is deleted", { deletedAt: DEFAULT_TIMESTAMP }, "deactivated"],
  ])("follows the balance when an earlier payment %s", async (_cause, changes, expectedStatus) => {
    const payment = await pushPayment({ invoiceId: account.invoice.id });
    const { ref } = await requestLink(11600);

    await pushEdit(account.apiClient, payment, changes);

    expect(await pullLinkStatus(ref)).toBe(expectedStatus);
  });
});

describe("account deletion", () => {
  function deleteLinkedAccount() {
    return deleteAccount(account.apiClient, account.credentials.password);
  }

  it("deactivates the link", async () => {
    await deleteLinkedAccount();

    expect(await waitUntil(() => !getStripeLink().active)).toBe(true);
  });

  it("keeps the link of another account active", async () => {
    const otherAccount = await createLinkedInvoice(servers);

    await deleteLinkedAccount();

    await waitUntil(() => !getStripeLink().active);
    expect(getStripeLink(otherAccount.linkRef).active).toBe(true);
  });

  it("deactivates the link once Stripe is available again", async () => {
    stripe.failureCount = ATTEMPTS_PER_CALL;

    await deleteLinkedAccount();

    await waitUntil(() => !getStripeLink().active);
    expect(stripe.failureCount).toBe(0);
  });

  it("completes an earlier deactivation that Stripe has not accepted", async () => {
    stripe.failureCount = ATTEMPTS_PER_CALL;
    await editInvoice({ status: "void" });

    await deleteLinkedAccount();

    await waitUntil(() => !getStripeLink().active);
    expect(stripe.failureCount).toBe(0);
  });
});

describe("outage", () => {
  it("creates a link despite one failed request", async () => {
    stripe.failureCount = 1;

    const { ref } = await requestLink(5000);

    expect(getStripeLink(ref)).toMatchObject({
      productName: "Invoice INV-00001",
      amountCents: 5000,
    });
  });

  it("refuses a new link and keeps the old one", async () => {
    stripe.failureCount = Infinity;

    await expect(requestLink(5000)).rejects.toMatchObject({ code: "provider_unavailable" });

    expect(await pullData(account.apiClient, "paymentLink")).toMatchObject([{ status: "active" }]);
  });

  it("refuses a link if a payment arrives while Stripe is being called", async () => {
    stripe.failureCount = ATTEMPTS_PER_CALL - 1;
    const outcome = requestLink(5000).catch((error: unknown) => error);
    await waitUntil(() => stripe.failureCount < ATTEMPTS_PER_CALL - 1);

    await pushPayment({ invoiceId: account.invoice.id });

    expect(await outcome).toMatchObject({ code: "invoice_not_payable" });
  });

  it("retries a deactivation until Stripe accepts it", async () => {
    stripe.failureCount = ATTEMPTS_PER_CALL;

    await editInvoice({ status: "void" });

    await waitUntil(() => !getStripeLink().active);
    expect(stripe.failureCount).toBe(0);
  });
});
