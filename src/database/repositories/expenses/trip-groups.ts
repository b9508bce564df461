import Big from "big.js";
import { and, count, gte, lt, not, type Placeholder, type SQL, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { definePreparedQuery } from "@/database/prepared-query";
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
  cast(data ->> 'miles' as real) <= 0
  or (data ->> 'category' = 'business' and '' in (data ->> 'purpose', data ->> 'endAddr'))
)`;

const selectSumsByCategory = definePreparedQuery((reader) => {
  const category = sql<TripCategory>`data ->> 'category'`;
  const startInstant = sql.placeholder("startInstant");
  const endInstant = sql.placeholder("endInstant");
  return reader
    .select({
      category,
      firstStart: sql<Instant>`min(${trips.start})`,
      tripCount: count(),
      scaledMiles: sumColumn(sql`round((data ->> 'miles') * ${MILE_SCALE})`),
      parkingAndTollsCents: sumColumn(sql`(data ->> 'parkingCents') + (data ->> 'tollsCents')`),
      incompleteTripIds: sql`json_group_array(id) filter (where ${isIncomplete})`.mapWith(
        (json): string[] => JSON.parse(json),
      ),
    })
    .from(trips)
    .where(isInLog({ startInstant, endInstant }))
    .groupBy(category);
});

/** Sums the trips of `year` by rate period and category, earliest period first. */
export async function listTripGroups(reader: Reader, year: number): Promise<TripGroup[]> {
  const groups: TripGroup[] = [];
  for (const period of listRatePeriods(year, await listOwnerRates(reader))) {
    const rows = await selectSumsByCategory(reader, { ...toInstantRange(period) });
    for (const { firstStart, scaledMiles, ...sums } of rows) {
      groups.push({
        ...sums,
        date: toLocalDate(firstStart),
        ratePerMile: period.ratePerMile,
        miles: new Big(scaledMiles).div(MILE_SCALE).toFixed(),
      });
    }
  }
  return groups;
}
