import { asc, eq, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { clients } from "@/database/schema/clients";
import { maintenanceTemplates } from "@/database/schema/maintenance";
import {
  type VehicleService,
  vehicleServiceFields,
  vehicleServices,
  vehicleServiceTables,
} from "@/database/schema/vehicle-services";
import { vehicles } from "@/database/schema/vehicles";
import type { ClientData, MaintenanceTemplateData, VehicleData } from "@/domain/entities";
import { indexById } from "@/utils/collections";

/** The tables that a `ServiceDetail` is read from. */
export const serviceDetailTables = [
  ...vehicleServiceTables,
  maintenanceTemplates,
  vehicles,
  clients,
];

export interface ServiceDetail extends VehicleService {
  /** Unique per vehicle and template. */
  id: string;
  template: MaintenanceTemplateData;
  vehicle: VehicleData;
  /** Undefined until the client has been pulled. */
  client?: ClientData;
}

const idsPlaceholder = sql.placeholder("ids");

const selectTemplates = defineBulkQuery(
  { id: maintenanceTemplates.id, template: maintenanceTemplates.data },
  (selection) =>
    selection.from(maintenanceTemplates).where(isOneOf(maintenanceTemplates.id, idsPlaceholder)),
);

const selectOwnedVehicles = defineBulkQuery(
  { id: vehicles.id, vehicle: vehicles.data, client: clients.data },
  (selection) =>
    selection
      .from(vehicles)
      .leftJoin(clients, eq(clients.id, vehicles.clientId))
      .where(isOneOf(vehicles.id, idsPlaceholder)),
);

const selectVehicleServices = defineBulkQuery(vehicleServiceFields, (selection) =>
  selection
    .from(vehicleServices)
    .where(eq(vehicleServices.vehicleId, sql.placeholder("vehicleId")))
    .orderBy(
      asc(vehicleServices.dueFrom),
      asc(vehicleServices.overdueFrom),
      asc(vehicleServices.remainingMiles),
      asc(vehicleServices.templateId),
    ),
);

export async function attachServiceDetails(
  reader: Reader,
  services: VehicleService[],
): Promise<ServiceDetail[]> {
  if (services.length === 0) return [];
  const templateIds = services.map(({ templateId }) => templateId);
  const templatesById = indexById(await selectTemplates(reader, { ids: templateIds }));
  const vehicleIds = services.map(({ vehicleId }) => vehicleId);
  const vehiclesById = indexById(await selectOwnedVehicles(reader, { ids: vehicleIds }));

  return services.flatMap((service) => {
    const template = templatesById.get(service.templateId)?.template;
    const { vehicle, client } = vehiclesById.get(service.vehicleId) ?? {};
    if (!template || !vehicle) return [];
    const id = `${service.vehicleId}/${service.templateId}`;
    return { id, template, vehicle, client: client ?? undefined, ...service };
  });
}

/** Lists a vehicle's services in the order in which they come due. */
export async function listVehicleServices(
  reader: Reader,
  vehicleId: string,
): Promise<ServiceDetail[]> {
  return attachServiceDetails(reader, await selectVehicleServices(reader, { vehicleId }));
}
