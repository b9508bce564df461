import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { type ApiClient, createApiClient } from "@/api/api-client";
import { registerAccount } from "@/api/auth-api";
import { createAuthenticatedClient, createMemoryTokenStorage } from "@/api/authenticated-client";
import { pushRecords, pullRecords } from "@/api/sync-api";
import { calculateDocumentTotals } from "@/domain/document-totals";
import type { SyncRecord } from "@/domain/records";
import {
  fillField,
  openTab,
  pressButton,
  waitForLabel,
  waitForText,
} from "@dev/browser/page-actions";
import { setOnline } from "@dev/browser/preview-page";

import type { Scenario } from "../scenario";
import { createScenarioSession } from "../scenario-session";
import { openClient } from "./clients";
import { importClients } from "./transfer";

function openSyncSettings(page: Page): Promise<void> {
  return pressButton(page, /^Sync status/);
}

async function addClient(page: Page, notes: string): Promise<void> {
  await openTab(page, "Clients");
  await pressButton(page, "Add client");
  await fillField(page, "Name", "Nora Whitfield");
  await fillField(page, /^Notes/, notes);
  await pressButton(page, "Save client");
  await waitForText(page, "Lifetime value");
  await pressButton(page, "Back");
}

function editRecord(record: SyncRecord): SyncRecord {
  if (record.entity === "invoice") {
    const lineItems = record.data.lineItems.map((line, index) =>
      index === 0 ? { ...line, unitPriceCents: line.unitPriceCents + 1500 } : line,
    );
    const totals = calculateDocumentTotals({
      ...record.data,
      lineItems,
      taxRatePercent: record.data.taxRate,
    });
    return { ...record, data: { ...record.data, ...totals, lineItems } };
  }
  if (record.entity === "job") {
    const changes = {
      budgetCents: 48000,
      notes: "Gate code 4417. Dog in the yard.",
      vehicleIds: [],
    };
    return {
      ...record,
      data: { ...record.data, ...changes, scheduledAt: new Date().toISOString() },
    };
  }
  if (record.entity === "client") {
    return { ...record, data: { ...record.data, phone: "(512) 555-0190" } };
  }
  return record;
}

/** A client that is signed in to the page's account. */
async function createAccountClient(page: Page): Promise<ApiClient> {
  const { baseUrl, sessionJson } = await page.evaluate(async () => ({
    baseUrl: preview.standIns.server.baseUrl,
    sessionJson: await preview.standIns.secureStore.getItem("session"),
  }));
  const tokenStorage = createMemoryTokenStorage(JSON.parse(String(sessionJson)));
  return createAuthenticatedClient(createApiClient({ baseUrl }), tokenStorage);
}

/** Edits a client's notes in its form and on a second phone, then saves the form. */
async function showOverwriteQuestion(page: Page): Promise<void> {
  await openClient(page, "Dana Ruiz");
  await pressButton(page, "Edit client");
  await fillField(page, /^Notes/, "Dog in the yard");
  const apiClient = await createAccountClient(page);
  const { records } = await pullRecords(apiClient);
  const newerVersions = records
    .filter((record) => record.entity === "client")
    .filter(({ data }) => data.name === "Dana Ruiz")
    .map((record) => ({
      ...record,
      revision: randomUUID(),
      ancestorRevisions: [record.revision],
      updatedAt: new Date().toISOString(),
      data: { ...record.data, notes: "Gate code 4417", taxId: "74-1234567" },
    }));
  await pushRecords(apiClient, newerVersions);
  // This field appears once the pull has arrived.
  await waitForLabel(page, "Tax ID");
  await pressButton(page, "Save client");
  await waitForText(page, "Save mine");
}

async function showAccountSwitchWarning(page: Page): Promise<void> {
  await addClient(page, "");
  await page.route(/\/(sync\/push|sync\/pull|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, json: { code: "unauthorized", message: "Session revoked" } }),
  );
  await setOnline(page, true);
  const baseUrl = await page.evaluate(() => preview.standIns.server.baseUrl);
  const credentials = { email: `${randomUUID()}@example.com`, password: "valid-password" };
  await registerAccount(createApiClient({ baseUrl }), credentials);
  await pressButton(page, /^Sign in/);
  await page.unrouteAll();
  await fillField(page, "E-mail", credentials.email);
  await fillField(page, "Password", credentials.password);
  await page.keyboard.press("Enter");
  await waitForText(page, "Switch anyway");
}

