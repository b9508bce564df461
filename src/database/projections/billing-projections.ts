import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { findRecords } from "@/database/records";
import {
  findInvoiceDetails,
  type InvoiceDetail,
} from "@/database/repositories/billing/invoice-details";
import {
  findInvoiceIdsByQuoteId,
  listDeposits,
} from "@/database/repositories/billing/invoice-quotes";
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
import { deleteRows, insertRows } from "./projection-rows";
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

function buildQuoteLinks(invoice: InvoiceDetail): (typeof invoiceQuotes.$inferInsert)[] {
  if (invoice.status === "void") return [];
  return [...new Set(invoice.data.quoteIds)].map((quoteId) => ({
    quoteId,
    invoiceId: invoice.id,
    invoiceCreatedAt: invoice.createdAt,
  }));
}

async function insertInvoiceRows(tx: Transaction, details: InvoiceDetail[]): Promise<void> {
  await insertRows(tx, invoiceSummaries, details.map(buildInvoiceSummary));
  await insertRows(tx, revenueEntries, details.flatMap(buildRevenueEntries));
}

async function insertDepositRows(tx: Transaction, quoteIds: string[]): Promise<void> {
  const deposits = await listDeposits(tx, quoteIds);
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
  await insertRows(tx, revenueEntries, entries);
}

/** Counts a quote's deposits on its earliest invoice, or on the quote until it has one. */
const depositProjection: Projection = {
  keyColumns: [quotes.id, payments.quoteId],
  rebuildColumn: payments.quoteId,
  outputColumns: [revenueEntries.quoteId],
  async writeRows(tx, quoteIds) {
    const invoiceIdsByQuoteId = await findInvoiceIdsByQuoteId(tx, quoteIds);
    const invoiceIds = [...invoiceIdsByQuoteId.values()].flat();
    if (invoiceIds.length > 0) {
      await deleteRows(tx, invoiceProjection.outputColumns, invoiceIds);
      await insertInvoiceRows(tx, await findInvoiceDetails(tx, invoiceIds));
    }
    const uninvoicedIds = quoteIds.filter((id) => !invoiceIdsByQuoteId.has(id));
    await insertDepositRows(tx, uninvoicedIds);
  },
};

/** Builds an invoice's rows without its deposits, and leaves those to `depositProjection`. */
const invoiceProjection: Projection = {
  keyColumns: [invoices.id, payments.invoiceId],
  rebuildColumn: invoices.id,
  outputColumns: [invoiceSummaries.invoiceId, revenueEntries.invoiceId],
  async writeRows(tx, invoiceIds) {
    // Deleted first, so that `details` has no deposit of a quote that an invoice no longer bills.
    const previousLinks = await tx
      .delete(invoiceQuotes)
      .where(isOneOf(invoiceQuotes.invoiceId, invoiceIds))
      .returning();
    const details = await findInvoiceDetails(tx, invoiceIds);
    const links = details.flatMap(buildQuoteLinks);
    await insertRows(tx, invoiceQuotes, links);
    await insertInvoiceRows(tx, details);
    for (const { quoteId } of [...previousLinks, ...links]) {
      tx.staleKeys.get(depositProjection)?.add(quoteId);
    }
  },
};

/** Maintain `invoiceSummaries`, `invoiceQuotes` and `revenueEntries`. Must be refreshed in this order. */
export const billingProjections = [invoiceProjection, depositProjection];
