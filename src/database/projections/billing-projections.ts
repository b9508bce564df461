import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { findRecords } from "@/database/records";
import {
  findInvoiceDetails,
  type InvoiceDetail,
} from "@/database/repositories/billing/invoice-details";
import { findQuoteInvoiceIds, listDeposits } from "@/database/repositories/billing/invoice-quotes";
import { invoices, payments } from "@/database/schema/billing";
import {
  invoiceQuotes,
  invoiceSummaries,
  revenueEntries,
} from "@/database/schema/billing-projections";
import { quotes } from "@/database/schema/quotes";
import { buildDocumentSearchText } from "@/domain/billing/documents";
import { isOpenStatus } from "@/domain/billing/invoice-balance";
import { createDepositAmounts } from "@/domain/reports/revenue";
import { indexById } from "@/utils/collections";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";
import { buildRevenueEntries, type RevenueEntry } from "./revenue-entries";

function buildInvoiceSummary(invoice: InvoiceDetail): typeof invoiceSummaries.$inferInsert {
  const { number, clientId, jobId, issuedAt, dueAt } = invoice.data;
  return {
    invoiceId: invoice.id,
    number,
    clientId,
    jobId,
    status: invoice.status,
    isOpen: isOpenStatus(invoice.status),
    dueAt,
    balanceCents: invoice.balanceCents,
    sortKey: `${issuedAt} ${invoice.createdAt}`,
    searchText: buildDocumentSearchText(invoice.data),
  };
}

/** Replaces the summaries and revenue of the invoices `keys` with those of `details`. */
async function replaceInvoiceRows(
  tx: Transaction,
  keys: string[],
  details: InvoiceDetail[],
): Promise<void> {
  const summaries = details.map(buildInvoiceSummary);
  const entries = details.flatMap(buildRevenueEntries);
  await replaceRows(
    tx,
    invoiceSummaries,
    { keyColumn: invoiceSummaries.invoiceId, keys },
    summaries,
  );
  await replaceRows(tx, revenueEntries, { keyColumn: revenueEntries.invoiceId, keys }, entries);
}

/** Rewrites the links of the invoices `keys`, and returns both the previous and the new ones. */
async function refreshQuoteLinks(
  tx: Transaction,
  keys: string[],
  details: InvoiceDetail[],
): Promise<(typeof invoiceQuotes.$inferSelect)[]> {
  const keyColumn = invoiceQuotes.invoiceId;
  const previousLinks = await tx.select().from(invoiceQuotes).where(isOneOf(keyColumn, keys));
  const links = details
    .filter(({ status }) => status !== "void")
    .flatMap(({ id, createdAt, data }) =>
      [...new Set(data.quoteIds)].map((quoteId) => ({
        quoteId,
        invoiceId: id,
        invoiceCreatedAt: createdAt,
      })),
    );
  await replaceRows(tx, invoiceQuotes, { keyColumn, keys }, links);
  return [...previousLinks, ...links];
}

/** Rewrites the revenue of the deposits on those of `quoteIds` that have no invoice. */
async function refreshUninvoicedDeposits(tx: Transaction, quoteIds: string[]): Promise<void> {
  const invoiceIdByQuoteId = await findQuoteInvoiceIds(tx, quoteIds);
  const deposits = await listDeposits(
    tx,
    quoteIds.filter((id) => !invoiceIdByQuoteId.has(id)),
  );
  const depositQuoteIds = deposits.flatMap(({ data }) => data.quoteId ?? []);
  const quotesById = indexById(await findRecords(tx, "quote", depositQuoteIds));
  const entries = deposits.map(({ id, data: { quoteId, date, amountCents } }): RevenueEntry => ({
    basis: "payment",
    paymentId: id,
    quoteId,
    clientId: quoteId && quotesById.get(quoteId)?.data.clientId,
    date,
    ...createDepositAmounts(amountCents),
  }));
  await replaceRows(
    tx,
    revenueEntries,
    { keyColumn: revenueEntries.quoteId, keys: quoteIds },
    entries,
  );
}

/**
 * Maintains `invoiceSummaries`, `invoiceQuotes` and `revenueEntries`. A key is the id of an invoice
 * or of a quote, and matches no row when it is looked up as the other.
 */
export const billingProjection: Projection = {
  keyColumns: [invoices.id, payments.invoiceId, quotes.id, payments.quoteId],
  rebuildColumns: [invoices.id, payments.quoteId],
  async refreshRows(tx, keys) {
    const details = await findInvoiceDetails(tx, keys);
    const changedLinks = await refreshQuoteLinks(tx, keys, details);
    const quoteIds = [...keys, ...changedLinks.map(({ quoteId }) => quoteId)];

    // `details` has its deposits by the previous links. The new ones can move a deposit to
    // or from any invoice that has, or had, the same quote.
    const currentLinks = await tx
      .select()
      .from(invoiceQuotes)
      .where(isOneOf(invoiceQuotes.quoteId, quoteIds));
    const linkedInvoiceIds = [...changedLinks, ...currentLinks].map(({ invoiceId }) => invoiceId);
    const linkedDetails = await findInvoiceDetails(tx, linkedInvoiceIds);
    const detailsById = indexById([...details, ...linkedDetails]);
    await replaceInvoiceRows(tx, [...keys, ...linkedInvoiceIds], [...detailsById.values()]);
    await refreshUninvoicedDeposits(tx, quoteIds);
  },
};
