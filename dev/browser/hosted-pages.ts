import type { Page } from "@playwright/test";

import { openTab, pressButton, pressText } from "./page-actions";

/** Presses the app's button that opens a page of the fake Stripe, then a button on that page. */
export async function submitHostedPage(
  page: Page,
  appButtonName: string,
  hostedButtonName: string,
): Promise<void> {
  const [hostedPage] = await Promise.all([
    page.waitForEvent("popup"),
    pressButton(page, appButtonName),
  ]);
  const hostedButton = hostedPage.getByRole("button", { name: hostedButtonName });
  await hostedButton.click();
  await hostedButton.waitFor({ state: "detached" });
  await hostedPage.close();
}

export async function openCardPayments(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressText(page, "Settings");
  await pressText(page, "Card payments");
}

/** Starts and ends on a tab. */
export async function connectStripe(page: Page): Promise<void> {
  await openCardPayments(page);
  await submitHostedPage(page, "Connect Stripe", "Submit and approve");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
}
