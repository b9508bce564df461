import { randomBytes } from "node:crypto";

import { fillField, pressButton, waitForText } from "@dev/browser/page-actions";
import { setOnline } from "@dev/browser/preview-page";

import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  { name: "sign-in", account: "signedOut" },
  {
    name: "sign-in-error",
    account: "signedOut",
    prepare: async (page) => {
      await fillField(page, "E-mail", `owner.${randomBytes(2).toString("hex")}@example.com`);
      await fillField(page, "Password", "incorrect-password");
      await pressButton(page, "Sign in");
      await waitForText(page, "don't match");
    },
  },
  {
    name: "create-account",
    account: "signedOut",
    prepare: (page) => pressButton(page, "Create an account"),
  },
  {
    name: "first-sync-offline",
    account: "signedOut",
    prepare: async (page) => {
      await page.route("**/sync/bulk-pull*", (route) => route.abort());
      await pressButton(page, "Create an account");
      await fillField(page, "E-mail", `owner.${randomBytes(4).toString("hex")}@example.com`);
      await fillField(page, "Password", "valid-password");
      await pressButton(page, "Create account");
      await waitForText(page, "Couldn't reach Jackstand");
      await setOnline(page, false);
      await page.unrouteAll();
    },
  },
  {
    name: "reauthenticate",
    account: "empty",
    prepare: async (page) => {
      await page.route(/\/(sync\/pull|auth\/refresh)/, (route) =>
        route.fulfill({ status: 401, json: { code: "unauthorized", message: "Session revoked" } }),
      );
      // Reconnecting starts a sync.
      await setOnline(page, false);
      await setOnline(page, true);
      await pressButton(page, /^Sign in/);
      await page.unrouteAll();
    },
  },
];
