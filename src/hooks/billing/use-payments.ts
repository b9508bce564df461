import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { restoreRecord } from "@/database/records";
import { findQuoteInvoiceIds, listDeposits } from "@/database/repositories/billing/invoice-quotes";
import {
  correctPayment,
  deletePayment,
  recordDeposit,
  recordPayment,
  recordSplitPayment,
  saveRefund,
} from "@/database/repositories/payments/payments";
import { invoices, payments } from "@/database/schema/billing";
import type { PaymentInput } from "@/domain/billing/invoices";
import type { Payment } from "@/domain/entities";
import type { PaymentTarget, SplitPaymentInput } from "@/domain/payments/payments";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";
import { formatCount } from "@/utils/text";

interface QuoteDeposits {
  deposits: Payment[];
  /** The invoice that the deposits count on. */
  invoiceId?: string;
}

export function useQuoteDeposits(quoteId: string): UseQueryResult<QuoteDeposits> {
  return useLocalQuery({
    queryKey: ["payments", "deposits", quoteId],
    tables: [invoices, payments],
    queryFn: async (reader) => ({
      deposits: await listDeposits(reader, [quoteId]),
      invoiceId: (await findQuoteInvoiceIds(reader, [quoteId])).get(quoteId),
    }),
  });
}

/** Corrects the payment or deposit `paymentId`, or records a new one when it is undefined. */
export function useSavePayment(
  target: PaymentTarget,
  paymentId?: string,
): UseMutationResult<Payment, Error, PaymentInput> {
  return useLocalMutation((tx, input: PaymentInput) => {
    if (paymentId) return correctPayment(tx, paymentId, input);
    return "quoteId" in target
      ? recordDeposit(tx, target.quoteId, input)
      : recordPayment(tx, target.invoiceId, input);
  });
}

/** Corrects the refund `refundId`, or records a new one when it is undefined. */
export function useSaveRefund(
  target: PaymentTarget,
  refundId?: string,
): UseMutationResult<void, Error, PaymentInput> {
  return useLocalMutation((tx, input: PaymentInput) => saveRefund(tx, target, input, refundId));
}

/** Deletes the payment whose id is passed to `mutate`, and shows `message` with Undo. */
export function useDeletePayment(message: string): UseMutationResult<void, Error, string> {
  return useUndoableMutation({
    action: deletePayment,
    undoAction: (tx, paymentId) => restoreRecord(tx, "payment", paymentId),
    getMessage: () => message,
  });
}

export function useRecordSplitPayment(): UseMutationResult<Payment[], Error, SplitPaymentInput> {
  return useUndoableMutation({
    action: recordSplitPayment,
    undoAction: async (tx, _input, recordedPayments) => {
      for (const { id } of recordedPayments) await deletePayment(tx, id);
    },
    getMessage: (_input, recordedPayments) =>
      `Payment applied to ${formatCount(recordedPayments.length, "invoice")}`,
  });
}
