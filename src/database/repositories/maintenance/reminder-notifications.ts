import { and, count, eq, gte, lt, or } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { vehicleServices } from "@/database/schema/vehicle-services";
import type { LocalDate } from "@/domain/dates";
import {
  buildDailyNotification,
  type LocalNotification,
  MAX_SCHEDULED_NOTIFICATIONS,
} from "@/domain/maintenance/reminder-notifications";
import { MAX_DATE } from "@/domain/maintenance/service-intervals";
import { formatOwnedVehicle } from "@/domain/vehicles/vehicles";

import { attachServiceDetails, type ServiceDetail } from "./vehicle-services";

const { dueFrom, overdueFrom } = vehicleServices;
const isOpen = eq(vehicleServices.reminderList, "open");

async function countServicesByDate(
  reader: Reader,
  dateColumn: typeof dueFrom | typeof overdueFrom,
  today: LocalDate,
): Promise<Map<LocalDate, number>> {
  // One reading can make a service due and overdue on the same date. It then counts as overdue.
  const isSeparateChange = dateColumn === dueFrom ? lt(dueFrom, overdueFrom) : undefined;
  const rows = await reader
    .select({ date: dateColumn, serviceCount: count() })
    .from(vehicleServices)
    .where(and(isOpen, gte(dateColumn, today), lt(dateColumn, MAX_DATE), isSeparateChange))
    .groupBy(dateColumn)
    .orderBy(dateColumn)
    .limit(MAX_SCHEDULED_NOTIFICATIONS);
  return new Map(rows.map(({ date, serviceCount }) => [date, serviceCount]));
}

async function listServicesChangingOn(
  reader: Reader,
  dates: LocalDate[],
): Promise<ServiceDetail[]> {
  const services = await reader
    .select()
    .from(vehicleServices)
    .where(or(and(isOpen, isOneOf(dueFrom, dates)), and(isOpen, isOneOf(overdueFrom, dates))));
  return attachServiceDetails(reader, services);
}

/** One notification for each of the nearest dates on which a service becomes due or overdue. */
export async function listReminderNotifications(
  reader: Reader,
  today: LocalDate,
): Promise<LocalNotification[]> {
  const dueCounts = await countServicesByDate(reader, dueFrom, today);
  const overdueCounts = await countServicesByDate(reader, overdueFrom, today);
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
  const services = await listServicesChangingOn(reader, soleDates);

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
