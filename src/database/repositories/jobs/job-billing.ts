import { eq, or } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { getRecord, getRecordColumns } from "@/database/records";
import { createInvoice, saveInvoice } from "@/database/repositories/billing/invoices";
import {
  hasActiveApproval,
  listApprovedJobQuotes,
  listJobQuotes,
  type QuoteDetail,
  quoteTables,
} from "@/database/repositories/quotes/quote-details";
import { listJobTimeEntries } from "@/database/repositories/schedule/time-entries";
import { getSettings, settingsTables } from "@/database/repositories/settings";
import { invoices } from "@/database/schema/billing";
import { invoiceSummaries } from "@/database/schema/billing-projections";
import { jobs, vehicleProgress } from "@/database/schema/jobs";
import { timeEntries } from "@/database/schema/time";
import type { InvoiceStatus } from "@/domain/billing/invoice-balance";
import type { NewInvoiceInput } from "@/domain/billing/invoices";
import type { Invoice, Job, LineItem } from "@/domain/entities";
import {
  calculateJobBill,
  calculateRemainingQuotedParts,
  getOfferKey,
  type JobBillingSources,
  type JobVehicles,
} from "@/domain/jobs/job-billing";

import { listServicedVehicleIds } from "./job-maintenance";
import { jobPartTables, listJobParts } from "./job-parts";
import { completeJob } from "./job-status";

export const jobBillingTables = [
  jobs,
  vehicleProgress,
  timeEntries,
  ...jobPartTables,
  ...quoteTables,
  ...settingsTables,
];

/**
 * Lists the invoices for a job or for one of its `jobQuotes`, earliest first, void ones included.
 * `status` is the derived one: a payment keeps a voided or deleted invoice in force.
 */
export function listJobInvoices(
  reader: Reader,
  jobId: string,
  jobQuotes: readonly QuoteDetail[],
): Promise<(Invoice & { status: InvoiceStatus })[]> {
  const quoteInvoiceIds = jobQuotes.flatMap(({ invoiceIds }) => invoiceIds);
  return reader
    .select({ ...getRecordColumns(invoices), status: invoiceSummaries.status })
    .from(invoices)
    .innerJoin(invoiceSummaries, eq(invoiceSummaries.invoiceId, invoices.id))
    .where(or(eq(invoices.jobId, jobId), isOneOf(invoices.id, quoteInvoiceIds)))
    .orderBy(invoices.createdAt);
}

export async function readJobVehicles(reader: Reader, job: Job): Promise<JobVehicles> {
  const { type, vehicleIds } = job.data;
  return {
    job: job.data,
    servicedVehicleIds:
      type === "fleet_service" ? await listServicedVehicleIds(reader, job) : vehicleIds,
  };
}

async function readBillingSources(reader: Reader, jobId: string): Promise<JobBillingSources> {
  const jobQuotes = await listJobQuotes(reader, jobId);
  const jobInvoices = await listJobInvoices(reader, jobId, jobQuotes);
  return {
    ...(await readJobVehicles(reader, await getRecord(reader, "job", jobId))),
    timeEntries: await listJobTimeEntries(reader, jobId),
    parts: await listJobParts(reader, jobId),
    approvedQuotes: jobQuotes.filter(hasActiveApproval),
    invoices: jobInvoices.filter(({ status }) => status !== "void"),
    settings: await getSettings(reader),
  };
}

function buildInvoiceInput(
  jobId: string,
  { job, servicedVehicleIds }: JobBillingSources,
  lineItems: LineItem[],
): NewInvoiceInput {
  const { clientId, poNumber } = job;
  return { jobId, clientId, poNumber, vehicleIds: servicedVehicleIds, lineItems, quoteIds: [] };
}

/** Lists the work on a job that its invoices leave out, and that the owner may choose to bill. */
export async function listOfferedLineItems(reader: Reader, jobId: string): Promise<LineItem[]> {
  return calculateJobBill(await readBillingSources(reader, jobId)).offeredLineItems;
}

/** Lists the parts that the client approved for a job and that have not been added to it. */
export async function listRemainingQuotedParts(reader: Reader, jobId: string): Promise<LineItem[]> {
  return calculateRemainingQuotedParts({
    ...(await readJobVehicles(reader, await getRecord(reader, "job", jobId))),
    approvedQuotes: await listApprovedJobQuotes(reader, jobId),
    parts: await listJobParts(reader, jobId),
  });
}

/**
 * Completes a job and drafts its invoice. With nothing to bill, it returns the job's latest
 * invoice, or undefined if there is none.
 */
export async function finishAndInvoiceJob(
  tx: Transaction,
  jobId: string,
): Promise<Invoice | undefined> {
  await completeJob(tx, jobId);
  const sources = await readBillingSources(tx, jobId);
  const { lineItems, quoteIds, quoteTerms } = calculateJobBill(sources);
  if (lineItems.length === 0) return sources.invoices.at(-1);
  return createInvoice(tx, {
    ...buildInvoiceInput(jobId, sources, lineItems),
    quoteIds,
    discountCents: quoteTerms?.discountCents,
    taxRate: quoteTerms?.taxRate,
    notes: quoteTerms?.notes,
    poNumber: sources.job.poNumber ?? quoteTerms?.poNumber,
  });
}

/** Adds the offered lines `offerKeys` to the job's draft invoice, or else to a new one. */
export async function billOfferedLineItems(
  tx: Transaction,
  jobId: string,
  offerKeys: readonly string[],
): Promise<Invoice | undefined> {
  const sources = await readBillingSources(tx, jobId);
  const lineItems = calculateJobBill(sources).offeredLineItems.filter((line) =>
    offerKeys.includes(getOfferKey(line)),
  );
  if (lineItems.length === 0) return undefined;

  const draft = sources.invoices.find(({ data }) => data.status === "draft");
  if (!draft) {
    return createInvoice(tx, buildInvoiceInput(jobId, sources, lineItems));
  }
  const input = {
    ...draft.data,
    vehicleIds: draft.data.vehicles.map(({ vehicleId }) => vehicleId),
    lineItems: [...draft.data.lineItems, ...lineItems],
  };
  return saveInvoice(tx, input, draft.id);
}
