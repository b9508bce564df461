import { DEMO_CLIENTS_CSV } from "@dev/demo/spreadsheets";
import { importCsv, listSavedRecords, planCsv, previewCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";

const database = setUpDatabase();

const importLines = (...lines: string[]) => importCsv(database, "clients", lines.join("\n"));
const previewLines = (...lines: string[]) => previewCsv(database, "clients", lines.join("\n"));

it("matches a client whose name and phone are written another way", async () => {
  const rows = await previewLines(
    "Name,Phone",
    "Dana Ruiz,(916) 555-0142",
    '"RUIZ, DANA",+1 916 555 0142',
  );

  expect(rows[1]).toMatchObject({ status: "duplicate", messages: ["Same client as row 2."] });
});

it("matches a saved client whose name has accents", async () => {
  await importLines("Name", "José Muñoz");

  const [row] = await previewLines("Name", "Jose Munoz");

  expect(row).toMatchObject({ status: "duplicate", messages: ["You already have this client."] });
});

it("keeps apart namesakes with different phone numbers", async () => {
  await importLines("Name,Phone", "John Smith,555-0101", "John Smith,555-0102");

  expect(await listSavedRecords(database, "client")).toHaveLength(2);
});

it("refuses a row that could belong to either of two namesakes", async () => {
  const rows = await previewLines(
    "Name,Phone,Vehicle",
    "John Smith,555-0101,",
    "John Smith,555-0102,",
    "John Smith,,2015 Ford Focus",
  );

  expect(rows[2].status).toBe("invalid");
});

it("completes a new client's contact details from a later row", async () => {
  await importLines("Name,Phone,Email", "Dana,555-0142,", "Dana,,dana@example.com");

  expect(await listSavedRecords(database, "client")).toMatchObject([
    { data: { phone: "555-0142", email: "dana@example.com" } },
  ]);
});

it("never changes a saved client", async () => {
  await importLines("Name", "Dana");
  const savedClients = await listSavedRecords(database, "client");

  await importLines("Name,Phone", "Dana,555-0142");

  expect(await listSavedRecords(database, "client")).toEqual(savedClients);
});

it("adds nothing from a file that was already imported", async () => {
  await importLines(DEMO_CLIENTS_CSV);

  const plan = await planCsv(database, "clients", DEMO_CLIENTS_CSV);

  expect(plan.recordCounts).toEqual({});
});
