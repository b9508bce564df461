import { buildDocument } from "@test/actions/import-actions";

import { iterateMappedChunks } from "../mapped-rows";
import { readSpreadsheet, ROWS_PER_CHUNK } from "../spreadsheet";

async function mapLines(...lines: string[]) {
  const spreadsheet = await readSpreadsheet(buildDocument(["Name,Cost", ...lines].join("\n")));
  return [...iterateMappedChunks(spreadsheet, ["partName", "unitCostCents"])].flat();
}

it("flags a row that an unquoted comma has shifted", async () => {
  const rows = await mapLines("Belt,4", "Hose, upper,4");

  expect(rows[1].layoutProblem).toContain("more cells");
});

it("flags a totals row", async () => {
  const [row] = await mapLines("TOTAL,4");

  expect(row.layoutProblem).toBe("This looks like a total or a footnote.");
});

it("accepts a part whose name starts with Total", async () => {
  const [row] = await mapLines("Total 5W-30,4");

  expect(row.layoutProblem).toBeUndefined();
});

it("takes the decimal style from a later chunk", async () => {
  const rows = await mapLines(...Array(ROWS_PER_CHUNK).fill("Belt,1.250"), 'Hose,"9,50"');

  expect(rows[0].decimalStyle).toBe("comma");
});
