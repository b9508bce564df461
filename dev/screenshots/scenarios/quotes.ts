import type { Page } from "@playwright/test";

import {
  fillField,
  openTab,
  pressButton,
  pressText,
  waitForLabel,
  waitForText,
} from "@dev/browser/page-actions";
import { drawSignature } from "@dev/browser/signature-drawing";

import { openClient } from "./clients";
import type { Scenario } from "../scenario";

const DRAFT_QUOTE = "Q-00221";
const SENT_QUOTE = "Q-00218";
const APPROVED_QUOTE = "Q-00215";
const FLEET_QUOTE = "Q-00219";
const EXPIRED_QUOTE = "Q-00214";

async function openQuoteList(page: Page): Promise<void> {
  await openTab(page, "Billing");
  await pressText(page, "Quotes");
}

async function searchQuotes(page: Page, search: string): Promise<void> {
  await openQuoteList(page);
  await pressButton(page, "Search");
  await fillField(page, "Search quotes", search);
}

/** Opens the quote `number`, then presses `buttonNames` in order. */
async function openQuote(
  page: Page,
  number: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await searchQuotes(page, number);
  await pressText(page, new RegExp(`^${number} ·`));
  await waitForText(page, "Preview PDF");
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

async function signQuote(page: Page): Promise<void> {
  await openQuote(page, SENT_QUOTE, "Capture signature");
  await drawSignature(page);
}

async function approveQuote(page: Page): Promise<void> {
  await signQuote(page);
  await pressButton(page, /^Approve \$/);
  await waitForText(page, "Please hand the phone back");
}

/** Converts the approved quote to an invoice, then adds a part in the invoice editor. */
async function addUnapprovedLine(page: Page): Promise<void> {
  await openQuote(page, APPROVED_QUOTE, "Convert to invoice");
  await pressButton(page, "Edit invoice");
  await pressButton(page, "Add part");
  await fillField(page, "Description", "Fuel filter");
  await fillField(page, "Price each", "24");
  await pressButton(page, "Add line");
  await page.getByText(/the client approved/).scrollIntoViewIfNeeded();
}

export const scenarios: Scenario[] = [
  { name: "quotes", prepare: openQuoteList },
  { name: "quotes-empty", account: "empty", prepare: openQuoteList },
  { name: "quotes-offline", offline: true, prepare: openQuoteList },
  {
    name: "quotes-no-match",
    prepare: async (page) => {
      await searchQuotes(page, "zamboni");
      await waitForText(page, "No quotes match");
    },
  },
  {
    name: "quote-new",
    prepare: async (page) => {
      await openQuoteList(page);
      await pressButton(page, "New quote");
    },
  },
  { name: "quote-draft", prepare: (page) => openQuote(page, DRAFT_QUOTE) },
  { name: "quote", prepare: (page) => openQuote(page, SENT_QUOTE) },
  { name: "quote-menu", prepare: (page) => openQuote(page, SENT_QUOTE, "More actions") },
  { name: "quote-approved", prepare: (page) => openQuote(page, APPROVED_QUOTE) },
  { name: "quote-declined", prepare: (page) => openQuote(page, "Q-00209") },
  { name: "quote-supplement", prepare: (page) => openQuote(page, "Q-00220") },
  { name: "quote-fleet", prepare: (page) => openQuote(page, FLEET_QUOTE) },
  { name: "quote-editor", prepare: (page) => openQuote(page, DRAFT_QUOTE, "Edit quote") },
  {
    name: "quote-blueprint-picker",
    prepare: (page) => openQuote(page, DRAFT_QUOTE, "Edit quote", "Add from a blueprint"),
  },
  {
    name: "quote-fleet-line",
    prepare: (page) => openQuote(page, FLEET_QUOTE, "Edit quote", "Add part"),
  },
  { name: "quote-expired", prepare: (page) => openQuote(page, EXPIRED_QUOTE, "Capture signature") },
  { name: "quote-extension", prepare: (page) => openQuote(page, EXPIRED_QUOTE, "Extend") },
  {
    name: "quote-remote-approval",
    prepare: (page) => openQuote(page, SENT_QUOTE, "Record approval"),
  },
  {
    name: "quote-signature-missing",
    prepare: (page) => openQuote(page, FLEET_QUOTE, "Capture signature", /^Approve \$/),
  },
  { name: "quote-signature", prepare: signQuote },
  { name: "quote-signature-done", prepare: approveQuote },
  {
    name: "quote-signed",
    prepare: async (page) => {
      await approveQuote(page);
      await pressButton(page, "Done");
      await waitForLabel(page, "Signature of Dana Ruiz");
    },
  },
  {
    name: "job-quoted-parts",
    prepare: async (page) => {
      await openQuote(page, APPROVED_QUOTE, "Open job");
      await page.getByRole("radio", { name: "Parts", exact: true }).click();
      await waitForText(page, "Quoted, not added yet");
    },
  },
  { name: "invoice-over-approval-editor", prepare: addUnapprovedLine },
  {
    name: "invoice-over-approval",
    prepare: async (page) => {
      await addUnapprovedLine(page);
      await pressButton(page, "Save invoice");
      await waitForText(page, "Invoice saved");
    },
  },
  {
    name: "quote-client-list",
    prepare: async (page) => {
      await openClient(page, "Tom Kowalski");
      await pressText(page, "Quotes");
    },
  },
  {
    name: "quote-declined-work",
    prepare: async (page) => {
      await openQuote(page, "Q-00209");
      await pressButton(page, /Ford F-150/);
      await page
        .getByText("Declined work", { exact: true })
        .evaluate((label) => label.scrollIntoView());
    },
  },
];
