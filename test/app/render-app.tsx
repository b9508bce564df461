import { randomUUID } from "node:crypto";

import { cleanupAsync, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { WebSocket } from "ws";

import { App } from "@/app";
import type { Database } from "@/database/database";
import type { SessionManager } from "@/session/session-manager";
import { type FakeBackend, startFakeBackend } from "@dev/fake-backend/fake-backend";
import { resetOverlayStores } from "@dev/preview/overlay-stores";
import { SessionObserver } from "@dev/preview/session-observer";
import { createStandIns, type StandIns } from "@dev/stand-ins/stand-ins";
import { createMemoryDatabases } from "@test/storage/memory-databases";

import { FakeMapView } from "./fake-map-view";
import { logReads, takeUndeclaredReads } from "./query-log";
import { type AccountOptions, createSignedInAccount } from "./test-account";

export type User = ReturnType<typeof userEvent.setup>;

export interface RenderAppOptions extends AccountOptions {
  /** Whether the phone has a stored session. If not, no account exists. Defaults to true. */
  signedIn?: boolean;
  /** Defaults to true. */
  online?: boolean;
}

export interface RenderedApp {
  user: User;
  standIns: StandIns;
  backend: FakeBackend;
  /** The signed-in account's database. Writing to it updates the screens. */
  readonly database: Database;
  /** Resolves when a push and a pull have finished. */
  runSync(): Promise<void>;
  /** Closes the session and opens it from storage, as a new launch does. */
  restartApp(): Promise<void>;
}

// Under the React Native presets, axios resolves to its browser build, which has no transport here.
const httpAdapter = jest.requireActual("axios/dist/node/axios.cjs").getAdapter("http");

const cleanupTasks: (() => Promise<void>)[] = [];

afterEach(async () => {
  await cleanupAsync();
  resetOverlayStores();
  for (const runTask of cleanupTasks.splice(0).reverse()) {
    await runTask();
  }
  expect(takeUndeclaredReads()).toEqual([]);
});

function getActiveSession(sessionManager: SessionManager) {
  const session = sessionManager.store.getState();
  if (session.status !== "signedIn") {
    throw new Error(`Expected session status "signedIn", got "${session.status}"`);
  }
  return session;
}

async function waitForFirstScreen(sessionManager: SessionManager): Promise<void> {
  await waitFor(() => expect(sessionManager.store.getState().status).not.toBe("loading"));
  await screen.findAllByText(/\w/);
}

/** Mounts the whole app on stand-ins, real SQLite and the fake backend, until the test ends. */
export async function renderApp({
  signedIn = true,
  online = true,
  ...accountOptions
}: RenderAppOptions = {}): Promise<RenderedApp> {
  // SQLite and HTTP results arrive outside act(), so React schedules them as it does on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const backend = await startFakeBackend();
  const databases = createMemoryDatabases();
  cleanupTasks.push(backend.close, databases.closeAll);

  const standIns = createStandIns({
    createId: randomUUID,
    deleteDatabase: databases.deleteDatabase,
    openDatabase: async (accountId) => logReads(await databases.openDatabase(accountId)),
    server: { baseUrl: backend.url, httpAdapter, Socket: WebSocket },
  });
  standIns.MapView = FakeMapView;
  if (signedIn) {
    await createSignedInAccount(standIns, accountOptions);
  }
  standIns.network.setOnline(online);

  const sessionManager = await new Promise<SessionManager>((resolve) => {
    render(
      <App adapters={standIns}>
        <SessionObserver onMount={resolve} />
      </App>,
    );
  });
  cleanupTasks.push(() => sessionManager.closeSession());
  await waitForFirstScreen(sessionManager);

  return {
    user: userEvent.setup(),
    standIns,
    backend,
    get database() {
      return getActiveSession(sessionManager).database;
    },
    runSync: () => getActiveSession(sessionManager).syncScheduler.requestSync(),
    async restartApp() {
      await sessionManager.closeSession();
      await waitFor(() => expect(screen.queryAllByText(/\w/).length).toBe(0));
      await sessionManager.restoreSession();
      await waitForFirstScreen(sessionManager);
    },
  };
}
