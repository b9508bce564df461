import type { MaintenanceTemplateData } from "@/domain/entities";
import { deriveRecordId } from "@/domain/record-ids";

/**
 * Each key is part of a record id, so it must never change. The starter blueprint with the same
 * key performs the service.
 */
const STARTER_INTERVALS: Record<string, Omit<MaintenanceTemplateData, "service">> = {
  "oil-change": { name: "Oil and filter", intervalMiles: 5000, intervalDays: 180 },
  "tire-rotation": { name: "Tire rotation", intervalMiles: 7500, intervalDays: 180 },
  "engine-air-filter": { name: "Engine air filter", intervalMiles: 30_000, intervalDays: 1095 },
  "cabin-air-filter": { name: "Cabin air filter", intervalMiles: 15_000, intervalDays: 365 },
  "brake-fluid": { name: "Brake fluid", intervalDays: 730 },
  coolant: { name: "Coolant", intervalMiles: 60_000, intervalDays: 1825 },
  "transmission-fluid": { name: "Transmission fluid", intervalMiles: 60_000 },
  "spark-plugs": { name: "Spark plugs", intervalMiles: 90_000 },
  "serpentine-belt": { name: "Serpentine belt", intervalMiles: 90_000 },
  battery: { name: "Battery", intervalDays: 1460 },
};

export function deriveStarterTemplateId(key: string): string {
  return deriveRecordId("maintenanceTemplate", key);
}

export const STARTER_MAINTENANCE_TEMPLATES: { id: string; data: MaintenanceTemplateData }[] =
  Object.entries(STARTER_INTERVALS).map(([key, fields]) => ({
    id: deriveStarterTemplateId(key),
    data: { ...fields, service: fields.name },
  }));

/** The starter templates whose service the starter blueprint `blueprintKey` performs. */
export function getStarterTemplateIds(blueprintKey: string): string[] {
  return blueprintKey in STARTER_INTERVALS ? [deriveStarterTemplateId(blueprintKey)] : [];
}
