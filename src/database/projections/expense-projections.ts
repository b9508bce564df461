import { findRecords } from "@/database/records";
import { expenseEntries } from "@/database/schema/expense-entries";
import { syncedTables } from "@/database/schema/synced-tables";
import {
  convertExpenseToEntry,
  convertPartToEntry,
  type ExpenseEntry,
  type ExpenseSource,
} from "@/domain/expenses/expenses";
import type { StoredRecord } from "@/domain/records";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

function createExpenseProjection<Source extends ExpenseSource>(
  source: Source,
  convertRecord: (record: StoredRecord<Source>) => ExpenseEntry | undefined,
): Projection {
  return {
    keyColumns: [syncedTables[source].id],
    async refreshRows(tx, ids) {
      const entries = (await findRecords(tx, source, ids))
        .filter((record) => record.deletedAt === null)
        .flatMap((record) => convertRecord(record) ?? []);
      await replaceRows(tx, expenseEntries, { keyColumn: expenseEntries.id, keys: ids }, entries);
    },
  };
}

export const expenseProjections: Projection[] = [
  createExpenseProjection("expense", convertExpenseToEntry),
  createExpenseProjection("purchase", (purchase) => convertPartToEntry("purchase", purchase)),
  // A part taken from stock was already counted when it was purchased.
  createExpenseProjection("jobPart", (jobPart) =>
    jobPart.data.partId ? undefined : convertPartToEntry("jobPart", jobPart),
  ),
];
