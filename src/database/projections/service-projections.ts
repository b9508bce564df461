import { and, eq, isNotNull, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery, definePreparedQuery } from "@/database/prepared-query";
import { findRecords } from "@/database/records";
import { clients } from "@/database/schema/clients";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { jobVehicles } from "@/database/schema/job-vehicles";
import { jobs } from "@/database/schema/jobs";
import { maintenanceRecords, maintenanceTemplates, reminders } from "@/database/schema/maintenance";
import { lastServices, serviceIntervals } from "@/database/schema/service-projections";
import { odometerReadings, vehicles } from "@/database/schema/vehicles";
import { isMatchingRecord } from "@/domain/maintenance/service-intervals";

import { defineDependency } from "./dependency";
import { buildLastServices, isActiveVehicle, isBooking, recordMatchFields } from "./last-services";
import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";

const ids = sql.placeholder("ids");

/** The vehicles whose reminders a write to one of the clients `ids` has turned on or off. */
const selectToggledVehicles = defineBulkQuery({ key: vehicles.id }, (selection) => {
  const wasActive = isNotNull(lastServices.reminderList);
  return selection
    .from(vehicles)
    .innerJoin(clients, eq(clients.id, vehicles.clientId))
    .innerJoin(lastServices, eq(lastServices.vehicleId, vehicles.id))
    .where(and(isOneOf(clients.id, ids), sql`(${wasActive}) <> ${isActiveVehicle}`));
});

/** The vehicles on which one of the jobs `ids` booked a service before a write, or does now. */
const selectBookedVehicles = defineBulkQuery({ key: sql<string>`vehicle_id` }, (selection) =>
  selection.from(sql`(
    select vehicle_id from ${lastServices} where ${isOneOf(lastServices.jobId, ids)}
    union all
    select vehicle_id from ${jobVehicles} cross join ${jobs} on ${jobs.id} = ${jobVehicles.jobId}
    where ${isOneOf(jobVehicles.jobId, ids)} and ${isBooking}
  )`),
);

/** The templates among `ids` that are new or have another service. */
const selectServiceChanges = definePreparedQuery((reader) => {
  const { id, data } = maintenanceTemplates;
  const currentService = sql<string>`${data} ->> 'service'`;
  return reader
    .select({ templateId: id, previousService: serviceIntervals.service, currentService })
    .from(maintenanceTemplates)
    .leftJoin(serviceIntervals, eq(serviceIntervals.templateId, id))
    .where(and(isOneOf(id, ids), sql`${serviceIntervals.service} is not ${currentService}`));
});

const selectRecordGroups = definePreparedQuery((reader) => {
  const vehicleIds = sql`json_group_array(vehicle_id)`.mapWith((json): string[] =>
    JSON.parse(json),
  );
  return reader
    .select({ ...recordMatchFields, vehicleIds })
    .from(maintenanceRecords)
    .groupBy(recordMatchFields.service, recordMatchFields.templateId);
});

/** Lists the vehicles with a record that has begun or ceased to match one of the templates `ids`. */
async function listRematchedVehicles(
  reader: Reader,
  values: { ids: string[] },
): Promise<{ key: string }[]> {
  const changes = await selectServiceChanges(reader, values);
  if (changes.length === 0) return [];

  const rematchedGroups = (await selectRecordGroups(reader)).filter((group) =>
    changes.some(({ templateId, previousService, currentService }) => {
      const wasMatch =
        previousService !== null &&
        isMatchingRecord(group, { templateId, service: previousService });
      return wasMatch !== isMatchingRecord(group, { templateId, service: currentService });
    }),
  );
  return rematchedGroups.flatMap(({ vehicleIds }) => vehicleIds.map((key) => ({ key })));
}

const serviceIntervalsProjection: Projection = {
  keyColumns: [maintenanceTemplates.id],
  rebuildColumn: maintenanceTemplates.id,
  outputColumns: [serviceIntervals.templateId],
  async writeRows(tx, keys) {
    const templates = await findRecords(tx, "maintenanceTemplate", keys);
    const rows = templates.map(({ id, deletedAt, data }) => ({
      templateId: id,
      service: data.service,
      intervalDays: data.intervalDays || null,
      intervalMiles: data.intervalMiles || null,
      deletedAt,
    }));
    await insertRows(tx, serviceIntervals, rows);
  },
};

const lastServicesProjection: Projection = {
  keyColumns: [
    vehicles.id,
    maintenanceRecords.vehicleId,
    odometerReadings.vehicleId,
    diagnosticScans.vehicleId,
    reminders.vehicleId,
  ],
  rebuildColumn: vehicles.id,
  outputColumns: [lastServices.vehicleId],
  async writeRows(tx, keys) {
    const rows = await buildLastServices(tx, keys);
    await insertRows(tx, lastServices, rows);
  },
};

/** Must be refreshed in this order, after `jobVehiclesProjection`. */
export const serviceProjections = [
  defineDependency(lastServicesProjection, [maintenanceTemplates.id], listRematchedVehicles),
  defineDependency(lastServicesProjection, [clients.id], selectToggledVehicles),
  defineDependency(lastServicesProjection, [jobs.id], selectBookedVehicles),
  serviceIntervalsProjection,
  lastServicesProjection,
];
