import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

type Step = (page: Page) => Promise<unknown>;

/** Opens the report `title` from More, then runs `steps` in order. */
function openReport(title: string, ...steps: Step[]): Step {
  return async (page) => {
    await openTab(page, "More");
    await pressText(page, title);
    await waitForText(page, "Payment date");
    for (const step of steps) await step(page);
  };
}

function selectOption(name: string): Step {
  return (page) => page.getByRole("radio", { name }).click();
}

function clickButton(name: string | RegExp): Step {
  return (page) => pressButton(page, name);
}

const waitForStatement: Step = (page) => waitForText(page, "Left out");

/** From January to April, the screen opens on the previous year. */
const selectCurrentYear: Step = async (page) => {
  const nextButton = page.getByRole("button", { name: "Next year" });
  if (await nextButton.isEnabled()) await nextButton.click();
};

const scrollToEnd: Step = (page) =>
  page.getByText(/Accountants call this/).scrollIntoViewIfNeeded();

export const scenarios: Scenario[] = [
  { name: "reports", prepare: openReport("Reports") },
  { name: "reports-day", prepare: openReport("Reports", selectOption("Day")) },
  {
    name: "reports-month",
    prepare: openReport("Reports", selectOption("Month"), clickButton("Previous month")),
  },
  {
    name: "reports-year",
    prepare: openReport("Reports", selectOption("YTD"), clickButton("Previous year")),
  },
  { name: "reports-breakdowns", prepare: openReport("Reports", scrollToEnd) },
  { name: "reports-records", prepare: openReport("Reports", clickButton(/Profit margin/)) },
  {
    name: "reports-records-empty",
    account: "empty",
    prepare: openReport("Reports", clickButton(/Profit margin/)),
  },
  { name: "reports-clients", prepare: openReport("Reports", clickButton("All clients")) },
  { name: "reports-empty", account: "empty", prepare: openReport("Reports") },
  { name: "tax-sales", prepare: openReport("Sales tax") },
  { name: "tax-sales-empty", account: "empty", prepare: openReport("Sales tax") },
  { name: "tax-profit", prepare: openReport("Profit and loss", waitForStatement) },
  {
    name: "tax-profit-end",
    prepare: openReport("Profit and loss", waitForStatement, scrollToEnd),
  },
  { name: "tax-profit-empty", account: "empty", prepare: openReport("Profit and loss") },
  {
    name: "tax-accountant",
    prepare: openReport("Profit and loss", clickButton("Send to accountant")),
  },
  {
    name: "tax-missing-receipts",
    offline: true,
    prepare: openReport(
      "Profit and loss",
      selectCurrentYear,
      clickButton("Send to accountant"),
      clickButton("Share ZIP file"),
      (page) => waitForText(page, "Send anyway"),
    ),
  },
  {
    name: "tax-profit-current",
    prepare: openReport("Profit and loss", selectCurrentYear, (page) =>
      page.getByText(/Standard mileage/).scrollIntoViewIfNeeded(),
    ),
  },
];
