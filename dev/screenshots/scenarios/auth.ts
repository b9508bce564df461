import { fillField, pressButton, waitForText } from "@dev/browser/page-actions";

import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  { name: "sign-in", account: "signedOut" },
  {
    name: "sign-in-error",
    account: "signedOut",
    prepare: async (page) => {
      await fillField(page, "E-mail", "owner@example.com");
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
];
