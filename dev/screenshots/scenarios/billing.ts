import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function openBillingView(page: Page, view: string): Promise<void> {
  await openTab(page, "Billing");
  await pressText(page, view);
}

async function searchInvoices(page: Page, search: string): Promise<void> {
  await openTab(page, "Billing");
  await pressButton(page, "Search");
  await fillField(page, "Search invoices", search);
}

export async function openInvoice(page: Page, number: string): Promise<void> {
  await searchInvoices(page, number);
  await pressText(page, new RegExp(number));
  await waitForText(page, "Line items");
}

async function pressInvoiceButton(page: Page, name: string): Promise<void> {
  await openInvoice(page, "INV-01043");
  await pressButton(page, name);
}

async function requestInvoiceEdit(page: Page): Promise<void> {
  await pressInvoiceButton(page, "More actions");
  await pressText(page, "Edit invoice");
}

async function openInvoiceEditor(page: Page): Promise<void> {
  await requestInvoiceEdit(page);
  await pressButton(page, "Edit anyway");
}

async function submitOverpayment(page: Page): Promise<void> {
  await pressInvoiceButton(page, "Record payment");
  await fillField(page, "Amount", "300");
  await pressButton(page, "Record $300.00");
}

async function pressClientButton(page: Page, name: string): Promise<void> {
  await openTab(page, "Clients");
  await pressButton(page, /Harbor Plumbing.*vehicles/);
  await pressText(page, "Invoices");
  await pressButton(page, name);
}

async function startDeposit(page: Page): Promise<void> {
  await openBillingView(page, "Quotes");
  await pressText(page, /^Q-00218 ·/);
  await pressText(page, "Take a deposit");
  await fillField(page, "Amount", "150");
}

export const scenarios: Scenario[] = [
  { name: "billing", prepare: (page) => openBillingView(page, "Open") },
  { name: "billing-empty", account: "empty", prepare: (page) => openTab(page, "Billing") },
  { name: "billing-search", prepare: (page) => searchInvoices(page, "dana") },
  { name: "invoice", prepare: (page) => openInvoice(page, "INV-01043") },
  { name: "invoice-draft", prepare: (page) => openInvoice(page, "INV-01044") },
  { name: "invoice-paid", prepare: (page) => openInvoice(page, "INV-01034") },
  { name: "invoice-payment", prepare: (page) => pressInvoiceButton(page, "Record payment") },
  { name: "invoice-editor", prepare: openInvoiceEditor },
  {
    name: "invoice-line",
    prepare: async (page) => {
      await openInvoiceEditor(page);
      await waitForText(page, "Invoice total");
      await pressText(page, "Front rotor");
    },
  },
  { name: "invoice-edit-confirmation", prepare: requestInvoiceEdit },
  { name: "invoice-overpayment", prepare: submitOverpayment },
  {
    name: "invoice-overpaid",
    prepare: async (page) => {
      await submitOverpayment(page);
      await pressButton(page, "Record anyway");
      await waitForText(page, "Refund it");
    },
  },
  { name: "invoice-refund", prepare: (page) => pressInvoiceButton(page, "Refund") },
  { name: "invoice-refunded", prepare: (page) => openInvoice(page, "INV-01009") },
  { name: "deposit-sheet", prepare: startDeposit },
  {
    name: "deposit-recorded",
    prepare: async (page) => {
      await startDeposit(page);
      await pressButton(page, "Record $150.00");
      await waitForText(page, "Deposit · cash");
    },
  },
  {
    name: "today-overdue",
    prepare: (page) => page.getByLabel("Remind about INV-01027").scrollIntoViewIfNeeded(),
  },
  { name: "statement", prepare: (page) => pressClientButton(page, "Statement") },
  {
    name: "statement-payment",
    prepare: async (page) => {
      await pressClientButton(page, "Record payment");
      await fillField(page, "Amount", "1700");
    },
  },
  {
    name: "invoice-large-amount",
    prepare: async (page) => {
      await openInvoiceEditor(page);
      await pressButton(page, "Add part");
      await fillField(
        page,
        "Description",
        "Remanufactured long block with gaskets, seals and timing set",
      );
      await fillField(page, "Price each", "1,234,567.89");
      await pressButton(page, "Add line");
      await pressButton(page, "Save invoice");
      await waitForText(page, "Invoice saved");
    },
  },
  { name: "invoice-menu", prepare: (page) => pressInvoiceButton(page, "More actions") },
  {
    name: "invoice-new",
    prepare: async (page) => {
      await openTab(page, "Billing");
      await pressButton(page, "New invoice");
    },
  },
  { name: "billing-no-match", prepare: (page) => searchInvoices(page, "Zimmerman") },
  { name: "invoice-overdue", prepare: (page) => openInvoice(page, "INV-01027") },
  {
    name: "invoice-payment-edit",
    prepare: async (page) => {
      await openInvoice(page, "INV-01043");
      await pressText(page, "Cash");
    },
  },
  {
    name: "invoice-void",
    prepare: async (page) => {
      await openInvoice(page, "INV-01019");
      await pressButton(page, "More actions");
      await pressText(page, "Void invoice");
    },
  },
];
