import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ExpenseCategory } from "@/domain/expenses/expense-categories";
import type { ExpenseSource } from "@/domain/expenses/expenses";

/** All money spent: one row per expense, purchase, return and job-only part that is not deleted. */
export const expenseEntries = sqliteTable(
  "expense_entries",
  {
    /** The id of the source record. */
    id: text("id").primaryKey(),
    source: text("source").$type<ExpenseSource>().notNull(),
    date: text("date").notNull(),
    category: text("category").$type<ExpenseCategory>().notNull(),
    amountCents: integer("amount_cents").notNull(),
    createdAt: text("created_at").notNull(),
  },
  (table) => [
    index("expense_entries_by_date").on(
      table.date,
      table.createdAt,
      table.category,
      table.amountCents,
    ),
  ],
);
