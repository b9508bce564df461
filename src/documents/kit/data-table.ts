import { type ColumnKind, type DataColumn, formatCell } from "@/documents/columns";

import type { Html } from "./html";
import { renderRow, renderTable, type TableColumn, type TableRow } from "./table";

interface DataTable<Row> {
  title?: string;
  columns: readonly DataColumn<Row>[];
  rows: readonly Row[];
  emptyText?: string;
}

/** A column of such values, such as document or phone numbers, never wraps. */
const MAX_SHORT_TEXT_LENGTH = 14;

const COLUMN_FORMATS: Record<ColumnKind, TableColumn["format"]> = {
  text: undefined,
  boolean: "compact",
  money: "numeric",
  decimal: "numeric",
  date: "compact",
  instant: "compact",
};

function toTableColumns<Row>(columns: readonly DataColumn<Row>[]): TableColumn[] {
  return columns.map(({ header, kind }) => ({ heading: header, format: COLUMN_FORMATS[kind] }));
}

function toTableRows<Row>({ columns, rows }: DataTable<Row>): TableRow[] {
  return rows.map((row) => columns.map((column) => formatCell(column, row, "display")));
}

function hasOnlyShortText<Row>(column: DataColumn<Row>, rows: readonly Row[]): boolean {
  if (column.kind !== "text" || rows.length === 0) return false;
  return rows.every((row) => formatCell(column, row, "display").length <= MAX_SHORT_TEXT_LENGTH);
}

/** Prints the columns of a CSV export as a table. */
export function renderDataTable<Row>({ columns, rows, ...labels }: DataTable<Row>): Html {
  return renderTable({
    ...labels,
    columns: toTableColumns(columns).map((column, index) =>
      hasOnlyShortText(columns[index], rows) ? { ...column, format: "compact" } : column,
    ),
    groups: [{ rows: toTableRows({ columns, rows }) }],
  });
}

/** The `tr` elements alone, for a table that is written in batches. */
export function renderDataRows<Row>(table: DataTable<Row>): Html[] {
  const tableColumns = toTableColumns(table.columns);
  return toTableRows(table).map((row) => renderRow(row, tableColumns));
}
