import { and, between, count, desc, eq, type SQL, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { defineBulkQuery, definePreparedQuery, isInDateRange } from "@/database/prepared-query";
import { expenseEntries } from "@/database/schema/expense-entries";
import { expenses } from "@/database/schema/expenses";
import { jobParts, parts, purchases, suppliers } from "@/database/schema/inventory";
import { jobs } from "@/database/schema/jobs";
import type { DateRange } from "@/domain/dates";
import type { ExpenseCategory } from "@/domain/expenses/expense-categories";
import type { ExpenseEntry } from "@/domain/expenses/expenses";
import type { SyncState } from "@/domain/records";

export interface ExpenseFilter {
  range: DateRange;
  category?: ExpenseCategory;
}

export interface ExpenseListItem extends ExpenseEntry {
  /** An expense's description, or a part's name. */
  description?: string;
  vendor?: string;
  partId?: string;
  jobId?: string;
  jobTitle?: string;
  receiptRemoteId?: string;
  syncState: SyncState;
}

export interface CategoryTotal {
  category: ExpenseCategory;
  amountCents: number;
  entryCount: number;
}

/** Every table that a list of `ExpenseListItem` reads. */
export const expenseListTables = [
  expenseEntries,
  expenses,
  purchases,
  jobParts,
  parts,
  suppliers,
  jobs,
];

function selectEntries(reader: Reader, condition: SQL | undefined) {
  const supplierId = sql`coalesce(${purchases.supplierId}, ${jobParts.data} ->> 'supplierId')`;
  return reader
    .select({
      entry: expenseEntries,
      expense: expenses.data,
      purchase: purchases.data,
      jobPart: jobParts.data,
      part: parts.data,
      supplier: suppliers.data,
      job: jobs.data,
      syncState: sql<SyncState>`coalesce(${expenses.syncState}, ${purchases.syncState}, ${jobParts.syncState})`,
    })
    .from(expenseEntries)
    .leftJoin(expenses, eq(expenses.id, expenseEntries.id))
    .leftJoin(purchases, eq(purchases.id, expenseEntries.id))
    .leftJoin(jobParts, eq(jobParts.id, expenseEntries.id))
    .leftJoin(parts, eq(parts.id, purchases.partId))
    .leftJoin(suppliers, eq(suppliers.id, supplierId))
    .leftJoin(jobs, eq(jobs.id, sql`coalesce(${expenses.jobId}, ${jobParts.jobId})`))
    .where(condition)
    .orderBy(desc(expenseEntries.date), desc(expenseEntries.createdAt));
}

function toListItem(row: Awaited<ReturnType<typeof selectEntries>>[number]): ExpenseListItem {
  const { entry, expense, purchase, jobPart, part, supplier, job, syncState } = row;
  return {
    ...entry,
    description: expense?.description ?? jobPart?.name ?? part?.name,
    vendor: expense?.vendor ?? supplier?.name,
    partId: purchase?.partId,
    jobId: (expense ?? jobPart)?.jobId,
    jobTitle: job?.title,
    receiptRemoteId: (expense ?? purchase ?? jobPart)?.receiptRemoteId,
    syncState,
  };
}

function isInRange({ startDate, endDate }: DateRange): SQL {
  return between(expenseEntries.date, startDate, endDate);
}

/** Lists expenses, purchases, returns and job-only parts, latest first. */
export async function listExpenseEntries(
  reader: Reader,
  { range, category }: ExpenseFilter,
  { limit, offset }: Page,
): Promise<ExpenseListItem[]> {
  const condition = and(isInRange(range), category && eq(expenseEntries.category, category));
  const rows = await selectEntries(reader, condition).limit(limit).offset(offset);
  return rows.map(toListItem);
}

export async function findExpenseEntries(
  reader: Reader,
  ids: readonly string[],
): Promise<ExpenseListItem[]> {
  const rows = await selectEntries(reader, isOneOf(expenseEntries.id, ids));
  return rows.map(toListItem);
}

const selectCategoryTotals = defineBulkQuery(
  {
    category: expenseEntries.category,
    amountCents: sumColumn(expenseEntries.amountCents),
    entryCount: count(),
  },
  (selection) =>
    selection
      .from(expenseEntries)
      .where(isInDateRange(expenseEntries.date))
      .groupBy(expenseEntries.category),
);

/** Totals all spending in `range` by category, largest first. */
export async function listCategoryTotals(
  reader: Reader,
  range: DateRange,
): Promise<CategoryTotal[]> {
  const totals = await selectCategoryTotals(reader, { ...range });
  return totals.sort((left, right) => right.amountCents - left.amountCents);
}

/** Lists the expenses linked to a job. Its parts are a separate cost and are never included. */
export async function listJobExpenses(reader: Reader, jobId: string): Promise<ExpenseListItem[]> {
  const rows = await selectEntries(reader, eq(expenses.jobId, jobId));
  return rows.map(toListItem);
}

const selectJobExpenseTotal = definePreparedQuery((reader) =>
  reader
    .select({ totalCents: sumColumn(expenses.amountCents) })
    .from(expenses)
    .where(and(eq(expenses.jobId, sql.placeholder("jobId")), isNotDeleted(expenses))),
);

/** The total of `listJobExpenses`, in cents. */
export async function sumJobExpenses(reader: Reader, jobId: string): Promise<number> {
  const [{ totalCents }] = await selectJobExpenseTotal(reader, { jobId });
  return totalCents;
}
