import type { Transaction } from "@/database/database";
import { findRecord, updateRecord } from "@/database/records";
import { calculateQuotedBudgetCents } from "@/domain/quotes/quotes";

import { listApprovedJobQuotes } from "./quote-details";

/**
 * Runs `action`, which changes the approved quotes of the job `jobId`. A budget that equalled their
 * total before tax is updated to the new total; any other budget is the owner's, and stays.
 */
export async function trackQuotedBudget<Result>(
  tx: Transaction,
  jobId: string | undefined,
  action: () => Promise<Result>,
): Promise<Result> {
  const job = jobId ? await findRecord(tx, "job", jobId) : undefined;
  if (!job || job.deletedAt || job.data.budgetCents === 0) return action();

  const previousCents = calculateQuotedBudgetCents(await listApprovedJobQuotes(tx, job.id));
  const result = await action();
  const budgetCents = calculateQuotedBudgetCents(await listApprovedJobQuotes(tx, job.id));
  if (job.data.budgetCents === previousCents && budgetCents > 0) {
    await updateRecord(tx, "job", job.id, { budgetCents });
  }
  return result;
}
