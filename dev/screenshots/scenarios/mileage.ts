import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

const LAST_YEAR = String(new Date().getFullYear() - 1);

/** Opens Mileage, then presses each of `buttonNames` in order. */
async function openMileage(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Mileage");
  await waitForText(page, "business miles");
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

async function openLastYear(page: Page): Promise<void> {
  await openMileage(page, /^Change year/);
  await pressText(page, LAST_YEAR);
  await waitForText(page, "in parking and tolls");
}

async function recordDrive(page: Page): Promise<void> {
  await openMileage(page, "Start trip", /Recording/);
  await fillField(page, "Purpose", "Parts pickup");
  await pressButton(page, "Save");
  await page.evaluate(() => preview.standIns.location.driveTo("2260 Quarry Rd"));
  await waitForText(page, /^From .* · Parts pickup/);
}

export const scenarios: Scenario[] = [
  { name: "mileage", prepare: (page) => openMileage(page) },
  { name: "mileage-recording", prepare: recordDrive },
  {
    name: "mileage-trip-bar",
    prepare: async (page) => {
      await recordDrive(page);
      await pressButton(page, "Back");
      await openTab(page, "Today");
    },
  },
  { name: "mileage-trip-details", prepare: (page) => openMileage(page, "Start trip", /Recording/) },
  { name: "mileage-navigate", prepare: (page) => pressButton(page, /^Navigate/) },
  { name: "mileage-empty", account: "empty", prepare: (page) => openMileage(page) },
  { name: "mileage-rate-form", account: "empty", prepare: (page) => openMileage(page, "Set rate") },
  { name: "mileage-last-year", prepare: openLastYear },
  { name: "mileage-export", prepare: (page) => openMileage(page, "Export log") },
  { name: "mileage-rates", prepare: (page) => openMileage(page, "Rates") },
  {
    name: "mileage-vehicles",
    prepare: async (page) => {
      await openMileage(page, "Vehicles");
      await waitForText(page, "business use");
    },
  },
  {
    name: "mileage-vehicles-empty",
    account: "empty",
    prepare: (page) => openMileage(page, "Add your vehicle"),
  },
  {
    name: "mileage-vehicle-form",
    prepare: (page) => openMileage(page, "Vehicles", /Ford Transit/),
  },
  { name: "mileage-trip-edit", prepare: (page) => openMileage(page, /Front brakes/) },
  {
    name: "mileage-trip-errors",
    prepare: async (page) => {
      await openMileage(page, "Add trip");
      await pressText(page, "By odometer");
      await fillField(page, "Start odometer", "84210");
      await fillField(page, "End odometer", "8422");
      await pressButton(page, "Save trip");
    },
  },
  {
    name: "mileage-denied",
    prepare: async (page) => {
      await page.evaluate(() => preview.standIns.location.setPermission("denied"));
      await openMileage(page, "Start trip");
      await waitForText(page, "New trip");
    },
  },
];
