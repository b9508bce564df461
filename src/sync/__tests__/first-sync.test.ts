import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";

import { type Database, initializeDatabase } from "@/database/database";
import migrationScripts from "@/database/migrations/bundle.json";
import { stockProjection } from "@/database/projections/stock-projection";
import { createRecord, getRecord } from "@/database/records";
import { getSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import type { SyncRecord } from "@/domain/records";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { buildDemoVersions } from "@dev/demo/demo-versions";
import { buildClient } from "@test/builders/clients";
import { buildSyncRecord } from "@test/builders/sync-records";
import { openNodeSqlite } from "@test/storage/node-sqlite";
import { openTestDatabase } from "@test/storage/test-database";

import { applyPulledPage } from "../pull";

const records = buildDemoVersions(buildDemoBusiness().records, [], new Date());
const firstPageRecords = records.filter((_, index) => index % 2 === 0);
const lastPageRecords = records.filter((_, index) => index % 2 === 1);

let connection;
let database: Database;

beforeEach(async () => {
  connection = openNodeSqlite(":memory:");
  await openDatabase();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await database.close();
});

async function openDatabase() {
  database = await initializeDatabase(connection, { createId: randomUUID });
}

function applyPage(target: Database, pageRecords: SyncRecord[], { hasMore }) {
  return applyPulledPage(target, {
    recordsJson: JSON.stringify(pageRecords),
    cursor: "1",
    hasMore,
    remainingCount: 0,
  });
}

const applyFirstPage = () => applyPage(database, firstPageRecords, { hasMore: true });
const applyLastPage = () => applyPage(database, lastPageRecords, { hasMore: false });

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
  await applyFirstPage();

  expect(await readIndexes(database)).not.toHaveProperty("tasks_by_job");
});

it("keeps the sync queue's index between pages", async () => {
  await applyFirstPage();

  expect(await readIndexes(database)).toHaveProperty("tasks_unsynced");
});

it("ends with every index after the app is killed midway", async () => {
  const expectedIndexes = await readIndexes(database);
  await applyFirstPage();

  await openDatabase();
  await applyLastPage();

  expect(await readIndexes(database)).toEqual(expectedIndexes);
});

it("builds the same projection rows as later pulls of the same records", async () => {
  const syncedDatabase = await openTestDatabase();
  for (const pageRecords of [[], firstPageRecords, lastPageRecords]) {
    await applyPage(syncedDatabase, pageRecords, { hasMore: false });
  }

  await applyFirstPage();
  await applyLastPage();

  expect(await readAllRows(database)).toEqual(await readAllRows(syncedDatabase));
});

it("is not complete if a projection fails to build", async () => {
  jest.spyOn(stockProjection, "refreshRows").mockRejectedValue(new Error("Disk is full"));
  await applyFirstPage();

  await expect(applyLastPage()).rejects.toThrow("Disk is full");

  expect((await getSyncCheckpoint(database.reader)).lastSyncedAt).toBeNull();
});

it("keeps a newer local change", async () => {
  const { id } = await database.write((tx) =>
    createRecord(tx, "client", buildClient({ name: "Dana" })),
  );
  const olderVersion = buildSyncRecord({ id, updatedAt: "2020-01-01T00:00:00.000Z" });

  await applyPage(database, [olderVersion], { hasMore: true });

  expect(await getRecord(database.reader, "client", id)).toMatchObject({
    syncState: "pending",
    data: { name: "Dana" },
  });
});

describe("when the app is updated midway", () => {
  beforeEach(async () => {
    await applyFirstPage();
    migrationScripts.push("DROP INDEX tasks_by_job;");
  });
  afterEach(() => void migrationScripts.pop());

  it("applies a migration that names a deferred index", async () => {
    await openDatabase();
    await applyLastPage();

    expect(await readIndexes(database)).not.toHaveProperty("tasks_by_job");
  });
});
