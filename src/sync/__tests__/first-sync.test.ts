import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";

import { type Database, initializeDatabase } from "@/database/database";
import migrationScripts from "@/database/migrations/bundle.json";
import { stockProjection } from "@/database/projections/stock-projection";
import { createRecord, getRecord } from "@/database/records";
import { addNumberBlock, getReservedNumbers } from "@/database/repositories/sync/number-blocks";
import { getSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { buildDemoVersions } from "@dev/demo/demo-versions";
import { buildClient } from "@test/builders/clients";
import { buildBulkPage, buildSyncRecord } from "@test/builders/sync-records";
import { openNodeSqlite } from "@test/storage/node-sqlite";
import { openTestDatabase } from "@test/storage/test-database";

import { COMMIT_INTERVAL_MS, runFirstSync } from "../first-sync";
import { storePage } from "../page-storage";
import { PageStream } from "../page-stream";

const records = buildDemoVersions(buildDemoBusiness().records, [], new Date());
const firstPageRecords = records.filter((_, index) => index % 2 === 0);
const lastPageRecords = records.filter((_, index) => index % 2 === 1);
const firstPage = buildBulkPage(firstPageRecords, lastPageRecords.length);
const lastPage = buildBulkPage(lastPageRecords, 0);

let connection;
let database: Database;

beforeEach(async () => {
  connection = openNodeSqlite(":memory:");
  await openDatabase();
});

afterEach(async () => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  await database.close();
});

async function openDatabase() {
  database = await initializeDatabase(connection, { createId: randomUUID });
}

/** The download after the last of `pages` fails. */
function syncPages(...pages) {
  const loadPage = async () => pages.shift() ?? Promise.reject(new Error("Signal lost"));
  return runFirstSync(database, new PageStream(loadPage));
}

function syncUntilFailure(page) {
  return expect(syncPages(page)).rejects.toThrow("Signal lost");
}

async function readIndexes({ reader }: Database) {
  return Object.fromEntries(
    await reader.values<[string, string]>(
      sql`select name, sql from sqlite_schema where type = 'index'`,
    ),
  );
}

async function readAllRows({ reader }: Database) {
  const tableNames = await reader.values<[string]>(
    sql`select name from sqlite_schema where type = 'table' and name <> 'sync_checkpoint'`,
  );
  const lines: string[] = [];
  for (const [tableName] of tableNames) {
    const rows = await reader.values(sql`select * from ${sql.identifier(tableName)}`);
    lines.push(...rows.map((row) => `${tableName} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}

it("drops a lookup index until the last page", async () => {
  await syncUntilFailure(firstPage);

  expect(await readIndexes(database)).not.toHaveProperty("tasks_by_job");
});

it("keeps the sync queue's index between pages", async () => {
  await syncUntilFailure(firstPage);

  expect(await readIndexes(database)).toHaveProperty("tasks_unsynced");
});

it("ends with every index after the app is killed midway", async () => {
  const expectedIndexes = await readIndexes(database);
  await syncUntilFailure(firstPage);

  await openDatabase();
  await syncPages(lastPage);

  expect(await readIndexes(database)).toEqual(expectedIndexes);
});

it("builds the same projection rows as later pulls of the same records", async () => {
  const syncedDatabase = await openTestDatabase();
  for (const pageRecords of [firstPageRecords, lastPageRecords]) {
    const page = { records: pageRecords, cursor: "1", hasMore: false, remainingCount: 0 };
    await syncedDatabase.write((tx) => storePage(tx, page));
  }

  await syncPages(firstPage, lastPage);

  expect(await readAllRows(database)).toEqual(await readAllRows(syncedDatabase));
});

it("is not complete if a projection fails to build", async () => {
  jest.spyOn(stockProjection, "writeAllRows").mockRejectedValue(new Error("Disk is full"));
  await syncUntilFailure(firstPage);

  await expect(syncPages(lastPage)).rejects.toThrow("Disk is full");

  expect((await getSyncCheckpoint(database.reader)).lastSyncedAt).toBeNull();
});

it("rolls back every page of a transaction that fails", async () => {
  const expectedRows = await readAllRows(database);
  jest.spyOn(stockProjection, "writeAllRows").mockRejectedValue(new Error("Disk is full"));

  await expect(syncPages(firstPage, lastPage)).rejects.toThrow("Disk is full");

  expect(await readAllRows(database)).toEqual(expectedRows);
  expect((await getSyncCheckpoint(database.reader)).cursor).toBeNull();
});

it("keeps a newer local change", async () => {
  const { id } = await database.write((tx) =>
    createRecord(tx, "client", buildClient({ name: "Dana" })),
  );
  const olderVersion = buildSyncRecord({ id, updatedAt: "2020-01-01T00:00:00.000Z" });

  await syncPages(buildBulkPage([olderVersion], 0));

  expect(await getRecord(database.reader, "client", id)).toMatchObject({
    syncState: "pending",
    data: { name: "Dana" },
  });
});

it("stores every record of a page that it merges with a local change", async () => {
  await database.write((tx) => createRecord(tx, "client", buildClient()));
  const { entity, ...version } = buildSyncRecord();

  await syncPages(buildBulkPage([{ entity, ...version }], 0));

  expect(await getRecord(database.reader, entity, version.id)).toMatchObject(version);
});

it("discards a number block below a pulled start number", async () => {
  await database.write((tx) => addNumberBlock(tx, "invoice", { firstNumber: 1, lastNumber: 20 }));
  const settings = records.find(({ entity }) => entity === "numberingSettings");
  const data = { ...settings.data, invoiceStartNumber: 500 };

  await syncPages(buildBulkPage([{ ...settings, data }], 0));

  expect((await getReservedNumbers(database.reader, "invoice")).remainingCount).toBe(0);
});

it("commits pages that arrive promptly together", async () => {
  const onCommit = jest.fn();
  database.subscribe(onCommit);

  await syncPages(firstPage, lastPage);

  expect(onCommit).toHaveBeenCalledTimes(1);
});

it("counts the records of every page of a transaction as progress", async () => {
  const pages = [2, 1].map((remainingCount) => buildBulkPage([buildSyncRecord()], remainingCount));

  await expect(syncPages(...pages)).rejects.toThrow("Signal lost");

  expect(await getSyncCheckpoint(database.reader)).toMatchObject({
    pulledCount: 2,
    remainingCount: 1,
  });
});

it("commits what it has when a download stalls", async () => {
  jest.useFakeTimers();
  void syncPages(firstPage, new Promise(() => undefined));

  await jest.advanceTimersByTimeAsync(COMMIT_INTERVAL_MS);

  expect((await getSyncCheckpoint(database.reader)).cursor).toBe(firstPage.cursor);
});

it("stores a page that arrives after the commit interval", async () => {
  jest.useFakeTimers();
  const delayMs = 2 * COMMIT_INTERVAL_MS;
  const sync = syncPages(
    firstPage,
    new Promise((resolve) => setTimeout(resolve, delayMs, lastPage)),
  );

  await jest.advanceTimersByTimeAsync(delayMs);
  await sync;

  expect((await getSyncCheckpoint(database.reader)).cursor).toBe(lastPage.cursor);
});

describe("when the app is updated midway", () => {
  beforeEach(async () => {
    await syncUntilFailure(firstPage);
    migrationScripts.push("DROP INDEX tasks_by_job;");
  });
  afterEach(() => void migrationScripts.pop());

  it("applies a migration that names a deferred index", async () => {
    await openDatabase();
    await syncPages(lastPage);

    expect(await readIndexes(database)).not.toHaveProperty("tasks_by_job");
  });
});
