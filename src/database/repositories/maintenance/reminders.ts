import { and, asc, count, desc, eq, gt, isNotNull, lte, type SQL, sql } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { defineBulkQuery, definePreparedQuery } from "@/database/prepared-query";
import { deleteRecord, saveRecord } from "@/database/records";
import {
  type VehicleService,
  vehicleServiceFields,
  vehicleServices,
} from "@/database/schema/vehicle-services";
import type { LocalDate } from "@/domain/dates";
import type { MaintenanceRecord, ReminderStatus } from "@/domain/entities";
import type { ReminderFilter } from "@/domain/maintenance/reminders";
import type { MaintenanceRecordInput } from "@/domain/maintenance/service-intervals";
import { deriveRecordId } from "@/domain/record-ids";

import { createMaintenanceRecord } from "./maintenance-records";
import { attachServiceDetails, type ServiceDetail } from "./vehicle-services";

const { reminderList, dueFromDay, overdueFromDay } = vehicleServices;
const sortColumns = [overdueFromDay, vehicleServices.vehicleId, vehicleServices.templateId];

function defineFilterQueries(condition: SQL | undefined, applyDirection = desc) {
  return {
    selectCount: definePreparedQuery((reader) =>
      reader.select({ serviceCount: count() }).from(vehicleServices).where(condition),
    ),
    selectPage: defineBulkQuery(vehicleServiceFields, (selection) =>
      selection
        .from(vehicleServices)
        .where(condition)
        .orderBy(...sortColumns.map(applyDirection))
        .limit(sql.placeholder("limit"))
        .offset(sql.placeholder("offset")),
    ),
  };
}

const currentDay = sql`julianday(${sql.placeholder("today")})`;
const isOpen = eq(reminderList, "open");
const isDueOrOverdue = lte(dueFromDay, currentDay);

const FILTER_QUERIES = {
  all: defineFilterQueries(and(isOpen, isDueOrOverdue)),
  overdue: defineFilterQueries(and(isOpen, lte(overdueFromDay, currentDay))),
  due: defineFilterQueries(and(isOpen, gt(overdueFromDay, currentDay), isDueOrOverdue), asc),
  sent: defineFilterQueries(and(isOpen, isNotNull(vehicleServices.sentAt))),
  booked: defineFilterQueries(eq(reminderList, "booked")),
  dismissed: defineFilterQueries(eq(reminderList, "dismissed")),
};

export async function countReminders(
  reader: Reader,
  filter: ReminderFilter,
  today: LocalDate,
): Promise<number> {
  const [{ serviceCount }] = await FILTER_QUERIES[filter].selectCount(reader, { today });
  return serviceCount;
}

async function listOverdueThenDue(
  reader: Reader,
  today: LocalDate,
  page: Page,
): Promise<ServiceDetail[]> {
  const overdueServices = await listReminders(reader, "overdue", today, page);
  if (overdueServices.length === page.limit) return overdueServices;
  const isPastOverdue = overdueServices.length === 0 && page.offset > 0;
  const dueServices = await listReminders(reader, "due", today, {
    limit: page.limit - overdueServices.length,
    offset: isPastOverdue ? page.offset - (await countReminders(reader, "overdue", today)) : 0,
  });
  return [...overdueServices, ...dueServices];
}

/**
 * Due services are listed soonest first. The others are listed latest first, which keeps clients
 * who left years ago at the end.
 */
export async function listReminders(
  reader: Reader,
  filter: ReminderFilter,
  today: LocalDate,
  page: Page,
): Promise<ServiceDetail[]> {
  if (filter === "all") return listOverdueThenDue(reader, today, page);
  const services = await FILTER_QUERIES[filter].selectPage(reader, { today, ...page });
  return attachServiceDetails(reader, services);
}

async function saveReminder(
  tx: Transaction,
  service: VehicleService,
  status: ReminderStatus,
): Promise<void> {
  const { vehicleId, templateId, maintenanceRecordId } = service;
  const id = deriveRecordId("reminder", vehicleId, templateId, maintenanceRecordId);
  await saveRecord(tx, "reminder", id, {
    vehicleId,
    templateId,
    maintenanceRecordId,
    status,
    dueDate: service.dueDate ?? undefined,
    dueOdometer: service.dueOdometer ?? undefined,
    sentAt: service.sentAt ?? undefined,
    jobId: service.jobId ?? undefined,
  });
}

export function markReminderSent(tx: Transaction, service: VehicleService): Promise<void> {
  return saveReminder(tx, { ...service, sentAt: tx.getNow().toISOString() }, "sent");
}

/** Hides the reminder for this interval. The service stays due, and still lowers the health score. */
export function dismissReminder(tx: Transaction, service: VehicleService): Promise<void> {
  return saveReminder(tx, service, "dismissed");
}

export function reopenReminder(tx: Transaction, service: VehicleService): Promise<void> {
  return saveReminder(tx, service, service.sentAt ? "sent" : "due");
}

/** Marks the reminder done, and returns the new record that starts the next interval. */
export async function completeReminder(
  tx: Transaction,
  service: VehicleService,
  input: MaintenanceRecordInput,
): Promise<MaintenanceRecord> {
  await saveReminder(tx, service, "done");
  return createMaintenanceRecord(tx, service.vehicleId, input);
}

export async function revertReminderCompletion(
  tx: Transaction,
  service: VehicleService,
  recordId: string,
): Promise<void> {
  await deleteRecord(tx, "maintenanceRecord", recordId);
  const restoreStatus = service.reminderList === "dismissed" ? dismissReminder : reopenReminder;
  await restoreStatus(tx, service);
}
