import { DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { importCsv, listSavedRecords, previewCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";

const database = setUpDatabase();

const importLines = (...lines: string[]) => importCsv(database, "parts", lines.join("\n"));
const previewLines = (...lines: string[]) => previewCsv(database, "parts", lines.join("\n"));

it("prices a part without a price at the usual markup", async () => {
  await importLines("Name,Cost", "Belt,10.00");

  expect(await listSavedRecords(database, "part")).toMatchObject([
    { data: { unitPriceCents: 1300 } },
  ]);
});

it("matches parts by part number, whatever their names", async () => {
  const rows = await previewLines(
    "Name,SKU,Cost,Price",
    "Filter,PH-7317,4,9",
    "Oil filter,ph7317,4,9",
    "Filter,PH-3614,4,9",
  );

  expect(rows.map(({ status }) => status)).toEqual(["ready", "duplicate", "ready"]);
});

it("leaves out a part that is already saved", async () => {
  await importLines("Name,SKU", "Filter,PH-7317");

  const [row] = await previewLines("Name", "Filter");

  expect(row).toMatchObject({ status: "duplicate", messages: ["You already have this part."] });
});

it("creates each supplier once", async () => {
  await importLines(DEMO_PARTS_CSV);

  expect(await listSavedRecords(database, "supplier")).toMatchObject([
    { data: { name: "Valley Auto Supply" } },
    { data: { name: "Delta Drivetrain" } },
  ]);
});

it("gives a part the saved supplier that it names", async () => {
  await importLines("Name,Vendor", "Belt,O'Reilly");
  const [{ id: supplierId }] = await listSavedRecords(database, "supplier");

  await importLines("Name,Vendor", "Hose,OREILLY");

  const [, hose] = await listSavedRecords(database, "part");
  expect(hose.data.supplierId).toBe(supplierId);
});
