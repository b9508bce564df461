import { formatFullDate, formatFullDateTime } from "@/domain/date-format";
import { type Instant, type LocalDate, toLocalDate, toLocalTime } from "@/domain/dates";
import { formatDecimal } from "@/domain/decimal";
import { formatMoney, formatMoneyInput } from "@/domain/money";

interface ValueByKind {
  text: string;
  boolean: boolean;
  /** Integer cents. */
  money: number;
  decimal: string | number;
  date: LocalDate;
  instant: Instant;
}

export type ColumnKind = keyof ValueByKind;

/** One column of an exported list. `getValue` returns undefined for an empty cell. */
export type DataColumn<Row> = {
  [Kind in ColumnKind]: {
    header: string;
    kind: Kind;
    getValue: (row: Row) => ValueByKind[Kind] | undefined;
  };
}[ColumnKind];

interface KindFormats {
  /** Without symbols or grouping, so that a spreadsheet reads a number or a date. */
  plain: (value: string) => string;
  display: (value: string) => string;
  json: (value: string) => string | number | boolean;
}

function formatYesOrNo(value: string): string {
  return value === "true" ? "Yes" : "No";
}

const FORMATS: Record<ColumnKind, KindFormats> = {
  text: { plain: String, display: String, json: String },
  boolean: { plain: formatYesOrNo, display: formatYesOrNo, json: (value) => value === "true" },
  money: {
    plain: (cents) => formatMoneyInput(Number(cents)),
    display: (cents) => formatMoney(Number(cents)),
    json: (cents) => Number(formatMoneyInput(Number(cents))),
  },
  decimal: { plain: String, display: formatDecimal, json: Number },
  date: { plain: String, display: formatFullDate, json: String },
  instant: {
    plain: (instant) => `${toLocalDate(instant)} ${toLocalTime(instant)}`,
    display: formatFullDateTime,
    json: String,
  },
};

/** The text of one cell: "plain" for CSV, "display" for a page. */
export function formatCell<Row>(
  column: DataColumn<Row>,
  row: Row,
  format: "plain" | "display",
): string {
  const value = column.getValue(row);
  return value === undefined ? "" : FORMATS[column.kind][format](String(value));
}

/** `row` keyed by column header. Amounts are in dollars, and an empty cell is null. */
export function toJsonObject<Row>(
  columns: readonly DataColumn<Row>[],
  row: Row,
): Record<string, string | number | boolean | null> {
  return Object.fromEntries(
    columns.map(({ header, kind, getValue }) => {
      const value = getValue(row);
      return [header, value === undefined ? null : FORMATS[kind].json(String(value))];
    }),
  );
}
