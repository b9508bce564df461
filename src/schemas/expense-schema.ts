import { z } from "zod/v3";

import type { ExpenseInput } from "@/domain/expenses/expenses";
import { formatOptionalMoneyInput } from "@/domain/money";

import { createMoneySchema, createTextSchema, dateSchema, makeOptional } from "./fields";
import { optionalIdSchema } from "./record-fields";

export const expenseSchema = z.object({
  amountCents: createMoneySchema({ requiredMessage: "Enter the amount you spent.", minCents: 1 }),
  category: z.string().min(1, "Choose a category."),
  date: dateSchema,
  vendor: makeOptional(createTextSchema({ maxLength: 120 })),
  description: makeOptional(createTextSchema({ maxLength: 200 })),
  jobId: optionalIdSchema,
  receiptRemoteId: optionalIdSchema,
});

export function toExpenseFormValues(expense: Partial<ExpenseInput>): z.input<typeof expenseSchema> {
  return {
    amountCents: formatOptionalMoneyInput(expense.amountCents),
    category: expense.category ?? "",
    date: expense.date ?? "",
    vendor: expense.vendor ?? "",
    description: expense.description ?? "",
    jobId: expense.jobId ?? "",
    receiptRemoteId: expense.receiptRemoteId ?? "",
  };
}
