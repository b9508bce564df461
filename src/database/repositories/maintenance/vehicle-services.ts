import { eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import { syncedTables } from "@/database/schema/synced-tables";
import { type VehicleService, vehicleServices } from "@/database/schema/vehicle-services";
import type { ClientData, MaintenanceTemplateData, VehicleData } from "@/domain/entities";
import { indexById } from "@/utils/collections";

/** The tables that a `ServiceDetail` is read from. */
export const serviceDetailTables = [
  vehicleServices,
  syncedTables.maintenanceTemplate,
  syncedTables.vehicle,
  syncedTables.client,
];

export interface ServiceDetail extends VehicleService {
  /** Unique per vehicle and template. */
  id: string;
  template: MaintenanceTemplateData;
  vehicle: VehicleData;
  /** Undefined until the client has been pulled. */
  client?: ClientData;
}

export async function attachServiceDetails(
  reader: Reader,
  services: VehicleService[],
): Promise<ServiceDetail[]> {
  const templateIds = services.map(({ templateId }) => templateId);
  const templatesById = indexById(await findRecords(reader, "maintenanceTemplate", templateIds));
  const vehicleIds = services.map(({ vehicleId }) => vehicleId);
  const vehicles = await findRecords(reader, "vehicle", vehicleIds);
  const vehiclesById = indexById(vehicles);
  const clientIds = vehicles.map(({ data }) => data.clientId);
  const clientsById = indexById(await findRecords(reader, "client", clientIds));

  return services.flatMap((service) => {
    const template = templatesById.get(service.templateId)?.data;
    const vehicle = vehiclesById.get(service.vehicleId)?.data;
    if (!template || !vehicle) return [];
    const id = `${service.vehicleId}/${service.templateId}`;
    return { ...service, id, template, vehicle, client: clientsById.get(vehicle.clientId)?.data };
  });
}

/** Lists a vehicle's services in the order in which they come due. */
export async function listVehicleServices(
  reader: Reader,
  vehicleId: string,
): Promise<ServiceDetail[]> {
  const services = await reader
    .select()
    .from(vehicleServices)
    .where(eq(vehicleServices.vehicleId, vehicleId))
    .orderBy(vehicleServices.dueFrom, vehicleServices.overdueFrom, vehicleServices.remainingMiles);
  return attachServiceDetails(reader, services);
}
