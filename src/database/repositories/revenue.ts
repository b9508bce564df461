import { and, between, eq, type SQL } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import type { Reader } from "@/database/database";
import { revenueEntries } from "@/database/schema/billing-projections";
import type { DateRange } from "@/domain/dates";
import type { RevenueBasis } from "@/domain/revenue";

export interface RevenueTotals {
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

export async function getRevenueTotals(
  reader: Reader,
  range: DateRange,
  basis: RevenueBasis = "payment",
): Promise<RevenueTotals> {
  const [totals] = await reader
    .select({
      revenueCents: sumColumn(revenueEntries.revenueCents),
      taxCents: sumColumn(revenueEntries.taxCents),
    })
    .from(revenueEntries)
    .where(matchRevenueRange(basis, range));
  return totals;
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
