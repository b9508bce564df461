import { randomUUID } from "node:crypto";

import { type Request, Router } from "express";
import { z } from "zod";

import type { MerchantResponse, OnboardingResponse, PaymentLinkResponse } from "@/api/payments-api";
import { MAX_LINK_AMOUNT_CENTS, MIN_LINK_AMOUNT_CENTS } from "@/domain/payments/payment-links";

import { authenticateRequest } from "./auth";
import { HttpError } from "./http-error";
import {
  findActiveLink,
  insertLink,
  listActiveLinks,
  payLink,
  updateLinkStatus,
} from "./payment-links";
import type { Account, BackendState } from "./state";
import type { Switches } from "./switches";

const linkRequestSchema = z.object({
  amountCents: z.int().min(MIN_LINK_AMOUNT_CENTS).max(MAX_LINK_AMOUNT_CENTS),
});

function validateInvoice(account: Account, invoiceId: string, amountCents: number): void {
  const record = account.records.get(invoiceId)?.record;
  if (record?.entity !== "invoice" || record.deletedAt) {
    throw new HttpError(404, "not_found", `invoice ${invoiceId} does not exist`);
  }
  const { number, status, totalCents } = record.data;
  if (!number || status === "void" || amountCents > totalCents) {
    throw new HttpError(
      409,
      "invoice_not_payable",
      "invoice is unnumbered, void or below amountCents",
    );
  }
}

/** There is no provider here: opening an onboarding URL connects, and opening a link's URL pays. */
export function createPaymentsRouter(state: BackendState, switches: Switches): Router {
  const router = Router();

  function getSessionAccount(request: Request): Account {
    const { account } = authenticateRequest(state, request);
    if (!switches.hasStripeKeys) {
      throw new HttpError(501, "provider_not_configured", "The hasStripeKeys switch is off");
    }
    return account;
  }

  function getAccount(accountId: string): Account {
    const account = [...state.accountsByEmail.values()].find(({ id }) => id === accountId);
    if (!account) throw new HttpError(404, "not_found", `account ${accountId} does not exist`);
    return account;
  }

  router.get("/payments/merchant", (request, response) => {
    response.json({ status: getSessionAccount(request).merchantStatus } satisfies MerchantResponse);
  });

  router.post("/payments/onboarding", (request, response) => {
    const account = getSessionAccount(request);
    if (account.merchantStatus === "not_connected") account.merchantStatus = "incomplete";
    const url = `http://${request.host}/hosted/${account.id}/onboarding`;
    response.json({ url } satisfies OnboardingResponse);
  });

  router.post("/invoices/:invoiceId/payment-link", (request, response) => {
    const account = getSessionAccount(request);
    const { invoiceId } = request.params;
    const { amountCents } = linkRequestSchema.parse(request.body);
    validateInvoice(account, invoiceId, amountCents);
    if (account.merchantStatus !== "active") {
      throw new HttpError(409, "merchant_not_active", `merchant is ${account.merchantStatus}`);
    }

    const activeLink = findActiveLink(account, invoiceId);
    let data = activeLink?.data;
    if (data?.amountCents !== amountCents) {
      if (activeLink) updateLinkStatus(account, activeLink, "deactivated");
      const providerRef = randomUUID();
      const url = `http://${request.host}/hosted/${account.id}/pay/${providerRef}`;
      data = { invoiceId, amountCents, providerRef, url, status: "active" };
      insertLink(account, data);
    }
    response.json({ url: data.url, ref: data.providerRef } satisfies PaymentLinkResponse);
  });

  router.delete("/invoices/:invoiceId/payment-link", (request, response) => {
    const account = getSessionAccount(request);
    const activeLink = findActiveLink(account, request.params.invoiceId);
    if (activeLink) updateLinkStatus(account, activeLink, "deactivated");
    response.sendStatus(204);
  });

  router.get("/hosted/:accountId/onboarding", (request, response) => {
    getAccount(request.params.accountId).merchantStatus = "active";
    response.send("Connected.");
  });

  router.get("/hosted/:accountId/pay/:ref", (request, response) => {
    const account = getAccount(request.params.accountId);
    const link = listActiveLinks(account).find(
      ({ data }) => data.providerRef === request.params.ref,
    );
    if (link) payLink(account, link);
    response.send(link ? "Paid." : "This link is no longer active.");
  });

  return router;
}
