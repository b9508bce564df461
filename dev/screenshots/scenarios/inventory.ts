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

async function openInventory(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Inventory");
}

async function openPart(page: Page): Promise<void> {
  await openInventory(page);
  await pressText(page, "5W-30 full synthetic");
  await waitForText(page, "Used on a job");
}

async function openSuppliers(page: Page): Promise<void> {
  await openInventory(page);
  await pressButton(page, "Suppliers");
}

async function openJobParts(page: Page): Promise<void> {
  await pressText(page, "Front brakes");
  await pressText(page, "Parts");
  await waitForText(page, "Parts total");
}

async function overdrawStock(page: Page): Promise<void> {
  await openJobParts(page);
  await pressText(page, "From stock");
  await pressText(page, "DOT 4 brake fluid");
  await fillField(page, "Quantity", "5.7");
  await pressButton(page, "Add to job");
  await waitForText(page, "Use anyway");
}

async function searchEbay(page: Page, expectedText: string): Promise<void> {
  await fillField(page, "Search eBay", "brake");
  await page.keyboard.press("Enter");
  await waitForText(page, expectedText);
}

async function openPortal(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Parts portal");
}

export const scenarios: Scenario[] = [
  { name: "inventory", prepare: openInventory },
  { name: "inventory-empty", account: "empty", prepare: openInventory },
  { name: "inventory-low", prepare: (page) => pressButton(page, /parts low/) },
  { name: "inventory-part", prepare: openPart },
  {
    name: "inventory-purchase",
    prepare: async (page) => {
      await openPart(page);
      await pressButton(page, "Record purchase");
      await fillField(page, "Quantity", "24");
      await fillField(page, "Cost per qt", "5.65");
    },
  },
  {
    name: "inventory-count",
    prepare: async (page) => {
      await openPart(page);
      await pressButton(page, "Count stock");
      await waitForLabel(page, "Quantity on hand");
    },
  },
  { name: "inventory-suppliers", prepare: openSuppliers },
  {
    name: "inventory-supplier",
    prepare: async (page) => {
      await openSuppliers(page);
      await pressText(page, "Capitol Auto Supply");
      await waitForText(page, "Oil filter");
    },
  },
  { name: "inventory-job-parts", prepare: openJobParts },
  {
    name: "inventory-job-picker",
    prepare: async (page) => {
      await openJobParts(page);
      await pressText(page, "From stock");
      await waitForText(page, "Coolant, 50/50");
    },
  },
  {
    name: "inventory-job-over-stock",
    prepare: overdrawStock,
  },
  {
    name: "inventory-job-bought",
    prepare: async (page) => {
      await openJobParts(page);
      await pressText(page, "Front rotor");
      await waitForLabel(page, "Part name");
    },
  },
  {
    name: "inventory-negative",
    prepare: async (page) => {
      await overdrawStock(page);
      await pressButton(page, "Use anyway");
      await waitForText(page, "-0.7 qt in stock");
      await pressButton(page, "Back");
      await pressButton(page, /parts low/);
      await pressText(page, "DOT 4 brake fluid");
      await waitForText(page, "Used on a job");
    },
  },
  { name: "portal", prepare: openPortal },
  {
    name: "portal-results",
    prepare: async (page) => {
      await openJobParts(page);
      await pressText(page, "Find on eBay");
      await searchEbay(page, "Save as part");
    },
  },
  {
    name: "portal-save",
    prepare: async (page) => {
      await openPortal(page);
      await searchEbay(page, "Save as part");
      await pressButton(page, "Save as part");
      await waitForLabel(page, "Part name");
    },
  },
  {
    name: "portal-limit",
    prepare: async (page) => {
      await page.route("**/parts/search*", (route) =>
        route.fulfill({ status: 429, json: { code: "rate_limited", message: "Limit exceeded" } }),
      );
      await openPortal(page);
      await searchEbay(page, "today's limit").finally(() => page.unrouteAll());
    },
  },
  {
    name: "portal-offline",
    offline: true,
    prepare: async (page) => {
      await openPortal(page);
      await searchEbay(page, "Needs connection");
    },
  },
  { name: "inventory-suppliers-empty", account: "empty", prepare: openSuppliers },
  {
    name: "inventory-supplier-form",
    prepare: async (page) => {
      await openSuppliers(page);
      await pressButton(page, "New supplier");
    },
  },
  {
    name: "inventory-return",
    prepare: async (page) => {
      await openPart(page);
      await pressButton(page, "More actions");
      await pressText(page, "Return to supplier");
    },
  },
];
