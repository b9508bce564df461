import { expect, test } from "@playwright/test";

import { addIosPagination } from "@/adapters/print/ios-pagination";
import { renderDocument } from "@/documents/kit/layout";
import { CONTENT_PIXELS } from "@/documents/kit/page-metrics";
import { renderTable } from "@/documents/kit/table";
import { launchChromium } from "@dev/browser/chromium";

const groups = Array.from({ length: 12 }, (_, groupIndex) => ({
  heading: `Unit ${groupIndex}`,
  rows: Array.from({ length: 5 }, (_, rowIndex) => [`Line ${groupIndex}.${rowIndex}`]),
}));

let tables: { heading?: string; rowTexts: string[]; height: number }[];

test.beforeAll(async () => {
  const body = renderTable({ columns: [{ heading: "Description" }], groups });
  const { markup } = renderDocument({ title: "Invoice", business: { name: "Ortega" }, body });
  const browser = await launchChromium();
  const page = await browser.newPage();
  await page.setContent(addIosPagination(markup));
  tables = await page.$$eval("table", (elements) =>
    elements.map((table) => ({
      heading: table.tHead?.textContent?.trim(),
      rowTexts: Array.from(table.tBodies[0].rows, (row) => row.innerText.trim()),
      height: table.offsetHeight,
    })),
  );
  await browser.close();
});

test("iOS pagination splits 60 lines into tables that each fit a page", () => {
  expect(Math.max(...tables.map(({ height }) => height))).toBeLessThan(CONTENT_PIXELS.height);
});

test("iOS pagination repeats the column headings", () => {
  expect(tables.map(({ heading }) => heading)).toEqual(tables.map(() => "Description"));
});

test("iOS pagination keeps every row, in order", () => {
  const expectedTexts = groups.flatMap(({ heading, rows }) => [heading, ...rows.flat()]);

  expect(tables.flatMap(({ rowTexts }) => rowTexts)).toEqual(expectedTexts);
});
