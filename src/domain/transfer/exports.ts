import {
  addDays,
  type DateRange,
  getPeriodRange,
  type LocalDate,
  type Period,
} from "@/domain/dates";

export type ExportFormat = "csv" | "pdf" | "html" | "json";

/** A PDF is laid out in memory by the system's web view. This is about 30 pages. */
export const MAX_PDF_ROWS = 1000;

export class PdfRowLimitError extends Error {
  constructor() {
    super(`The export has more than MAX_PDF_ROWS (${MAX_PDF_ROWS}) rows`);
  }
}

export interface ExportDates {
  label: string;
  /** Undefined means every date. */
  range?: DateRange;
}

export const ALL_DATES: ExportDates = { label: "All dates" };

const PRESET_PERIODS: Period[] = ["month", "quarter", "year"];

export function listDatePresets(today: LocalDate): ExportDates[] {
  const periodPresets = PRESET_PERIODS.flatMap((period) => {
    const range = getPeriodRange(today, period);
    return [
      { label: `This ${period}`, range },
      { label: `Last ${period}`, range: getPeriodRange(addDays(range.startDate, -1), period) },
    ];
  });
  return [ALL_DATES, ...periodPresets];
}

/** "Invoices 2027-01-01 to 2027-03-31.csv". */
export function formatExportFileName(
  title: string,
  range: DateRange | undefined,
  format: ExportFormat,
): string {
  return range ? `${title} ${range.startDate} to ${range.endDate}.${format}` : `${title}.${format}`;
}
