import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";
import { DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";

import type { Scenario } from "../scenario";

const CHOOSE_FILE = "Choose a CSV file";
const IMPORT_STEPS = [CHOOSE_FILE, "Preview", /^Import \d+ rows/];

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

function setDocument(page: Page, fileName: string, text: string): Promise<void> {
  return page.evaluate((document) => preview.standIns.documentPicker.setDocument(document), {
    fileName,
    text,
  });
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
    prepare: (page) => chooseExportOption(page, "What to export", "Everything"),
  },
  { name: "import-columns", prepare: (page) => openScreen(page, "Import", CHOOSE_FILE) },
  {
    name: "import-field",
    prepare: (page) => openScreen(page, "Import", CHOOSE_FILE, "Mobile: Phone"),
  },
  { name: "import-preview", prepare: (page) => openScreen(page, "Import", CHOOSE_FILE, "Preview") },
  {
    name: "import-parts",
    prepare: async (page) => {
      await setDocument(page, "Van stock.csv", DEMO_PARTS_CSV);
      await openScreen(page, "Import", CHOOSE_FILE, "Preview");
    },
  },
  {
    name: "import-done",
    prepare: async (page) => {
      await openScreen(page, "Import", ...IMPORT_STEPS);
      await waitForText(page, "View clients");
    },
  },
  {
    name: "import-history",
    prepare: (page) => openScreen(page, "Import", ...IMPORT_STEPS, "Import another file"),
  },
  {
    name: "import-workbook",
    prepare: async (page) => {
      await setDocument(page, "Customers.xlsx", "");
      await openScreen(page, "Import", CHOOSE_FILE);
    },
  },
];
