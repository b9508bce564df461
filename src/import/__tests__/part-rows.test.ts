import { importCsv, listSavedRecords, previewCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";

const database = setUpDatabase();

const importLines = (...lines: string[]) => importCsv(database, "parts", lines.join("\n"));
const previewLines = (...lines: string[]) => previewCsv(database, "parts", lines.join("\n"));

it.each([
  ["$1,250", "9", 125000],
  ["1,250", "9.50", 125000],
  ["1 250.00 USD", "9", 125000],
  ["1.250,00", "9", 125000],
  ["1.250", "9,50", 125000],
  ["1.250", "9.50", 125],
  ["$ -", "9", 0],
])("reads the cost %s beside the price %s", async (cost, price, unitCostCents) => {
  await importLines("Name;Cost;Price", `Belt;${cost};${price}`);

  expect(await listSavedRecords(database, "part")).toMatchObject([{ data: { unitCostCents } }]);
});

it("refuses a number that could be thousands or a decimal", async () => {
  const [row] = await previewLines("Name;Cost", "Belt;1.250");

  expect(row).toMatchObject({
    status: "invalid",
    messages: ["Cost “1.250” could be thousands or a decimal. Write it like 1250 or 1.25."],
  });
});

it.each(["-45.00", "(45.00)", "$ (45.00)"])("refuses the negative cost %s", async (cost) => {
  const [row] = await previewLines("Name,Cost", `Core,${cost}`);

  expect(row.messages).toEqual([`Cost “${cost}”: Enter $0.00 or more.`]);
});
