import { buildClient } from "@test/builders/clients";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { createRecord } from "../records";
import { clients } from "../schema/clients";

const database = setUpDatabase();

async function createClientThenFail(tx) {
  await createRecord(tx, "client", buildClient());
  throw new Error("Simulated failure");
}

it("rolls back a transaction that throws", async () => {
  await expect(database.write(createClientThenFail)).rejects.toThrow("Simulated failure");

  expect(await database.reader.$count(clients)).toBe(0);
});

it("hides uncommitted rows from a concurrent read", async () => {
  let concurrentCount;

  await database
    .write(async (tx) => {
      await createRecord(tx, "client", buildClient());
      concurrentCount = Promise.resolve(database.reader.$count(clients));
      await createClientThenFail(tx);
    })
    .catch(() => undefined);

  expect(await concurrentCount).toBe(0);
});

it("runs concurrent transactions one after another", async () => {
  const createClient = () => database.createRecord("client", buildClient());

  await Promise.all([createClient(), createClient(), createClient()]);

  expect(await database.reader.$count(clients)).toBe(3);
});

it("reports only the tables that a commit changed", async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.createRecord("client", buildClient());

  const [[changedTableNames]] = listener.mock.calls;
  expect(changedTableNames).toContain("clients");
  expect(changedTableNames).not.toContain("invoices");
});

it("reports nothing after a rollback", async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(createClientThenFail).catch(() => undefined);

  expect(listener).not.toHaveBeenCalled();
});
