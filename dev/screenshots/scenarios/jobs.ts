import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function openClientPicker(page: Page): Promise<void> {
  await pressButton(page, "New job");
  await pressButton(page, "Client");
  await waitForText(page, "Aisha Rahman");
}

export const scenarios: Scenario[] = [
  { name: "today", prepare: (page) => waitForText(page, "Front brakes") },
  { name: "today-empty", account: "empty" },
  { name: "jobs", prepare: (page) => openTab(page, "Jobs") },
  { name: "jobs-empty", account: "empty", prepare: (page) => openTab(page, "Jobs") },
  { name: "job-detail", prepare: (page) => pressButton(page, "Open job") },
  { name: "job-detail-fleet", prepare: (page) => pressText(page, "Fleet oil service") },
  {
    name: "job-menu",
    prepare: async (page) => {
      await pressButton(page, "Open job");
      await pressButton(page, "More actions");
    },
  },
  { name: "job-client-picker", prepare: openClientPicker },
  {
    name: "job-new-client",
    prepare: async (page) => {
      await openClientPicker(page);
      await pressText(page, "New client");
      await waitForText(page, "Save client");
    },
  },
  {
    name: "job-form",
    prepare: async (page) => {
      await openClientPicker(page);
      await pressText(page, "Aisha Rahman");
      await fillField(page, "Title", "Hybrid system check");
    },
  },
];
