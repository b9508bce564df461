import { screen } from "@testing-library/react-native";

import { createRecord } from "@/database/records";
import { buildClient } from "@test/builders/clients";
import { renderApp, type RenderAppOptions } from "@test/render-app";

async function renderSyncSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.runSync();
  await app.user.press(await screen.findByRole("button", { name: /^Sync status/ }));
  return app;
}

describe("header and banner", () => {
  it("says that work saves on the phone while offline", async () => {
    await renderApp({ online: false });

    expect(await screen.findByText("Offline. Your work saves on this phone.")).toBeOnTheScreen();
  });

  it("syncs unprompted after reconnecting", async () => {
    const { standIns } = await renderApp({ online: false });

    standIns.network.setOnline(true);

    expect(
      await screen.findByRole("button", { name: "Sync status: Up to date" }),
    ).toBeOnTheScreen();
  });

  it("leads to the password form once the session has expired", async () => {
    const { backend, runSync, user } = await renderApp();
    backend.switches.isUnauthorized = true;
    await runSync();

    await user.press(await screen.findByRole("button", { name: "Sign in" }));

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  });
});

describe("Sync screen", () => {
  it("counts the changes that were saved offline", async () => {
    const { database, standIns } = await renderSyncSettings();
    standIns.network.setOnline(false);

    await database.write((tx) => createRecord(tx, "client", buildClient()));

    expect(await screen.findByLabelText("Waiting to sync: 1 change")).toBeOnTheScreen();
  });

  it("shows how many invoice numbers are left", async () => {
    await renderSyncSettings();

    expect(await screen.findByLabelText("Invoice numbers: 20 left")).toBeOnTheScreen();
  });

  it("lists a save that the server rejected, with the reason", async () => {
    const { database } = await renderSyncSettings();

    await database.write((tx) => createRecord(tx, "client", buildClient({ notes: "\0" })));

    expect(await screen.findByText("Client: Dana Ruiz")).toBeOnTheScreen();
    expect(screen.getByText(/U\+0000/)).toBeOnTheScreen();
  });

  it("reports a failure of Sync now", async () => {
    const { backend, user } = await renderSyncSettings();
    backend.switches.isUnavailable = true;

    await user.press(await screen.findByRole("button", { name: "Sync now" }));

    expect(await screen.findByText("Sync didn't finish")).toBeOnTheScreen();
  });
});
