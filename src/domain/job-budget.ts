import { sumBy } from "@/utils/collections";

import type { Instant } from "./dates";
import type { Expense, JobPart, TimeEntry } from "./entities";
import { multiplyCents } from "./money";
import { sumLaborCents } from "./time-entries";

/** A part bought for one job is among `parts` only, so it counts once. */
export interface JobCostRecords {
  timeEntries: TimeEntry[];
  parts: JobPart[];
  expenses: Expense[];
}

export interface JobBudget {
  /** 0 means that the job has no budget. */
  budgetCents: number;
  laborCents: number;
  partsCents: number;
  expensesCents: number;
  actualCents: number;
  isOverBudget: boolean;
}

/** Compares `budgetCents` with labor, parts at cost and expenses. A running timer counts up to `now`. */
export function calculateJobBudget(
  budgetCents: number,
  { timeEntries, parts, expenses }: JobCostRecords,
  now: Instant,
): JobBudget {
  const laborCents = sumLaborCents(timeEntries, now);
  const partsCents = sumBy(parts, ({ data }) => multiplyCents(data.unitCostCents, data.qty));
  const expensesCents = sumBy(expenses, ({ data }) => data.amountCents);
  const actualCents = laborCents + partsCents + expensesCents;
  const isOverBudget = budgetCents > 0 && actualCents > budgetCents;
  return { budgetCents, laborCents, partsCents, expensesCents, actualCents, isOverBudget };
}
