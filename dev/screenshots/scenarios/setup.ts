import type { Page } from "@playwright/test";

import { fillField, pressButton, waitForText } from "@dev/browser/page-actions";
import { DEMO_BUSINESS } from "@dev/demo/settings";

import type { Scenario } from "../scenario";

async function fillBusinessStep(page: Page): Promise<void> {
  await fillField(page, "Business name", DEMO_BUSINESS.name);
  await fillField(page, "Your name", DEMO_BUSINESS.ownerName);
  await fillField(page, "E-mail", DEMO_BUSINESS.email);
}

async function fillThroughRatesStep(page: Page): Promise<void> {
  await fillBusinessStep(page);
  await pressButton(page, "Continue");
  await fillField(page, "Hourly rate", "120");
  await fillField(page, "Tax rate", "8.25");
}

export const scenarios: Scenario[] = [
  { name: "setup-business", account: "new", prepare: fillBusinessStep },
  {
    name: "setup-business-errors",
    account: "new",
    prepare: async (page) => {
      await fillField(page, "Phone", "555");
      await pressButton(page, "Continue");
      await waitForText(page, "Enter your business name.");
    },
  },
  { name: "setup-rates", account: "new", prepare: fillThroughRatesStep },
  {
    name: "setup-invoices",
    account: "new",
    prepare: async (page) => {
      await fillThroughRatesStep(page);
      await pressButton(page, "Continue");
      await fillField(page, "Next number", "1043");
    },
  },
];
