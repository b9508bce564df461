import { deleteRecord } from "@/database/records";
import { importCsv, listSavedRecords, previewCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";

const database = setUpDatabase();

const importLines = (...lines: string[]) => importCsv(database, "clients", lines.join("\n"));
const previewLines = (...lines: string[]) => previewCsv(database, "clients", lines.join("\n"));

it("gives one client the vehicles of several rows", async () => {
  await importLines("Name,Vehicle", "Dana,2019 Honda CR-V", "Dana,2015 Ford Focus");

  const [{ id: clientId }] = await listSavedRecords(database, "client");
  expect(await listSavedRecords(database, "vehicle")).toMatchObject([
    { data: { clientId, make: "Honda" } },
    { data: { clientId, make: "Ford" } },
  ]);
});

it("adds a new vehicle to a saved client", async () => {
  await importLines("Name", "Dana");
  const [{ id: clientId }] = await listSavedRecords(database, "client");

  await importLines("Name,Vehicle", "Dana,2015 Ford Focus");

  expect(await listSavedRecords(database, "vehicle")).toMatchObject([{ data: { clientId } }]);
});

it("says when it gives a vehicle to the client of the row above", async () => {
  const rows = await previewLines("Name,Vehicle", "Dana Ruiz,2019 Honda CR-V", ",2015 Ford Focus");

  expect(rows[1]).toMatchObject({
    status: "warning",
    messages: ["Added to Dana Ruiz, from the row above."],
  });
});

it("keeps the notes of a client's later row on that row's vehicle", async () => {
  await importLines("Name,Vehicle,Notes", "Dana,,Gate code 12", "Dana,2015 Ford Focus,Burns oil");

  expect(await listSavedRecords(database, "vehicle")).toMatchObject([
    { data: { notes: "Burns oil" } },
  ]);
});

it("keeps apart a fleet's identical vans by their unit numbers", async () => {
  const rows = await previewLines(
    "Company,Vehicle,Unit",
    "Harbor,2020 Ford Transit,1",
    "Harbor,2020 Ford Transit,2",
    "Harbor,2020 Ford Transit,2",
  );

  expect(rows.map(({ messages }) => messages)).toEqual([[], [], ["Same vehicle as row 3."]]);
});

describe("a VIN that another client's vehicle has", () => {
  const previewSameVin = () =>
    previewLines("Name,Vehicle,VIN", "Mia,2003 Honda Accord,1HGCM82633A004352");

  beforeEach(() => importLines("Name,Vehicle,VIN", "Dana,2003 Honda Accord,1HGCM82633A004352"));

  it("is a duplicate", async () => {
    const [row] = await previewSameVin();

    expect(row.messages).toEqual(["You already have this vehicle."]);
  });

  it("is new if that client was deleted", async () => {
    const [{ id }] = await listSavedRecords(database, "client");
    await database.write((tx) => deleteRecord(tx, "client", id));

    const [row] = await previewSameVin();

    expect(row.status).toBe("ready");
  });
});
