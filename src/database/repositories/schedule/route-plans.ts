import type { Reader, Transaction } from "@/database/database";
import { findRecord, saveRecord } from "@/database/records";
import { routePlans } from "@/database/schema/schedule";
import type { Coordinates } from "@/domain/coordinates";
import { getPeriodRange, type Instant, type LocalDate } from "@/domain/dates";
import { deriveRecordId } from "@/domain/record-ids";
import {
  filterRoutableStops,
  getStopStatus,
  type PlannedRoute,
  planRoute,
  sortStops,
} from "@/domain/schedule/stops";

import { listVisits, type VisitListItem, visitTables } from "./visits";

export const stopTables = [...visitTables, routePlans];

export interface Stop extends VisitListItem {
  /** The position in the day's route, from 1. */
  stopNumber: number;
}

export interface BuiltRoute extends PlannedRoute {
  /** The plan to restore on undo. It is empty if the day was in time order. */
  previousStopIds: string[];
  routableStopCount: number;
}

async function getPlannedStopIds(reader: Reader, date: LocalDate): Promise<string[]> {
  const plan = await findRecord(reader, "routePlan", deriveRecordId("routePlan", date));
  return plan && !plan.deletedAt ? plan.data.stopIds : [];
}

/** Lists the visits of `date` in route order, each with its status at `now`. */
export async function listStops(reader: Reader, date: LocalDate, now: Instant): Promise<Stop[]> {
  const visits = await listVisits(reader, getPeriodRange(date, "day"));
  return sortStops(visits, await getPlannedStopIds(reader, date)).map((visit, index) => ({
    ...visit,
    status: getStopStatus(visit, now),
    stopNumber: index + 1,
  }));
}

/** Empty `stopIds` return the day to time order. */
export async function saveRoutePlan(
  tx: Transaction,
  date: LocalDate,
  stopIds: string[],
): Promise<void> {
  await saveRecord(tx, "routePlan", deriveRecordId("routePlan", date), { date, stopIds });
}

/** Stores a shorter order for `date`, if there is one. It writes no job and no appointment. */
export async function buildRoute(
  tx: Transaction,
  date: LocalDate,
  position?: Coordinates,
): Promise<BuiltRoute> {
  const previousStopIds = await getPlannedStopIds(tx, date);
  const stops = await listStops(tx, date, tx.getNow().toISOString());
  const route = planRoute(stops, position);
  if (route.savedMiles > 0) await saveRoutePlan(tx, date, route.stopIds);
  return { ...route, previousStopIds, routableStopCount: filterRoutableStops(stops).length };
}
