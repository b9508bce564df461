import {
  type ExpenseListItem,
  findExpenseEntries,
} from "@/database/repositories/expenses/expenses";
import { expenseEntries } from "@/database/schema/expense-entries";
import { formatBaseName } from "@/documents/kit/layout";
import { EXPENSE_CATEGORY_RULES } from "@/domain/expenses/expense-categories";
import type { ExpenseSource } from "@/domain/expenses/expenses";
import type { ExportTable } from "@/export/export-table";

const ID_SUFFIX_LENGTH = 8;

const SOURCE_LABELS: Record<ExpenseSource, string> = {
  expense: "Expense",
  purchase: "Inventory purchase",
  jobPart: "Part for one job",
};

/** "2027-01-08 AutoZone 3f1f0b8e". The end of the id separates two receipts from one day and payee. */
export function formatReceiptName({ id, date, vendor, category }: ExpenseListItem): string {
  const payee = vendor ?? EXPENSE_CATEGORY_RULES[category].label;
  return `${formatBaseName(`${date} ${payee}`)} ${id.slice(-ID_SUFFIX_LENGTH)}`;
}

export const expenseExportTable: ExportTable<ExpenseListItem> = {
  title: "Expenses",
  columns: [
    { header: "Date", kind: "date", getValue: ({ date }) => date },
    {
      header: "Category",
      kind: "text",
      getValue: ({ category }) => EXPENSE_CATEGORY_RULES[category].label,
    },
    { header: "Paid to", kind: "text", getValue: ({ vendor }) => vendor },
    { header: "Description", kind: "text", getValue: ({ description }) => description },
    { header: "Job", kind: "text", getValue: ({ jobTitle }) => jobTitle },
    { header: "Amount", kind: "money", getValue: ({ amountCents }) => amountCents },
    {
      header: "Schedule C line",
      kind: "text",
      getValue: ({ category }) => EXPENSE_CATEGORY_RULES[category].scheduleCLine,
    },
    { header: "Source", kind: "text", getValue: ({ source }) => SOURCE_LABELS[source] },
    {
      header: "Receipt",
      kind: "text",
      getValue: (entry) => entry.receiptRemoteId && formatReceiptName(entry),
    },
  ],
  pdfHeaders: ["Date", "Category", "Paid to", "Description", "Amount"],
  idColumn: expenseEntries.id,
  sortColumn: expenseEntries.date,
  sortKind: "date",
  findRows: findExpenseEntries,
};
