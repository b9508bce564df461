import { and, or } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords, selectRecords } from "@/database/records";
import { payments } from "@/database/schema/billing";
import { calculateInvoiceBalance, type InvoiceBalance } from "@/domain/billing/invoice-balance";
import type { Invoice, Payment } from "@/domain/entities";
import { getDirectPayments } from "@/domain/payments/payments";
import { RuleError } from "@/domain/rule-error";
import { groupBy } from "@/utils/collections";

import { findQuoteInvoiceIds } from "./invoice-quotes";

export interface InvoiceDetail extends Invoice, InvoiceBalance {
  /** Deposits and refunds included. Earliest first, in the same order on every device. */
  payments: Payment[];
}

/** A deposit's refund moves between invoices with the deposit, but its credit does not. */
function removeOtherInvoiceCredit(payment: Payment, invoiceId: string): Payment {
  const { creditedInvoiceId = invoiceId } = payment.data;
  if (creditedInvoiceId === invoiceId) return payment;
  return { ...payment, data: { ...payment.data, creditCents: undefined } };
}

async function findPaymentsByInvoiceId(
  reader: Reader,
  invoiceRecords: readonly Invoice[],
): Promise<Map<string | undefined, Payment[]>> {
  const invoiceIds = invoiceRecords.map(({ id }) => id);
  const quoteIds = invoiceRecords.flatMap(({ data }) => data.quoteIds);
  const invoiceIdByQuoteId = await findQuoteInvoiceIds(reader, quoteIds);
  const paymentRecords = await selectRecords(
    reader,
    "payment",
    and(
      or(isOneOf(payments.invoiceId, invoiceIds), isOneOf(payments.quoteId, quoteIds)),
      isNotDeleted(payments),
    ),
    [payments.date, payments.createdAt, payments.id],
  );
  return groupBy(paymentRecords, ({ data }) =>
    data.quoteId ? invoiceIdByQuoteId.get(data.quoteId) : data.invoiceId,
  );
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
  if (invoiceRecords.length === 0) return [];
  const paymentsByInvoiceId = await findPaymentsByInvoiceId(reader, invoiceRecords);

  return invoiceRecords.flatMap((invoice) => {
    const invoicePayments = (paymentsByInvoiceId.get(invoice.id) ?? []).map((payment) =>
      removeOtherInvoiceCredit(payment, invoice.id),
    );
    if (invoice.deletedAt && getDirectPayments(invoicePayments).length === 0) return [];
    const balance = calculateInvoiceBalance(
      invoice.data,
      invoicePayments.map(({ data }) => data),
    );
    // Extended in place: a spread per invoice sets the peak memory of a projection rebuild.
    return Object.assign(invoice, balance, { payments: invoicePayments });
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
