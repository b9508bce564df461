import type { Database } from "@/database/database";
import { createRecord, updateRecord } from "@/database/records";
import { listParts } from "@/database/repositories/inventory/parts";
import { recordStockCount } from "@/database/repositories/inventory/stock";
import { createPartLineItem } from "@/domain/inventory/inventory";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { importCsv, planCsv } from "@test/actions/import-actions";
import { buildInvoice } from "@test/builders/billing";
import { buildJob } from "@test/builders/jobs";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import { undoImport } from "../import-undo";
import { listExistingRecords, saveImport } from "../imports";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

const undoBatch = ({ id }: { id: string }) => database.write((tx) => undoImport(tx, id));

it("gives imported parts their opening stock", async () => {
  await importCsv(database, "parts", DEMO_PARTS_CSV);

  const parts = await listParts(database.reader, {}, FIRST_PAGE);
  expect(parts.map(({ qty }) => qty)).toEqual(["7.5", "1", "3", "12"]);
});

it("saves nothing when the import fails after its first records", async () => {
  const plan = await planCsv(database, "clients", DEMO_CLIENTS_CSV);
  const throwError = () => {
    throw new Error("disk full");
  };

  await expect(database.write((tx) => saveImport(tx, plan, throwError))).rejects.toThrow();

  expect(await listExistingRecords(database.reader, "client")).toEqual([]);
});

describe("undoImport", () => {
  it("removes only the records of its own batch", async () => {
    await importCsv(database, "clients", "Name\nMia Chen");
    const batch = await importCsv(database, "clients", DEMO_CLIENTS_CSV);

    expect(await undoBatch(batch)).toEqual({ removedCount: 8, keptCount: 0 });
    expect(await listExistingRecords(database.reader, "client")).toMatchObject([
      { data: { name: "Mia Chen" } },
    ]);
  });

  it("keeps an edited client", async () => {
    const batch = await importCsv(database, "clients", "Name\nMia Chen\nDana Ruiz");
    const [{ id }] = await listExistingRecords(database.reader, "client");
    await database.write((tx) => updateRecord(tx, "client", id, { phone: "555-0142" }));

    await undoBatch(batch);

    expect(await listExistingRecords(database.reader, "client")).toMatchObject([{ id }]);
  });

  it("keeps a vehicle that is on a job, and its owner", async () => {
    const batch = await importCsv(database, "clients", DEMO_CLIENTS_CSV);
    const [{ id, data }] = await listExistingRecords(database.reader, "vehicle");
    await database.write((tx) => createRecord(tx, "job", buildJob({ vehicleIds: [id] })));

    await undoBatch(batch);

    expect(await listExistingRecords(database.reader, "vehicle")).toMatchObject([{ id }]);
    expect(await listExistingRecords(database.reader, "client")).toMatchObject([
      { id: data.clientId },
    ]);
  });

  it("removes unused parts with their suppliers and opening counts", async () => {
    const batch = await importCsv(database, "parts", DEMO_PARTS_CSV);

    expect(await undoBatch(batch)).toEqual({ removedCount: 6, keptCount: 0 });
    expect(await listExistingRecords(database.reader, "stockCount")).toEqual([]);
  });

  it("keeps a part that is on an invoice, with its stock and supplier", async () => {
    const batch = await importCsv(database, "parts", DEMO_PARTS_CSV);
    const [belt] = await listParts(database.reader, { search: "belt" }, FIRST_PAGE);
    await database.write((tx) =>
      createRecord(tx, "invoice", buildInvoice({ lineItems: [createPartLineItem(belt)] })),
    );

    expect(await undoBatch(batch)).toEqual({ removedCount: 4, keptCount: 2 });
    expect(await listParts(database.reader, {}, FIRST_PAGE)).toMatchObject([
      { id: belt.id, qty: "3" },
    ]);
  });

  it("keeps a part that was counted again", async () => {
    const batch = await importCsv(database, "parts", DEMO_PARTS_CSV);
    const [{ id }] = await listParts(database.reader, {}, FIRST_PAGE);
    await database.write((tx) => recordStockCount(tx, { partId: id, countedQty: "5" }));

    await undoBatch(batch);

    expect(await listParts(database.reader, {}, FIRST_PAGE)).toMatchObject([{ id, qty: "5" }]);
  });
});
