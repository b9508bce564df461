import type { Page } from "@playwright/test";

import type { MerchantStatus } from "@/api/payments-api";
import { connectStripe, openCardPayments, submitHostedPage } from "@dev/browser/hosted-pages";
import { pressButton, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";
import { openInvoice } from "./billing";

const MERCHANT_URL = /\/payments\/merchant$/;

async function requestLink(page: Page, expectedText: string): Promise<void> {
  await openInvoice(page, "INV-01043");
  await pressButton(page, "Send payment link");
  await waitForText(page, expectedText);
}

async function openLinkSheet(page: Page): Promise<void> {
  await connectStripe(page);
  await requestLink(page, "Scan with a phone camera");
}

async function openLinkedInvoice(page: Page): Promise<void> {
  await openLinkSheet(page);
  await pressButton(page, "Close");
  await waitForText(page, "Payment link is active");
}

function createMerchantScenario(status: MerchantStatus): Scenario {
  return {
    name: `card-payments-${status}`,
    account: "empty",
    prepare: async (page) => {
      await page.route(MERCHANT_URL, (route) => route.fulfill({ json: { status } }));
      await openCardPayments(page);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: "card-payments",
    account: "empty",
    prepare: async (page) => {
      await openCardPayments(page);
      await waitForText(page, "Not connected");
    },
  },
  {
    name: "card-payments-connected",
    account: "empty",
    prepare: async (page) => {
      await connectStripe(page);
      await openCardPayments(page);
      await waitForText(page, "You can take cards");
    },
  },
  createMerchantScenario("incomplete"),
  createMerchantScenario("pending"),
  createMerchantScenario("rejected"),
  {
    name: "card-payments-loading",
    account: "empty",
    prepare: async (page) => {
      // A handler that neither fulfills nor aborts leaves the request pending.
      await page.route(MERCHANT_URL, () => {});
      await openCardPayments(page);
    },
  },
  {
    name: "card-payments-error",
    account: "empty",
    prepare: async (page) => {
      await page.route(MERCHANT_URL, (route) =>
        route.fulfill({
          status: 500,
          json: { code: "internal_error", message: "Provider failure" },
        }),
      );
      await openCardPayments(page);
      await waitForText(page, "Try again");
    },
  },
  { name: "card-payments-offline", account: "empty", offline: true, prepare: openCardPayments },
  { name: "payment-link", prepare: openLinkSheet },
  { name: "payment-link-active", prepare: openLinkedInvoice },
  {
    name: "payment-link-paid",
    prepare: async (page) => {
      await openLinkSheet(page);
      await submitHostedPage(page, "Open page", "Pay by card");
      await waitForText(page, "The payment is recorded");
    },
  },
  {
    name: "payment-link-warning",
    prepare: async (page) => {
      await openLinkedInvoice(page);
      await pressButton(page, "Record payment");
      await waitForText(page, "could pay twice");
    },
  },
  { name: "payment-link-not-connected", prepare: (page) => requestLink(page, "Connect Stripe") },
  {
    name: "payment-link-offline",
    offline: true,
    prepare: (page) => requestLink(page, "Needs connection"),
  },
];
