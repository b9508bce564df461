import { isNotNull } from "drizzle-orm";
import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import {
  defineIntegerField,
  defineRecordColumns,
  defineTextField,
  defineUnsyncedIndex,
} from "./record-columns";

export const expenses = sqliteTable(
  "expenses",
  {
    ...defineRecordColumns<"expense">(),
    jobId: defineTextField("job_id", "jobId"),
    amountCents: defineIntegerField("amount_cents", "amountCents").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("expenses", table),
    index("expenses_by_job").on(table.jobId).where(isNotNull(table.jobId)),
  ],
);
