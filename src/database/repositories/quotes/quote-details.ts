import { and, eq, type SQL } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords, selectRecords } from "@/database/records";
import {
  findInvoiceIdsByQuoteId,
  listDeposits,
} from "@/database/repositories/billing/invoice-quotes";
import { invoices, payments } from "@/database/schema/billing";
import { quoteSummaries } from "@/database/schema/quote-projections";
import { quoteApprovals, quotes } from "@/database/schema/quotes";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { Quote, QuoteApproval, QuoteData } from "@/domain/entities";
import {
  calculateMergeTaxCents,
  getQuoteStage,
  isLockedStage,
  type QuoteStage,
} from "@/domain/quotes/quotes";
import { RuleError } from "@/domain/rule-error";
import { groupBy, indexById, sumBy } from "@/utils/collections";

/** The `data` of an approved quote is the content that the client approved. */
export interface QuoteDetail extends Quote {
  stage: QuoteStage;
  issuedAt: LocalDate;
  /** The parent of a supplement; for any other quote, its own id. */
  rootQuoteId: string;
  approval?: QuoteApproval;
  /** The stored data, if another device changed the total without knowing of the approval. */
  unapprovedData?: QuoteData;
  /** The invoices that bill the quote and are not void, earliest first. */
  invoiceIds: string[];
}

export interface ApprovedTotal {
  /** The sum that the client authorized. */
  approvedCents: number;
  /** See `calculateMergeTaxCents`. */
  mergeTaxCents: number;
}

/** Whether the client approved `quote` and has not called the work off. */
export function hasActiveApproval({ approval, stage }: QuoteDetail): boolean {
  return approval !== undefined && stage !== "cancelled";
}

/** The source tables of every quote query and projection. */
export const quoteTables = [quotes, quoteApprovals, invoices, payments];

/** If two devices each approved a quote, the earliest approval applies on every device. */
async function findApprovalsByQuoteId(
  reader: Reader,
  quoteIds: readonly string[],
): Promise<Map<string, QuoteApproval>> {
  const approvals = await selectRecords(
    reader,
    "quoteApproval",
    and(isOneOf(quoteApprovals.quoteId, quoteIds), isNotDeleted(quoteApprovals)),
    [quoteApprovals.createdAt, quoteApprovals.id],
  );
  const groups = groupBy(approvals, ({ data }) => data.quoteId);
  return new Map([...groups].map(([quoteId, [earliestApproval]]) => [quoteId, earliestApproval]));
}

/** Only the job and a missing number can be assigned after approval. */
function getApprovedData({ data }: Quote, approval: QuoteApproval): QuoteData {
  const { quote } = approval.data;
  return { ...quote, number: quote.number ?? data.number, jobId: data.jobId ?? quote.jobId };
}

/**
 * Reads quotes in the order of `quoteIds`. A deleted quote is omitted unless it is locked or has a
 * deposit, which happens when one device deletes it while another approves, invoices or takes money.
 */
export async function findQuoteDetails(
  reader: Reader,
  quoteIds: readonly string[],
): Promise<QuoteDetail[]> {
  if (quoteIds.length === 0) return [];
  const quotesById = indexById(await findRecords(reader, "quote", quoteIds));
  const approvalsByQuoteId = await findApprovalsByQuoteId(reader, quoteIds);
  const invoiceIdsByQuoteId = await findInvoiceIdsByQuoteId(reader, quoteIds);
  const deletedIds = quoteIds.filter((quoteId) => quotesById.get(quoteId)?.deletedAt);
  const deposits = deletedIds.length > 0 ? await listDeposits(reader, deletedIds) : [];
  const depositQuoteIds = new Set(deposits.map(({ data }) => data.quoteId));

  return quoteIds.flatMap((quoteId) => {
    const quote = quotesById.get(quoteId);
    if (!quote) return [];
    const approval = approvalsByQuoteId.get(quoteId);
    const invoiceIds = invoiceIdsByQuoteId.get(quoteId) ?? [];
    const stage = getQuoteStage(quote.data, {
      isApproved: approval !== undefined,
      isInvoiced: invoiceIds.length > 0,
    });
    if (quote.deletedAt && !isLockedStage(stage) && !depositQuoteIds.has(quoteId)) return [];

    const data = approval ? getApprovedData(quote, approval) : quote.data;
    const issuedAt = data.issuedAt ?? toLocalDate(quote.createdAt);
    const rootQuoteId = data.parentQuoteId ?? quoteId;
    const unapprovedData = quote.data.totalCents === data.totalCents ? undefined : quote.data;
    return { ...quote, data, stage, issuedAt, rootQuoteId, approval, unapprovedData, invoiceIds };
  });
}

export async function findQuoteDetail(
  reader: Reader,
  quoteId: string,
): Promise<QuoteDetail | null> {
  const [quote] = await findQuoteDetails(reader, [quoteId]);
  return quote ?? null;
}

export async function getQuoteDetail(reader: Reader, quoteId: string): Promise<QuoteDetail> {
  const quote = await findQuoteDetail(reader, quoteId);
  if (!quote) throw new RuleError("This quote was deleted.");
  return quote;
}

async function listMatchingQuotes(reader: Reader, condition: SQL): Promise<QuoteDetail[]> {
  const rows = await reader
    .select({ id: quoteSummaries.quoteId })
    .from(quoteSummaries)
    .where(condition)
    .orderBy(quoteSummaries.sortKey);
  const quoteIds = rows.map(({ id }) => id);
  return findQuoteDetails(reader, quoteIds);
}

/** The quote `rootQuoteId` and its supplements, earliest first. */
export function listLinkedQuotes(reader: Reader, rootQuoteId: string): Promise<QuoteDetail[]> {
  return listMatchingQuotes(reader, eq(quoteSummaries.rootQuoteId, rootQuoteId));
}

/** A job's quotes, supplements included, earliest first. */
export function listJobQuotes(reader: Reader, jobId: string): Promise<QuoteDetail[]> {
  return listMatchingQuotes(reader, eq(quoteSummaries.jobId, jobId));
}

/** Includes approved quotes that are already invoiced; their `stage` is "converted". */
export async function listApprovedJobQuotes(reader: Reader, jobId: string): Promise<QuoteDetail[]> {
  const jobQuotes = await listJobQuotes(reader, jobId);
  return jobQuotes.filter(hasActiveApproval);
}

/** Null if none of `quoteIds` is approved. */
export async function findApprovedTotal(
  reader: Reader,
  quoteIds: readonly string[],
): Promise<ApprovedTotal | null> {
  const approvals = [...(await findApprovalsByQuoteId(reader, quoteIds)).values()];
  if (approvals.length === 0) return null;
  return {
    approvedCents: sumBy(approvals, ({ data }) => data.amountCents),
    mergeTaxCents: calculateMergeTaxCents(approvals.map(({ data }) => data.quote)),
  };
}
