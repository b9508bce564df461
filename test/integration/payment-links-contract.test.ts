import type { ApiClient } from "@/api/api-client";
import {
  createPaymentLink,
  deactivatePaymentLink,
  getMerchant,
  startOnboarding,
} from "@/api/payments-api";
import { startFakeBackend } from "@dev/fake-backend/fake-backend";
import { registerApiAccount } from "@test/sync/api-account";

import {
  pullData,
  pushInvoice,
  startPaymentServers,
  submitOnboarding,
  TOTAL_CENTS,
} from "./payment-link-fixtures";

const REQUEST = { amountCents: TOTAL_CENTS };

async function startServerWithStripe() {
  const { server, close } = await startPaymentServers();
  return { url: server.url, close };
}

async function openOnboardingUrl(apiClient: ApiClient) {
  return fetch((await startOnboarding(apiClient)).url);
}

describe.each([
  ["fake backend", () => startFakeBackend(), openOnboardingUrl],
  ["real server", startServerWithStripe, submitOnboarding],
])("%s", (_name, startBackend, connectMerchant) => {
  let backend: { url: string; close(): Promise<void> };
  let apiClient: ApiClient;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());
  beforeEach(async () => {
    ({ apiClient } = await registerApiAccount(backend.url));
  });

  it("reports a new account as not connected", async () => {
    expect(await getMerchant(apiClient)).toEqual({ status: "not_connected" });
  });

  it("reports an unfinished onboarding as incomplete", async () => {
    await startOnboarding(apiClient);

    expect(await getMerchant(apiClient)).toEqual({ status: "incomplete" });
  });

  it("refuses a link until onboarding is complete", async () => {
    const invoice = await pushInvoice(apiClient);
    await startOnboarding(apiClient);

    await expect(createPaymentLink(apiClient, invoice.id, REQUEST)).rejects.toMatchObject({
      code: "merchant_not_active",
    });
  });

  describe("with a connected account", () => {
    beforeEach(() => connectMerchant(apiClient));

    it("syncs a new link as a record", async () => {
      const invoice = await pushInvoice(apiClient);

      const { url, ref } = await createPaymentLink(apiClient, invoice.id, REQUEST);

      expect(await pullData(apiClient, "paymentLink")).toEqual([
        {
          invoiceId: invoice.id,
          url,
          providerRef: ref,
          amountCents: TOTAL_CENTS,
          status: "active",
        },
      ]);
    });

    it("returns one link to concurrent requests for the same amount", async () => {
      const invoice = await pushInvoice(apiClient);

      const [first, second] = await Promise.all([
        createPaymentLink(apiClient, invoice.id, REQUEST),
        createPaymentLink(apiClient, invoice.id, REQUEST),
      ]);

      expect(second).toEqual(first);
    });

    it("deactivates a link on request", async () => {
      const invoice = await pushInvoice(apiClient);
      await createPaymentLink(apiClient, invoice.id, REQUEST);

      await deactivatePaymentLink(apiClient, invoice.id);

      expect(await pullData(apiClient, "paymentLink")).toMatchObject([{ status: "deactivated" }]);
    });

    it.each([
      ["a void invoice", { status: "void" }, TOTAL_CENTS, "invoice_not_payable"],
      ["an unnumbered invoice", { number: undefined }, TOTAL_CENTS, "invoice_not_payable"],
      ["more than the total", {}, TOTAL_CENTS + 1, "invoice_not_payable"],
      ["less than 50 cents", {}, 49, "invalid_request"],
    ] as const)("refuses a link for %s", async (_case, overrides, amountCents, code) => {
      const invoice = await pushInvoice(apiClient, overrides);

      await expect(createPaymentLink(apiClient, invoice.id, { amountCents })).rejects.toMatchObject(
        { code },
      );
    });

    it("does not find another account's invoice", async () => {
      const otherAccount = await registerApiAccount(backend.url);
      const invoice = await pushInvoice(otherAccount.apiClient);

      await expect(createPaymentLink(apiClient, invoice.id, REQUEST)).rejects.toMatchObject({
        code: "not_found",
      });
    });
  });
});
