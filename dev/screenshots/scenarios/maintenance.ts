import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function openReminders(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Reminders");
}

async function openDueList(page: Page): Promise<void> {
  await openReminders(page);
  await waitForText(page, "880 mi over");
}

async function openTruck(page: Page): Promise<void> {
  await openReminders(page);
  await pressText(page, "880 mi over");
  await waitForText(page, "Battery replaced");
}

async function openIntervals(page: Page): Promise<void> {
  await openReminders(page);
  await pressButton(page, "Service intervals");
}

/** Opens a screen, then presses the buttons `buttonNames` in order. */
function createSteps(
  openScreen: (page: Page) => Promise<void>,
  ...buttonNames: (string | RegExp)[]
) {
  return async (page: Page) => {
    await openScreen(page);
    for (const name of buttonNames) await pressButton(page, name);
  };
}

const MENU_BUTTON = "More actions for Tire rotation";

export const scenarios: Scenario[] = [
  { name: "reminders", prepare: openDueList },
  { name: "reminders-empty", account: "empty", prepare: openReminders },
  { name: "reminder-menu", prepare: createSteps(openReminders, MENU_BUTTON) },
  { name: "reminder-send", prepare: createSteps(openReminders, "Send again") },
  { name: "reminder-done", prepare: createSteps(openReminders, MENU_BUTTON, /Mark done/) },
  {
    name: "reminders-denied",
    prepare: async (page) => {
      await page.evaluate(() => preview.standIns.notifications.setPermission("denied"));
      await openDueList(page);
    },
  },
  { name: "reminder-job", prepare: createSteps(openTruck, /880 mi over/, /Book job/) },
  { name: "vehicle-menu", prepare: createSteps(openTruck, "More actions") },
  { name: "vehicle-owner", prepare: createSteps(openTruck, "More actions", "Change owner") },
  { name: "maintenance-health", prepare: createSteps(openTruck, /^Health/) },
  { name: "maintenance-record-form", prepare: createSteps(openTruck, "Add record") },
  { name: "maintenance-records", prepare: createSteps(openTruck, /All records/) },
  { name: "maintenance-templates", prepare: openIntervals },
  { name: "maintenance-templates-empty", account: "empty", prepare: openIntervals },
  { name: "maintenance-template-form", prepare: createSteps(openIntervals, /Cabin air filter/) },
  { name: "odometer-history", prepare: createSteps(openTruck, /Odometer/) },
  { name: "odometer-correction", prepare: createSteps(openTruck, /Odometer/, /^138,020 mi/) },
];
