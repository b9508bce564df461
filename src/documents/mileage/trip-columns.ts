import type { LogEntry } from "@/database/repositories/expenses/mileage-log";
import type { DataColumn } from "@/documents/columns";
import type { DistanceSource } from "@/domain/entities";
import { getTripDeductionCents } from "@/domain/expenses/mileage-log";
import { listMissingFields, TRIP_CATEGORY_LABELS } from "@/domain/expenses/trips";

export const DISTANCE_SOURCE_LABELS: Record<DistanceSource, string> = {
  gps: "GPS",
  odometer: "Odometer",
  manual: "Typed",
};

export const TRIP_COLUMNS: DataColumn<LogEntry>[] = [
  { header: "Date", kind: "date", getValue: ({ date }) => date },
  { header: "Type", kind: "text", getValue: ({ data }) => TRIP_CATEGORY_LABELS[data.category] },
  { header: "Purpose", kind: "text", getValue: ({ data }) => data.purpose },
  { header: "From", kind: "text", getValue: ({ data }) => data.startAddr },
  { header: "Destination", kind: "text", getValue: ({ data }) => data.endAddr },
  { header: "Miles", kind: "decimal", getValue: ({ data }) => data.miles },
  { header: "Rate per mile", kind: "decimal", getValue: ({ ratePerMile }) => ratePerMile },
  { header: "Deduction", kind: "money", getValue: getTripDeductionCents },
  { header: "Parking", kind: "money", getValue: ({ data }) => data.parkingCents },
  { header: "Tolls", kind: "money", getValue: ({ data }) => data.tollsCents },
  { header: "Vehicle", kind: "text", getValue: ({ vehicleName }) => vehicleName },
  { header: "Client", kind: "text", getValue: ({ clientName }) => clientName },
  { header: "Job", kind: "text", getValue: ({ jobTitle }) => jobTitle },
  { header: "Started", kind: "instant", getValue: ({ data }) => data.start },
  { header: "Ended", kind: "instant", getValue: ({ data }) => data.end },
  {
    header: "Measured by",
    kind: "text",
    getValue: ({ data }) => data.distanceSource && DISTANCE_SOURCE_LABELS[data.distanceSource],
  },
  { header: "Start odometer", kind: "decimal", getValue: ({ data }) => data.startOdometer },
  { header: "End odometer", kind: "decimal", getValue: ({ data }) => data.endOdometer },
  { header: "Logged", kind: "instant", getValue: ({ createdAt }) => createdAt },
  { header: "Missing", kind: "text", getValue: ({ data }) => listMissingFields(data).join(", ") },
];
