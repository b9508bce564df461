import type { Transaction } from "@/database/database";
import { createRecord, updateRecord } from "@/database/records";
import type { Payment } from "@/domain/entities";
import type { PaymentInput } from "@/domain/invoices";

import { issueInvoice } from "./invoices";

/** Drafts never count as revenue, so recording a payment also issues a draft. */
export async function recordPayment(
  tx: Transaction,
  invoiceId: string,
  input: PaymentInput,
): Promise<Payment> {
  await issueInvoice(tx, invoiceId);
  return createRecord(tx, "payment", { ...input, invoiceId });
}

export function correctPayment(
  tx: Transaction,
  paymentId: string,
  input: PaymentInput,
): Promise<Payment> {
  return updateRecord(tx, "payment", paymentId, input);
}
