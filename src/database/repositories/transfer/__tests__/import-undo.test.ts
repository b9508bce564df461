import { createRecord, updateRecord } from "@/database/records";
import { listParts } from "@/database/repositories/inventory/parts";
import { recordStockCount } from "@/database/repositories/inventory/stock";
import { createPartLineItem } from "@/domain/inventory/inventory";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { importCsv, listSavedRecords } from "@test/actions/import-actions";
import { buildInvoice } from "@test/builders/billing";
import { buildJob } from "@test/builders/jobs";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { undoImport } from "../import-undo";

const database = setUpDatabase();

const undoBatch = ({ id }: { id: string }) => database.write((tx) => undoImport(tx, id));

it("removes only the records of its own batch", async () => {
  await importCsv(database, "clients", "Name\nMia Chen");
  const batch = await importCsv(database, "clients", DEMO_CLIENTS_CSV);

  expect(await undoBatch(batch)).toEqual({ removedCount: 8, keptCount: 0 });
  expect(await listSavedRecords(database, "client")).toMatchObject([
    { data: { name: "Mia Chen" } },
  ]);
});

it("keeps an edited client", async () => {
  const batch = await importCsv(database, "clients", "Name\nMia Chen\nDana Ruiz");
  const [{ id }] = await listSavedRecords(database, "client");
  await database.write((tx) => updateRecord(tx, "client", id, { phone: "555-0142" }));

  await undoBatch(batch);

  expect(await listSavedRecords(database, "client")).toMatchObject([{ id }]);
});

it("keeps a vehicle that is on a job, and its owner", async () => {
  const batch = await importCsv(database, "clients", DEMO_CLIENTS_CSV);
  const [{ id, data }] = await listSavedRecords(database, "vehicle");
  await database.write((tx) => createRecord(tx, "job", buildJob({ vehicleIds: [id] })));

  await undoBatch(batch);

  expect(await listSavedRecords(database, "vehicle")).toMatchObject([{ id }]);
  expect(await listSavedRecords(database, "client")).toMatchObject([{ id: data.clientId }]);
});

it("removes unused parts with their suppliers and opening counts", async () => {
  const batch = await importCsv(database, "parts", DEMO_PARTS_CSV);

  expect(await undoBatch(batch)).toEqual({ removedCount: 6, keptCount: 0 });
  expect(await listSavedRecords(database, "stockCount")).toEqual([]);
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
