import Papa from "papaparse";

import { type DataColumn, toJsonObject } from "../columns";
import { formatCsv } from "../csv";
import { renderDataTable } from "../kit/data-table";

interface Row {
  note?: string;
  amountCents?: number;
  date?: string;
}

const COLUMNS: DataColumn<Row>[] = [
  { header: "Note", kind: "text", getValue: ({ note }) => note },
  { header: "Amount", kind: "money", getValue: ({ amountCents }) => amountCents },
  { header: "Date", kind: "date", getValue: ({ date }) => date },
];

function exportAndParse(row: Row) {
  return Papa.parse<Record<string, string>>(formatCsv(COLUMNS, [row]), { header: true }).data[0];
}

it("starts with a byte order mark and the headers, even without rows", () => {
  expect(formatCsv(COLUMNS, [])).toBe("\uFEFFNote,Amount,Date\r\n");
});

it("preserves a comma, a quote and a line break", () => {
  const note = 'Pads, 17" rotors\nand café';

  expect(exportAndParse({ note }).Note).toBe(note);
});

it.each(["=1+1", "+1 512 555 0100", "-worn", "@shop", "=A1\nB2"])(
  "keeps the text %j from being a formula",
  (note) => {
    expect(exportAndParse({ note }).Note).toBe(`'${note}`);
  },
);

it("keeps a negative amount a number", () => {
  expect(exportAndParse({ amountCents: -124500 }).Amount).toBe("-1245.00");
});

it("tells an amount of zero from an empty cell", () => {
  expect([exportAndParse({ amountCents: 0 }).Amount, exportAndParse({}).Amount]).toEqual([
    "0.00",
    "",
  ]);
});

it("converts a row to JSON with amounts in dollars", () => {
  expect(toJsonObject(COLUMNS, { note: "=1", amountCents: 875 })).toEqual({
    Note: "=1",
    Amount: 8.75,
    Date: null,
  });
});

it("prints the same columns with display formats", () => {
  const rows = [{ note: "Pads <worn>", amountCents: 125000, date: "2027-01-08" }];

  expect(renderDataTable({ columns: COLUMNS, rows }).markup).toMatch(
    /Pads &lt;worn&gt;.*\$1,250\.00.*Jan 8, 2027/,
  );
});
