import { and, count, desc, eq, isNull, ne, type SQL, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { defineBulkQuery, definePreparedQuery } from "@/database/prepared-query";
import { clientNameColumn } from "@/database/repositories/payments/payment-ledger";
import { payments } from "@/database/schema/billing";
import {
  invoiceSummaries,
  isForWork,
  jobKey,
  revenueEntries as entries,
} from "@/database/schema/billing-projections";
import { clients } from "@/database/schema/clients";
import { jobs } from "@/database/schema/jobs";
import { quotes } from "@/database/schema/quotes";
import type { DateRange, LocalDate } from "@/domain/dates";
import type { JobType, PaymentData } from "@/domain/entities";
import type { RevenueBasis } from "@/domain/reports/revenue";
import {
  type JobTypeTotals,
  mapMeasures,
  MARGIN_MEASURES,
  type MarginTotals,
  SALES_TAX_MEASURES,
  type SalesMeasure,
  type SalesTaxTotals,
  type SalesTotals,
} from "@/domain/reports/sales-totals";

import { isInRevenueRange, matchRevenueRange } from "./revenue";

export interface SalesScope {
  basis: RevenueBasis;
  range: DateRange;
}

/** Selects the entries that contribute to one figure of a report. */
export interface SalesFilter extends SalesScope {
  measure: SalesMeasure;
  /** Null selects the invoices without a job. */
  jobType?: JobType | null;
  taxRate?: string;
}

export interface SalesEntry {
  date: LocalDate;
  /** The entry's contribution to the filter's measure. */
  amountCents: number;
  invoiceId: string | null;
  quoteId: string | null;
  paymentId: string | null;
  payment: PaymentData | null;
  documentNumber: string | null;
  clientName: string | null;
}

export interface SalesEntryTotal {
  amountCents: number;
  entryCount: number;
}

export interface TaxRateTotals extends Pick<SalesTotals, "taxableCents" | "taxCents"> {
  taxRate: string;
}

/** Every table that `listSalesEntries` reads. */
export const salesEntryTables = [entries, jobs, payments, invoiceSummaries, quotes, clients];

const invoicedCents = sql`(${entries.partCents} + ${entries.laborCents} + ${entries.feeCents})`;
const costCents = sql`(${entries.partCostCents} + ${entries.laborCostCents} + ${entries.feeCostCents})`;

/** A figure and the list behind it use the same expression, so they cannot disagree. */
const MEASURES: Record<SalesMeasure, SQL> = {
  revenueCents: sql`${entries.revenueCents}`,
  exemptCents: sql`${entries.exemptCents}`,
  untaxedCents: sql`(${entries.revenueCents} - ${entries.exemptCents} - ${entries.taxableCents})`,
  taxableCents: sql`${entries.taxableCents}`,
  taxCents: sql`${entries.taxCents}`,
  receiptsCents: sql`max(${entries.revenueCents}, 0)`,
  refundsCents: sql`min(${entries.revenueCents}, 0)`,
  invoicedCents,
  uninvoicedCents: sql`(${entries.revenueCents} - ${invoicedCents})`,
  partCents: sql`${entries.partCents}`,
  laborCents: sql`${entries.laborCents}`,
  feeCents: sql`${entries.feeCents}`,
  profitCents: sql`(${invoicedCents} - ${costCents})`,
  partProfitCents: sql`(${entries.partCents} - ${entries.partCostCents})`,
  laborProfitCents: sql`(${entries.laborCents} - ${entries.laborCostCents})`,
  feeProfitCents: sql`(${entries.feeCents} - ${entries.feeCostCents})`,
};

/** Counts each job once, however many invoices and payments it has. A refund alone is no job. */
const jobCountColumn = sql<number>`count(distinct ${jobKey}) filter (where ${isForWork})`;

/** With `jobType`, the query must join `jobs`. */
function matchFilter({ basis, range, measure, jobType, taxRate }: SalesFilter): SQL | undefined {
  return and(
    matchRevenueRange(basis, range),
    ne(MEASURES[measure], 0),
    jobType === null ? isNull(jobs.id) : jobType && eq(jobs.type, jobType),
    taxRate ? eq(entries.taxRate, taxRate) : undefined,
  );
}

function buildSumColumns<Measure extends SalesMeasure>(
  measures: readonly Measure[],
): Record<Measure, SQL<number>> {
  return mapMeasures(measures, (measure) => sumColumn(MEASURES[measure]));
}

const selectReceiptTotals = definePreparedQuery((reader) =>
  reader
    .select(buildSumColumns(["receiptsCents", "refundsCents", "taxCents"]))
    .from(entries)
    .where(isInRevenueRange),
);

const selectTotalsByJobType = defineBulkQuery(
  { jobType: jobs.type, jobCount: jobCountColumn, ...buildSumColumns(MARGIN_MEASURES) },
  (selection) =>
    selection
      .from(entries)
      .leftJoin(jobs, eq(jobs.id, entries.jobId))
      .where(isInRevenueRange)
      .groupBy(jobs.type),
);

const selectTotalsByTaxRate = definePreparedQuery((reader) =>
  reader
    .select({ taxRate: entries.taxRate, ...buildSumColumns(SALES_TAX_MEASURES) })
    .from(entries)
    .where(isInRevenueRange)
    .groupBy(entries.taxRate),
);

export async function getReceiptTotals(
  reader: Reader,
  { basis, range }: SalesScope,
): Promise<Pick<SalesTotals, "receiptsCents" | "refundsCents" | "taxCents">> {
  const [totals] = await selectReceiptTotals(reader, { basis, ...range });
  return totals;
}

/** Largest `invoicedCents` first. Every entry is in one of the groups. */
export async function listTotalsByJobType(
  reader: Reader,
  { basis, range }: SalesScope,
): Promise<(JobTypeTotals & MarginTotals)[]> {
  const groups = await selectTotalsByJobType(reader, { basis, ...range });
  return groups.sort((left, right) => right.invoicedCents - left.invoicedCents);
}

/** `taxRate` is null for the deposits whose quotes have no invoice. */
export function listTotalsByTaxRate(
  reader: Reader,
  { basis, range }: SalesScope,
): Promise<(SalesTaxTotals & { taxRate: string | null })[]> {
  return selectTotalsByTaxRate(reader, { basis, ...range });
}

/** Latest first, then largest first, which is the order of the date index. */
export function listSalesEntries(
  reader: Reader,
  filter: SalesFilter,
  page: Page,
): Promise<SalesEntry[]> {
  return reader
    .select({
      date: entries.date,
      amountCents: sql<number>`${MEASURES[filter.measure]}`,
      invoiceId: entries.invoiceId,
      quoteId: entries.quoteId,
      paymentId: entries.paymentId,
      payment: payments.data,
      documentNumber: sql<string | null>`coalesce(${invoiceSummaries.number}, ${quotes.number})`,
      clientName: clientNameColumn,
    })
    .from(entries)
    .leftJoin(jobs, eq(jobs.id, entries.jobId))
    .leftJoin(payments, eq(payments.id, entries.paymentId))
    .leftJoin(invoiceSummaries, eq(invoiceSummaries.invoiceId, entries.invoiceId))
    .leftJoin(quotes, eq(quotes.id, entries.quoteId))
    .leftJoin(clients, eq(clients.id, entries.clientId))
    .where(matchFilter(filter))
    .orderBy(desc(entries.date), desc(entries.revenueCents))
    .limit(page.limit)
    .offset(page.offset);
}

export async function getSalesEntryTotal(
  reader: Reader,
  filter: SalesFilter,
): Promise<SalesEntryTotal> {
  const [total] = await reader
    .select({ amountCents: sumColumn(MEASURES[filter.measure]), entryCount: count() })
    .from(entries)
    .leftJoin(jobs, eq(jobs.id, entries.jobId))
    .where(matchFilter(filter));
  return total;
}
