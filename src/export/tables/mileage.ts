import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import type { MileageRate, ServiceVehicle, YearlyOdometer } from "@/domain/entities";
import { toDatedRate } from "@/domain/expenses/mileage-rates";
import type { ExportTable } from "@/export/export-table";
import { findDataById } from "@/export/related-records";

import { defineRowsByCreation } from "./row-sources";

export const serviceVehicleExportTable: ExportTable<ServiceVehicle> = {
  title: "Service vehicles",
  columns: [
    { header: "Name", kind: "text", getValue: ({ data }) => data.name },
    { header: "Plate", kind: "text", getValue: ({ data }) => data.plate },
    { header: "In service since", kind: "date", getValue: ({ data }) => data.inServiceDate },
    { header: "Archived", kind: "boolean", getValue: ({ data }) => data.archivedAt !== undefined },
  ],
  ...defineRowsByCreation("serviceVehicle"),
};

type YearlyOdometerRow = YearlyOdometer & { vehicleName?: string };

async function findYearlyOdometerRows(reader: Reader, ids: string[]): Promise<YearlyOdometerRow[]> {
  const records = await findRecords(reader, "yearlyOdometer", ids);
  const vehicleIds = records.map(({ data }) => data.serviceVehicleId);
  const vehicles = await findDataById(reader, "serviceVehicle", vehicleIds);
  return records.map((record) => ({
    ...record,
    vehicleName: vehicles.get(record.data.serviceVehicleId)?.name,
  }));
}

export const yearlyOdometerExportTable: ExportTable<YearlyOdometerRow> = {
  title: "Yearly odometer",
  columns: [
    { header: "Service vehicle", kind: "text", getValue: ({ vehicleName }) => vehicleName },
    { header: "Year", kind: "text", getValue: ({ data }) => String(data.year) },
    { header: "Start", kind: "decimal", getValue: ({ data }) => data.startOdometer },
    { header: "End", kind: "decimal", getValue: ({ data }) => data.endOdometer },
  ],
  ...defineRowsByCreation("yearlyOdometer"),
  findRows: findYearlyOdometerRows,
};

export const mileageRateExportTable: ExportTable<MileageRate> = {
  title: "Your mileage rates",
  columns: [
    { header: "From", kind: "date", getValue: ({ data }) => toDatedRate(data).startDate },
    { header: "Through", kind: "date", getValue: ({ data }) => toDatedRate(data).endDate },
    { header: "Dollars per mile", kind: "decimal", getValue: ({ data }) => data.ratePerMile },
  ],
  ...defineRowsByCreation("mileageRate"),
};
