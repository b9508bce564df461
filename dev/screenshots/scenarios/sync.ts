import type { Page } from "@playwright/test";

import { fillField, openTab, pressButton, waitForText } from "@dev/browser/page-actions";
import { setOnline } from "@dev/browser/preview-page";

import type { Scenario } from "../scenario";

function openSyncSettings(page: Page): Promise<void> {
  return pressButton(page, /^Sync status/);
}

async function addClient(page: Page, notes: string): Promise<void> {
  await openTab(page, "Clients");
  await pressButton(page, "Add client");
  await fillField(page, "Name", "Nora Whitfield");
  await fillField(page, /^Notes/, notes);
  await pressButton(page, "Save client");
  await waitForText(page, "Lifetime value");
  await pressButton(page, "Back");
}

export const scenarios: Scenario[] = [
  { name: "sync", account: "empty", prepare: openSyncSettings },
  {
    name: "sync-offline",
    account: "empty",
    offline: true,
    prepare: async (page) => {
      await addClient(page, "Gate code 4417");
      await openSyncSettings(page);
    },
  },
  {
    name: "sync-rejected",
    account: "empty",
    prepare: async (page) => {
      // The server rejects text that contains U+0000.
      await addClient(page, "Gate\0code");
      await openSyncSettings(page);
      await waitForText(page, "1 change not backed up");
    },
  },
  {
    name: "sync-session-expired",
    account: "empty",
    offline: true,
    prepare: async (page) => {
      await page.route(/\/(sync\/pull|auth\/refresh)/, (route) =>
        route.fulfill({ status: 401, json: { code: "unauthorized", message: "Session revoked" } }),
      );
      await setOnline(page, true);
      await waitForText(page, "Sign in again to sync").finally(() => page.unrouteAll());
    },
  },
];
