import { and, eq, gte, ne, sql } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { findRecord, getRecordColumns } from "@/database/records";
import { payments } from "@/database/schema/billing";
import { invoiceSummaries, revenueEntries } from "@/database/schema/billing-projections";
import { quotes } from "@/database/schema/quotes";
import { addDays, type LocalDate } from "@/domain/dates";
import type { BusinessSnapshot, Client, Payment } from "@/domain/entities";
import { STATEMENT_PERIOD_DAYS } from "@/domain/payments/payments";
import { selectByIds, sumBy } from "@/utils/collections";

import { readBusinessSnapshot } from "./document-snapshots";
import { findInvoiceDetails, type InvoiceDetail } from "./invoice-details";
import { type AgingSummary, getAgingSummary } from "./invoice-queries";

export interface StatementPayment extends Payment {
  invoiceId: string | null;
  /** The number of the invoice that it counts on, or else of its quote. */
  documentNumber: string | null;
}

/** A client's account on `date`. */
export interface Statement {
  business: BusinessSnapshot;
  client: Client;
  date: LocalDate;
  /** The issued invoices that have a balance, overpaid ones included, earliest first. */
  invoices: InvoiceDetail[];
  /** The sum of the balances of `invoices`. Negative when the client is in credit. */
  balanceCents: number;
  aging: AgingSummary;
  /** Earliest first. */
  payments: StatementPayment[];
}

async function listUnsettledInvoices(reader: Reader, clientId: string): Promise<InvoiceDetail[]> {
  const rows = await reader
    .select({ id: invoiceSummaries.invoiceId })
    .from(invoiceSummaries)
    .where(
      and(
        eq(invoiceSummaries.clientId, clientId),
        ne(invoiceSummaries.status, "draft"),
        ne(invoiceSummaries.balanceCents, 0),
      ),
    )
    .orderBy(invoiceSummaries.sortKey);
  const invoiceIds = rows.map(({ id }) => id);
  return selectByIds(await findInvoiceDetails(reader, invoiceIds), invoiceIds);
}

function listClientPayments(
  reader: Reader,
  clientId: string,
  startDate: LocalDate,
): Promise<StatementPayment[]> {
  return reader
    .select({
      ...getRecordColumns(payments),
      invoiceId: revenueEntries.invoiceId,
      documentNumber: sql<string | null>`coalesce(${invoiceSummaries.number}, ${quotes.number})`,
    })
    .from(revenueEntries)
    .innerJoin(payments, eq(payments.id, revenueEntries.paymentId))
    .leftJoin(invoiceSummaries, eq(invoiceSummaries.invoiceId, revenueEntries.invoiceId))
    .leftJoin(quotes, eq(quotes.id, revenueEntries.quoteId))
    .where(
      and(
        eq(revenueEntries.basis, "payment"),
        gte(revenueEntries.date, startDate),
        // The unary plus makes the planner search by date, not through the client's whole history.
        sql`+${revenueEntries.clientId} = ${clientId}`,
      ),
    )
    .orderBy(payments.date, payments.createdAt, invoiceSummaries.sortKey);
}

export async function findStatement(
  reader: Reader,
  clientId: string,
  today: LocalDate,
): Promise<Statement | null> {
  const client = await findRecord(reader, "client", clientId);
  if (!client) return null;
  const invoices = await listUnsettledInvoices(reader, clientId);
  return {
    business: await readBusinessSnapshot(reader),
    client,
    date: today,
    invoices,
    balanceCents: sumBy(invoices, ({ balanceCents }) => balanceCents),
    aging: await getAgingSummary(reader, today, clientId),
    payments: await listClientPayments(reader, clientId, addDays(today, -STATEMENT_PERIOD_DAYS)),
  };
}
