import type { Transaction } from "@/database/database";
import { findRecord, updateRecord } from "@/database/records";
import { createInvoice } from "@/database/repositories/billing/invoices";
import { readJobVehicles } from "@/database/repositories/jobs/job-billing";
import { createJob } from "@/database/repositories/jobs/job-mutations";
import type { Invoice, Job } from "@/domain/entities";
import { getSkippedVehicleIds, listQuotedLines } from "@/domain/jobs/job-billing";
import { createDefaultJobData } from "@/domain/jobs/jobs";
import {
  calculateQuotedBudgetCents,
  getQuoteTitle,
  isOpenStage,
  mergeQuotes,
} from "@/domain/quotes/quotes";
import { RuleError } from "@/domain/rule-error";

import { getQuoteDetail, listLinkedQuotes, type QuoteDetail } from "./quote-details";

interface Conversion {
  quote: QuoteDetail;
  /** The original quote and all of its supplements. */
  linkedQuotes: QuoteDetail[];
  /** `quote`, and the linked quotes that are approved and not yet invoiced. */
  includedQuotes: QuoteDetail[];
}

async function prepareConversion(tx: Transaction, quoteId: string): Promise<Conversion> {
  const quote = await getQuoteDetail(tx, quoteId);
  if (quote.stage === "converted") throw new RuleError("This quote is already on an invoice.");
  if (!isOpenStage(quote.stage)) {
    throw new RuleError(`This quote was ${quote.stage}. Reopen it first.`);
  }
  const linkedQuotes = await listLinkedQuotes(tx, quote.rootQuoteId);
  const includedQuotes = linkedQuotes.filter(
    ({ id, stage, data }) =>
      id === quoteId || (stage === "approved" && data.clientId === quote.data.clientId),
  );
  return { quote, linkedQuotes, includedQuotes };
}

async function findSkippedVehicleIds(tx: Transaction, jobId?: string): Promise<Set<string>> {
  const job = jobId ? await findRecord(tx, "job", jobId) : undefined;
  return job && !job.deletedAt ? getSkippedVehicleIds(await readJobVehicles(tx, job)) : new Set();
}

/**
 * Creates one draft invoice for the quote and the approved quotes that are linked to it, without
 * the vehicles that were skipped on its job.
 */
export async function convertQuoteToInvoice(tx: Transaction, quoteId: string): Promise<Invoice> {
  const { quote, includedQuotes } = await prepareConversion(tx, quoteId);
  const skippedIds = await findSkippedVehicleIds(tx, quote.data.jobId);
  const isSkipped = (candidate: QuoteDetail) =>
    skippedIds.size > 0 && listQuotedLines([candidate], skippedIds).length === 0;
  if (isSkipped(quote)) {
    throw new RuleError("Every vehicle on this quote was skipped. Reopen one on the job first.");
  }

  const billedQuotes = includedQuotes.filter((candidate) => !isSkipped(candidate));
  const content = mergeQuotes(billedQuotes.map(({ data }) => data));
  return createInvoice(tx, {
    ...content,
    vehicleIds: content.vehicleIds.filter((id) => !skippedIds.has(id)),
    lineItems: listQuotedLines(billedQuotes, skippedIds),
    quoteIds: billedQuotes.map(({ id }) => id),
  });
}

/** Creates an unscheduled job with a task per labor line, and the pre-tax total as its budget. */
export async function convertQuoteToJob(tx: Transaction, quoteId: string): Promise<Job> {
  const { quote, linkedQuotes, includedQuotes } = await prepareConversion(tx, quoteId);
  const existingJob = quote.data.jobId ? await findRecord(tx, "job", quote.data.jobId) : undefined;
  if (existingJob && !existingJob.deletedAt) throw new RuleError("This quote already has a job.");

  const contents = includedQuotes.map(({ data }) => data);
  const { clientId, vehicleIds, lineItems, poNumber } = mergeQuotes(contents);
  const isFleet = vehicleIds.length > 1;
  const tasks = lineItems
    .filter(({ kind }) => kind === "labor")
    .map(({ description, vehicleId }) => ({
      title: description,
      vehicleId: isFleet ? vehicleId : undefined,
    }));
  const client = await findRecord(tx, "client", clientId);
  const job = await createJob(
    tx,
    {
      ...createDefaultJobData(tx.getNow()),
      clientId,
      vehicleIds,
      poNumber,
      type: isFleet ? "fleet_service" : "custom",
      title: getQuoteTitle(contents[0]),
      address: client?.data.address ?? "",
      budgetCents: calculateQuotedBudgetCents(includedQuotes),
      scheduledAt: undefined,
    },
    tasks,
  );
  for (const { id } of linkedQuotes) {
    await updateRecord(tx, "quote", id, { jobId: job.id });
  }
  return job;
}
