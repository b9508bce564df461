import { and } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords, getRecordColumns } from "@/database/records";
import { payments } from "@/database/schema/billing";
import type { Invoice, Payment } from "@/domain/entities";
import { calculateInvoiceBalance, type InvoiceBalance } from "@/domain/invoice-balance";
import { RuleError } from "@/domain/rule-error";
import { groupBy } from "@/utils/collections";

export interface InvoiceDetail extends Invoice, InvoiceBalance {
  /** Earliest first, in the same order on every device. */
  payments: Payment[];
}

/**
 * Reads invoices with their payments and balances. A deleted invoice is omitted unless it has
 * payments, which happens when one device deletes a draft while another records a payment on it.
 */
export async function findInvoiceDetails(
  reader: Reader,
  invoiceIds: readonly string[],
): Promise<InvoiceDetail[]> {
  const invoiceRecords = await findRecords(reader, "invoice", invoiceIds);
  const paymentRecords = await reader
    .select(getRecordColumns(payments))
    .from(payments)
    .where(and(isOneOf(payments.invoiceId, invoiceIds), isNotDeleted(payments)))
    .orderBy(payments.date, payments.createdAt, payments.id);
  const paymentsByInvoiceId = groupBy(paymentRecords, ({ data }) => data.invoiceId);

  return invoiceRecords.flatMap((invoice) => {
    const invoicePayments = paymentsByInvoiceId.get(invoice.id) ?? [];
    if (invoice.deletedAt && invoicePayments.length === 0) return [];
    const balance = calculateInvoiceBalance(
      invoice.data,
      invoicePayments.map(({ data }) => data),
    );
    return { ...invoice, ...balance, payments: invoicePayments };
  });
}

export async function findInvoiceDetail(
  reader: Reader,
  invoiceId: string,
): Promise<InvoiceDetail | null> {
  const [invoice] = await findInvoiceDetails(reader, [invoiceId]);
  return invoice ?? null;
}

/** Reads an invoice that is about to change, and refuses one that is deleted or void. */
export async function getEditableInvoice(
  reader: Reader,
  invoiceId: string,
): Promise<InvoiceDetail> {
  const invoice = await findInvoiceDetail(reader, invoiceId);
  if (!invoice) throw new RuleError("This invoice was deleted.");
  if (invoice.status === "void") throw new RuleError("This invoice is void and can't be changed.");
  return invoice;
}
