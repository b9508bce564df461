import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText } from "@dev/browser/page-actions";

import { openInvoice } from "./billing";
import type { Scenario } from "../scenario";

async function openSendSheet(page: Page, channel: string): Promise<void> {
  await openInvoice(page, "INV-01043");
  await pressButton(page, "Send or share");
  await page.getByRole("radio", { name: channel }).click();
}

async function openSettingsPath(page: Page, ...rowTitles: string[]): Promise<void> {
  await openTab(page, "More");
  for (const title of ["Settings", ...rowTitles]) await pressText(page, title);
}

export const scenarios: Scenario[] = [
  { name: "document-send-email", prepare: (page) => openSendSheet(page, "E-mail") },
  { name: "document-send-share", prepare: (page) => openSendSheet(page, "Share") },
  {
    name: "document-send-unavailable",
    prepare: async (page) => {
      await openSendSheet(page, "Text");
      await page.evaluate(() => preview.standIns.messaging.setResult("unavailable"));
      await pressButton(page, "Send by text");
    },
  },
  {
    name: "document-send-log",
    prepare: async (page) => {
      await openInvoice(page, "INV-01043");
      await page
        .getByText(/dana\.ruiz@example\.com/)
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: "document-photos",
    prepare: async (page) => {
      await openTab(page, "Jobs");
      await pressText(page, "Front brakes");
      await pressButton(page, "Finish and invoice");
      await page.getByRole("checkbox", { name: "Before photo: Right front" }).click();
      await page.getByRole("checkbox", { name: "After photo: New rotor" }).click();
    },
  },
  { name: "document-quote-settings", prepare: (page) => openSettingsPath(page, "Quote settings") },
  { name: "document-terms", prepare: (page) => openSettingsPath(page, "Terms and warranty") },
  { name: "document-templates", prepare: (page) => openSettingsPath(page, "Message templates") },
  {
    name: "document-template-form",
    prepare: (page) => openSettingsPath(page, "Message templates", "Invoice"),
  },
  {
    name: "document-template-invalid",
    prepare: async (page) => {
      await openSettingsPath(page, "Message templates", "On my way");
      await fillField(page, "Message", "Hi {name}, see you soon.");
      await pressButton(page, "Save");
    },
  },
];
