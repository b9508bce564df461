import type { Page } from "@playwright/test";

import { openTab, pressText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Settings");
}

export async function pressSettingsRow(page: Page, title: string): Promise<void> {
  await openSettings(page);
  await pressText(page, title);
}

export const scenarios: Scenario[] = [
  { name: "more", prepare: (page) => openTab(page, "More") },
  { name: "settings", prepare: openSettings },
  { name: "settings-business", prepare: (page) => pressSettingsRow(page, "Business profile") },
  {
    name: "settings-time-zone",
    prepare: async (page) => {
      await pressSettingsRow(page, "Business profile");
      await page.mouse.move(180, 400);
      await page.mouse.wheel(0, 2000);
    },
  },
  { name: "settings-rates", prepare: (page) => pressSettingsRow(page, "Tax and rates") },
  { name: "settings-invoices", prepare: (page) => pressSettingsRow(page, "Invoice settings") },
  { name: "settings-sign-out", prepare: (page) => pressSettingsRow(page, "Sign out") },
];
