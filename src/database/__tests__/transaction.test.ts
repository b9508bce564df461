import { openNodeSqlite } from "@test/storage/node-sqlite";

import { runInUnflushedTransaction } from "../transaction";

const SYNCHRONOUS_FULL = 2;

let connection;
beforeEach(() => {
  connection = openNodeSqlite(":memory:");
});
afterEach(() => connection.close());

describe("runInUnflushedTransaction", () => {
  it("commits what the action wrote", async () => {
    await runInUnflushedTransaction(connection, () =>
      connection.executeScript("CREATE TABLE numbers AS SELECT 7"),
    );

    expect(await connection.executeStatement("SELECT * FROM numbers", [])).toEqual([[7]]);
  });

  it("leaves later commits flushed, even if the action throws", async () => {
    await runInUnflushedTransaction(connection, () =>
      Promise.reject(new Error("Simulated failure")),
    ).catch(() => undefined);

    const rows = await connection.executeStatement("PRAGMA synchronous", []);
    expect(rows).toEqual([[SYNCHRONOUS_FULL]]);
  });
});
