import { findInvoiceDetails, type InvoiceDetail } from "@/database/repositories/invoice-details";
import { invoices, payments } from "@/database/schema/billing";
import { invoiceSummaries, revenueEntries } from "@/database/schema/billing-projections";
import { isOpenStatus } from "@/domain/invoice-balance";
import { calculateTaxShares } from "@/domain/revenue";
import { buildSearchText } from "@/domain/search";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

function buildInvoiceSummary(invoice: InvoiceDetail): typeof invoiceSummaries.$inferInsert {
  const { clientId, jobId, issuedAt, dueAt, number, poNumber, billTo, vehicles } = invoice.data;
  const vehicleTerms = vehicles.flatMap(({ year, make, model, plate }) => [
    year,
    make,
    model,
    plate,
  ]);
  return {
    invoiceId: invoice.id,
    clientId,
    jobId,
    status: invoice.status,
    isOpen: isOpenStatus(invoice.status),
    dueAt,
    balanceCents: invoice.balanceCents,
    sortKey: `${issuedAt} ${invoice.createdAt}`,
    searchText: buildSearchText([number, poNumber, billTo?.name, billTo?.company, ...vehicleTerms]),
  };
}

function buildRevenueEntries(invoice: InvoiceDetail): (typeof revenueEntries.$inferInsert)[] {
  if (invoice.status === "void") return [];
  const amountsCents = invoice.payments.map(({ data }) => data.amountCents);
  const taxSharesCents = calculateTaxShares(invoice.data, amountsCents);
  return invoice.payments.map((payment, index) => ({
    invoiceId: invoice.id,
    paymentId: payment.id,
    clientId: invoice.data.clientId,
    date: payment.data.date,
    revenueCents: amountsCents[index] - taxSharesCents[index],
    taxCents: taxSharesCents[index],
  }));
}

/** Maintains `invoiceSummaries` and `revenueEntries`, from one read of their source records. */
export const billingProjection: Projection = {
  keyColumns: [invoices.id, payments.invoiceId],
  async refreshRows(tx, keys) {
    const details = await findInvoiceDetails(tx, keys);
    const summaries = details.map(buildInvoiceSummary);
    const entries = details.flatMap(buildRevenueEntries);
    await replaceRows(
      tx,
      invoiceSummaries,
      { keyColumn: invoiceSummaries.invoiceId, keys },
      summaries,
    );
    await replaceRows(tx, revenueEntries, { keyColumn: revenueEntries.invoiceId, keys }, entries);
  },
};
