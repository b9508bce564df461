import { listParts } from "@/database/repositories/inventory/parts";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { importCsv, listSavedRecords, planCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import { countPlannedRecords } from "../import-plan";
import { saveImport } from "../imports";

const database = setUpDatabase();

async function failDuringSave() {
  const plan = await planCsv(database, "clients", DEMO_CLIENTS_CSV);
  const throwError = () => {
    throw new Error("disk full");
  };
  await expect(database.write((tx) => saveImport(tx, plan, throwError))).rejects.toThrow(
    "disk full",
  );
  return plan;
}

it("gives imported parts their opening stock", async () => {
  await importCsv(database, "parts", DEMO_PARTS_CSV);

  const parts = await listParts(database.reader, {}, FIRST_PAGE);
  expect(parts.map(({ qty }) => qty)).toEqual(["7.5", "1", "3", "12"]);
});

it("records how many rows were imported and left out", async () => {
  const batch = await importCsv(database, "clients", DEMO_CLIENTS_CSV);

  expect(batch.data).toMatchObject({ importedRowCount: 5, skippedRowCount: 2 });
});

it("removes the plan that it saved", async () => {
  await importCsv(database, "clients", DEMO_CLIENTS_CSV);

  expect(await countPlannedRecords(database.reader)).toEqual({});
});

it("saves nothing when the import fails after its first records", async () => {
  await failDuringSave();

  expect(await listSavedRecords(database, "client")).toEqual([]);
});

it("saves the whole plan on a retry after a failure", async () => {
  const plan = await failDuringSave();

  await database.write((tx) => saveImport(tx, plan));

  expect(await listSavedRecords(database, "client")).toHaveLength(4);
});

it("rejects a plan that a later preview has replaced", async () => {
  const replacedPlan = await planCsv(database, "clients", "Name\nDana Ruiz");
  await planCsv(database, "clients", "Name\nMia Chen");

  await expect(database.write((tx) => saveImport(tx, replacedPlan))).rejects.toThrow(
    "This preview is out of date",
  );
});

it("leaves the batch unchanged when a plan is saved twice", async () => {
  const plan = await planCsv(database, "clients", DEMO_CLIENTS_CSV);
  const { revision } = await database.write((tx) => saveImport(tx, plan));

  expect(await database.write((tx) => saveImport(tx, plan))).toMatchObject({ revision });
});
