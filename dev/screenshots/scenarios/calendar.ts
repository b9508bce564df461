import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";
import { getDemoDate } from "@dev/demo/demo-record";

import type { Scenario } from "../scenario";

type ButtonName = string | RegExp;

async function pressButtons(page: Page, names: ButtonName[]): Promise<void> {
  for (const name of names) {
    await pressButton(page, name);
  }
}

async function openCalendar(page: Page, ...buttonNames: ButtonName[]): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Calendar");
  await waitForText(page, /visits? ·|Nothing booked/);
  await pressButtons(page, buttonNames);
}

/** Two of tomorrow's demo visits overlap. */
async function openTomorrow(page: Page, ...buttonNames: ButtonName[]): Promise<void> {
  await openCalendar(page, "Jump to a date");
  await fillField(page, "Picker value", getDemoDate(1));
  await pressButtons(page, ["OK", ...buttonNames]);
}

export const scenarios: Scenario[] = [
  { name: "calendar-day", prepare: (page) => openCalendar(page) },
  { name: "calendar-empty", account: "empty", prepare: (page) => openCalendar(page) },
  { name: "calendar-overlap", prepare: (page) => openTomorrow(page) },
  {
    name: "calendar-week",
    prepare: async (page) => {
      await openCalendar(page);
      await pressText(page, "Week");
    },
  },
  { name: "calendar-visit", prepare: (page) => openTomorrow(page, /^Coolant leak/) },
  {
    name: "calendar-reschedule",
    prepare: (page) => openTomorrow(page, /^Coolant leak/, "Reschedule"),
  },
  { name: "calendar-booking", prepare: (page) => openTomorrow(page, /at 12 PM$/) },
  {
    name: "calendar-unscheduled-jobs",
    prepare: async (page) => {
      await openTomorrow(page, /^Coolant leak/, "Open job", "More actions", "Edit job");
      await pressButtons(page, [
        "Clear date",
        "Save job",
        "Back",
        "Book a visit",
        /Job to schedule/,
      ]);
    },
  },
  {
    name: "calendar-appointment",
    prepare: (page) => openTomorrow(page, /^Pre-purchase check/, "Edit"),
  },
  {
    name: "calendar-job-form",
    prepare: async (page) => {
      await openTomorrow(page, /^Pre-purchase check/, "Edit", "Make it a job");
      await fillField(page, "Budget", "150");
    },
  },
  {
    name: "calendar-mirror-denied",
    prepare: async (page) => {
      await page.evaluate(() => preview.standIns.calendar.setPermitted(false));
      await openCalendar(page, "Phone calendar");
      await pressText(page, "Show visits in my calendar");
      await waitForText(page, "Open settings");
    },
  },
];
