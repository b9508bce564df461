import { and, eq, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { payments } from "@/database/schema/billing";
import { invoiceSummaries, revenueEntries } from "@/database/schema/billing-projections";
import { clients } from "@/database/schema/clients";
import { quotes } from "@/database/schema/quotes";
import type { PaymentData } from "@/domain/entities";

export interface LedgerPayment {
  id: string;
  data: PaymentData;
  clientName: string | null;
  invoiceNumber: string | null;
  quoteNumber: string | null;
  /** Null, like `taxCents`, if the invoice is void or has not been pulled yet. */
  revenueCents: number | null;
  taxCents: number | null;
}

export const clientNameColumn = sql<string | null>`${clients.data} ->> 'name'`;

/** Reads payments with their client, their documents and their split into revenue and tax. */
export function findLedgerPayments(
  reader: Reader,
  paymentIds: readonly string[],
): Promise<LedgerPayment[]> {
  const invoiceId = sql`coalesce(${payments.invoiceId}, ${revenueEntries.invoiceId})`;
  const clientId = sql`coalesce(${invoiceSummaries.clientId}, ${revenueEntries.clientId})`;
  return reader
    .select({
      id: payments.id,
      data: payments.data,
      clientName: clientNameColumn,
      invoiceNumber: invoiceSummaries.number,
      quoteNumber: quotes.number,
      revenueCents: revenueEntries.revenueCents,
      taxCents: revenueEntries.taxCents,
    })
    .from(payments)
    .leftJoin(
      revenueEntries,
      // Matching the date lets the date index serve this join.
      and(
        eq(revenueEntries.basis, "payment"),
        eq(revenueEntries.date, payments.date),
        eq(revenueEntries.paymentId, payments.id),
      ),
    )
    .leftJoin(invoiceSummaries, eq(invoiceSummaries.invoiceId, invoiceId))
    .leftJoin(quotes, eq(quotes.id, payments.quoteId))
    .leftJoin(clients, eq(clients.id, clientId))
    .where(isOneOf(payments.id, paymentIds));
}
