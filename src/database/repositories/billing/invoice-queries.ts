import { and, desc, eq, gte, lt, type SQL, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecords } from "@/database/records";
import { matchEveryTerm } from "@/database/repositories/search-conditions";
import { invoiceSummaries } from "@/database/schema/billing-projections";
import { getAgingThresholdDate, type InvoiceStatus } from "@/domain/billing/invoice-balance";
import type { LocalDate } from "@/domain/dates";
import type { Invoice } from "@/domain/entities";
import { indexById } from "@/utils/collections";

export interface InvoiceFilter {
  search?: string;
  status?: InvoiceStatus | "open";
  /** With the status "open", today's date selects the overdue invoices. */
  dueBefore?: LocalDate;
  clientId?: string;
  jobId?: string;
}

export interface InvoiceListItem extends Invoice {
  status: InvoiceStatus;
  balanceCents: number;
}

/** The balances of open invoices. The last three fields add up to `owedCents`. */
export interface AgingSummary {
  owedCents: number;
  notDueCents: number;
  /** From 1 to `AGING_THRESHOLD_DAYS` days late. */
  overdueCents: number;
  longOverdueCents: number;
}

const isOpen = eq(invoiceSummaries.isOpen, true);

function matchFilter({
  search = "",
  status,
  dueBefore,
  clientId,
  jobId,
}: InvoiceFilter): SQL | undefined {
  return and(
    status === "open" ? isOpen : status && eq(invoiceSummaries.status, status),
    dueBefore ? lt(invoiceSummaries.dueAt, dueBefore) : undefined,
    clientId ? eq(invoiceSummaries.clientId, clientId) : undefined,
    jobId ? eq(invoiceSummaries.jobId, jobId) : undefined,
    matchEveryTerm(search, invoiceSummaries.searchText),
  );
}

/** Lists open invoices by earliest due date, and any other selection by latest issue date. */
export async function listInvoices(
  reader: Reader,
  filter: InvoiceFilter,
  page: Page,
): Promise<InvoiceListItem[]> {
  const { invoiceId, status, balanceCents, dueAt, sortKey } = invoiceSummaries;
  const summaries = await reader
    .select({ id: invoiceId, status, balanceCents })
    .from(invoiceSummaries)
    .where(matchFilter(filter))
    .orderBy(...(filter.status === "open" ? [dueAt, sortKey] : [desc(sortKey)]))
    .limit(page.limit)
    .offset(page.offset);

  const invoiceIds = summaries.map(({ id }) => id);
  const invoicesById = indexById(await findRecords(reader, "invoice", invoiceIds));
  return summaries.flatMap((summary) => {
    const invoice = invoicesById.get(summary.id);
    return invoice ? { ...invoice, ...summary } : [];
  });
}

/** Sums the open invoices of the client `clientId`, or of every client when it is undefined. */
export async function getAgingSummary(
  reader: Reader,
  today: LocalDate,
  clientId?: string,
): Promise<AgingSummary> {
  const { balanceCents, dueAt } = invoiceSummaries;
  const thresholdDate = getAgingThresholdDate(today);
  const [summary] = await reader
    .select({
      owedCents: sumColumn(balanceCents),
      notDueCents: sumColumn(balanceCents, gte(dueAt, today)),
      overdueCents: sumColumn(balanceCents, and(gte(dueAt, thresholdDate), lt(dueAt, today))),
      longOverdueCents: sumColumn(balanceCents, lt(dueAt, thresholdDate)),
    })
    .from(invoiceSummaries)
    .where(matchFilter({ status: "open", clientId }));
  return summary;
}

/** What the client owes on open invoices. */
export async function getClientBalanceCents(reader: Reader, clientId: string): Promise<number> {
  // The unary plus makes SQLite read the few open invoices, not every invoice of a fleet.
  const isOfClient = sql`+${invoiceSummaries.clientId} = ${clientId}`;
  const [{ balanceCents }] = await reader
    .select({ balanceCents: sumColumn(invoiceSummaries.balanceCents) })
    .from(invoiceSummaries)
    .where(and(isOpen, isOfClient));
  return balanceCents;
}

export async function hasInvoices(reader: Reader, filter: InvoiceFilter = {}): Promise<boolean> {
  const rows = await reader
    .select({ id: invoiceSummaries.invoiceId })
    .from(invoiceSummaries)
    .where(matchFilter(filter))
    .limit(1);
  return rows.length > 0;
}

export async function countInvoices(reader: Reader, filter: InvoiceFilter): Promise<number> {
  return reader.$count(invoiceSummaries, matchFilter(filter));
}

export function hasClientInvoices(reader: Reader, clientId: string): Promise<boolean> {
  return hasInvoices(reader, { clientId });
}
