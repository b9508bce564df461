import { type SQL, sql } from "drizzle-orm";

import { expenseEntries } from "@/database/schema/expense-entries";
import { syncedTables } from "@/database/schema/synced-tables";
import {
  convertExpenseToEntry,
  convertPartToEntry,
  type ExpenseEntry,
  type ExpenseSource,
} from "@/domain/expenses/expenses";

import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";
import { defineRecordProjection, type SourceRecord } from "./record-projection";

/**
 * A part taken from stock was already counted when it was purchased. The unary plus stops the
 * planner from scanning every job-only part in the by-part index.
 */
const isJobOnlyPart = sql`+${syncedTables.jobPart.partId} is null`;

function createExpenseProjection<Source extends ExpenseSource>(
  source: Source,
  convertRecord: (record: SourceRecord<Source>) => ExpenseEntry,
  condition?: SQL,
): Projection {
  return defineRecordProjection({
    entity: source,
    condition,
    outputColumn: expenseEntries.id,
    writeRecordRows: (tx, records) => insertRows(tx, expenseEntries, records.map(convertRecord)),
  });
}

export const expenseProjections: Projection[] = [
  createExpenseProjection("expense", convertExpenseToEntry),
  createExpenseProjection("purchase", (purchase) => convertPartToEntry("purchase", purchase)),
  createExpenseProjection(
    "jobPart",
    (jobPart) => convertPartToEntry("jobPart", jobPart),
    isJobOnlyPart,
  ),
];
