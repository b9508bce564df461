import Papa from "papaparse";

import { SAMPLE_COLUMNS, type SampleRow } from "@test/fixtures/data-columns";

import { formatCsv } from "../csv";

function parseExportedRow(row: SampleRow) {
  return Papa.parse<Record<string, string>>(formatCsv(SAMPLE_COLUMNS, [row]), { header: true })
    .data[0];
}

it("starts with a byte order mark and the headers, even without rows", () => {
  expect(formatCsv(SAMPLE_COLUMNS, [])).toBe("\uFEFFNote,Amount,Date\r\n");
});

it("preserves a comma, a quote and a line break", () => {
  const note = 'Pads, 17" rotors\nand café';

  expect(parseExportedRow({ note }).Note).toBe(note);
});

it.each(["=1+1", "+1 512 555 0100", "-worn", "@shop", "=A1\nB2"])(
  "keeps the text %j from being a formula",
  (note) => {
    expect(parseExportedRow({ note }).Note).toBe(`'${note}`);
  },
);

it("keeps a negative amount a number", () => {
  expect(parseExportedRow({ amountCents: -124500 }).Amount).toBe("-1245.00");
});

it.each([
  [0, "0.00"],
  [undefined, ""],
])("writes the amount %s as %j", (amountCents, expectedCell) => {
  expect(parseExportedRow({ amountCents }).Amount).toBe(expectedCell);
});
