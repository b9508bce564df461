import type { DataColumn } from "@/documents/columns";
import { renderDataTable } from "@/documents/kit/data-table";
import { Html } from "@/documents/kit/html";
import { type PrintableDocument, renderDocument } from "@/documents/kit/layout";
import type { BusinessSnapshot } from "@/domain/entities";
import { formatCount } from "@/utils/text";

const PRINT_STYLES = new Html(`<style>
.identity h1 { margin-bottom: 5px; font-size: 24px; }
table { font-size: 11px; }
th, td { padding: 4px 6px; }
td { max-width: 220px; overflow-wrap: break-word; }
.numeric { padding-left: 10px; }
</style>`);

/** A browser scrolls sideways, so the page grows to hold every column. */
const SCREEN_STYLES = new Html(`<style>
body { width: max-content; min-width: 100%; padding: 0 32px; }
.letterhead { width: calc(100vw - 64px); border-bottom: 0; }
td { max-width: 360px; white-space: pre-line; }
.numeric, .compact { width: auto; }
thead th { position: sticky; top: 0; background: Canvas; }
</style>`);

export interface ListDocument<Row> {
  title: string;
  /** The date range, as printed under the title. */
  reference?: string;
  business: BusinessSnapshot;
  columns: readonly DataColumn<Row>[];
}

export function renderListPdf<Row>(
  { columns, ...layout }: ListDocument<Row>,
  rows: readonly Row[],
): PrintableDocument {
  return renderDocument({
    ...layout,
    badge: { label: formatCount(rows.length, "row"), tone: "neutral" },
    body: [PRINT_STYLES, renderDataTable({ columns, rows })],
  });
}

/** The markup before and after the rows of a web page that holds one table. */
export function renderListPageFrame<Row>({ columns, ...layout }: ListDocument<Row>): {
  prefix: string;
  suffix: string;
} {
  const { markup } = renderDocument({
    ...layout,
    body: [SCREEN_STYLES, renderDataTable({ columns, rows: [] })],
  });
  const rowsIndex = markup.lastIndexOf("</tbody>");
  return { prefix: markup.slice(0, rowsIndex), suffix: markup.slice(rowsIndex) };
}
