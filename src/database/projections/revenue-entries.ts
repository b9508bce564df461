import type { InvoiceDetail } from "@/database/repositories/billing/invoice-details";
import type { revenueEntries } from "@/database/schema/billing-projections";
import { listAppliedCredits } from "@/domain/billing/invoice-balance";
import {
  calculateCreditShares,
  calculatePaymentShares,
  calculateSaleAmounts,
  createDepositAmounts,
  type SaleAmounts,
} from "@/domain/reports/revenue";

export type RevenueEntry = typeof revenueEntries.$inferInsert;

function buildPaymentEntries({ payments }: InvoiceDetail, shares: SaleAmounts[]): RevenueEntry[] {
  return payments.map(({ id, data }, index) => ({
    basis: "payment",
    paymentId: id,
    date: data.date,
    ...shares[index],
  }));
}

/** A credit counts on the date of its refund, so it never changes an earlier period. */
function buildCreditEntries({ data, payments }: InvoiceDetail, sale: SaleAmounts): RevenueEntry[] {
  const creditsCents = listAppliedCredits(
    data.totalCents,
    payments.map((payment) => payment.data),
  );
  const refunds = payments.filter((_, index) => creditsCents[index] > 0);
  if (refunds.length === 0) return [];

  const shares = calculateCreditShares(
    sale,
    creditsCents.filter((cents) => cents > 0),
  );
  return refunds.map((refund, index) => ({
    basis: "invoice",
    paymentId: refund.id,
    date: refund.data.date,
    ...shares[index],
  }));
}

function buildIssuedEntries(invoice: InvoiceDetail, amountsCents: number[]): RevenueEntry[] {
  const sale = calculateSaleAmounts(invoice.data);
  const entry: RevenueEntry = { basis: "invoice", date: invoice.data.issuedAt, ...sale };
  // Free work, such as a warranty repair, has no payment to carry its cost.
  const isFree = invoice.data.totalCents === 0 && amountsCents.length === 0;
  if (isFree) return [entry, { ...entry, basis: "payment" }];

  return [
    ...buildPaymentEntries(invoice, calculatePaymentShares(sale, amountsCents)),
    entry,
    ...buildCreditEntries(invoice, sale),
  ];
}

/** The rows of `invoice` on both bases. Of a draft, only its deposits count. */
export function buildRevenueEntries(invoice: InvoiceDetail): RevenueEntry[] {
  if (invoice.status === "void") return [];

  const { clientId, jobId, taxRate } = invoice.data;
  const amountsCents = invoice.payments.map(({ data }) => data.amountCents);
  const entries =
    invoice.status === "draft"
      ? buildPaymentEntries(invoice, amountsCents.map(createDepositAmounts))
      : buildIssuedEntries(invoice, amountsCents);
  const invoiceFields = { invoiceId: invoice.id, clientId, jobId, taxRate };
  return entries.map((entry) => Object.assign(entry, invoiceFields));
}
