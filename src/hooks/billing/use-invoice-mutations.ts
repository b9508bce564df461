import type { UseMutationResult } from "@tanstack/react-query";

import {
  deleteDraftInvoice,
  markInvoiceSent,
  renumberInvoice,
  restoreInvoice,
  revertInvoiceToDraft,
  saveInvoice,
  voidInvoice,
} from "@/database/repositories/billing/invoices";
import type { InvoiceInput } from "@/domain/billing/invoices";
import type { Invoice } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

/** A mutation whose input is an invoice id. */
type InvoiceMutation = UseMutationResult<void, Error, string>;

export function useSaveInvoice(
  invoiceId?: string,
): UseMutationResult<Invoice, Error, InvoiceInput> {
  return useLocalMutation((tx, input: InvoiceInput) => saveInvoice(tx, input, invoiceId));
}

export function useMarkInvoiceSent(): InvoiceMutation {
  return useUndoableMutation({
    action: markInvoiceSent,
    undoAction: revertInvoiceToDraft,
    getMessage: () => "Invoice marked as sent",
  });
}

export function useRevertInvoiceToDraft(): InvoiceMutation {
  return useLocalMutation(revertInvoiceToDraft);
}

export function useVoidInvoice(): InvoiceMutation {
  return useUndoableMutation({
    action: voidInvoice,
    undoAction: restoreInvoice,
    getMessage: () => "Invoice voided",
  });
}

export function useDeleteDraftInvoice(): InvoiceMutation {
  return useUndoableMutation({
    action: deleteDraftInvoice,
    undoAction: restoreInvoice,
    getMessage: () => "Draft deleted",
  });
}

export function useRestoreInvoice(): InvoiceMutation {
  return useLocalMutation(restoreInvoice);
}

export function useRenumberInvoice(): InvoiceMutation {
  return useLocalMutation(renumberInvoice);
}
