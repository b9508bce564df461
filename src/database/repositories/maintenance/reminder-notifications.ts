import { and, asc, count, eq, lt, or, type SQL, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { vehicleServiceFields, vehicleServices } from "@/database/schema/vehicle-services";
import type { LocalDate } from "@/domain/dates";
import {
  buildDailyNotification,
  type LocalNotification,
  MAX_SCHEDULED_NOTIFICATIONS,
} from "@/domain/maintenance/reminder-notifications";
import { MAX_DATE } from "@/domain/maintenance/service-intervals";
import { formatOwnedVehicle } from "@/domain/vehicles/vehicles";

import { attachServiceDetails } from "./vehicle-services";

const { dueFrom, dueFromDay, overdueFrom, overdueFromDay } = vehicleServices;
const isOpen = eq(vehicleServices.reminderList, "open");

function defineDailyCounts(day: typeof dueFromDay, condition?: SQL) {
  const isUpcoming = sql`${day} between julianday(${sql.placeholder("today")}) and julianday(${MAX_DATE}) - 1`;
  const selectCounts = defineBulkQuery(
    { date: sql<LocalDate>`date(${day})`, serviceCount: count() },
    (selection) =>
      selection
        .from(vehicleServices)
        .where(and(isOpen, isUpcoming, condition))
        .groupBy(sql`${day}`)
        .orderBy(asc(day))
        .limit(MAX_SCHEDULED_NOTIFICATIONS),
  );
  return async (reader: Reader, today: LocalDate): Promise<Map<LocalDate, number>> => {
    const rows = await selectCounts(reader, { today });
    return new Map(rows.map(({ date, serviceCount }) => [date, serviceCount]));
  };
}

// One reading can make a service due and overdue on the same date. It then counts as overdue.
const countDueByDate = defineDailyCounts(dueFromDay, lt(dueFromDay, overdueFromDay));
const countOverdueByDate = defineDailyCounts(overdueFromDay);

const selectServicesChangingOn = defineBulkQuery(vehicleServiceFields, (selection) => {
  const dates = sql.placeholder("dates");
  return selection
    .from(vehicleServices)
    .where(and(isOpen, or(isOneOf(dueFrom, dates), isOneOf(overdueFrom, dates))));
});

/** One notification for each of the nearest dates on which a service becomes due or overdue. */
export async function listReminderNotifications(
  reader: Reader,
  today: LocalDate,
): Promise<LocalNotification[]> {
  const dueCounts = await countDueByDate(reader, today);
  const overdueCounts = await countOverdueByDate(reader, today);
  const days = [...new Set([...dueCounts.keys(), ...overdueCounts.keys()])]
    .sort()
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
    .map((date) => ({
      date,
      dueCount: dueCounts.get(date) ?? 0,
      overdueCount: overdueCounts.get(date) ?? 0,
    }));
  const soleDates = days
    .filter(({ dueCount, overdueCount }) => dueCount + overdueCount === 1)
    .map(({ date }) => date);
  const services = await attachServiceDetails(
    reader,
    await selectServicesChangingOn(reader, { dates: soleDates }),
  );

  return days.map((day) => {
    const service = soleDates.includes(day.date)
      ? services.find((candidate) => [candidate.dueFrom, candidate.overdueFrom].includes(day.date))
      : undefined;
    const soleService = service && {
      name: service.template.name,
      vehicleId: service.vehicleId,
      vehicleLabel: formatOwnedVehicle(service),
    };
    return buildDailyNotification({ ...day, soleService });
  });
}
