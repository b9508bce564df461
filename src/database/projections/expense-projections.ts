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
import { defineSourceQuery, type SourceRecord } from "./source-query";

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
  const findSources = defineSourceQuery(source, condition);
  return {
    keyColumns: [syncedTables[source].id],
    rebuildColumn: syncedTables[source].id,
    outputColumns: [expenseEntries.id],
    async writeRows(tx, ids) {
      const entries = (await findSources(tx, ids)).map(convertRecord);
      await insertRows(tx, expenseEntries, entries);
    },
  };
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
