import { getRecord } from "@/database/records";
import { formatBulkLine } from "@dev/fake-backend/bulk-page";
import { buildClient } from "@test/builders/clients";
import { buildNextVersion, buildSyncRecord } from "@test/builders/sync-records";
import { openTestDatabase } from "@test/storage/test-database";

import { parseBulkLines, storeBulkLines } from "../bulk-lines";

const original = buildSyncRecord();
const edited = buildNextVersion(buildNextVersion(original, 1000), 1000);

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

function storeLine(records) {
  return database.write((tx) => storeBulkLines(tx, "client", [formatBulkLine(records)]));
}

it.each([
  ["a first version", original],
  ["a version with ancestors", edited],
  ["a deleted version", { ...edited, deletedAt: "2027-01-09T08:00:00.000Z" }],
  ["text that JSON escapes", buildSyncRecord({ data: buildClient({ notes: 'Peña\n"[🔧]" \\' }) })],
])("stores every field of %s", async (_description, record) => {
  const { entity, ...version } = record;

  await storeLine([record]);

  expect(await getRecord(database.reader, entity, record.id)).toEqual({
    ...version,
    syncState: "synced",
  });
});

it("overwrites the version from an earlier page", async () => {
  await storeLine([original]);

  await storeLine([edited]);

  expect((await getRecord(database.reader, "client", original.id)).revision).toBe(edited.revision);
});

it("parses the records of several lines in order", async () => {
  const recordGroups = [[buildSyncRecord(), edited], [buildSyncRecord()]];
  const lines = recordGroups.map(formatBulkLine);

  const records = await database.write((tx) => parseBulkLines(tx, "client", lines));

  expect(records).toEqual(recordGroups.flat());
});
