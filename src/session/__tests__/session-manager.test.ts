import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { QueryClient } from "@tanstack/react-query";

import { revokeSession } from "@/api/auth-api";
import { createRecord, findRecord } from "@/database/records";
import { getMileageSummary } from "@/database/repositories/expenses/mileage-log";
import { addNumberBlock, getReservedNumbers } from "@/database/repositories/sync/number-blocks";
import { markRecordRejected } from "@/database/repositories/sync/sync-queue";
import { countPlannedRecords } from "@/database/repositories/transfer/import-plan";
import { resolveConfirmation, useDialogStore } from "@/stores/dialog-store";
import { getMediaPath } from "@/sync/media/media-paths";
import { type FakeBackend, startFakeBackend } from "@dev/fake-backend/fake-backend";
import { createStandInCalendar } from "@dev/stand-ins/stand-in-calendar";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { createStandInLocation, type StandInLocation } from "@dev/stand-ins/stand-in-location";
import { createStandInNetwork, type StandInNetwork } from "@dev/stand-ins/stand-in-network";
import { createStandInPhotoPicker } from "@dev/stand-ins/stand-in-photo-picker";
import { createStandInSecureStore } from "@dev/stand-ins/stand-in-secure-store";
import { planCsv } from "@test/actions/import-actions";
import { buildClient } from "@test/builders/clients";
import { openNodeSqlite } from "@test/storage/node-sqlite";
import { buildCredentials } from "@test/sync/api-account";
import { waitUntil } from "@test/wait-until";

import type { SessionAdapters } from "../active-session";
import { SessionManager } from "../session-manager";
import { startRecording } from "../trip-recording";

const credentials = buildCredentials();

let backend: FakeBackend;
let databaseDirectory: string;
let network: StandInNetwork;
let location: StandInLocation;
let adapters: SessionAdapters;
let queryClient: QueryClient;
let manager: SessionManager;

beforeEach(async () => {
  backend = await startFakeBackend();
  databaseDirectory = mkdtempSync(path.join(tmpdir(), "jackstand-"));
  network = createStandInNetwork();
  network.setOnline(false);
  location = createStandInLocation(network);
  adapters = {
    calendar: createStandInCalendar(),
    createId: randomUUID,
    deleteDatabase: async (accountId) => rmSync(path.join(databaseDirectory, accountId)),
    deviceName: "Test phone",
    files: createStandInFiles(),
    location,
    network,
    openDatabase: async (accountId) => openNodeSqlite(path.join(databaseDirectory, accountId)),
    photoPicker: createStandInPhotoPicker(),
    secureStore: createStandInSecureStore(),
    server: { baseUrl: backend.url },
  };
  queryClient = new QueryClient();
  manager = new SessionManager(adapters, queryClient);
  await manager.register(credentials);
});

afterEach(async () => {
  await manager.closeSession();
  await backend.close();
  rmSync(databaseDirectory, { recursive: true });
});

function getSession() {
  const state = manager.store.getState();
  if (state.status !== "signedIn") {
    throw new Error(`Expected status "signedIn", got "${state.status}"`);
  }
  return state;
}

function createClient() {
  return getSession().database.write((tx) => createRecord(tx, "client", buildClient()));
}

function findClient(id: string) {
  return findRecord(getSession().database.reader, "client", id);
}

async function syncOnline() {
  network.setOnline(true);
  await getSession().syncScheduler.requestSync();
}

async function relaunchApp() {
  await manager.closeSession();
  manager = new SessionManager(adapters, queryClient);
  await manager.restoreSession();
}

describe("launch", () => {
  it("opens the stored session while the server is unavailable", async () => {
    const { id } = await createClient();
    backend.switches.isUnavailable = true;

    await relaunchApp();

    expect(await findClient(id)).toMatchObject({ syncState: "pending" });
  });

  it("waits for a previous manager that closes during a bulk write", async () => {
    void getSession().database.writeBulk(() => new Promise((resolve) => setTimeout(resolve, 50)));
    void manager.closeSession();

    manager = new SessionManager(adapters, queryClient);
    await manager.restoreSession();

    expect(manager.store.getState().status).toBe("signedIn");
  });

  it("sends a rejected record again", async () => {
    const client = await createClient();
    await getSession().database.write((tx) =>
      markRecordRejected(tx, { entity: "client", ...client }, "Unknown field"),
    );

    await relaunchApp();
    await syncOnline();

    expect(await findClient(client.id)).toMatchObject({ syncState: "synced" });
  });

  it("removes the plan of an import that was never saved", async () => {
    await planCsv(getSession().database, "clients", "Name\nDana Ruiz");

    await relaunchApp();

    expect(await countPlannedRecords(getSession().database.reader)).toEqual({});
  });

  it("fails when the database does not open", async () => {
    jest.spyOn(adapters, "openDatabase").mockRejectedValueOnce(new Error("Disk full"));

    await relaunchApp();

    expect(manager.store.getState().status).toBe("failed");
  });

  it("can be repeated after the database failed to open", async () => {
    jest.spyOn(adapters, "openDatabase").mockRejectedValueOnce(new Error("Disk full"));
    await relaunchApp();

    await manager.restoreSession();

    expect(getSession().email).toBe(credentials.email);
  });
});

