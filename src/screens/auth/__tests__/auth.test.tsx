import { screen } from "@testing-library/react-native";

import { fillField, openFromMore, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { TEST_CREDENTIALS } from "@test/app/test-account";

async function submitCredentials(user, buttonName, overrides = {}) {
  const { email, password } = { ...TEST_CREDENTIALS, ...overrides };
  await fillField(user, "E-mail", email);
  await fillField(user, "Password", password);
  await pressButton(user, buttonName);
}

/** Shows Sign in, with an account for `TEST_CREDENTIALS` on the backend. */
async function renderAfterSignOut() {
  const app = await renderApp();
  await app.runSync();
  await openFromMore(app.user, "Settings");
  await pressButton(app.user, "Sign out");
  await pressButton(app.user, "Sign out");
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

it("resumes sync after the password is entered for an expired session", async () => {
  const { user, backend, runSync } = await renderApp();
  backend.switches.isUnauthorized = true;
  await runSync();
  backend.switches.isUnauthorized = false;

  await pressButton(user, /^Sign in/);
  await fillField(user, "Password", TEST_CREDENTIALS.password);
  await pressButton(user, "Sign in");

  expect(await screen.findByLabelText("Sync status: Up to date")).toBeOnTheScreen();
});
