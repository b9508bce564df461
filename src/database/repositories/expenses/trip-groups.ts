import { and, count, gte, lt, not, type Placeholder, type SQL, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { isRunning, trips } from "@/database/schema/mileage";
import { type Instant, type InstantRange, toInstantRange, toLocalDate } from "@/domain/dates";
import type { TripCategory } from "@/domain/entities";
import type { TripGroup } from "@/domain/expenses/mileage-log";
import { listRatePeriods } from "@/domain/expenses/mileage-rates";

import { listOwnerRates } from "./mileage-rates";

/** SQLite sums miles exactly as integer millionths. */
const MILE_SCALE = 1_000_000;

/** A trip enters the log when it ends, on the local date of its start. */
export function isInLog(range: Record<keyof InstantRange, Instant | Placeholder>): SQL | undefined {
  return and(
    gte(trips.start, range.startInstant),
    lt(trips.start, range.endInstant),
    isNotDeleted(trips),
    not(isRunning(trips)),
  );
}

/** Matches the trips for which `listMissingFields` is not empty. */
const isIncomplete = sql`(
  cast(data ->> '$.miles' as real) <= 0
  or ('' in (data ->> '$.purpose', data ->> '$.endAddr') and data ->> '$.category' = 'business')
)`;

const isInPeriod = isInLog({
  startInstant: sql.placeholder("startInstant"),
  endInstant: sql.placeholder("endInstant"),
});

// The OFFSET stops SQLite from flattening the subquery, which would sort each trip's JSON and parse it twice.
const tripAmounts = sql`(
  select start, data ->> '$.category' as category,
    round((data ->> '$.miles') * ${MILE_SCALE}) as scaled_miles,
    (data ->> '$.parkingCents') + (data ->> '$.tollsCents') as parking_and_tolls_cents,
    iif(${isIncomplete}, id, null) as incomplete_id
  from ${trips} where ${isInPeriod} limit -1 offset 0
)`;

const selectSumsByCategory = defineBulkQuery(
  {
    category: sql<TripCategory>`category`,
    firstStart: sql<Instant>`min(start)`,
    tripCount: count(),
    scaledMiles: sumColumn(sql`scaled_miles`),
    parkingAndTollsCents: sumColumn(sql`parking_and_tolls_cents`),
    incompleteIds: sql<string | null>`group_concat(incomplete_id)`,
  },
  (selection) => selection.from(tripAmounts).groupBy(sql`category`),
);

/** Sums the trips of `year` by rate period and category, earliest period first. */
export async function listTripGroups(reader: Reader, year: number): Promise<TripGroup[]> {
  const groups: TripGroup[] = [];
  for (const period of listRatePeriods(year, await listOwnerRates(reader))) {
    const rows = await selectSumsByCategory(reader, { ...toInstantRange(period) });
    for (const { firstStart, scaledMiles, incompleteIds, ...sums } of rows) {
      groups.push({
        ...sums,
        date: toLocalDate(firstStart),
        ratePerMile: period.ratePerMile,
        miles: String(scaledMiles / MILE_SCALE),
        incompleteTripIds: incompleteIds?.split(",") ?? [],
      });
    }
  }
  return groups;
}
