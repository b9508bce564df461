import type { Locator, Page } from "@playwright/test";

type TextMatch = string | RegExp;

/** Excludes matches on screens that are mounted but covered, such as inactive tabs. */
function findExposed(locator: Locator): Locator {
  const exposedElements = locator.page().locator(":not([aria-hidden=true] *, [inert] *)");
  return locator.and(exposedElements).filter({ visible: true }).first();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
  await page.getByRole("tab", { name, selected: true }).waitFor();
}

export async function pressButton(page: Page, name: TextMatch): Promise<void> {
  await findExposed(page.getByRole("button", { name, exact: true })).click();
}

export async function pressText(page: Page, text: TextMatch): Promise<void> {
  await findExposed(page.getByText(text, { exact: true })).click();
}

export async function fillField(page: Page, label: TextMatch, value: string): Promise<void> {
  const inputs = page.locator("input, textarea");
  await findExposed(page.getByLabel(label, { exact: true }).and(inputs)).fill(value);
}

/** A string `text` matches as a substring. */
export async function waitForText(page: Page, text: TextMatch): Promise<void> {
  await findExposed(page.getByText(text)).waitFor();
}

export async function waitForLabel(page: Page, label: TextMatch): Promise<void> {
  await findExposed(page.getByLabel(label, { exact: true })).waitFor();
}
