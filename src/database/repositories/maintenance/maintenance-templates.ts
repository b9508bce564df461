import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { findRecords, getRecordColumns, writeRecords } from "@/database/records";
import { maintenanceTemplates } from "@/database/schema/maintenance";
import type { MaintenanceTemplate } from "@/domain/entities";
import { isSameService } from "@/domain/maintenance/service-intervals";
import { STARTER_MAINTENANCE_TEMPLATES } from "@/domain/maintenance/starter-maintenance-templates";

/** Lists every template in the order of creation. */
export function listMaintenanceTemplates(reader: Reader): Promise<MaintenanceTemplate[]> {
  return reader
    .select(getRecordColumns(maintenanceTemplates))
    .from(maintenanceTemplates)
    .where(isNotDeleted(maintenanceTemplates))
    .orderBy(maintenanceTemplates.createdAt);
}

/** True once the starter set was added, even if its templates have been deleted since. */
export async function hasAddedStarterTemplates(reader: Reader): Promise<boolean> {
  const starterIds = STARTER_MAINTENANCE_TEMPLATES.map(({ id }) => id);
  return (await findRecords(reader, "maintenanceTemplate", starterIds)).length > 0;
}

/** Maps a starter template's id to that of the template in use for it: itself, or the owner's own. */
export async function resolveStarterTemplateIds(reader: Reader): Promise<Map<string, string>> {
  const templates = await listMaintenanceTemplates(reader);
  const resolvedIds = new Map<string, string>();
  for (const starter of STARTER_MAINTENANCE_TEMPLATES) {
    const template = templates.find(
      ({ id, data }) => id === starter.id || isSameService(data.service, starter.data.service),
    );
    if (template) resolvedIds.set(starter.id, template.id);
  }
  return resolvedIds;
}

/** Adds each starter template whose service has none yet. */
export async function addStarterTemplates(tx: Transaction): Promise<void> {
  const resolvedIds = await resolveStarterTemplateIds(tx);
  const missingStarters = STARTER_MAINTENANCE_TEMPLATES.filter(({ id }) => !resolvedIds.has(id));
  await writeRecords(tx, "maintenanceTemplate", missingStarters);
}
