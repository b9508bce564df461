import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

/** Opens Expenses, then presses each of `buttonNames` in order. */
async function openExpenses(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Expenses");
  await waitForText(page, "Spent");
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

export const scenarios: Scenario[] = [
  { name: "expenses", prepare: (page) => openExpenses(page) },
  { name: "expenses-empty", account: "empty", prepare: (page) => openExpenses(page) },
  {
    name: "expenses-filtered",
    prepare: async (page) => {
      await openExpenses(page);
      await page.getByRole("radio", { name: "Parts" }).click();
    },
  },
  { name: "expense-form", prepare: (page) => openExpenses(page, "Add expense") },
  {
    name: "expense-form-errors",
    prepare: (page) => openExpenses(page, "Add expense", "Save expense"),
  },
  { name: "expense-categories", prepare: (page) => openExpenses(page, "Add expense", "Category") },
  { name: "expense-edit", prepare: (page) => openExpenses(page, /Shop supplies/) },
  {
    name: "expense-receipt",
    prepare: (page) => openExpenses(page, /Shop supplies/, "View receipt"),
  },
];
