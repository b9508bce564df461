import { and, not } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import { findLogEntries, type LogEntry } from "@/database/repositories/expenses/mileage-log";
import { isRunning, trips } from "@/database/schema/mileage";
import { appointments } from "@/database/schema/schedule";
import { timeEntries } from "@/database/schema/time";
import { TRIP_COLUMNS } from "@/documents/mileage/trip-columns";
import type { Appointment, TimeEntry } from "@/domain/entities";
import { calculateLaborCents } from "@/domain/labor";
import type { ExportTable } from "@/export/export-table";
import { CLIENT_COLUMN, JOB_COLUMN, type RelatedRecords } from "@/export/related-records";

import { defineRowsByTime } from "./row-sources";

export const timeEntryExportTable: ExportTable<TimeEntry & RelatedRecords> = {
  title: "Time entries",
  columns: [
    { header: "Started", kind: "instant", getValue: ({ data }) => data.start },
    { header: "Ended", kind: "instant", getValue: ({ data }) => data.end },
    JOB_COLUMN,
    CLIENT_COLUMN,
    { header: "Description", kind: "text", getValue: ({ data }) => data.description },
    { header: "Billable", kind: "boolean", getValue: ({ data }) => data.billable },
    { header: "Minutes", kind: "decimal", getValue: ({ data }) => data.minutes },
    { header: "Hourly rate", kind: "money", getValue: ({ data }) => data.rateCents },
    {
      header: "Labor",
      kind: "money",
      getValue: ({ data }) => calculateLaborCents(data.minutes, data.rateCents),
    },
  ],
  pdfHeaders: ["Started", "Job", "Client", "Billable", "Minutes", "Labor"],
  ...defineRowsByTime("timeEntry", timeEntries.start, "instant"),
};

export const appointmentExportTable: ExportTable<Appointment & RelatedRecords> = {
  title: "Appointments",
  columns: [
    { header: "Start", kind: "instant", getValue: ({ data }) => data.start },
    { header: "End", kind: "instant", getValue: ({ data }) => data.end },
    { header: "Title", kind: "text", getValue: ({ data }) => data.title },
    CLIENT_COLUMN,
    JOB_COLUMN,
    { header: "Address", kind: "text", getValue: ({ data }) => data.address },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notes },
  ],
  pdfHeaders: ["Start", "Title", "Client", "Address"],
  ...defineRowsByTime("appointment", appointments.start, "instant"),
};

export const tripExportTable: ExportTable<LogEntry> = {
  title: "Trips",
  columns: TRIP_COLUMNS,
  pdfHeaders: ["Date", "Type", "Purpose", "Destination", "Miles", "Deduction"],
  idColumn: trips.id,
  sortColumn: trips.start,
  sortKind: "instant",
  condition: and(isNotDeleted(trips), not(isRunning(trips))),
  findRows: findLogEntries,
};
