import { buildClient } from "@test/builders/clients";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { createOrUpdateRecord, findRecord, restoreRecord } from "../records";

const NOON = "2026-05-04T12:00:00.000Z";

const database = setUpDatabase({ now: NOON });
let client;

beforeEach(async () => {
  client = await database.createRecord("client", buildClient({ phone: "555-0100" }));
});

const readClient = () => findRecord(database.reader, "client", client.id);
const updateClient = (changes) => database.updateRecord("client", client.id, changes);
const deleteClient = () => database.deleteRecord("client", client.id);

it("stores a new record as pending", async () => {
  expect(await readClient()).toMatchObject({
    syncState: "pending",
    createdAt: NOON,
    updatedAt: NOON,
    deletedAt: null,
  });
});

it("appends the previous revision to the ancestors", async () => {
  await updateClient({ name: "Lee" });

  expect((await readClient()).ancestorRevisions).toEqual([client.revision]);
});

it("keeps the last 100 ancestors", async () => {
  const revisions = [];
  for (let index = 0; index < 102; index++) {
    revisions.push((await updateClient({ name: `Name ${index}` })).revision);
  }

  expect((await readClient()).ancestorRevisions).toEqual(revisions.slice(1, 101));
});

it("advances updatedAt when the clock has gone back", async () => {
  database.setNow("2026-05-03T12:00:00.000Z");

  await updateClient({ name: "Lee" });

  expect((await readClient()).updatedAt).toBe("2026-05-04T12:00:00.001Z");
});

it("removes a field that is changed to undefined", async () => {
  await updateClient({ phone: undefined });

  expect((await readClient()).data).not.toHaveProperty("phone");
});

it("keeps the fields that createOrUpdateRecord's data omits", async () => {
  const data = buildClient({ name: "Dana Kim" });

  await database.write((tx) => createOrUpdateRecord(tx, "client", data, client.id));

  expect((await readClient()).data).toMatchObject({ name: "Dana Kim", phone: "555-0100" });
});

it("stores text exactly as typed", async () => {
  const notes = 'O\'Brien said "17\\" \u0000 \ud83d\n🔧';

  await updateClient({ notes });

  expect((await readClient()).data.notes).toBe(notes);
});

it("keeps the data of a deleted record", async () => {
  await deleteClient();

  expect(await readClient()).toMatchObject({ deletedAt: expect.any(String), data: client.data });
});

it("keeps a deleted record deleted when it is updated", async () => {
  await deleteClient();

  await updateClient({ name: "Lee" });

  expect((await readClient()).deletedAt).not.toBeNull();
});

it("restores a deleted record", async () => {
  await deleteClient();

  await database.write((tx) => restoreRecord(tx, "client", client.id));

  expect((await readClient()).deletedAt).toBeNull();
});

it("refuses to update an unknown id", async () => {
  const update = database.updateRecord("client", "unknown-id", { name: "Lee" });

  await expect(update).rejects.toThrow("No client record has id unknown-id");
});
