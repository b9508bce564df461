import { and, between, eq, type SQL, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { bindJson } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery, definePreparedQuery, isInDateRange } from "@/database/prepared-query";
import { revenueEntries } from "@/database/schema/billing-projections";
import type { DateRange } from "@/domain/dates";
import type { RevenueBasis } from "@/domain/reports/revenue";

interface RevenueTotals {
  /** Sales less refunds, without tax. */
  revenueCents: number;
  taxCents: number;
}

export function matchRevenueRange(basis: RevenueBasis, range: DateRange): SQL | undefined {
  return and(
    eq(revenueEntries.basis, basis),
    between(revenueEntries.date, range.startDate, range.endDate),
  );
}

/**
 * A partial index names `basis`, so SQLite would compile a prepared query again on each call.
 * The unary plus hides the value from the planner.
 */
const isOnBasis = sql`${revenueEntries.basis} = +${sql.placeholder("basis")}`;

/** `matchRevenueRange` for a prepared query, with the placeholders `basis`, `startDate` and `endDate`. */
export const isInRevenueRange = and(isOnBasis, isInDateRange(revenueEntries.date));

const selectRevenueTotals = definePreparedQuery((reader) =>
  reader
    .select({
      revenueCents: sumColumn(revenueEntries.revenueCents),
      taxCents: sumColumn(revenueEntries.taxCents),
    })
    .from(revenueEntries)
    .where(isInRevenueRange),
);

export async function getRevenueTotals(
  reader: Reader,
  range: DateRange,
  basis: RevenueBasis = "payment",
): Promise<RevenueTotals> {
  const [totals] = await selectRevenueTotals(reader, { basis, ...range });
  return totals;
}

const rangeRevenueQuery = sql`
  select ${sumColumn(revenueEntries.revenueCents)} from ${revenueEntries}
  where ${isOnBasis}
    and ${revenueEntries.date} between value ->> '$.startDate' and value ->> '$.endDate'`;

const selectRangeRevenues = defineBulkQuery(
  { revenueCents: sql<number>`(${rangeRevenueQuery})` },
  (selection) =>
    selection.from(sql`json_each(${bindJson(sql.placeholder("ranges"))})`).orderBy(sql`rowid`),
);

/** The revenue of each of `ranges` in cents, read in one statement. */
export async function sumRevenueByRange(
  reader: Reader,
  ranges: DateRange[],
  basis: RevenueBasis,
): Promise<number[]> {
  const rows = await selectRangeRevenues(reader, { basis, ranges });
  return rows.map(({ revenueCents }) => revenueCents);
}

/** The client's revenue to date. */
export async function getClientLifetimeValueCents(
  reader: Reader,
  clientId: string,
): Promise<number> {
  const [{ revenueCents }] = await reader
    .select({ revenueCents: sumColumn(revenueEntries.revenueCents) })
    .from(revenueEntries)
    .where(and(eq(revenueEntries.basis, "payment"), eq(revenueEntries.clientId, clientId)));
  return revenueCents;
}
