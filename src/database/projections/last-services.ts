import { and, eq, inArray, isNull, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { maintenanceRecordOrder } from "@/database/repositories/maintenance/maintenance-records";
import {
  findLatestReadings,
  findOdometerHistories,
} from "@/database/repositories/vehicles/odometers";
import { clients } from "@/database/schema/clients";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import { maintenanceRecords, reminders } from "@/database/schema/maintenance";
import { type lastServices, serviceIntervals } from "@/database/schema/service-projections";
import { vehicles } from "@/database/schema/vehicles";
import type { ReminderStatus } from "@/domain/entities";
import { OPEN_JOB_STATUSES } from "@/domain/jobs/jobs";
import { getReminderList } from "@/domain/maintenance/reminders";
import { findStartOdometer, isMatchingRecord } from "@/domain/maintenance/service-intervals";
import { groupBy } from "@/utils/collections";

type LastService = typeof lastServices.$inferInsert;

/** The fields of a maintenance record that `isMatchingRecord` reads. */
export const recordMatchFields = {
  service: sql<string>`data ->> 'service'`,
  templateId: sql<string | null>`data ->> 'templateId'`,
};

/** Matches a scheduled or in-progress job that includes a service. */
export const isBooking = and(
  inArray(jobs.status, OPEN_JOB_STATUSES),
  sql`json_array_length(${jobs.data}, '$.maintenanceTemplateIds') > 0`,
);

/** Matches a vehicle that is not deleted and whose client is neither deleted nor archived. */
export const isActiveVehicle = and(
  isNotDeleted(vehicles),
  isNotDeleted(clients),
  isNull(clients.archivedAt),
);

const vehicleIdsPlaceholder = sql.placeholder("vehicleIds");

const selectTemplates = defineBulkQuery(
  { templateId: serviceIntervals.templateId, service: serviceIntervals.service },
  (selection) => selection.from(serviceIntervals),
);

const selectRecords = defineBulkQuery(
  {
    ...recordMatchFields,
    id: maintenanceRecords.id,
    vehicleId: maintenanceRecords.vehicleId,
    date: maintenanceRecords.date,
    odometer: sql<number>`data ->> 'odometer'`,
  },
  (selection) =>
    selection
      .from(maintenanceRecords)
      .where(
        and(
          isOneOf(maintenanceRecords.vehicleId, vehicleIdsPlaceholder),
          isNotDeleted(maintenanceRecords),
        ),
      )
      .orderBy(...maintenanceRecordOrder),
);

const selectActiveVehicles = defineBulkQuery({ id: vehicles.id }, (selection) =>
  selection
    .from(vehicles)
    .innerJoin(clients, eq(clients.id, vehicles.clientId))
    .where(and(isOneOf(vehicles.id, vehicleIdsPlaceholder), isActiveVehicle)),
);

const selectReminders = defineBulkQuery(
  {
    recordId: sql<string>`data ->> 'maintenanceRecordId'`,
    templateId: sql<string>`data ->> 'templateId'`,
    status: sql<ReminderStatus>`data ->> 'status'`,
    sentAt: sql<string | null>`data ->> 'sentAt'`,
  },
  (selection) =>
    selection
      .from(reminders)
      .where(and(isOneOf(reminders.vehicleId, vehicleIdsPlaceholder), isNotDeleted(reminders))),
);

// The cross join starts from the few open jobs, not from every job that the vehicles ever had.
const selectBookings = defineBulkQuery(
  { vehicleId: jobVehicles.vehicleId, jobId: jobs.id, job: jobs.data },
  (selection) =>
    selection
      .from(jobs)
      .crossJoin(jobVehicles)
      .where(
        and(
          isBooking,
          eq(jobVehicles.jobId, jobs.id),
          isOneOf(jobVehicles.vehicleId, vehicleIdsPlaceholder),
        ),
      ),
);

/** Pairs each template with the latest record that matches it, for each of `vehicleIds`. */
async function listLatestMatches(reader: Reader, vehicleIds: string[]) {
  const records = await selectRecords(reader, { vehicleIds });
  const templates = records.length > 0 ? await selectTemplates(reader) : [];
  return [...groupBy(records, ({ vehicleId }) => vehicleId).values()].flatMap((vehicleRecords) =>
    templates.flatMap((template) => {
      const record = vehicleRecords.find((candidate) => isMatchingRecord(candidate, template));
      return record ? { record, templateId: template.templateId } : [];
    }),
  );
}

export async function buildLastServices(
  reader: Reader,
  staleVehicleIds: string[],
): Promise<LastService[]> {
  const matches = await listLatestMatches(reader, staleVehicleIds);
  if (matches.length === 0) return [];

  const vehicleIds = [...new Set(matches.map(({ record }) => record.vehicleId))];
  const latestReadings = await findLatestReadings(reader, vehicleIds);
  // Only a record without a reading needs the vehicle's whole history.
  const histories = await findOdometerHistories(
    reader,
    matches.filter(({ record }) => !record.odometer).map(({ record }) => record.vehicleId),
  );
  const activeVehicles = await selectActiveVehicles(reader, { vehicleIds });
  const activeVehicleIds = new Set(activeVehicles.map(({ id }) => id));
  const remindersByRecordId = groupBy(
    await selectReminders(reader, { vehicleIds }),
    ({ recordId }) => recordId,
  );
  const bookingsByVehicleId = groupBy(
    await selectBookings(reader, { vehicleIds }),
    ({ vehicleId }) => vehicleId,
  );

  return matches.map(({ record, templateId }) => {
    const { vehicleId } = record;
    const startOdometer = findStartOdometer(record, histories.get(vehicleId) ?? []);
    const reading = latestReadings.get(vehicleId)?.at(0);
    const reminder = remindersByRecordId
      .get(record.id)
      ?.find((candidate) => candidate.templateId === templateId);
    const booking = bookingsByVehicleId
      .get(vehicleId)
      ?.find(({ job }) => job.maintenanceTemplateIds.includes(templateId));
    const reminderList = getReminderList(reminder?.status, { hasOpenJob: booking !== undefined });
    return {
      vehicleId,
      templateId,
      maintenanceRecordId: record.id,
      startDate: record.date,
      startOdometer,
      drivenMiles: reading && startOdometer ? reading.odometer - startOdometer : null,
      readingDate: reading?.date,
      reminderList: activeVehicleIds.has(vehicleId) ? reminderList : null,
      sentAt: reminder?.sentAt,
      jobId: booking?.jobId,
    };
  });
}
