import type { Reader, Transaction } from "@/database/database";
import { createRecord, deleteRecord, updateRecord } from "@/database/records";
import {
  buildDocumentFields,
  takeNextDocumentNumber,
} from "@/database/repositories/billing/document-content";
import { readDraftDetails } from "@/database/repositories/billing/draft-details";
import { listDeposits } from "@/database/repositories/billing/invoice-quotes";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { Quote, QuoteApproval, StoredQuoteStatus } from "@/domain/entities";
import {
  type ApprovalInput,
  findSentData,
  isExpiredOn,
  isLockedStage,
  type QuoteInput,
} from "@/domain/quotes/quotes";
import { RuleError } from "@/domain/rule-error";

import { getQuoteDetail, type QuoteDetail } from "./quote-details";
import { trackQuotedBudget } from "./quoted-budget";

async function getUnlockedQuote(reader: Reader, quoteId: string): Promise<QuoteDetail> {
  const quote = await getQuoteDetail(reader, quoteId);
  if (isLockedStage(quote.stage)) {
    const reason = quote.approval ? "approved" : "invoiced";
    throw new RuleError(`This quote is ${reason} and can't be changed. Make a copy instead.`);
  }
  return quote;
}

async function hasDeposits(reader: Reader, quoteId: string): Promise<boolean> {
  const deposits = await listDeposits(reader, [quoteId]);
  return deposits.length > 0;
}

/**
 * Updates the quote `quoteId`, or creates a draft when it is undefined. A quote without a number
 * takes the next reserved one, and stays unnumbered if none is left.
 */
export async function saveQuote(
  tx: Transaction,
  input: QuoteInput,
  quoteId?: string,
): Promise<Quote> {
  const previous = quoteId ? await getUnlockedQuote(tx, quoteId) : undefined;
  if (
    previous &&
    previous.data.clientId !== input.clientId &&
    (await hasDeposits(tx, previous.id))
  ) {
    throw new RuleError("A quote with a deposit can't be moved to another client.");
  }
  const fields = await buildDocumentFields(tx, input, findSentData(previous, input.clientId));
  const number = previous?.data.number ?? (await takeNextDocumentNumber(tx, "quote"));
  return previous
    ? updateRecord(tx, "quote", previous.id, { ...fields, number })
    : createRecord(tx, "quote", { ...fields, number, status: "draft" });
}

/** Changes only a draft, so that sending a quote again cannot overwrite another device's edit. */
export async function markQuoteSent(tx: Transaction, quoteId: string): Promise<void> {
  const { stage, data } = await getQuoteDetail(tx, quoteId);
  if (stage !== "draft") return;
  const number = data.number ?? (await takeNextDocumentNumber(tx, "quote"));
  if (!number) throw new RuleError("This quote needs a number first. Connect to get more numbers.");
  const details = await readDraftDetails(tx, stage, data.clientId);
  await updateRecord(tx, "quote", quoteId, { ...details, status: "sent", number });
}

export async function extendQuote(
  tx: Transaction,
  quoteId: string,
  expiresAt: LocalDate,
): Promise<void> {
  await getUnlockedQuote(tx, quoteId);
  await updateRecord(tx, "quote", quoteId, { expiresAt });
}

/** Returns the previous status, which `reopenQuote` takes. */
export async function declineQuote(tx: Transaction, quoteId: string): Promise<StoredQuoteStatus> {
  const { data } = await getUnlockedQuote(tx, quoteId);
  const declinedAt = tx.getNow().toISOString();
  await updateRecord(tx, "quote", quoteId, { status: "declined", declinedAt });
  return data.status;
}

/** An unnumbered quote cannot have been sent, so it always reopens as a draft. */
export async function reopenQuote(
  tx: Transaction,
  quoteId: string,
  status: StoredQuoteStatus = "sent",
): Promise<void> {
  const { data } = await getUnlockedQuote(tx, quoteId);
  await updateRecord(tx, "quote", quoteId, {
    status: data.number ? status : "draft",
    declinedAt: undefined,
  });
}

export async function deleteQuote(tx: Transaction, quoteId: string): Promise<void> {
  await getUnlockedQuote(tx, quoteId);
  if (await hasDeposits(tx, quoteId)) {
    throw new RuleError("A quote with a deposit can't be deleted. Mark it as declined instead.");
  }
  await deleteRecord(tx, "quote", quoteId);
}

/**
 * Stores the approval with a copy of the quote, and leaves the quote record unchanged.
 * `displayedQuote` identifies the version that was on screen; any other version is refused.
 */
export async function approveQuote(
  tx: Transaction,
  displayedQuote: Pick<Quote, "id" | "revision">,
  input: ApprovalInput,
): Promise<QuoteApproval> {
  const { id, revision, stage, data } = await getUnlockedQuote(tx, displayedQuote.id);
  if (revision !== displayedQuote.revision) {
    throw new RuleError("This quote has just changed. Check it and approve it again.");
  }
  if (data.lineItems.length === 0) throw new RuleError("Add a line to this quote first.");
  if (isExpiredOn(data.expiresAt, toLocalDate(input.signedAt))) {
    throw new RuleError("This quote has expired. Extend its date first.");
  }
  const details = await readDraftDetails(tx, stage, data.clientId);
  return trackQuotedBudget(tx, data.jobId, () =>
    createRecord(tx, "quoteApproval", {
      ...input,
      quoteId: id,
      quote: { ...data, ...details, status: "sent", declinedAt: undefined },
    }),
  );
}

/** Unlocks a quote whose approval the owner recorded by mistake. A signature is never removed. */
export async function removeRecordedApproval(tx: Transaction, quoteId: string): Promise<void> {
  const { stage, approval, data } = await getQuoteDetail(tx, quoteId);
  if (stage !== "approved" || !approval || approval.data.method === "signature") {
    throw new RuleError("A signed or invoiced quote stays approved. Make a copy instead.");
  }
  await trackQuotedBudget(tx, data.jobId, () => deleteRecord(tx, "quoteApproval", approval.id));
}

/** Calls off approved work. The quote keeps its approval and stays locked, but is not billed. */
export async function cancelQuote(tx: Transaction, quoteId: string): Promise<void> {
  const { stage, data } = await getQuoteDetail(tx, quoteId);
  if (stage !== "approved") {
    throw new RuleError("Only an approved quote without an invoice can be cancelled.");
  }
  await trackQuotedBudget(tx, data.jobId, () =>
    updateRecord(tx, "quote", quoteId, { cancelledAt: tx.getNow().toISOString() }),
  );
}

export async function reinstateQuote(tx: Transaction, quoteId: string): Promise<void> {
  const { data } = await getQuoteDetail(tx, quoteId);
  await trackQuotedBudget(tx, data.jobId, () =>
    updateRecord(tx, "quote", quoteId, { cancelledAt: undefined }),
  );
}
