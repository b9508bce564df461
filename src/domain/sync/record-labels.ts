import { formatMoney } from "@/domain/money";
import type { EntityName, SyncRecord } from "@/domain/records";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

/** The entities that the owner knows by another name. */
const ENTITY_LABELS: Partial<Record<EntityName, string>> = {
  businessSettings: "Business profile",
  conflictResolution: "Conflict review",
  documentSettings: "Terms and warranty",
  importBatch: "Import",
  jobPart: "Part used",
  numberingSettings: "Invoice and quote numbers",
  pricingSettings: "Rates",
  syncConflict: "Older version",
  timelineEvent: "Timeline entry",
};

/** "timeEntry" and "time_entry" become "Time entry". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/([a-z])([A-Z])/g, "$1 $2").replaceAll("_", " ");
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

export function formatEntityName(entity: EntityName): string {
  return ENTITY_LABELS[entity] ?? formatIdentifier(entity);
}

function findRecordName(record: SyncRecord): string | undefined {
  switch (record.entity) {
    case "syncConflict":
      return formatRecordName(record.data);
    case "vehicle":
      return formatVehicleName(record.data);
    case "expense":
      return joinDetails([record.data.vendor, formatMoney(record.data.amountCents)]);
    case "maintenanceRecord":
      return record.data.service;
    case "photo":
      return record.data.caption;
    case "timeEntry":
      return record.data.description;
    case "trip":
      return record.data.purpose;
  }
  const { data } = record;
  if ("number" in data) return data.number;
  if ("name" in data) return data.name;
  if ("title" in data) return data.title;
  return "amountCents" in data ? formatMoney(data.amountCents) : undefined;
}

/** A record's own name, such as "Dana Ruiz", or else that of its entity. */
export function formatRecordName(record: SyncRecord): string {
  return findRecordName(record) || formatEntityName(record.entity);
}

/** Identifies a record of any entity to the owner, such as "Client: Dana Ruiz". */
export function formatRecordLabel(record: SyncRecord): string {
  const entityName = formatEntityName(record.entity);
  const recordName = findRecordName(record);
  return recordName ? `${entityName}: ${recordName}` : entityName;
}
