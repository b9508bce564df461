import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";
import type { DatabaseFault } from "@dev/preview/database-instrumentation";

import type { Scenario } from "../scenario";

/** A tab, then the texts to press. Patterns match the demo and the stress business alike. */
type ScreenPath = [tabName: string, ...texts: (string | RegExp)[]];

const MAIN_SCREENS: Record<string, ScreenPath> = {
  today: ["Today"],
  route: ["Today", "Build route"],
  jobs: ["Jobs"],
  job: ["Today", /^Front brakes/],
  clients: ["Clients"],
  client: ["Clients", /^Dana Ruiz/],
  vehicle: ["Clients", /^Dana Ruiz/, /^2019 Honda CR-V/],
  billing: ["Billing"],
  invoice: ["Billing", /^INV-/],
  quotes: ["Billing", "Quotes"],
  quote: ["Billing", "Quotes", /^Q-00218 ·/],
  signature: ["Billing", "Quotes", /^Q-00218 ·/, "Capture signature"],
  calendar: ["More", "Calendar"],
  reminders: ["More", "Reminders"],
  inventory: ["More", "Inventory"],
  mileage: ["More", "Mileage"],
  expenses: ["More", "Expenses"],
  reports: ["More", "Reports"],
  "report-records": ["More", "Reports", "Profit margin"],
  "lifetime-value": ["More", "Reports", "All clients"],
  "sales-tax": ["More", "Sales tax"],
  profit: ["More", "Profit and loss"],
  templates: ["More", "Templates"],
  blueprint: ["More", "Templates", /^Brake fluid flush/],
  export: ["More", "Export"],
  sync: ["More", "Sync"],
};

const FAULT_SCREEN_NAMES = [
  "job",
  "clients",
  "billing",
  "calendar",
  "mileage",
  "reports",
  "quotes",
  "quote",
  "lifetime-value",
  "sales-tax",
  "profit",
  "templates",
  "reminders",
  "export",
];

/** `fault` starts just before the last step, so that only the destination's queries meet it. */
async function openScreen(
  page: Page,
  [tabName, ...texts]: ScreenPath,
  fault?: DatabaseFault,
): Promise<void> {
  const steps = [() => openTab(page, tabName), ...texts.map((text) => () => pressText(page, text))];
  for (const step of steps) {
    if (step === steps.at(-1)) {
      await waitForText(page, texts.at(-1) ?? tabName);
      await page.evaluate((value) => preview.setDatabaseFault(value), fault);
    }
    await step();
  }
}

/** Screens whose queries already have a result when the last step ends. */
const CACHED_SCREENS: Record<string, (page: Page) => Promise<void>> = {
  today: (page) => waitForText(page, "Front brakes"),
  route: (page) => pressButton(page, /^View route/),
  search: async (page) => {
    await pressButton(page, "Search");
    await fillField(page, "Search everything", "dana");
  },
  settings: (page) => openScreen(page, ["More", "Settings"]),
  sync: (page) => openScreen(page, MAIN_SCREENS.sync),
};

async function reloadQueries(page: Page, fault: DatabaseFault): Promise<void> {
  await page.evaluate((value) => {
    preview.setDatabaseFault(value);
    preview.resetQueries();
  }, fault);
}

function createFaultScenarios(namePrefix: string, fault: DatabaseFault): Scenario[] {
  const firstLoadScenarios = FAULT_SCREEN_NAMES.map<Scenario>((name) => ({
    name: `${namePrefix}-${name}`,
    prepare: (page) => openScreen(page, MAIN_SCREENS[name], fault),
  }));
  const reloadScenarios = Object.entries(CACHED_SCREENS).map<Scenario>(([name, showScreen]) => ({
    name: `${namePrefix}-${name}`,
    prepare: async (page) => {
      await showScreen(page);
      await reloadQueries(page, fault);
    },
  }));
  return [...firstLoadScenarios, ...reloadScenarios];
}

function createLayoutScenarios(
  namePrefix: string,
  options: Pick<Scenario, "account" | "fontScale">,
): Scenario[] {
  return Object.entries(MAIN_SCREENS).map(([name, screenPath]) => ({
    ...options,
    name: `${namePrefix}-${name}`,
    prepare: (page) => openScreen(page, screenPath),
  }));
}

export const scenarios: Scenario[] = [
  ...createLayoutScenarios("stress", { account: "stress" }),
  ...createLayoutScenarios("large-text", { fontScale: 2 }),
  ...createFaultScenarios("loading", "stall"),
  ...createFaultScenarios("load-error", "error"),
];
