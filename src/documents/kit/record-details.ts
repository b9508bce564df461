import type { BillToSnapshot, VehicleSnapshot } from "@/domain/entities";
import { formatOdometer, formatUnitNumber, formatVehicleName } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

import type { DetailsColumn } from "./blocks";

export function buildClientColumn(title: string, client: BillToSnapshot): DetailsColumn {
  const { name, company, address, phone, email } = client;
  const heading = company ?? name;
  return { title, heading, lines: [name !== heading && `Attn: ${name}`, address, phone, email] };
}

/** "Unit 12 · 2019 Ford Transit" */
export function formatVehicleHeading(vehicle: VehicleSnapshot): string {
  return joinDetails([formatUnitNumber(vehicle.unitNumber), formatVehicleName(vehicle)]);
}

function listVehicleIdentifiers({ vin, plate, odometer = 0 }: VehicleSnapshot) {
  return [
    { label: "VIN", value: vin },
    { label: "Plate", value: plate },
    { label: "Odometer", value: formatOdometer(odometer) },
  ];
}

/** "VIN 1HGCM82633A004352 · Plate KLM-4821 · Odometer 61,204 mi" */
export function formatVehicleIdentifiers(vehicle: VehicleSnapshot): string {
  return joinDetails(
    listVehicleIdentifiers(vehicle).map(({ label, value }) => value && `${label} ${value}`),
  );
}

export function buildVehicleColumn(vehicle: VehicleSnapshot): DetailsColumn {
  return {
    title: "Vehicle",
    heading: formatVehicleHeading(vehicle),
    values: listVehicleIdentifiers(vehicle),
  };
}
