import { and, asc, desc, eq, gt, isNotNull, lte, type SQL } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { deleteRecord, saveRecord } from "@/database/records";
import { type VehicleService, vehicleServices } from "@/database/schema/vehicle-services";
import type { LocalDate } from "@/domain/dates";
import type { MaintenanceRecord, ReminderStatus } from "@/domain/entities";
import type { ReminderFilter } from "@/domain/maintenance/reminders";
import type { MaintenanceRecordInput } from "@/domain/maintenance/service-intervals";
import { deriveRecordId } from "@/domain/record-ids";

import { createMaintenanceRecord } from "./maintenance-records";
import { attachServiceDetails, type ServiceDetail } from "./vehicle-services";

const { reminderList, dueFrom, overdueFrom } = vehicleServices;

function matchFilter(filter: ReminderFilter, today: LocalDate): SQL | undefined {
  const isOpen = eq(reminderList, "open");
  switch (filter) {
    case "all":
      return and(isOpen, lte(dueFrom, today));
    case "overdue":
      return and(isOpen, lte(overdueFrom, today));
    case "due":
      return and(isOpen, gt(overdueFrom, today), lte(dueFrom, today));
    case "sent":
      return and(isOpen, isNotNull(vehicleServices.sentAt));
    case "booked":
    case "dismissed":
      return eq(reminderList, filter);
  }
}

export async function countReminders(
  reader: Reader,
  filter: ReminderFilter,
  today: LocalDate,
): Promise<number> {
  return reader.$count(vehicleServices, matchFilter(filter, today));
}

async function listOverdueThenDue(
  reader: Reader,
  today: LocalDate,
  page: Page,
): Promise<ServiceDetail[]> {
  const overdueServices = await listReminders(reader, "overdue", today, page);
  if (overdueServices.length === page.limit) return overdueServices;
  const dueServices = await listReminders(reader, "due", today, {
    limit: page.limit - overdueServices.length,
    offset: Math.max(page.offset - (await countReminders(reader, "overdue", today)), 0),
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
  const sortColumns = [overdueFrom, vehicleServices.vehicleId, vehicleServices.templateId];
  const services = await reader
    .select()
    .from(vehicleServices)
    .where(matchFilter(filter, today))
    .orderBy(...sortColumns.map(filter === "due" ? asc : desc))
    .limit(page.limit)
    .offset(page.offset);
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
