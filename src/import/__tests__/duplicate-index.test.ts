import { importCsv, listSavedRecords, previewCsv } from "@test/actions/import-actions";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { ROWS_PER_CHUNK } from "../spreadsheet";

const database = setUpDatabase();

/** Builds a file whose first chunk ends with `firstLines`, and whose second chunk is `secondLines`. */
function buildTwoChunks(header: string, firstLines: string[], secondLines: string[]): string {
  const length = ROWS_PER_CHUNK - firstLines.length;
  const otherLines = Array.from({ length }, (_, index) => `Other ${index}`);
  return [header, ...otherLines, ...firstLines, ...secondLines].join("\n");
}

it("names the row of a duplicate in an earlier chunk", async () => {
  const text = buildTwoChunks("Name,SKU", ["Filter,PH-7317"], ["Oil filter,ph7317"]);

  const rows = await previewCsv(database, "parts", text);

  expect(rows.at(-1)?.messages).toEqual([`Same part as row ${ROWS_PER_CHUNK + 1}.`]);
});

it("creates one supplier for the parts of several chunks", async () => {
  await importCsv(database, "parts", buildTwoChunks("Name,Vendor", ["Belt,NAPA"], ["Hose,Napa"]));

  expect(await listSavedRecords(database, "supplier")).toHaveLength(1);
});

it("completes a client of an earlier chunk from several later rows", async () => {
  const text = buildTwoChunks(
    "Name,Phone,Email,Address",
    ["Dana,555-0142,,"],
    ["Dana,555-0142,dana@example.com,", "Dana,,,4 Elm St"],
  );

  await importCsv(database, "clients", text);

  const clients = await listSavedRecords(database, "client");
  expect(clients.at(-1)?.data).toMatchObject({
    phone: "555-0142",
    email: "dana@example.com",
    address: "4 Elm St",
  });
});

it("counts the namesakes of an earlier chunk", async () => {
  const text = buildTwoChunks("Name,Phone", ["John,555-0101", "John,555-0102"], ["John,"]);

  const rows = await previewCsv(database, "clients", text);

  expect(rows.at(-1)?.messages).toEqual([expect.stringContaining("Several clients")]);
});

it("gives a chunk's first vehicle to the client that ends the previous chunk", async () => {
  const text = buildTwoChunks("Name,Vehicle", ["Dana,2019 Honda CR-V"], [",2015 Ford Focus"]);

  const rows = await previewCsv(database, "clients", text);

  expect(rows.at(-1)?.messages).toEqual(["Added to Dana, from the row above."]);
});