describe("sign-out", () => {
  it("stops location tracking", async () => {
    await startRecording({ adapters, database: getSession().database }, {});

    await manager.signOut();

    expect(location.isTracking).toBe(false);
  });

  it("saves the miles of the running trip", async () => {
    await startRecording({ adapters, database: getSession().database }, {});
    location.driveTo("418 Alder St");

    await manager.signOut();
    await manager.signIn(credentials);

    const summary = await getMileageSummary(getSession().database.reader, new Date().getFullYear());
    expect(summary.totalMiles).toBe("4");
  });

  it("stays signed out on the next launch", async () => {
    await manager.signOut();

    await relaunchApp();

    expect(manager.store.getState().status).toBe("signedOut");
  });

  it("does not wait for a stalled server", async () => {
    backend.switches.delayMs = 600_000;
    network.setOnline(true);

    await manager.signOut();

    expect(manager.store.getState().status).toBe("signedOut");
  });

  it("keeps unsynced work for the next sign-in", async () => {
    const { id } = await createClient();

    await manager.signOut();
    await manager.signIn(credentials);

    expect(await findClient(id)).toMatchObject({ syncState: "pending" });
  });
});

describe("sign-in", () => {
  it("discards the reserved numbers", async () => {
    await getSession().database.write((tx) =>
      addNumberBlock(tx, "invoice", { firstNumber: 1, lastNumber: 20 }),
    );
    await manager.signOut();

    await manager.signIn(credentials);

    const reserved = await getReservedNumbers(getSession().database.reader, "invoice");
    expect(reserved.remainingCount).toBe(0);
  });

  it("shows a second account no record of the first", async () => {
    const { id } = await createClient();
    await manager.signOut();

    await manager.register(buildCredentials());

    expect(await findClient(id)).toBeUndefined();
  });

  it("shows a second account no cached query of the first", async () => {
    queryClient.setQueryData(["clients"], [await createClient()]);
    await manager.signOut();

    await manager.register(buildCredentials());

    expect(queryClient.getQueryData(["clients"])).toBeUndefined();
  });
});

describe("account switch with unsynced work", () => {
  const otherCredentials = buildCredentials();

  async function switchAccount({ isConfirmed }: { isConfirmed: boolean }) {
    await createClient();
    const registration = manager.register(otherCredentials);
    await waitUntil(() => useDialogStore.getState().request);
    resolveConfirmation(isConfirmed);
    await registration;
  }

  it("opens the other account once confirmed", async () => {
    await switchAccount({ isConfirmed: true });

    expect(getSession().email).toBe(otherCredentials.email);
  });

  it("stops location tracking once confirmed", async () => {
    await startRecording({ adapters, database: getSession().database }, {});

    await switchAccount({ isConfirmed: true });

    expect(location.isTracking).toBe(false);
  });

  it("keeps the stored session when declined", async () => {
    await switchAccount({ isConfirmed: false });

    await relaunchApp();

    expect(getSession().email).toBe(credentials.email);
  });
});

describe("expired session", () => {
  let clientId: string;
  beforeEach(async () => {
    ({ id: clientId } = await createClient());
    await revokeSession(getSession().apiClient);
    await syncOnline();
  });

  it("reports the phase sessionExpired", () => {
    expect(getSession().syncScheduler.store.getState().phase).toBe("sessionExpired");
  });

  it("stays open with its queue", async () => {
    expect(await findClient(clientId)).toMatchObject({ syncState: "pending" });
  });

  it("resumes sync after signing in again", async () => {
    await manager.signIn(credentials);
    await syncOnline();

    expect(await findClient(clientId)).toMatchObject({ syncState: "synced" });
  });
});

describe("account deletion", () => {
  it("removes the database from the phone", async () => {
    await createClient();

    await manager.deleteAccount(credentials.password);

    expect(readdirSync(databaseDirectory)).toEqual([]);
  });

  it("removes the media from the phone", async () => {
    const photoPath = getMediaPath(getSession().accountId, "photo", "image/jpeg");
    await adapters.files.writeFile(photoPath, "image data");

    await manager.deleteAccount(credentials.password);

    expect(await adapters.files.hasFile(photoPath)).toBe(false);
  });

  it("removes nothing when the server is unavailable", async () => {
    const { id } = await createClient();
    backend.switches.isUnavailable = true;

    await expect(manager.deleteAccount(credentials.password)).rejects.toMatchObject({
      status: 503,
    });

    expect(await findClient(id)).toBeDefined();
  });
});
