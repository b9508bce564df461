import { and, eq, isNotNull, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { maintenanceRecords, maintenanceTemplates } from "@/database/schema/maintenance";
import {
  type VehicleService,
  vehicleServiceFields,
  vehicleServices,
} from "@/database/schema/vehicle-services";
import { odometerReadings } from "@/database/schema/vehicles";
import type {
  DiagnosticScan,
  MaintenanceRecord,
  MaintenanceTemplateData,
  OdometerReading,
} from "@/domain/entities";
import type { ExportTable } from "@/export/export-table";
import {
  attachRelatedRecords,
  CLIENT_COLUMN,
  JOB_COLUMN,
  type RelatedRecords,
  VEHICLE_COLUMN,
  VIN_COLUMN,
} from "@/export/related-records";

import { defineRowsByTime } from "./row-sources";

export const maintenanceRecordExportTable: ExportTable<MaintenanceRecord & RelatedRecords> = {
  title: "Maintenance records",
  columns: [
    { header: "Date", kind: "date", getValue: ({ data }) => data.date },
    CLIENT_COLUMN,
    VEHICLE_COLUMN,
    VIN_COLUMN,
    { header: "Service", kind: "text", getValue: ({ data }) => data.service },
    { header: "Odometer", kind: "decimal", getValue: ({ data }) => data.odometer || undefined },
    JOB_COLUMN,
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Date", "Client", "Vehicle", "Service", "Odometer"],
  ...defineRowsByTime("maintenanceRecord", maintenanceRecords.date, "date"),
};

export const odometerReadingExportTable: ExportTable<OdometerReading & RelatedRecords> = {
  title: "Odometer readings",
  columns: [
    { header: "Date", kind: "date", getValue: ({ data }) => data.date },
    CLIENT_COLUMN,
    VEHICLE_COLUMN,
    VIN_COLUMN,
    { header: "Odometer", kind: "decimal", getValue: ({ data }) => data.odometer },
    JOB_COLUMN,
  ],
  ...defineRowsByTime("odometerReading", odometerReadings.date, "date"),
};

/** `id` is that of the maintenance record that started the interval. */
type ReminderRow = RelatedRecords & {
  id: string;
  data: MaintenanceRecord["data"];
  service: VehicleService;
  template: MaintenanceTemplateData;
};

const startsReminder = and(
  eq(vehicleServices.vehicleId, maintenanceRecords.vehicleId),
  eq(vehicleServices.maintenanceRecordId, maintenanceRecords.id),
  isNotNull(vehicleServices.reminderList),
);

async function findReminderRows(reader: Reader, ids: string[]): Promise<ReminderRow[]> {
  const { id, data } = maintenanceRecords;
  const rows = await reader
    .select({ id, data, service: vehicleServiceFields, template: maintenanceTemplates.data })
    .from(maintenanceRecords)
    .innerJoin(vehicleServices, startsReminder)
    .innerJoin(maintenanceTemplates, eq(maintenanceTemplates.id, vehicleServices.templateId))
    .where(isOneOf(id, ids));
  return attachRelatedRecords(reader, rows);
}

/** Each vehicle's next services. A date range applies to the date on which one was last done. */
export const reminderExportTable: ExportTable<ReminderRow> = {
  title: "Reminders",
  columns: [
    CLIENT_COLUMN,
    { header: "Phone", kind: "text", getValue: ({ client }) => client?.phone },
    VEHICLE_COLUMN,
    { header: "Service", kind: "text", getValue: ({ template }) => template.name },
    { header: "Last done", kind: "date", getValue: ({ data }) => data.date },
    { header: "Due", kind: "date", getValue: ({ service }) => service.dueDate ?? undefined },
    {
      header: "Due at miles",
      kind: "decimal",
      getValue: ({ service }) => service.dueOdometer ?? undefined,
    },
    { header: "Reminded", kind: "instant", getValue: ({ service }) => service.sentAt ?? undefined },
    {
      header: "Booked",
      kind: "boolean",
      getValue: ({ service }) => service.reminderList === "booked",
    },
    {
      header: "Dismissed",
      kind: "boolean",
      getValue: ({ service }) => service.reminderList === "dismissed",
    },
  ],
  pdfHeaders: ["Client", "Vehicle", "Service", "Last done", "Due", "Due at miles"],
  idColumn: maintenanceRecords.id,
  sortColumn: maintenanceRecords.date,
  sortKind: "date",
  condition: sql`exists (select 1 from ${vehicleServices} where ${startsReminder})`,
  findRows: findReminderRows,
};

export const scanExportTable: ExportTable<DiagnosticScan & RelatedRecords> = {
  title: "OBD2 scans",
  columns: [
    { header: "Time", kind: "instant", getValue: ({ data }) => data.at },
    CLIENT_COLUMN,
    VEHICLE_COLUMN,
    VIN_COLUMN,
    { header: "Stored codes", kind: "text", getValue: ({ data }) => data.codes.join(", ") },
    {
      header: "Pending codes",
      kind: "text",
      getValue: ({ data }) => data.pendingCodes?.join(", "),
    },
    {
      header: "Permanent codes",
      kind: "text",
      getValue: ({ data }) => data.permanentCodes?.join(", "),
    },
    {
      header: "Check engine light",
      kind: "boolean",
      getValue: ({ data }) => data.checkEngineLightOn,
    },
    { header: "Volts", kind: "decimal", getValue: ({ data }) => data.voltage },
    { header: "Odometer", kind: "decimal", getValue: ({ data }) => data.odometer },
    JOB_COLUMN,
  ],
  pdfHeaders: ["Time", "Client", "Vehicle", "Stored codes", "Odometer"],
  ...defineRowsByTime("diagnosticScan", diagnosticScans.at, "instant"),
};
