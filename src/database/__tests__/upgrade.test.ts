import { randomUUID } from "node:crypto";

import { getTableName } from "drizzle-orm";

import { groupBy } from "@/utils/collections";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { buildDemoVersions } from "@dev/demo/demo-versions";
import { openNodeSqlite } from "@test/storage/node-sqlite";

import { initializeDatabase } from "../database";
import { applyMigrations } from "../migrate";
import migrationScripts from "../migrations/bundle.json";
import { stockProjection } from "../projections/stock-projection";
import { writeRecords } from "../records";
import { syncedTables } from "../schema/synced-tables";

const RECORD_COLUMNS =
  "id, revision, ancestor_revisions, created_at, updated_at, deleted_at, sync_state, data";

let currentFile;
let oldFile;

const openDatabase = (connection) => initializeDatabase(connection, { createId: randomUUID });

beforeAll(async () => {
  currentFile = openNodeSqlite(":memory:");
  const database = await openDatabase(currentFile);
  const records = buildDemoVersions(buildDemoBusiness().records, [], new Date());
  for (const [entity, entityRecords] of groupBy(records, (record) => record.entity)) {
    await database.write((tx) => writeRecords(tx, entity, entityRecords));
  }
});

afterAll(() => currentFile.close());

// The old file has the first migration's schema, and the records of the current file.
beforeEach(async () => {
  oldFile = openNodeSqlite(":memory:");
  await applyMigrations(oldFile, migrationScripts.slice(0, 1));
  for (const tableName of Object.values(syncedTables).map(getTableName)) {
    const rows = await currentFile.executeStatement(
      `select ${RECORD_COLUMNS} from ${tableName}`,
      [],
    );
    const insertStatement = `insert into ${tableName} (${RECORD_COLUMNS}) values (?, ?, ?, ?, ?, ?, ?, ?)`;
    for (const row of rows) await oldFile.executeStatement(insertStatement, row);
  }
  await oldFile.executeScript(`
    insert into search_entries (record_id, entity, client_id, sort_key, own_text, search_text)
    select id, 'client', id, 'outdated', 'outdated', 'outdated' from clients
  `);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await oldFile.close();
});

async function dumpRows(connection) {
  const tableNames = await connection.executeStatement(
    "select name from sqlite_schema where type = 'table'",
    [],
  );
  const lines = [];
  for (const [tableName] of [...tableNames, ["pragma_user_version"]]) {
    const rows = await connection.executeStatement(`select * from ${tableName}`, []);
    lines.push(...rows.map((row) => `${tableName} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}

it("gives an old file the records and projection rows of a current one", async () => {
  await openDatabase(oldFile);

  expect(await dumpRows(oldFile)).toEqual(await dumpRows(currentFile));
});

it("leaves an old file unchanged if a projection fails to rebuild", async () => {
  const expectedRows = await dumpRows(oldFile);
  jest.spyOn(stockProjection, "writeAllRows").mockRejectedValue(new Error("Disk is full"));

  await expect(openDatabase(oldFile)).rejects.toThrow("Disk is full");

  expect(await dumpRows(oldFile)).toEqual(expectedRows);
});

it("rebuilds no projection of a current file", async () => {
  const writeAllRows = jest.spyOn(stockProjection, "writeAllRows");

  await openDatabase(currentFile);

  expect(writeAllRows).not.toHaveBeenCalled();
});
