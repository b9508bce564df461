import { SAMPLE_COLUMNS } from "@test/fixtures/data-columns";

import { renderDataTable } from "../data-table";

const columns = [{ header: "Value", kind: "text" as const, getValue: (value: string) => value }];

it("keeps a column of short values from wrapping", () => {
  const { markup } = renderDataTable({ columns, rows: ["INV-01043", "(512) 555-0142"] });

  expect(markup).toContain('<td class="compact">INV-01043</td>');
});

it("lets a column wrap when one of its values is long", () => {
  const { markup } = renderDataTable({ columns, rows: ["Dana Ruiz", "Northside Couriers"] });

  expect(markup).not.toContain("compact");
});

it("prints each column in its display format", () => {
  const rows = [{ note: "Pads <worn>", amountCents: 125000, date: "2027-01-08" }];

  expect(renderDataTable({ columns: SAMPLE_COLUMNS, rows }).markup).toMatch(
    /Pads &lt;worn&gt;.*\$1,250\.00.*Jan 8, 2027/,
  );
});
