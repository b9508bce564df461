import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { ConnectionError } from "@/api/api-error";
import { createPaymentLink, deactivatePaymentLink } from "@/api/payments-api";
import { getEditableInvoice } from "@/database/repositories/billing/invoice-details";
import { markInvoiceSent } from "@/database/repositories/billing/invoices";
import { listPaymentLinks } from "@/database/repositories/payments/payment-links";
import { paymentLinks } from "@/database/schema/billing";
import type { PaymentLinkData } from "@/domain/entities";
import { validateLinkRequest } from "@/domain/payments/payment-links";
import { RuleError } from "@/domain/rule-error";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import type { ActiveSession } from "@/session/active-session";
import { useActiveSession } from "@/session/session-provider";

export function usePaymentLinks(invoiceIds: readonly string[]): UseQueryResult<PaymentLinkData[]> {
  return useLocalQuery({
    queryKey: ["paymentLinks", invoiceIds],
    tables: [paymentLinks],
    queryFn: (reader) => listPaymentLinks(reader, invoiceIds),
  });
}

/** Syncs first, so that the server has the invoice and the balance counts every device's payments. */
async function requestPaymentLink(
  { apiClient, database, syncScheduler }: ActiveSession,
  invoiceId: string,
): Promise<PaymentLinkData> {
  await syncScheduler.requestSync();
  const { phase, error } = syncScheduler.store.getState();
  if (phase !== "idle") throw error ?? new ConnectionError(`Sync ended in phase "${phase}"`);

  const invoice = await getEditableInvoice(database.reader, invoiceId);
  validateLinkRequest(invoice, await listPaymentLinks(database.reader, [invoiceId]));
  if (invoice.syncState !== "synced") {
    throw new RuleError("This invoice didn't sync. Open Settings, then Sync, to see why.");
  }

  const amountCents = invoice.balanceCents;
  const { url, ref } = await createPaymentLink(apiClient, invoiceId, { amountCents });
  // A draft is issued only now, so that a failed request leaves it unchanged.
  if (invoice.status === "draft") await database.write((tx) => markInvoiceSent(tx, invoiceId));
  void syncScheduler.requestSync();
  return { invoiceId, url, providerRef: ref, amountCents, status: "active" };
}

export function useRequestPaymentLink(
  invoiceId: string,
): UseMutationResult<PaymentLinkData, Error, void> {
  const session = useActiveSession();
  return useMutation({ mutationFn: () => requestPaymentLink(session, invoiceId) });
}

export function useDeactivatePaymentLink(invoiceId: string): UseMutationResult<void, Error, void> {
  const { apiClient, syncScheduler } = useActiveSession();
  return useMutation({
    mutationFn: async () => {
      await deactivatePaymentLink(apiClient, invoiceId);
      await syncScheduler.requestSync();
    },
  });
}
