import { buildDocument } from "@test/actions/import-actions";

import { MAX_IMPORT_ROWS, readSpreadsheet, ROWS_PER_CHUNK } from "../spreadsheet";
import { parseRows } from "../spreadsheet-rows";

async function readTable(text: string) {
  const { header, chunks } = await readSpreadsheet(buildDocument(text));
  return { headers: header.cells, rows: chunks.flatMap((chunk) => parseRows(chunk, header)) };
}

it.each([
  ["commas", 'Name,Phone\n"Ruiz, Dana",555-0142'],
  ["semicolons", "Name;Phone\nRuiz, Dana;555-0142"],
  ["tabs", "Name\tPhone\nRuiz, Dana\t555-0142"],
  ["a byte-order mark and CRLF", '\uFEFFName,Phone\r\n"Ruiz, Dana",555-0142\r\n'],
  ["empty rows", '\nName,Phone\n,\n\n"Ruiz, Dana",555-0142\n,\n'],
  ["a title", "Customer list, by name, January 2027\n\nName;Phone\nRuiz, Dana;555-0142"],
  ["a repeated header", "Name;Phone\nRuiz, Dana;555-0142\nName;Phone"],
  ["a ruled line", "Name;Phone\n----;----\nRuiz, Dana;555-0142"],
  ["padding", "Name ; Phone\n Ruiz, Dana ; 555-0142 "],
])("reads a file with %s", async (_variant, text) => {
  expect(await readTable(text)).toMatchObject({
    headers: ["Name", "Phone"],
    rows: [{ cells: ["Ruiz, Dana", "555-0142"] }],
  });
});

it("numbers rows as a spreadsheet program does", async () => {
  const { rows } = await readTable('Title\nName,Notes\nDana,"a\nb"\n\nMia,');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

it.each([
  ["no byte-order mark", ""],
  ["two byte-order marks", "\uFEFF\uFEFF"],
])("splits a long file with %s into chunks of whole rows", async (_variant, prefix) => {
  const expectedRows = Array.from({ length: ROWS_PER_CHUNK * 2 + 1 }, (_, index) => ({
    rowNumber: index + 2,
    cells: [`Client ${index}`, "a\nb"],
  }));
  const lines = expectedRows.map(({ cells: [name, notes] }) => `${name},"${notes}"`);

  const { rows } = await readTable([`${prefix}Name,Notes`, ...lines].join("\r\n"));

  expect(rows).toEqual(expectedRows);
});

it("lists the columns that have a value, each with its first one", async () => {
  const { filledColumns } = await readSpreadsheet(
    buildDocument("Name,Fax,Phone\nDana,,\nMia,,555-0142"),
  );

  expect(filledColumns).toEqual([
    { index: 0, name: "Name", sample: "Dana" },
    { index: 2, name: "Phone", sample: "555-0142" },
  ]);
});

it.each([
  ["a workbook", buildDocument("PK", "Clients.XLSX"), /is a workbook.*CSV UTF-8/],
  [
    "Windows-1252",
    buildDocument(Buffer.from("Name\nJosé Ruiz", "latin1")),
    /isn't saved as UTF-8.*Save As/,
  ],
  ["UTF-16", buildDocument(Buffer.from("Name\nDana", "utf16le")), /isn't plain UTF-8/],
  ["an empty file", buildDocument("\n"), /is empty/],
  ["a header alone", buildDocument("Name,Phone\n"), /no rows/],
  ["a file without a header", buildDocument("Dana,555-0142\nMia,555-0143"), /no column headings/],
  [
    "an unclosed quotation mark",
    buildDocument('Name,Phone\nDana,1\n"Mia,2\nLee,3'),
    /Row 3 has a quotation mark/,
  ],
  [
    "too many rows",
    buildDocument(`Name\n${"Dana\n".repeat(MAX_IMPORT_ROWS + 1)}`),
    /more than 60,000 rows/,
  ],
])("names the cause when it refuses %s", async (_cause, document, expectedMessage) => {
  await expect(readSpreadsheet(document)).rejects.toThrow(expectedMessage);
});

it("refuses an oversized file without reading it", async () => {
  const document = { fileName: "List.csv", byteCount: 20_000_001, readBytes: jest.fn() };

  await expect(readSpreadsheet(document)).rejects.toThrow("larger than 20 MB");
  expect(document.readBytes).not.toHaveBeenCalled();
});
