import type { Credentials } from "@/api/api-types";
import type { RenderedApp, User } from "@test/app/render-app";
import { TEST_CREDENTIALS } from "@test/app/test-account";

import { fillField, openFromMore, pressButton } from "./screen-actions";

/** Makes the backend refuse one sync, after which the app asks for the password. */
export async function expireSession({ backend, runSync }: RenderedApp): Promise<void> {
  backend.switches.isUnauthorized = true;
  await runSync();
  backend.switches.isUnauthorized = false;
}

export async function submitCredentials(
  user: User,
  buttonName: string,
  overrides: Partial<Credentials> = {},
): Promise<void> {
  const { email, password } = { ...TEST_CREDENTIALS, ...overrides };
  await fillField(user, "E-mail", email);
  await fillField(user, "Password", password);
  await pressButton(user, buttonName);
}

export async function submitAccountDeletion(user: User): Promise<void> {
  await openFromMore(user, "Settings", "Delete account");
  await fillField(user, "Password", TEST_CREDENTIALS.password);
  await pressButton(user, "Delete my account");
  await pressButton(user, "Delete forever");
}
