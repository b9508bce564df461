import type { VehicleYear } from "@/database/repositories/expenses/mileage-log";
import type { DataColumn } from "@/documents/columns";

export const NO_VEHICLE_LABEL = "No vehicle";

export const VEHICLE_YEAR_COLUMNS: DataColumn<VehicleYear>[] = [
  {
    header: "Vehicle",
    kind: "text",
    getValue: ({ vehicle }) => vehicle?.data.name ?? NO_VEHICLE_LABEL,
  },
  { header: "Plate", kind: "text", getValue: ({ vehicle }) => vehicle?.data.plate },
  { header: "In service", kind: "date", getValue: ({ vehicle }) => vehicle?.data.inServiceDate },
  { header: "Start odometer", kind: "decimal", getValue: ({ readings }) => readings.startOdometer },
  { header: "End odometer", kind: "decimal", getValue: ({ readings }) => readings.endOdometer },
  { header: "Total miles", kind: "decimal", getValue: ({ usage }) => usage.totalMiles },
  { header: "Business miles", kind: "decimal", getValue: ({ summary }) => summary.businessMiles },
  { header: "Commuting miles", kind: "decimal", getValue: ({ summary }) => summary.commutingMiles },
  { header: "Other miles", kind: "decimal", getValue: ({ usage }) => usage.otherMiles },
  { header: "Deduction", kind: "money", getValue: ({ summary }) => summary.deductionCents },
  {
    header: "Parking and tolls",
    kind: "money",
    getValue: ({ summary }) => summary.parkingAndTollsCents,
  },
];
