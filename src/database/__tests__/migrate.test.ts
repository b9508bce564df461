import { openNodeSqlite } from "@test/storage/node-sqlite";

import { applyMigrations } from "../migrate";

const CREATE_TABLE = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept');";
const ADD_COLUMN = "ALTER TABLE notes ADD COLUMN title TEXT;";

let connection;

beforeEach(async () => {
  connection = openNodeSqlite(":memory:");
  await applyMigrations(connection, [CREATE_TABLE]);
});

afterEach(() => connection.close());

const readNotes = () => connection.executeStatement("SELECT * FROM notes", []);

it("applies only the scripts that the file lacks", async () => {
  await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await readNotes()).toEqual([["kept", null]]);
});

it("leaves the file unchanged when a script fails midway", async () => {
  const migration = applyMigrations(connection, [CREATE_TABLE, `${ADD_COLUMN} INVALID SQL;`]);

  await expect(migration).rejects.toMatchObject({ code: "SQLITE_ERROR" });
  expect(await readNotes()).toEqual([["kept"]]);
});

it("refuses a file written by a newer build", async () => {
  await expect(applyMigrations(connection, [])).rejects.toThrow("user_version 1 is newer");
});
