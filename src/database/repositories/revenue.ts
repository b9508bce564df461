import { between, eq } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import type { Reader } from "@/database/database";
import { revenueEntries } from "@/database/schema/billing-projections";
import type { DateRange } from "@/domain/dates";

export interface RevenueTotals {
  /** Payments less refunds, less their share of tax. */
  revenueCents: number;
  taxCents: number;
}

/** Sums the payments dated within `range`. */
export async function getRevenueTotals(reader: Reader, range: DateRange): Promise<RevenueTotals> {
  const [totals] = await reader
    .select({
      revenueCents: sumColumn(revenueEntries.revenueCents),
      taxCents: sumColumn(revenueEntries.taxCents),
    })
    .from(revenueEntries)
    .where(between(revenueEntries.date, range.startDate, range.endDate));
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
    .where(eq(revenueEntries.clientId, clientId));
  return revenueCents;
}
