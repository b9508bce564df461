import type { z } from "zod/v3";

import {
  type DecimalStyle,
  findDecimalStyle,
  isPlaceholder,
  normalizeNumber,
  shortenCell,
} from "./cell-values";
import type { ColumnMapping } from "./column-mapping";
import { FIELD_DEFINITIONS, type ImportField, isImportField } from "./import-fields";
import type { Spreadsheet } from "./spreadsheet";
import { parseRows, type SpreadsheetRow } from "./spreadsheet-rows";

const FOOTER_PATTERN =
  /^((grand |sub)?totals?[\W\d]*$|(report )?(generated|exported|printed)(:| on | by | from | \d)|(source|notes?):|# |(mon|tues|wednes|thurs|fri|satur|sun)day, \w+ \d)/i;

export interface MappedCell {
  field: ImportField;
  header: string;
  text: string;
}

/** The filled cells of one row's mapped columns, in column order. */
export interface MappedRow {
  rowNumber: number;
  cells: MappedCell[];
  decimalStyle: DecimalStyle;
  /** Why the row cannot be a record, whatever its values. */
  layoutProblem?: string;
}

export interface ParsedRow<Data> {
  row: MappedRow;
  /** Absent if the row gives no valid record. */
  data?: Data;
  problems: string[];
}

function* iterateNumericCells(
  { header, chunks }: Spreadsheet,
  mapping: ColumnMapping,
): Generator<string> {
  const columnIndexes = mapping.flatMap((field, index) =>
    field && FIELD_DEFINITIONS[field].isNumeric ? index : [],
  );
  if (columnIndexes.length === 0) return;
  for (const chunk of chunks) {
    for (const { cells } of parseRows(chunk, header)) {
      for (const index of columnIndexes) yield cells[index] ?? "";
    }
  }
}

/** Yields the rows of one chunk of `spreadsheet` at a time. */
export function* iterateMappedChunks(
  spreadsheet: Spreadsheet,
  mapping: ColumnMapping,
): Generator<MappedRow[]> {
  const headers = spreadsheet.header.cells;
  const decimalStyle = findDecimalStyle(iterateNumericCells(spreadsheet, mapping));
  // Some programs end every row but the header with a delimiter.
  const maxCellCount = Math.max(headers.length, spreadsheet.minCellCount);

  function findLayoutProblem(cells: string[]): string | undefined {
    if (FOOTER_PATTERN.test(cells.find(Boolean) ?? ""))
      return "This looks like a total or a footnote.";
    if (cells.length > maxCellCount || cells.slice(headers.length).some(Boolean)) {
      return "This row has more cells than there are headings. Put quotation marks around a value that has a comma in it.";
    }
    return undefined;
  }

  function mapRow({ rowNumber, cells }: SpreadsheetRow): MappedRow {
    const mappedCells = cells.flatMap((text, index) => {
      const field = mapping[index];
      return field && text && !isPlaceholder(text) ? { field, header: headers[index], text } : [];
    });
    return { rowNumber, cells: mappedCells, decimalStyle, layoutProblem: findLayoutProblem(cells) };
  }

  for (const chunk of spreadsheet.chunks) {
    yield parseRows(chunk, spreadsheet.header).map(mapRow);
  }
}

export function listCells(row: MappedRow, field: ImportField): MappedCell[] {
  return row.cells.filter((cell) => cell.field === field);
}

/** The first value of `field`, or "". */
export function getText(row: MappedRow, field: ImportField): string {
  return row.cells.find((cell) => cell.field === field)?.text ?? "";
}

/** The number in `field` as form text. An ambiguous one gives text that no schema accepts. */
export function getNumberText(row: MappedRow, field: ImportField): string {
  return normalizeNumber(getText(row, field), row.decimalStyle) ?? "NaN";
}

export function formatLabeledCell({ header, text }: MappedCell): string {
  return `${header}: ${text}`;
}

/** Joins the columns of a notes field. Their headers are kept when there are several. */
export function getNotes(row: MappedRow, field: ImportField): string {
  const cells = listCells(row, field);
  return cells.length === 1 ? cells[0].text : cells.map(formatLabeledCell).join("\n");
}

/** Names the field and quotes its value before `message`. */
export function describeProblem(row: MappedRow, field: ImportField, message: string): string {
  const { label, isNumeric } = FIELD_DEFINITIONS[field];
  const text = getText(row, field);
  if (text === "") return message;
  if (isNumeric && normalizeNumber(text, row.decimalStyle) === null) {
    return `${label} “${text}” could be thousands or a decimal. Write it like 1250 or 1.25.`;
  }
  return `${label} “${shortenCell(text)}”: ${message}`;
}

/** Describes the errors of a form schema whose keys are named like the import's fields. */
export function describeIssues(row: MappedRow, { issues }: z.ZodError): string[] {
  return issues.map(({ path: [key], message }) =>
    isImportField(key) ? describeProblem(row, key, message) : message,
  );
}
