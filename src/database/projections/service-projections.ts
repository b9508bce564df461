import { and, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import { listMaintenanceRecords } from "@/database/repositories/maintenance/maintenance-records";
import { listMaintenanceTemplates } from "@/database/repositories/maintenance/maintenance-templates";
import { findOdometerHistories } from "@/database/repositories/vehicles/odometers";
import { clients } from "@/database/schema/clients";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import { maintenanceRecords, maintenanceTemplates, reminders } from "@/database/schema/maintenance";
import { vehicleServices } from "@/database/schema/vehicle-services";
import { odometerReadings, vehicles } from "@/database/schema/vehicles";
import type { ReminderData } from "@/domain/entities";
import { OPEN_JOB_STATUSES } from "@/domain/jobs/jobs";
import { getReminderList } from "@/domain/maintenance/reminders";
import { calculateServiceSchedule, isMatchingRecord } from "@/domain/maintenance/service-intervals";
import { groupBy } from "@/utils/collections";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

type ServiceRow = typeof vehicleServices.$inferInsert;

/** Lists, once per vehicle, the scheduled and in-progress jobs that include a service. */
function listBookings(reader: Reader, condition: SQL) {
  return reader
    .select({ vehicleId: jobVehicles.vehicleId, jobId: jobs.id, job: jobs.data })
    .from(jobVehicles)
    .innerJoin(jobs, eq(jobs.id, jobVehicles.jobId))
    .where(
      and(
        condition,
        isOneOf(sql`${jobs.data} ->> 'status'`, OPEN_JOB_STATUSES),
        sql`json_array_length(${jobs.data}, '$.maintenanceTemplateIds') > 0`,
      ),
    );
}

/** Matches a vehicle that is not deleted and whose client is neither deleted nor archived. */
const isActiveVehicle = and(
  isNotDeleted(vehicles),
  isNotDeleted(clients),
  isNull(clients.archivedAt),
);

async function findActiveVehicleIds(reader: Reader, vehicleIds: string[]): Promise<Set<string>> {
  const rows = await reader
    .select({ id: vehicles.id })
    .from(vehicles)
    .innerJoin(clients, eq(clients.id, vehicles.clientId))
    .where(and(isOneOf(vehicles.id, vehicleIds), isActiveVehicle));
  return new Set(rows.map(({ id }) => id));
}

async function findReminders(
  reader: Reader,
  vehicleIds: string[],
): Promise<Map<string, ReminderData>> {
  const rows = await reader
    .select({ data: reminders.data })
    .from(reminders)
    .where(and(isOneOf(reminders.vehicleId, vehicleIds), isNotDeleted(reminders)));
  return new Map(rows.map(({ data }) => [getIntervalKey(data), data]));
}

function getIntervalKey(
  interval: Pick<ReminderData, "templateId" | "maintenanceRecordId">,
): string {
  return `${interval.templateId}/${interval.maintenanceRecordId}`;
}

async function buildServiceRows(reader: Reader, staleVehicleIds: string[]): Promise<ServiceRow[]> {
  const records = await listMaintenanceRecords(reader, staleVehicleIds);
  if (records.length === 0) return [];

  const recordsByVehicleId = groupBy(records, ({ data }) => data.vehicleId);
  const vehicleIds = [...recordsByVehicleId.keys()];
  const templates = await listMaintenanceTemplates(reader);
  const histories = await findOdometerHistories(reader, vehicleIds);
  const activeVehicleIds = await findActiveVehicleIds(reader, vehicleIds);
  const remindersByInterval = await findReminders(reader, vehicleIds);
  const bookings = await listBookings(reader, isOneOf(jobVehicles.vehicleId, vehicleIds));
  const bookingsByVehicleId = groupBy(bookings, ({ vehicleId }) => vehicleId);

  const rows: ServiceRow[] = [];
  for (const [vehicleId, vehicleRecords] of recordsByVehicleId) {
    for (const template of templates) {
      const latestRecord = vehicleRecords.find(({ data }) => isMatchingRecord(data, template));
      if (!latestRecord) continue;
      const interval = { vehicleId, templateId: template.id, maintenanceRecordId: latestRecord.id };
      const reminder = remindersByInterval.get(getIntervalKey(interval));
      const booking = bookingsByVehicleId
        .get(vehicleId)
        ?.find(({ job }) => job.maintenanceTemplateIds.includes(template.id));
      const reminderList = getReminderList(reminder?.status, { hasOpenJob: booking !== undefined });
      rows.push({
        ...interval,
        ...calculateServiceSchedule(
          template.data,
          latestRecord.data,
          histories.get(vehicleId) ?? [],
        ),
        reminderList: activeVehicleIds.has(vehicleId) ? reminderList : null,
        sentAt: reminder?.sentAt,
        jobId: booking?.jobId,
      });
    }
  }
  return rows;
}

const vehicleServicesProjection: Projection = {
  keyColumns: [
    vehicles.id,
    maintenanceRecords.vehicleId,
    odometerReadings.vehicleId,
    diagnosticScans.vehicleId,
    reminders.vehicleId,
  ],
  rebuildColumns: [vehicles.id],
  async refreshRows(tx, keys) {
    const rows = await buildServiceRows(tx, keys);
    await replaceRows(tx, vehicleServices, { keyColumn: vehicleServices.vehicleId, keys }, rows);
  },
};

/** Lists the vehicles with a record that matched one of `templateIds` before a write, or does now. */
async function listTemplateVehicles(
  reader: Reader,
  templateIds: string[],
): Promise<{ vehicleId: string }[]> {
  const templates = await findRecords(reader, "maintenanceTemplate", templateIds);
  const previousMatches = await reader
    .select({ vehicleId: vehicleServices.vehicleId })
    .from(vehicleServices)
    .where(isOneOf(vehicleServices.templateId, templateIds));
  const service = sql<string>`${maintenanceRecords.data} ->> 'service'`;
  const templateId = sql<string>`coalesce(${maintenanceRecords.data} ->> 'templateId', '')`;
  const candidates = await reader.selectDistinct({ service, templateId }).from(maintenanceRecords);
  const matchingServices = candidates
    .filter((candidate) => templates.some((template) => isMatchingRecord(candidate, template)))
    .map((candidate) => candidate.service);
  const currentMatches = await reader
    .select({ vehicleId: maintenanceRecords.vehicleId })
    .from(maintenanceRecords)
    .where(isOneOf(service, matchingServices));
  return [...previousMatches, ...currentMatches];
}

/** Lists the vehicles whose reminders a write to one of `clientIds` has turned on or off. */
function listToggledVehicles(
  reader: Reader,
  clientIds: string[],
): Promise<{ vehicleId: string }[]> {
  const wasActive = isNotNull(vehicleServices.reminderList);
  return reader
    .select({ vehicleId: vehicles.id })
    .from(vehicles)
    .innerJoin(clients, eq(clients.id, vehicles.clientId))
    .innerJoin(vehicleServices, eq(vehicleServices.vehicleId, vehicles.id))
    .where(and(isOneOf(clients.id, clientIds), sql`(${wasActive}) <> ${isActiveVehicle}`));
}

/** Marks as stale the vehicles that depend on records which have no vehicle id column. */
function defineDependency(
  keyColumn: SQLiteColumn,
  listDependents: (reader: Reader, keys: string[]) => Promise<{ vehicleId: string }[]>,
): Projection {
  return {
    keyColumns: [keyColumn],
    rebuildColumns: [],
    async refreshRows(tx, keys) {
      for (const { vehicleId } of await listDependents(tx, keys)) {
        tx.staleKeys.get(vehicleServicesProjection)?.add(vehicleId);
      }
    },
  };
}

/** Must be refreshed in this order, after `jobVehiclesProjection`. */
export const serviceProjections = [
  defineDependency(maintenanceTemplates.id, listTemplateVehicles),
  defineDependency(clients.id, listToggledVehicles),
  defineDependency(jobs.id, async (reader, jobIds) => {
    const previousBookings = await reader
      .select({ vehicleId: vehicleServices.vehicleId })
      .from(vehicleServices)
      .where(isOneOf(vehicleServices.jobId, jobIds));
    const currentBookings = await listBookings(reader, isOneOf(jobVehicles.jobId, jobIds));
    return [...previousBookings, ...currentBookings];
  }),
  vehicleServicesProjection,
];
