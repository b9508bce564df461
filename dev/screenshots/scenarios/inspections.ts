import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function openJob(page: Page, title: string): Promise<void> {
  await openTab(page, "Jobs");
  await pressText(page, title);
}

async function openFindings(page: Page): Promise<void> {
  await openJob(page, "Front brakes");
  await pressButton(page, /^Inspection · /);
  await pressText(page, /^Findings/);
}

export const scenarios: Scenario[] = [
  {
    name: "inspection-job-card",
    prepare: async (page) => {
      await openJob(page, "Front brakes");
      await page.getByRole("button", { name: /^Inspection · / }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "inspection-checklist",
    prepare: async (page) => {
      await openJob(page, "No-start diagnosis");
      await pressText(page, "Inspect this vehicle");
      for (const name of [
        "Warning lights: Needs work",
        "Headlights: Good",
        "Wipers and washers: Watch",
      ]) {
        await page.getByRole("radio", { name }).click();
      }
      await waitForText(page, "Findings · 2");
    },
  },
  { name: "inspection-findings", prepare: openFindings },
  {
    name: "inspection-item",
    prepare: async (page) => {
      await openFindings(page);
      await pressButton(page, /^Front pads/);
      await waitForText(page, "Thickness");
      await page.getByLabel("Loading photo").first().waitFor({ state: "detached" });
    },
  },
  {
    name: "inspection-custom-item",
    prepare: async (page) => {
      await openFindings(page);
      await pressText(page, "Add an item");
      await pressButton(page, "Save item");
    },
  },
  {
    name: "inspection-quote",
    prepare: async (page) => {
      await openFindings(page);
      await pressButton(page, "Quote findings");
      await waitForText(page, "Save quote");
    },
  },
  {
    name: "inspection-history",
    prepare: async (page) => {
      await openTab(page, "Clients");
      await pressText(page, "Dana Ruiz");
      await pressButton(page, /^2019 Honda CR-V/);
      await pressButton(page, "See all inspections");
    },
  },
  {
    name: "inspection-summary",
    prepare: async (page) => {
      await openFindings(page);
      await pressText(page, "Summary for the client");
    },
  },
  {
    name: "inspection-finished",
    prepare: async (page) => {
      await openFindings(page);
      await pressButton(page, "Finish inspection");
    },
  },
];
