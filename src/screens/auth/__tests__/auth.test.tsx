import { act, screen } from "@testing-library/react-native";

import { createApiClient } from "@/api/api-client";
import { registerAccount } from "@/api/auth-api";
import { createRecord } from "@/database/records";
import { deleteStoredSession } from "@/session/stored-session";
import { expireSession, submitCredentials } from "@test/actions/account-actions";
import { fillField, openFromMore, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { TEST_CREDENTIALS } from "@test/app/test-account";
import { buildClient } from "@test/builders/clients";

const NEW_PASSWORD = "a-new-password";

/** Shows Sign in, with an account for `TEST_CREDENTIALS` on the backend. */
async function renderAfterSignOut() {
  const app = await renderApp();
  await app.runSync();
  await deleteStoredSession(app.standIns.secureStore);
  await app.restartApp();
  return app;
}

/** Shows Today, with everything synced and a session that the backend has refused. */
async function renderExpiredSession() {
  const app = await renderApp();
  await app.runSync();
  await expireSession(app);
  return app;
}

describe("Sign in", () => {
  it("opens the tabs for correct credentials", async () => {
    const { user } = await renderAfterSignOut();

    await submitCredentials(user, "Sign in");

    expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
  });

  it("explains a malformed e-mail and keeps it", async () => {
    const { user } = await renderApp({ signedIn: false });

    await submitCredentials(user, "Sign in", { email: "owner@example" });

    expect(await screen.findByText("Enter an e-mail like name@example.com.")).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("owner@example");
  });

  it("reports incorrect credentials", async () => {
    const { user } = await renderApp({ signedIn: false });

    await submitCredentials(user, "Sign in");

    expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
  });

  it("explains a rate-limited sign-in", async () => {
    const { user, backend } = await renderApp({ signedIn: false });
    backend.state.failedLoginCounts.set(TEST_CREDENTIALS.email, 10);

    await submitCredentials(user, "Sign in");

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  });

  it("can be retried after the server was unavailable", async () => {
    const { user, backend } = await renderAfterSignOut();
    backend.switches.isUnavailable = true;
    await submitCredentials(user, "Sign in");
    await screen.findByText("Jackstand isn't answering. Try again in a minute.");

    backend.switches.isUnavailable = false;
    await pressButton(user, "Sign in");

    expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
  });
});

describe("Create account", () => {
  it("leads to first-run set-up", async () => {
    const { user } = await renderApp({ signedIn: false });
    await pressButton(user, "Create an account");

    await submitCredentials(user, "Create account");

    expect(await screen.findByText("Your business")).toBeOnTheScreen();
  });

  it("rejects a short password", async () => {
    const { user } = await renderApp({ signedIn: false });
    await pressButton(user, "Create an account");

    await submitCredentials(user, "Create account", { password: "short" });

    expect(await screen.findByText("Use at least 8 characters.")).toBeOnTheScreen();
  });

  it("reports an e-mail that already has an account", async () => {
    const { user } = await renderAfterSignOut();
    await pressButton(user, "Create an account");

    await submitCredentials(user, "Create account");

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe("Forgot password", () => {
  async function requestCode(user) {
    await pressButton(user, "Forgot password?");
    await pressButton(user, "Send code");
    await screen.findByText("Check your e-mail.");
  }

  async function renderCodeEntry() {
    const app = await renderApp({ signedIn: false });
    await registerAccount(createApiClient(app.standIns.server), TEST_CREDENTIALS);
    await fillField(app.user, "E-mail", TEST_CREDENTIALS.email);
    await requestCode(app.user);
    return app;
  }

  async function submitCode(user, code) {
    await fillField(user, "Code", code);
    await fillField(user, "New password", NEW_PASSWORD);
    await pressButton(user, "Save and sign in");
  }

  it("signs in with the mailed code", async () => {
    const { user, backend } = await renderCodeEntry();

    await submitCode(user, backend.sentMail[0].text);

    expect(await screen.findByText("Your business")).toBeOnTheScreen();
  });

  it("explains an incorrect code", async () => {
    const { user } = await renderCodeEntry();

    await submitCode(user, "0000 0000");

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  it("resumes sync for an expired session", async () => {
    const { user, backend } = await renderExpiredSession();
    await pressButton(user, /^Sign in/);
    await requestCode(user);

    await submitCode(user, backend.sentMail[0].text);

    expect(await screen.findByLabelText("Sync status: Up to date")).toBeOnTheScreen();
  });
});

it("resumes sync after the password is entered for an expired session", async () => {
  const { user } = await renderExpiredSession();

  await pressButton(user, /^Sign in/);
  await fillField(user, "Password", TEST_CREDENTIALS.password);
  await pressButton(user, "Sign in");

  expect(await screen.findByLabelText("Sync status: Up to date")).toBeOnTheScreen();
});

describe("another account's credentials for an expired session", () => {
  async function signInToOtherAccount({ user, standIns }) {
    const credentials = { ...TEST_CREDENTIALS, email: "other@example.com" };
    await registerAccount(createApiClient(standIns.server), credentials);
    await pressButton(user, /^Sign in/);
    await submitCredentials(user, "Sign in", credentials);
  }

  it("open that account when everything has synced", async () => {
    const app = await renderExpiredSession();

    await signInToOtherAccount(app);

    expect(await screen.findByText("Your business")).toBeOnTheScreen();
  });

  it("warn about unsynced work", async () => {
    const app = await renderExpiredSession();
    await act(() => app.database.write((tx) => createRecord(tx, "client", buildClient())));

    await signInToOtherAccount(app);

    expect(await screen.findByText(/1 change hasn't synced yet/)).toBeOnTheScreen();
  });
});

it("returns to Sign in after a sign-out", async () => {
  const { user, runSync } = await renderApp();
  await runSync();
  await openFromMore(user, "Settings", "Sign out");

  await pressButton(user, "Sign out");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
