import { deleteRecord } from "@/database/records";
import { ENTITY_NAMES } from "@/database/schema/synced-tables";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { seedClients } from "@test/fixtures/seed-clients";

import type { ExportOutput } from "../csv-writer";
import { countAllRecords, writeAllRecords, writeJson } from "../json-writer";
import { clientExportTable } from "../tables/clients";

const database = setUpDatabase();

async function parseOutput(writeText: (output: ExportOutput) => Promise<void>) {
  const chunks: string[] = [];
  await writeText({
    appendText: async (text) => void chunks.push(text),
    reportProgress: async () => {},
  });
  return JSON.parse(chunks.join(""));
}

const parseAllRecords = () => parseOutput((output) => writeAllRecords(database.reader, output));

async function seedDeletedClient() {
  const [{ id }] = await seedClients(database, 1);
  await database.write((tx) => deleteRecord(tx, "client", id));
}

describe("writeJson", () => {
  it("writes one array from several batches", async () => {
    await seedClients(database, 1201);

    const rows = await parseOutput((output) =>
      writeJson(database.reader, { table: clientExportTable }, output),
    );

    expect(rows).toHaveLength(1201);
  });
});

describe("writeAllRecords", () => {
  it("writes an array for every entity", async () => {
    expect(await parseAllRecords()).toEqual(
      Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, []])),
    );
  });

  it("writes a record's id, times and stored fields", async () => {
    const [{ id, createdAt, updatedAt, data }] = await seedClients(database, 1, {
      notes: "José's 17\" rims\nGate A\\B",
    });

    const { client } = await parseAllRecords();

    expect(client).toEqual([{ id, createdAt, updatedAt, data }]);
  });

  it("writes each record of several batches once", async () => {
    const clients = await seedClients(database, 1201);

    const { client } = await parseAllRecords();

    expect(client).toMatchObject(clients.map(({ id }) => ({ id })));
  });

  it("leaves out a deleted record", async () => {
    await seedDeletedClient();

    expect(await parseAllRecords()).toMatchObject({ client: [] });
  });
});

describe("countAllRecords", () => {
  it("leaves out a deleted record", async () => {
    await seedClients(database, 2);
    await seedDeletedClient();

    expect(await countAllRecords(database.reader)).toBe(2);
  });
});
