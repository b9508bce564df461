import type { Page } from "@playwright/test";

import {
  fillField,
  pressButton,
  pressText,
  waitForLabel,
  waitForText,
} from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

async function searchFor(page: Page, search: string, expectedText: string): Promise<void> {
  await pressButton(page, "Search");
  await fillField(page, "Search everything", search);
  await waitForText(page, expectedText);
}

async function bookFirstJob(page: Page): Promise<void> {
  await pressText(page, "Add a client");
  await fillField(page, "Name", "Bartholomew Featherstonehaugh-Cholmondeley of Westlake Hills");
  await fillField(page, "Phone", "(512) 555-0142");
  await fillField(page, "Address", "418 Alder St");
  await pressButton(page, "Save client");
  await pressButton(page, "New job");
  await fillField(page, "Title", "Front brakes");
  await pressButton(page, "Save job");
  await waitForText(page, "Timeline");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await waitForText(page, "On my way");
}

export const scenarios: Scenario[] = [
  { name: "today-map", prepare: (page) => waitForLabel(page, "Stop 4 on the map") },
  {
    name: "today-end-of-list",
    prepare: (page) => page.getByText("Done today").evaluate((label) => label.scrollIntoView()),
  },
  {
    name: "today-getting-started",
    account: "empty",
    prepare: (page) => waitForText(page, "Getting started"),
  },
  { name: "today-stop-menu", prepare: (page) => pressButton(page, "Actions for stop 4") },
  {
    name: "today-reordered",
    prepare: async (page) => {
      await pressButton(page, /^View route/);
      await pressButton(page, "Move No-start diagnosis up");
      await pressButton(page, "Back");
      await waitForText(page, "Booked earlier");
    },
  },
  { name: "today-first-job", account: "empty", prepare: bookFirstJob },
  { name: "route", prepare: (page) => pressButton(page, /^View route/) },
  {
    name: "route-offline",
    account: "empty",
    offline: true,
    prepare: async (page) => {
      await bookFirstJob(page);
      await pressButton(page, /^View route/);
    },
  },
  {
    name: "route-built",
    prepare: async (page) => {
      await pressButton(page, "Build route");
      await waitForText(page, /^Saves/);
    },
  },
  {
    name: "route-location-denied",
    prepare: async (page) => {
      await page.evaluate(() => preview.standIns.location.setPermission("denied"));
      await pressButton(page, "Build route");
      await waitForText(page, /^Location access is off/);
    },
  },
  { name: "search-blank", prepare: (page) => pressButton(page, "Search") },
  { name: "search-results", prepare: (page) => searchFor(page, "dana", "Oil and filter") },
  { name: "search-company", prepare: (page) => searchFor(page, "lawn", "Álvarez Lawn") },
  { name: "search-no-match", prepare: (page) => searchFor(page, "zamboni", "Nothing matches") },
];
