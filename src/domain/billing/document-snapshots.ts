import type {
  BillToSnapshot,
  BusinessSettingsData,
  BusinessSnapshot,
  ClientData,
  Vehicle,
  VehicleSnapshot,
} from "@/domain/entities";

export function createBillToSnapshot(client: ClientData): BillToSnapshot {
  const { name, company, address, phone, email, taxId } = client;
  return { name, company, address, phone, email, taxId };
}

export function createVehicleSnapshot({ id, data }: Pick<Vehicle, "id" | "data">): VehicleSnapshot {
  const { year, make, model, vin, plate, unitNumber } = data;
  const odometer = data.odometer > 0 ? data.odometer : undefined;
  return { vehicleId: id, year, make, model, vin, plate, unitNumber, odometer };
}

export function createBusinessSnapshot(business: BusinessSettingsData): BusinessSnapshot {
  const { name, address, phone, email, website, registrationNumber, logoRemoteId } = business;
  return { name, address, phone, email, website, registrationNumber, logoRemoteId };
}
