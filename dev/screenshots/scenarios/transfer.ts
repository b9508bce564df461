import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";

import type { Scenario } from "../scenario";

const CLIENTS_FILE = { fileName: "Customers.csv", text: DEMO_CLIENTS_CSV };
const PARTS_FILE = { fileName: "Van stock.csv", text: DEMO_PARTS_CSV };
const IMPORT_BUTTON = /^Import \d+ rows/;

/** Opens a screen from More, then presses each of `buttonNames` in order. */
async function openScreen(
  page: Page,
  title: "Export" | "Import",
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await openTab(page, "More");
  await pressText(page, title);
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

async function chooseFile(
  page: Page,
  file: typeof CLIENTS_FILE,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await page.evaluate((document) => preview.standIns.documentPicker.setDocument(document), file);
  await openScreen(page, "Import", "Choose a CSV file", ...buttonNames);
}

async function previewFile(page: Page, file: typeof CLIENTS_FILE): Promise<void> {
  await chooseFile(page, file, "Preview");
  await waitForText(page, IMPORT_BUTTON);
}

export async function importClients(page: Page): Promise<void> {
  await chooseFile(page, CLIENTS_FILE, "Preview", IMPORT_BUTTON);
  await waitForText(page, "View clients");
}

async function chooseExportOption(page: Page, field: string, option: string): Promise<void> {
  await openScreen(page, "Export", field);
  await page.getByRole("radio", { name: option }).click();
}

export const scenarios: Scenario[] = [
  { name: "export", prepare: (page) => openScreen(page, "Export") },
  { name: "export-empty", account: "empty", prepare: (page) => openScreen(page, "Export") },
  { name: "export-lists", prepare: (page) => openScreen(page, "Export", "What to export") },
  { name: "export-dates", prepare: (page) => openScreen(page, "Export", "Dates") },
  {
    name: "export-custom-range",
    prepare: (page) => chooseExportOption(page, "Dates", "Custom range"),
  },
  {
    name: "export-everything",
    prepare: async (page) => {
      await chooseExportOption(page, "What to export", "Everything");
      await waitForText(page, /\d records/);
    },
  },
  {
    name: "export-error",
    prepare: async (page) => {
      await page.evaluate(() => preview.standIns.files.setStorageFull(true));
      await openScreen(page, "Export", "Export CSV");
      await waitForText(page, "Couldn't make the file");
    },
  },
  {
    name: "export-progress",
    prepare: async (page) => {
      await openScreen(page, "Export");
      await waitForText(page, /\d invoices/);
      await page.evaluate(() => preview.setDatabaseFault("stall"));
      await pressButton(page, "Export CSV");
    },
  },
  { name: "import", prepare: (page) => openScreen(page, "Import") },
  { name: "import-columns", prepare: (page) => chooseFile(page, CLIENTS_FILE) },
  { name: "import-field", prepare: (page) => chooseFile(page, CLIENTS_FILE, "Mobile: Phone") },
  { name: "import-preview", prepare: (page) => previewFile(page, CLIENTS_FILE) },
  { name: "import-parts", prepare: (page) => previewFile(page, PARTS_FILE) },
  { name: "import-done", prepare: importClients },
  {
    name: "import-history",
    prepare: (page) =>
      chooseFile(page, PARTS_FILE, "Preview", IMPORT_BUTTON, "Import another file"),
  },
  {
    name: "import-workbook",
    prepare: (page) => chooseFile(page, { fileName: "Customers.xlsx", text: "" }),
  },
];
