import { setUpSyncFixture } from "@test/fixtures/sync-fixture";

import { MAX_BATCH_JSON_LENGTH, pushBatch, readPendingBatch } from "../push";

const { database, device, createClient, getClient } = setUpSyncFixture();

it("leaves a pushed record pending", async () => {
  const { id } = await createClient();

  await pushBatch(device, await readPendingBatch(database.reader));

  expect((await getClient(id)).syncState).toBe("pending");
});

it("limits a batch by its length", async () => {
  const notes = "x".repeat(MAX_BATCH_JSON_LENGTH);
  await createClient({ notes });
  await createClient({ notes });

  expect(await readPendingBatch(database.reader)).toHaveLength(1);
});

it("does not reject an edit that was saved during the push", async () => {
  const { id } = await createClient({ type: "unknown" });
  const batch = await readPendingBatch(database.reader);
  await database.updateRecord("client", id, { type: "commercial" });

  await pushBatch(device, batch);

  expect((await getClient(id)).syncState).toBe("pending");
});
