import type { ExpenseData } from "@/domain/entities";

import { DEFAULT_DATE } from "./defaults";

export function buildExpense(overrides: Partial<ExpenseData> = {}): ExpenseData {
  return { amountCents: 2500, category: "supplies", date: DEFAULT_DATE, ...overrides };
}
