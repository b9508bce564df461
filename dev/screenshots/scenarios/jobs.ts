import type { Page } from "@playwright/test";

import {
  fillField,
  openTab,
  pressButton,
  pressText,
  waitForLabel,
  waitForText,
} from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function openClientPicker(page: Page): Promise<void> {
  await pressButton(page, "New job");
  await pressButton(page, "Client");
  await waitForText(page, "Aisha Rahman");
}

async function openJobTab(page: Page, name: string): Promise<void> {
  await pressButton(page, "Open job");
  await page.getByRole("radio", { name, exact: true }).click();
}

async function startTimer(page: Page): Promise<void> {
  await pressButton(page, "Open job");
  await pressButton(page, "Start timer");
  await waitForLabel(page, "Stop timer");
}

async function openTimeScreen(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Time");
}

async function addPartAfterInvoicing(page: Page): Promise<void> {
  await openJobTab(page, "Parts");
  await pressButton(page, "Finish and invoice");
  await waitForText(page, "Record payment");
  await pressButton(page, "Back");
  await pressText(page, "From stock");
  await pressText(page, "DOT 4 brake fluid");
  await fillField(page, "Quantity", "1");
  await pressButton(page, "Add to job");
  await page.getByRole("radio", { name: "Tasks" }).click();
  await waitForText(page, "On the job, not billed");
}

/** Opens the tab `tabName` of the job in progress, then presses each of `buttonNames`. */
function createJobScenario(
  name: string,
  tabName: string,
  ...buttonNames: (string | RegExp)[]
): Scenario {
  return {
    name,
    prepare: async (page) => {
      await openJobTab(page, tabName);
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
    },
  };
}

export const scenarios: Scenario[] = [
  { name: "today", prepare: (page) => waitForText(page, "Front brakes") },
  { name: "today-empty", account: "empty" },
  { name: "today-offline", offline: true },
  { name: "jobs", prepare: (page) => openTab(page, "Jobs") },
  { name: "jobs-empty", account: "empty", prepare: (page) => openTab(page, "Jobs") },
  { name: "job-detail", prepare: startTimer },
  { name: "job-detail-fleet", prepare: (page) => pressText(page, "Fleet oil service") },
  createJobScenario("job-menu", "Tasks", "More actions"),
  createJobScenario("job-documents", "Tasks", "Print or send"),
  createJobScenario("job-reorder", "Tasks", "Reorder or edit tasks"),
  createJobScenario("job-repair-notes", "Tasks", "Edit repair notes"),
  {
    name: "job-finished",
    prepare: async (page) => {
      await pressButton(page, "Open job");
      await pressButton(page, "Finish and invoice");
      await waitForText(page, "Record payment");
    },
  },
  createJobScenario("job-time", "Time"),
  createJobScenario("job-time-entry", "Time", "Add time"),
  {
    name: "job-timeline",
    prepare: async (page) => {
      await openJobTab(page, "Timeline");
      await waitForText(page, "Job created");
    },
  },
  createJobScenario("job-budget", "Budget"),
  { name: "job-completed", prepare: (page) => pressText(page, "Battery replacement") },
  {
    name: "job-notes",
    prepare: async (page) => {
      await pressButton(page, "Open job");
      await page.getByText("Repair notes").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "job-visit",
    prepare: async (page) => {
      await pressButton(page, "Open job");
      await waitForText(page, "Procedure notes");
      await page.getByText("Enter odometer").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "job-over-budget",
    prepare: async (page) => {
      await openJobTab(page, "Budget");
      await pressButton(page, "Change budget");
      await fillField(page, "Budget", "200");
      await pressButton(page, "Save job");
      await waitForText(page, "Over budget");
    },
  },
  {
    name: "fleet-vehicle",
    prepare: async (page) => {
      await pressText(page, "Fleet oil service");
      await pressButton(page, "Next vehicle");
      await pressButton(page, "Done, next");
      await waitForText(page, "Vehicle 2 of 4");
    },
  },
  {
    name: "fleet-progress",
    prepare: async (page) => {
      await pressText(page, "Fleet oil service");
      await pressButton(page, "Next vehicle");
      await pressButton(page, "Done, next");
      await waitForText(page, "Vehicle 2 of 4");
      await pressButton(page, "Back");
    },
  },
  {
    name: "fleet-form",
    prepare: async (page) => {
      await openClientPicker(page);
      await fillField(page, "Search", "Harbor");
      await page.getByRole("radio", { name: /Harbor/ }).click();
      await pressText(page, "Fleet Service");
      await pressButton(page, "Blueprint");
      await pressText(page, "Brake fluid flush");
    },
  },
  {
    name: "timer-bar",
    prepare: async (page) => {
      await startTimer(page);
      await pressButton(page, "Back");
    },
  },
  {
    name: "timer-bar-toast",
    prepare: async (page) => {
      await startTimer(page);
      await pressButton(page, "Back");
      await openTab(page, "Billing");
      await pressText(page, /^Draft/);
      await pressText(page, /INV-01044/);
      await pressButton(page, "More actions");
      await pressText(page, /^Delete/);
    },
  },
  { name: "time", prepare: openTimeScreen },
  { name: "time-empty", account: "empty", prepare: openTimeScreen },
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
  createJobScenario("job-new-task", "Tasks", "Add task"),
  createJobScenario("job-edit-task", "Tasks", "Reorder or edit tasks", "Edit Bed in and road test"),
  createJobScenario("job-odometer", "Tasks", /^Enter odometer/),
  {
    name: "job-odometer-warning",
    prepare: async (page) => {
      await pressButton(page, "Open job");
      await pressButton(page, /^Enter odometer/);
      await fillField(page, /^Odometer/, "612040");
      await waitForText(page, "extra digit");
    },
  },
  createJobScenario("job-timeline-note", "Timeline", "Add note"),
  createJobScenario("job-cancelled", "Tasks", "More actions", "Cancel job"),
  { name: "job-unbilled", prepare: addPartAfterInvoicing },
  {
    name: "invoice-unbilled",
    prepare: async (page) => {
      await addPartAfterInvoicing(page);
      await pressButton(page, "Open invoice");
      await waitForText(page, "isn't on this invoice");
    },
  },
  {
    name: "jobs-type-filter",
    prepare: async (page) => {
      await openTab(page, "Jobs");
      await pressButton(page, "Filter by type");
    },
  },
  {
    name: "jobs-no-match",
    prepare: async (page) => {
      await openTab(page, "Jobs");
      await pressButton(page, "Filter by type");
      await pressText(page, "Fleet Operations");
      await fillField(page, "Search jobs", "Zimmerman");
    },
  },
  {
    name: "job-form-discard",
    prepare: async (page) => {
      await pressButton(page, "New job");
      await fillField(page, "Title", "Hybrid system check");
      await pressButton(page, "Close");
    },
  },
  {
    name: "time-running",
    prepare: async (page) => {
      await openTimeScreen(page);
      await pressText(page, "Month");
      await pressButton(page, "Start timer");
    },
  },
];
