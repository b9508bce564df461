import type { EntityName, SyncRecord } from "./records";

/** "timeEntry" becomes "Time entry". */
export function formatEntityName(entity: EntityName): string {
  const words = entity.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1);
}

function findRecordName({ data }: SyncRecord): string | undefined {
  if ("number" in data) {
    return data.number;
  }
  if ("name" in data) {
    return data.name;
  }
  return "title" in data ? data.title : undefined;
}

/** Identifies a record of any entity to the owner, such as "Client: Dana Ruiz". */
export function formatRecordLabel(record: SyncRecord): string {
  const entityName = formatEntityName(record.entity);
  const recordName = findRecordName(record);
  return recordName ? `${entityName}: ${recordName}` : entityName;
}
