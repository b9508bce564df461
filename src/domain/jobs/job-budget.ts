import type { Instant } from "@/domain/dates";
import type { JobPart, TimeEntry } from "@/domain/entities";
import { sumLaborCents } from "@/domain/schedule/time-entries";

import { calculatePartsCostCents } from "./job-parts";

/** A part bought for one job is among `parts` only, so it counts once. */
interface JobCostRecords {
  timeEntries: TimeEntry[];
  parts: JobPart[];
  expensesCents: number;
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
  { timeEntries, parts, expensesCents }: JobCostRecords,
  now: Instant,
): JobBudget {
  const laborCents = sumLaborCents(timeEntries, now);
  const partsCents = calculatePartsCostCents(parts);
  const actualCents = laborCents + partsCents + expensesCents;
  const isOverBudget = budgetCents > 0 && actualCents > budgetCents;
  return { budgetCents, laborCents, partsCents, expensesCents, actualCents, isOverBudget };
}
