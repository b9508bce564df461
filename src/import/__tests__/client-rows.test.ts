import { importCsv, listSavedRecords, previewCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";

const database = setUpDatabase();

const importLines = (...lines: string[]) => importCsv(database, "clients", lines.join("\n"));
const previewLines = (...lines: string[]) => previewCsv(database, "clients", lines.join("\n"));

it("joins a first and a last name", async () => {
  await importLines("LAST NAME,FIRST NAME", "Ruiz,Dana");

  expect(await listSavedRecords(database, "client")).toMatchObject([
    { data: { name: "Dana Ruiz" } },
  ]);
});

it("joins the parts of an address", async () => {
  await importLines("Name,Street,City,State,ZIP", "Dana,4 Elm St,Davis,CA,95616");

  expect(await listSavedRecords(database, "client")).toMatchObject([
    { data: { address: "4 Elm St, Davis, CA 95616" } },
  ]);
});

it("restores the leading zero of a ZIP code", async () => {
  await importLines("Name,State,ZIP", "Dana,MA,2134");

  expect(await listSavedRecords(database, "client")).toMatchObject([
    { data: { address: "MA 02134" } },
  ]);
});

it("keeps further phone numbers in the notes", async () => {
  await importLines("Name,Phone Numbers", "Dana,Phone: 555-0101 Mobile: 555-0102");

  expect(await listSavedRecords(database, "client")).toMatchObject([
    { data: { phone: "555-0101", notes: "Phone Numbers: 555-0102" } },
  ]);
});

it("warns about an exemption without a tax ID", async () => {
  const [row] = await previewLines("Name,Tax exempt", "Grace Church,yes");

  expect(row.messages).toEqual(["A tax-exempt client needs a tax ID. Added as taxable."]);
});

it("splits one column into a year, a make of two words and a model", async () => {
  await importLines("Name,Vehicle", "Dana,2016 Land Rover LR4");

  expect(await listSavedRecords(database, "vehicle")).toMatchObject([
    { data: { year: 2016, make: "Land Rover", model: "LR4" } },
  ]);
});

it.each([
  ["Year,Make,Model", "98,Chevy,S10", 1998],
  ["Year,Make,Model", "’05,Ford,Focus", 2005],
  ["Vehicle", "'14 Ford F-150", 2014],
])("expands the two-digit year in %s: %s", async (headers, cells, year) => {
  await importLines(`Name,${headers}`, `Dana,${cells}`);

  expect(await listSavedRecords(database, "vehicle")).toMatchObject([{ data: { year } }]);
});

it.each(["61k", "61K miles"])("reads the odometer %j as thousands", async (cell) => {
  await importLines("Name,Vehicle,Mileage", `Dana,2015 Ford Focus,${cell}`);

  const [{ data }] = await listSavedRecords(database, "vehicle");
  expect(data.odometer).toBe(61000);
});

it("does not title a row that has only a vehicle as a nameless client", async () => {
  const rows = await previewLines("Name,Vehicle", "Dana,2019 Honda CR-V", ",2015 Ford Focus");

  expect(rows[1].title).toBe("Vehicle only");
});

it("moves an invalid VIN into the vehicle's notes", async () => {
  await importLines("Name,Vehicle,VIN", "Dana,2015 Ford Focus,1FADP3");

  const [{ data }] = await listSavedRecords(database, "vehicle");
  expect(data.vin).toBeUndefined();
  expect(data.notes).toBe("VIN: 1FADP3");
});
