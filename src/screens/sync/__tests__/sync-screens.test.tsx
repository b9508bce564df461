import { screen, waitFor } from "@testing-library/react-native";

import { createRecord, getRecord, updateRecord } from "@/database/records";
import { listUnreviewedConflicts, saveConflicts } from "@/database/repositories/sync/conflicts";
import { updateSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import { fillField, openTab, pressButton } from "@test/actions/screen-actions";
import { clearAppStateListeners, setAppState } from "@test/app/app-state";
import { renderApp, type RenderAppOptions } from "@test/app/render-app";
import { buildClient } from "@test/builders/clients";
import { buildSyncRecord } from "@test/builders/sync-records";
import { writeOnSecondDevice } from "@test/sync/second-device";

const CLIENT_ID = "5b1f0c52-7a0e-4a53-9d0c-3f6f1f8f2a11";

function seedClient(tx) {
  return createRecord(tx, "client", buildClient({ notes: "Gate code 1234" }), CLIENT_ID);
}

function editClientOnSecondDevice({ standIns }, changes) {
  return writeOnSecondDevice(standIns.server, (tx) =>
    updateRecord(tx, "client", CLIENT_ID, changes),
  );
}

function waitForClientData({ database }, expected) {
  return waitFor(async () =>
    expect((await getRecord(database.reader, "client", CLIENT_ID)).data).toMatchObject(expected),
  );
}

async function renderSyncSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.runSync();
  await pressButton(app.user, /^Sync status/);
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

    await pressButton(user, "Sign in");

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

    expect(await screen.findByText(/hidden character/)).toBeOnTheScreen();
    expect(screen.getByText("Not backed up")).toBeOnTheScreen();
  });

  it("opens a waiting record", async () => {
    const { database, standIns, user } = await renderSyncSettings();
    standIns.network.setOnline(false);
    await database.write(seedClient);

    await pressButton(user, /Client: Dana Ruiz/);

    expect(await screen.findByText("Lifetime value")).toBeOnTheScreen();
  });

  it("reports a failure of Sync now", async () => {
    const { backend, user } = await renderSyncSettings();
    backend.switches.isUnavailable = true;

    await pressButton(user, "Sync now");

    expect(await screen.findByText("Sync didn't finish")).toBeOnTheScreen();
  });
});

describe("conflict review", () => {
  async function renderConflict() {
    const app = await renderSyncSettings({
      async seed(tx) {
        await seedClient(tx);
        const data = buildClient({ notes: "Dog in the yard" });
        await saveConflicts(tx, [buildSyncRecord({ id: CLIENT_ID, data })]);
      },
    });
    await pressButton(app.user, /Client: Dana Ruiz/);
    return app;
  }

  it("shows both values of a field that differs", async () => {
    await renderConflict();

    expect(await screen.findByLabelText("Notes, older: Dog in the yard")).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes, current: Gate code 1234")).toBeOnTheScreen();
  });

  it("restores the older version", async () => {
    const app = await renderConflict();

    await pressButton(app.user, "Restore this version");

    await waitForClientData(app, { notes: "Dog in the yard" });
  });

  it("needs no more review after Keep current", async () => {
    const { user } = await renderConflict();

    await pressButton(user, "Keep current");

    expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  });
});

describe("first sync", () => {
  it("shows its progress, instead of a partial account, after a restart", async () => {
    await renderApp({
      online: false,
      seed: (tx) =>
        updateSyncCheckpoint(tx, {
          cursor: "5000:token",
          pulledCount: 5000,
          remainingCount: 15000,
        }),
    });

    expect(await screen.findByText("5,000 records so far")).toBeOnTheScreen();
    expect(screen.getByText("25%")).toBeOnTheScreen();
  });
});

