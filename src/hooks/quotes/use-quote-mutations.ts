import type { UseMutationResult } from "@tanstack/react-query";

import { restoreRecord, updateRecord } from "@/database/records";
import {
  convertQuoteToInvoice,
  convertQuoteToJob,
} from "@/database/repositories/quotes/quote-conversion";
import type { QuoteSource } from "@/database/repositories/quotes/quote-editor-data";
import {
  approveQuote,
  cancelQuote,
  declineQuote,
  deleteQuote,
  extendQuote,
  markQuoteSent,
  reinstateQuote,
  removeRecordedApproval,
  reopenQuote,
  saveQuote,
} from "@/database/repositories/quotes/quotes";
import type { LocalDate } from "@/domain/dates";
import type { Invoice, Job, Quote, QuoteApproval, StoredQuoteStatus } from "@/domain/entities";
import type { ApprovalInput, QuoteInput } from "@/domain/quotes/quotes";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

/** A mutation whose input is a quote id. */
type QuoteMutation<Result = void> = UseMutationResult<Result, Error, string>;

export function useSaveQuote({
  quoteId,
  inspectionId,
}: QuoteSource): UseMutationResult<Quote, Error, QuoteInput> {
  return useLocalMutation(async (tx, input: QuoteInput) => {
    const quote = await saveQuote(tx, input, quoteId);
    if (inspectionId) await updateRecord(tx, "inspection", inspectionId, { quoteId: quote.id });
    return quote;
  });
}

export function useApproveQuote(
  quote: Quote,
): UseMutationResult<QuoteApproval, Error, ApprovalInput> {
  return useLocalMutation((tx, input: ApprovalInput) => approveQuote(tx, quote, input));
}

export function useExtendQuote(quoteId: string): UseMutationResult<void, Error, LocalDate> {
  return useLocalMutation((tx, expiresAt: LocalDate) => extendQuote(tx, quoteId, expiresAt));
}

export function useMarkQuoteSent(): QuoteMutation {
  return useLocalMutation(markQuoteSent);
}

export function useDeclineQuote(): QuoteMutation<StoredQuoteStatus> {
  return useUndoableMutation({
    action: declineQuote,
    undoAction: (tx, quoteId, previousStatus) => reopenQuote(tx, quoteId, previousStatus),
    getMessage: () => "Quote marked as declined",
  });
}

export function useReopenQuote(): QuoteMutation {
  return useLocalMutation(reopenQuote);
}

export function useCancelQuote(): QuoteMutation {
  return useUndoableMutation({
    action: cancelQuote,
    undoAction: reinstateQuote,
    getMessage: () => "Quote cancelled",
  });
}

export function useReinstateQuote(): QuoteMutation {
  return useLocalMutation(reinstateQuote);
}

export function useDeleteQuote(): QuoteMutation {
  return useUndoableMutation({
    action: deleteQuote,
    undoAction: (tx, quoteId) => restoreRecord(tx, "quote", quoteId),
    getMessage: () => "Quote deleted",
  });
}

export function useRemoveRecordedApproval(): QuoteMutation {
  return useLocalMutation(removeRecordedApproval);
}

export function useConvertQuoteToJob(onSuccess: (job: Job) => void): QuoteMutation<Job> {
  return useLocalMutation(convertQuoteToJob, { onSuccess });
}

export function useConvertQuoteToInvoice(
  onSuccess: (invoice: Invoice) => void,
): QuoteMutation<Invoice> {
  return useLocalMutation(convertQuoteToInvoice, { onSuccess });
}
