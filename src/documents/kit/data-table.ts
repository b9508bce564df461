import { type ColumnKind, type DataColumn, formatCell } from "@/documents/columns";

import type { Html } from "./html";
import { renderTable, type TableColumn } from "./table";

interface DataTable<Row> {
  title?: string;
  columns: readonly DataColumn<Row>[];
  rows: readonly Row[];
  emptyText?: string;
}

const COLUMN_FORMATS: Record<ColumnKind, TableColumn["format"]> = {
  text: undefined,
  money: "numeric",
  decimal: "numeric",
  date: "compact",
  instant: "compact",
};

/** Prints the columns of a CSV export as a table. */
export function renderDataTable<Row>({ columns, rows, ...labels }: DataTable<Row>): Html {
  return renderTable({
    ...labels,
    columns: columns.map(({ header, kind }) => ({ heading: header, format: COLUMN_FORMATS[kind] })),
    groups: [
      { rows: rows.map((row) => columns.map((column) => formatCell(column, row, "display"))) },
    ],
  });
}
