import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import type { DataColumn } from "@/documents/columns";
import type { ClientData, JobData, PartData, SupplierData, VehicleData } from "@/domain/entities";
import type { EntityData, EntityName } from "@/domain/records";
import { formatVehicleName } from "@/domain/vehicles/vehicles";

interface References {
  clientId?: string;
  vehicleId?: string;
  jobId?: string;
  partId?: string;
  supplierId?: string;
}

export interface RelatedRecords {
  client?: ClientData;
  vehicle?: VehicleData;
  job?: JobData;
  part?: PartData;
  supplier?: SupplierData;
}

type RelatedColumn = DataColumn<RelatedRecords>;

export const CLIENT_COLUMN: RelatedColumn = {
  header: "Client",
  kind: "text",
  getValue: ({ client }) => client?.name,
};
export const VEHICLE_COLUMN: RelatedColumn = {
  header: "Vehicle",
  kind: "text",
  getValue: ({ vehicle }) => vehicle && formatVehicleName(vehicle),
};
export const VIN_COLUMN: RelatedColumn = {
  header: "VIN",
  kind: "text",
  getValue: ({ vehicle }) => vehicle?.vin,
};
export const JOB_COLUMN: RelatedColumn = {
  header: "Job",
  kind: "text",
  getValue: ({ job }) => job?.title,
};
export const SUPPLIER_COLUMN: RelatedColumn = {
  header: "Supplier",
  kind: "text",
  getValue: ({ supplier }) => supplier?.name,
};

export async function findDataById<E extends EntityName>(
  reader: Reader,
  entity: E,
  ids: readonly (string | undefined)[],
): Promise<Map<string | undefined, EntityData<E>>> {
  const records = await findRecords(
    reader,
    entity,
    ids.filter((id) => id !== undefined),
  );
  return new Map(records.map(({ id, data }) => [id, data]));
}

/** Adds the records that each row refers to. A row without a client takes its job's or vehicle's. */
export async function attachRelatedRecords<Row extends { data: References }>(
  reader: Reader,
  rows: readonly Row[],
): Promise<(Row & RelatedRecords)[]> {
  const listIds = (field: keyof References) => rows.map(({ data }) => data[field]);
  const jobs = await findDataById(reader, "job", listIds("jobId"));
  const vehicles = await findDataById(reader, "vehicle", listIds("vehicleId"));
  const parts = await findDataById(reader, "part", listIds("partId"));
  const suppliers = await findDataById(reader, "supplier", listIds("supplierId"));
  const clientIds = rows.map(
    ({ data }) => data.clientId ?? (jobs.get(data.jobId) ?? vehicles.get(data.vehicleId))?.clientId,
  );
  const clients = await findDataById(reader, "client", clientIds);

  return rows.map((row, index) => ({
    ...row,
    client: clients.get(clientIds[index]),
    vehicle: vehicles.get(row.data.vehicleId),
    job: jobs.get(row.data.jobId),
    part: parts.get(row.data.partId),
    supplier: suppliers.get(row.data.supplierId),
  }));
}