/** Pushes older, concurrent versions of three records, as a second phone would. */
async function showConflicts(page: Page): Promise<void> {
  const apiClient = await createAccountClient(page);
  const { records } = await pullRecords(apiClient);
  const olderVersions = ["invoice", "job", "client"]
    .flatMap((entity) => records.find((record) => record.entity === entity) ?? [])
    .map((record) => ({
      ...editRecord(record),
      revision: randomUUID(),
      updatedAt: new Date(Date.parse(record.updatedAt) - 600_000).toISOString(),
    }));
  await pushRecords(apiClient, olderVersions);
  await waitForLabel(page, /3 conflicts to review/);
}

function createConflictScenario(name: string, buttonName?: RegExp): Scenario {
  return {
    name,
    prepare: async (page) => {
      await showConflicts(page);
      await openSyncSettings(page);
      if (buttonName) await pressButton(page, buttonName);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: "sync-overwrite", prepare: showOverwriteQuestion },
  {
    name: "sync-account-switch",
    account: "empty",
    offline: true,
    prepare: showAccountSwitchWarning,
  },
  { name: "sync-review-icon", prepare: showConflicts },
  createConflictScenario("sync-conflicts"),
  createConflictScenario("sync-conflict-list", /^See all/),
  createConflictScenario("sync-conflict-invoice", /Invoice: /),
  createConflictScenario("sync-conflict-job", /Job: /),
  createConflictScenario("sync-conflict-client", /Client: /),
  {
    name: "sync-first",
    account: "signedOut",
    prepare: async (page) => {
      const { baseUrl } = await page.evaluate(() => ({ baseUrl: preview.standIns.server.baseUrl }));
      const session = await createScenarioSession(baseUrl, "demo");
      // The first page arrives, and then the signal drops.
      await page.route(/\/sync\/bulk-pull$/, (route) =>
        route.continue({ url: `${route.request().url()}?limit=60` }),
      );
      await page.route(/\/sync\/bulk-pull\?since/, (route) => route.abort());
      await page.evaluate((storedSession) => preview.restartApp(storedSession), session);
      await waitForText(page, "60 records so far");
      await setOnline(page, false);
      await page.unrouteAll();
    },
  },
  {
    name: "sync-conflicts-empty",
    prepare: async (page) => {
      await showConflicts(page);
      await openSyncSettings(page);
      await pressButton(page, /^See all/);
      await page.getByRole("radio", { name: "Reviewed" }).click();
    },
  },
  {
    name: "sync-error",
    account: "empty",
    prepare: async (page) => {
      await openSyncSettings(page);
      await page.route(/\/sync\/pull/, (route) => route.abort());
      await pressButton(page, "Sync now");
      await waitForText(page, "Can't reach Jackstand");
    },
  },
  { name: "sync", account: "empty", prepare: openSyncSettings },
  {
    name: "sync-offline",
    account: "empty",
    offline: true,
    prepare: async (page) => {
      await addClient(page, "Gate code 4417");
      await openSyncSettings(page);
    },
  },
  {
    name: "sync-queue",
    offline: true,
    prepare: async (page) => {
      // The import leaves more records pending than the Sync screen lists.
      await importClients(page);
      await pressButton(page, "View clients");
      await openSyncSettings(page);
      await pressButton(page, "See all");
    },
  },
  {
    name: "sync-rejected",
    account: "empty",
    prepare: async (page) => {
      // The server rejects text that contains U+0000.
      await addClient(page, "Gate\0code");
      await openSyncSettings(page);
      await waitForText(page, "1 change not backed up");
    },
  },
  {
    name: "sync-session-expired",
    account: "empty",
    offline: true,
    prepare: async (page) => {
      await page.route(/\/(sync\/pull|auth\/refresh)/, (route) =>
        route.fulfill({ status: 401, json: { code: "unauthorized", message: "Session revoked" } }),
      );
      await setOnline(page, true);
      await waitForText(page, "Sign in again to sync").finally(() => page.unrouteAll());
    },
  },
];
