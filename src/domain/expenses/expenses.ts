import { type Instant, type LocalDate, toLocalDate } from "@/domain/dates";
import type { Expense, ExpenseData, JobPart, Purchase } from "@/domain/entities";
import { multiplyCents } from "@/domain/money";

import { type ExpenseCategory, toExpenseCategory } from "./expense-categories";

/** The fields of an expense that its form edits. */
export type ExpenseInput = Omit<ExpenseData, "serviceVehicleId">;

export type ExpenseSource = "expense" | "purchase" | "jobPart";

/** One amount spent. `id` is that of its source record, and a return is negative. */
export interface ExpenseEntry {
  id: string;
  source: ExpenseSource;
  date: LocalDate;
  category: ExpenseCategory;
  amountCents: number;
  createdAt: Instant;
}

type SourceField = "id" | "createdAt" | "data";

export function convertExpenseToEntry({
  id,
  createdAt,
  data,
}: Pick<Expense, SourceField>): ExpenseEntry {
  const { date, amountCents } = data;
  const category = toExpenseCategory(data.category);
  return { id, source: "expense", date, category, amountCents, createdAt };
}

export function convertPartToEntry(
  source: "purchase" | "jobPart",
  { id, createdAt, data }: Pick<Purchase | JobPart, SourceField>,
): ExpenseEntry {
  const date = data.date ?? toLocalDate(createdAt);
  const amountCents = multiplyCents(data.unitCostCents, data.qty);
  return { id, source, date, category: "parts", amountCents, createdAt };
}