describe("live updates", () => {
  function waitForSocketCount({ backend }, expectedCount) {
    const [session] = backend.state.sessionsBySessionToken.values();
    return waitFor(() => expect(session.sockets.size).toBe(expectedCount));
  }

  async function renderConnectedApp() {
    clearAppStateListeners();
    const app = await renderApp({ seed: seedClient });
    await openTab(app.user, "Clients");
    await waitForSocketCount(app, 1);
    await app.runSync();
    return app;
  }

  it("shows another device's edit unprompted", async () => {
    const app = await renderConnectedApp();

    await editClientOnSecondDevice(app, { name: "Dana Ortega" });

    expect(await screen.findByText("Dana Ortega")).toBeOnTheScreen();
  });

  it("closes the socket while offline", async () => {
    const app = await renderConnectedApp();

    app.standIns.network.setOnline(false);

    await waitForSocketCount(app, 0);
  });

  it("closes the socket in the background and reopens it in the foreground", async () => {
    const app = await renderConnectedApp();
    setAppState("background");
    await waitForSocketCount(app, 0);

    setAppState("active");

    await waitForSocketCount(app, 1);
  });

  it("syncs in the foreground on a network that blocks sockets", async () => {
    const app = await renderConnectedApp();
    setAppState("background");
    await waitForSocketCount(app, 0);
    app.standIns.server.Socket = jest.fn(() => ({
      addEventListener: jest.fn(),
      send: jest.fn(),
      close: jest.fn(),
    }));
    await editClientOnSecondDevice(app, { name: "Dana Ortega" });

    setAppState("active");

    expect(await screen.findByText("Dana Ortega")).toBeOnTheScreen();
  });
});

describe("a form that is open during a pull", () => {
  async function renderEditedForm() {
    const app = await renderApp({ seed: seedClient });
    await app.runSync();
    await openTab(app.user, "Clients");
    await pressButton(app.user, /Dana Ruiz/);
    await pressButton(app.user, "Edit client");
    await fillField(app.user, "Notes", "Dog in the yard");
    return app;
  }

  async function pullClientChanges(app, changes) {
    await editClientOnSecondDevice(app, { ...changes, name: "Dana Ortega" });
    await screen.findByDisplayValue("Dana Ortega");
  }

  it("saves the typed field and keeps the pulled one", async () => {
    const app = await renderEditedForm();
    await pullClientChanges(app, { address: "9 Depot Rd" });

    await pressButton(app.user, "Save client");

    await waitForClientData(app, { address: "9 Depot Rd", notes: "Dog in the yard" });
  });

  it("asks before replacing a field that both devices changed", async () => {
    const app = await renderEditedForm();
    await pullClientChanges(app, { notes: "Gate code 4321" });

    await pressButton(app.user, "Save client");

    expect(await screen.findByText("Changed on another device")).toBeOnTheScreen();
    await waitForClientData(app, { notes: "Gate code 4321" });
  });

  it("replaces that field once confirmed", async () => {
    const app = await renderEditedForm();
    await pullClientChanges(app, { notes: "Gate code 4321" });

    await pressButton(app.user, "Save client");
    await pressButton(app.user, "Save mine");

    await waitForClientData(app, { notes: "Dog in the yard" });
  });

  it("keeps the replaced value as a conflict", async () => {
    const app = await renderEditedForm();
    await pullClientChanges(app, { notes: "Gate code 4321" });

    await pressButton(app.user, "Save client");
    await pressButton(app.user, "Save mine");

    await waitForClientData(app, { notes: "Dog in the yard" });
    expect(await listUnreviewedConflicts(app.database.reader)).toMatchObject([
      { olderVersion: { id: CLIENT_ID, data: { notes: "Gate code 4321" } } },
    ]);
  });

  it("leaves no conflict when the devices changed different fields", async () => {
    const app = await renderEditedForm();
    await pullClientChanges(app, { address: "9 Depot Rd" });

    await pressButton(app.user, "Save client");

    await waitForClientData(app, { notes: "Dog in the yard" });
    expect(await listUnreviewedConflicts(app.database.reader)).toEqual([]);
  });
});
