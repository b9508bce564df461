import { randomBytes } from "node:crypto";

import type { Page } from "@playwright/test";

import { createApiClient } from "@/api/api-client";
import { createSession } from "@/api/auth-api";
import { fillField, pressButton, pressText, waitForText } from "@dev/browser/page-actions";
import { DEMO_CREDENTIALS } from "@dev/demo/demo-account";

import type { Scenario } from "../scenario";
import { openSettings, pressSettingsRow } from "./settings";

/** Signs two more devices in just before the screen's request reaches the server. */
async function openDevices(page: Page): Promise<void> {
  await openSettings(page);
  const email = await page.getByText(/^owner\..*@example\.com$/).innerText();
  await page.route("**/auth/sessions", async (route) => {
    const client = createApiClient({ baseUrl: new URL(route.request().url()).origin });
    for (const deviceName of ["Galaxy Tab Active5 in the service van", "iPhone 13"]) {
      await createSession(client, { ...DEMO_CREDENTIALS, email, deviceName });
    }
    await route.continue();
  });
  await pressText(page, "Devices");
  await waitForText(page, "iPhone 13");
  await page.unrouteAll();
}

export const scenarios: Scenario[] = [
  {
    name: "account-forgot-password",
    account: "signedOut",
    prepare: (page) => pressButton(page, "Forgot password?"),
  },
  {
    name: "account-reset-password",
    account: "signedOut",
    prepare: async (page) => {
      await fillField(page, "E-mail", `owner.${randomBytes(2).toString("hex")}@example.com`);
      await pressButton(page, "Forgot password?");
      await pressButton(page, "Send code");
      await fillField(page, "Code", "12345678");
      await fillField(page, "New password", "a-new-password");
      await pressButton(page, "Save and sign in");
      await waitForText(page, "That code is wrong");
    },
  },
  {
    name: "account-settings",
    account: "empty",
    prepare: async (page) => {
      await openSettings(page);
      await page.getByText("Delete account").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "account-change-email",
    account: "empty",
    prepare: (page) => pressSettingsRow(page, "Change e-mail"),
  },
  {
    name: "account-change-password",
    account: "empty",
    prepare: (page) => pressSettingsRow(page, "Change password"),
  },
  { name: "account-devices", account: "empty", prepare: openDevices },
  {
    name: "account-devices-offline",
    account: "empty",
    offline: true,
    prepare: (page) => pressSettingsRow(page, "Devices"),
  },
  {
    name: "account-delete",
    account: "empty",
    prepare: (page) => pressSettingsRow(page, "Delete account"),
  },
  {
    name: "account-deleted",
    account: "empty",
    prepare: async (page) => {
      await pressSettingsRow(page, "Delete account");
      await fillField(page, "Password", DEMO_CREDENTIALS.password);
      await pressButton(page, "Delete my account");
      await pressButton(page, "Delete forever");
      await waitForText(page, "Your account is deleted");
    },
  },
];
