import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

export async function openClient(page: Page, name: string): Promise<void> {
  await openTab(page, "Clients");
  await fillField(page, "Search clients", name);
  await pressText(page, name);
  await waitForText(page, "Lifetime value");
}

export const scenarios: Scenario[] = [
  { name: "clients", prepare: (page) => openTab(page, "Clients") },
  {
    name: "clients-empty",
    account: "empty",
    offline: true,
    prepare: (page) => openTab(page, "Clients"),
  },
  {
    name: "clients-no-match",
    prepare: async (page) => {
      await openTab(page, "Clients");
      await fillField(page, "Search clients", "Zimmerman");
      await waitForText(page, "No clients match");
    },
  },
  {
    name: "client-form",
    prepare: async (page) => {
      await openTab(page, "Clients");
      await pressButton(page, "New client");
    },
  },
  {
    name: "client-form-denied",
    prepare: async (page) => {
      await page.evaluate(() => preview.standIns.contacts.setResult({ status: "denied" }));
      await openTab(page, "Clients");
      await pressButton(page, "New client");
      await pressButton(page, "Import from contacts");
    },
  },
  {
    name: "client-long-name",
    prepare: async (page) => {
      await openTab(page, "Clients");
      await pressButton(page, "New client");
      await fillField(page, "Name", "Greater Travis County Heating, Cooling and Refrigeration LLC");
      await pressButton(page, "Save client");
      await waitForText(page, "Lifetime value");
    },
  },
  {
    name: "client-menu",
    account: "empty",
    prepare: async (page) => {
      await openTab(page, "Clients");
      await pressButton(page, "Add client");
      await fillField(page, "Name", "Nora Whitfield");
      await pressButton(page, "Save client");
      await pressButton(page, "More actions");
    },
  },
  { name: "client-detail", prepare: (page) => openClient(page, "Dana Ruiz") },
  {
    name: "client-vehicles",
    prepare: async (page) => {
      await openClient(page, "Harbor Plumbing");
      await pressText(page, "See all 4 vehicles");
    },
  },
  {
    name: "client-invoices",
    prepare: async (page) => {
      await openClient(page, "Harbor Plumbing");
      await pressText(page, "Invoices");
    },
  },
  {
    name: "vehicle-detail",
    prepare: async (page) => {
      await openClient(page, "Lee Okafor");
      await pressButton(page, /^2014 Ford F-150/);
    },
  },
  {
    name: "vehicle-form",
    prepare: async (page) => {
      await openClient(page, "Dana Ruiz");
      await pressButton(page, "Add vehicle");
      await fillField(page, "VIN", "1HGCM82633A004325");
      await fillField(page, "Make", "Honda");
      await fillField(page, "Model", "Accord");
    },
  },
  {
    name: "vehicle-new",
    prepare: async (page) => {
      await openClient(page, "Dana Ruiz");
      await pressButton(page, "Add vehicle");
      await fillField(page, "Year", "2003");
      await fillField(page, "Make", "Honda");
      await fillField(page, "Model", "Accord");
      await pressButton(page, "Save vehicle");
      await pressText(page, "2003 Honda Accord");
    },
  },
];
