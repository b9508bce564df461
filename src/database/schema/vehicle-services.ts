import { and, eq, isNull, type SQL, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/sqlite-core";

import type { LocalDate } from "@/domain/dates";
import {
  DUE_WITHIN_DAYS,
  DUE_WITHIN_MILES,
  MAX_DATE,
  type ServiceSchedule,
} from "@/domain/maintenance/service-intervals";

import { lastServices, serviceIntervals } from "./service-projections";

export type VehicleService = ServiceSchedule &
  Omit<
    typeof lastServices.$inferSelect,
    "startDate" | "startOdometer" | "drivenMiles" | "readingDate"
  >;

const { intervalDays, intervalMiles } = serviceIntervals;
const remainingMiles = sql<number | null>`${intervalMiles} - ${lastServices.drivenMiles}`;
const dueDay = sql`julianday(${lastServices.startDate}) + ${intervalDays}`;

/** Whichever comes first: `limitDay`, or the day of the current reading if `isPastMiles`. */
function getEarlierDay(limitDay: SQL, isPastMiles: SQL): SQL<number> {
  const maxDay = sql`julianday(${MAX_DATE})`;
  return sql`min(
    coalesce(${limitDay}, ${maxDay}),
    iif(${isPastMiles}, julianday(${lastServices.readingDate}), ${maxDay})
  )`;
}

const dueFromDay = getEarlierDay(
  sql`${dueDay} - ${DUE_WITHIN_DAYS}`,
  sql`${remainingMiles} <= ${DUE_WITHIN_MILES}`,
);
const overdueFromDay = getEarlierDay(sql`${dueDay} + 1`, sql`${remainingMiles} < 0`);

/** A subquery with one `VehicleService` per row. It applies each template's intervals on read. */
export const vehicleServices = new QueryBuilder()
  .select({
    vehicleId: lastServices.vehicleId,
    templateId: lastServices.templateId,
    maintenanceRecordId: lastServices.maintenanceRecordId,
    reminderList: lastServices.reminderList,
    sentAt: lastServices.sentAt,
    jobId: lastServices.jobId,
    dueDate: sql<LocalDate | null>`date(${dueDay})`.as("due_date"),
    dueOdometer: sql<number | null>`${lastServices.startOdometer} + ${intervalMiles}`.as(
      "due_odometer",
    ),
    remainingMiles: remainingMiles.as("remaining_miles"),
    dueFrom: sql<LocalDate>`date(${dueFromDay})`.as("due_from"),
    overdueFrom: sql<LocalDate>`date(${overdueFromDay})`.as("overdue_from"),
    // The same as Julian day numbers, with which filters and sorts format no date.
    dueFromDay: dueFromDay.as("due_from_day"),
    overdueFromDay: overdueFromDay.as("overdue_from_day"),
  })
  .from(serviceIntervals)
  // A cross join keeps the templates in the outer loop, so that each is read once.
  .crossJoin(lastServices)
  .where(
    and(
      isNull(serviceIntervals.deletedAt),
      eq(lastServices.templateId, serviceIntervals.templateId),
    ),
  )
  .as("vehicle_services");

/** The selection that reads a row of `vehicleServices`. */
export const vehicleServiceFields = {
  vehicleId: vehicleServices.vehicleId,
  templateId: vehicleServices.templateId,
  maintenanceRecordId: vehicleServices.maintenanceRecordId,
  reminderList: vehicleServices.reminderList,
  sentAt: vehicleServices.sentAt,
  jobId: vehicleServices.jobId,
  dueDate: vehicleServices.dueDate,
  dueOdometer: vehicleServices.dueOdometer,
  remainingMiles: vehicleServices.remainingMiles,
  dueFrom: vehicleServices.dueFrom,
  overdueFrom: vehicleServices.overdueFrom,
};

/** The tables that `vehicleServices` reads. */
export const vehicleServiceTables = [serviceIntervals, lastServices];
