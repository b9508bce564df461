import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { openNodeSqlite } from "@test/storage/node-sqlite";

import { runInBulkTransaction } from "../transaction";

const openConnections = [];
let directory;
let connection;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), "jackstand-transaction-"));
  connection = openFile("account.db");
  await connection.executeScript(
    "PRAGMA journal_mode = WAL; CREATE TABLE numbers AS SELECT 7 AS value",
  );
});

afterEach(async () => {
  await Promise.all(openConnections.splice(0).map(({ close }) => close()));
  rmSync(directory, { recursive: true });
});

function openFile(fileName) {
  const fileConnection = openNodeSqlite(path.join(directory, fileName));
  openConnections.push(fileConnection);
  return fileConnection;
}

const updateNumber = () => connection.executeScript("UPDATE numbers SET value = 8");
const readNumbers = (reader) => reader.executeStatement("SELECT value FROM numbers", []);
const readJournalMode = () => connection.executeStatement("PRAGMA journal_mode", []);

describe("runInBulkTransaction", () => {
  it("commits what the action wrote", async () => {
    await runInBulkTransaction(connection, updateNumber);

    expect(await readNumbers(connection)).toEqual([[8]]);
  });

  it("runs the action with a rollback journal", async () => {
    expect(await runInBulkTransaction(connection, readJournalMode)).toEqual([["delete"]]);
  });

  it("returns to the write-ahead log, even if the action throws", async () => {
    await runInBulkTransaction(connection, () =>
      Promise.reject(new Error("Simulated failure")),
    ).catch(() => undefined);

    expect(await readJournalMode()).toEqual([["wal"]]);
  });

  it("commits while a second connection has the file open", async () => {
    const secondConnection = openFile("account.db");
    await readNumbers(secondConnection);

    await runInBulkTransaction(connection, updateNumber);

    expect(await readNumbers(secondConnection)).toEqual([[8]]);
  });

  it("is undone when the app is killed after pages have reached the file", async () => {
    await connection.executeScript("PRAGMA cache_size = 10");

    await runInBulkTransaction(connection, async () => {
      await updateNumber();
      await connection.executeScript("CREATE TABLE padding AS SELECT zeroblob(1000000)");
      for (const suffix of ["", "-journal"]) {
        cpSync(
          path.join(directory, `account.db${suffix}`),
          path.join(directory, `killed.db${suffix}`),
        );
      }
    });

    expect(await readNumbers(openFile("killed.db"))).toEqual([[7]]);
  });
});
