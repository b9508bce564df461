import { act, screen } from "@testing-library/react-native";

import { changeEmail } from "@/api/account-api";
import { createApiClient } from "@/api/api-client";
import { createSession, registerAccount } from "@/api/auth-api";
import { createTokenClient } from "@/api/authenticated-client";
import { createRecord } from "@/database/records";
import { expireSession, submitCredentials } from "@test/actions/account-actions";
import { fillField, openFromMore, pressButton } from "@test/actions/screen-actions";
import { renderApp } from "@test/app/render-app";
import { TEST_CREDENTIALS } from "@test/app/test-account";
import { buildClient } from "@test/builders/clients";

const NEW_EMAIL = "corrected@example.com";
const NEW_PASSWORD = "a-new-password";

describe("Change e-mail", () => {
  async function submitChange(user, currentPassword = TEST_CREDENTIALS.password) {
    await openFromMore(user, "Settings", "Change e-mail");
    await fillField(user, "New e-mail", NEW_EMAIL);
    await fillField(user, "Current password", currentPassword);
    await pressButton(user, "Save e-mail");
  }

  it("shows the new e-mail in Settings", async () => {
    const { user } = await renderApp();

    await submitChange(user);

    expect(await screen.findByText(NEW_EMAIL)).toBeOnTheScreen();
  });

  it("keeps the new e-mail after a token refresh and a restart", async () => {
    const { user, backend, runSync, restartApp } = await renderApp();
    await submitChange(user);
    await screen.findByText("E-mail changed");
    backend.state.sessionsBySessionToken.clear();
    await runSync();

    await restartApp();

    await openFromMore(user, "Settings");
    expect(await screen.findByText(NEW_EMAIL)).toBeOnTheScreen();
  });

  it("explains an e-mail that is taken", async () => {
    const { user, standIns } = await renderApp();
    await registerAccount(createApiClient(standIns.server), {
      ...TEST_CREDENTIALS,
      email: NEW_EMAIL,
    });

    await submitChange(user);

    expect(await screen.findByText("Another account already uses that e-mail.")).toBeOnTheScreen();
  });

  it("explains an incorrect password", async () => {
    const { user } = await renderApp();

    await submitChange(user, "incorrect");

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });

  it("syncs the pending work of an expired session that holds the previous e-mail", async () => {
    const app = await renderApp();
    const { user, standIns, backend, database } = app;
    const apiClient = createApiClient(standIns.server);
    const otherDeviceTokens = await createSession(apiClient, TEST_CREDENTIALS);
    await changeEmail(createTokenClient(apiClient, otherDeviceTokens), {
      currentPassword: TEST_CREDENTIALS.password,
      newEmail: NEW_EMAIL,
    });
    await expireSession(app);
    const client = await act(() =>
      database.write((tx) => createRecord(tx, "client", buildClient())),
    );

    await pressButton(user, /^Sign in/);
    await submitCredentials(user, "Sign in", { email: NEW_EMAIL });

    await screen.findByLabelText("Sync status: Up to date");
    expect(backend.state.accountsByEmail.get(NEW_EMAIL)?.records.has(client.id)).toBe(true);
  });
});

describe("Change password", () => {
  it.each([
    ["confirms the change", TEST_CREDENTIALS.password, "Password changed"],
    ["explains an incorrect password", "incorrect", "That isn't your current password."],
  ])("%s", async (_name, currentPassword, expectedText) => {
    const { user } = await renderApp();
    await openFromMore(user, "Settings", "Change password");
    await fillField(user, "Current password", currentPassword);
    await fillField(user, "New password", NEW_PASSWORD);

    await pressButton(user, "Save password");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("Devices", () => {
  it("removes a device that is signed out", async () => {
    const { user, standIns } = await renderApp();
    await createSession(createApiClient(standIns.server), {
      ...TEST_CREDENTIALS,
      deviceName: "Van tablet",
    });
    await openFromMore(user, "Settings", "Devices");

    await pressButton(user, "Sign out Van tablet");
    await pressButton(user, "Sign out device");

    expect(await screen.findByText(/No other device is signed in/)).toBeOnTheScreen();
  });

  it("asks for a connection while offline", async () => {
    const { user } = await renderApp({ online: false });

    await openFromMore(user, "Settings", "Devices");

    expect(await screen.findByText(/Needs connection/)).toBeOnTheScreen();
  });
});

it("deletes the account and returns to Sign in", async () => {
  const { user, backend } = await renderApp();
  await openFromMore(user, "Settings", "Delete account");
  await fillField(user, "Password", TEST_CREDENTIALS.password);

  await pressButton(user, "Delete my account");
  await pressButton(user, "Delete forever");

  expect(await screen.findByText("Your account is deleted")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(backend.state.accountsByEmail.size).toBe(0);
});
