import { and, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import {
  createRecord,
  findRecords,
  getRecord,
  getRecordColumns,
  writeRecords,
} from "@/database/records";
import {
  addStarterTemplates,
  hasAddedStarterTemplates,
  resolveStarterTemplateIds,
} from "@/database/repositories/maintenance/maintenance-templates";
import { getSettings } from "@/database/repositories/settings";
import { blueprints } from "@/database/schema/templates";
import type { Blueprint } from "@/domain/entities";
import { buildStarterBlueprints, STARTER_BLUEPRINT_IDS } from "@/domain/jobs/starter-blueprints";

export async function duplicateBlueprint(tx: Transaction, blueprintId: string): Promise<Blueprint> {
  const { data } = await getRecord(tx, "blueprint", blueprintId);
  return createRecord(tx, "blueprint", { ...data, title: `${data.title} (copy)` });
}

/** The oldest blueprint whose only service is the maintenance template `templateId`. */
export async function findServiceBlueprint(
  reader: Reader,
  templateId: string,
): Promise<Blueprint | undefined> {
  const isMatch = sql`${blueprints.data} -> 'maintenanceTemplateIds' = json_array(${templateId})`;
  const [blueprint] = await reader
    .select(getRecordColumns(blueprints))
    .from(blueprints)
    .where(and(isNotDeleted(blueprints), isMatch))
    .orderBy(blueprints.createdAt)
    .limit(1);
  return blueprint;
}

/** True once the starter set was added, even if its blueprints have been deleted since. */
export async function hasAddedStarterBlueprints(reader: Reader): Promise<boolean> {
  const records = await findRecords(reader, "blueprint", STARTER_BLUEPRINT_IDS);
  return records.length > 0;
}

/**
 * Adds each starter blueprint that is missing or deleted, and leaves the others as they are. The
 * starter maintenance templates come with them, so that their jobs write maintenance records.
 */
export async function addStarterBlueprints(tx: Transaction): Promise<void> {
  const records = await findRecords(tx, "blueprint", STARTER_BLUEPRINT_IDS);
  const existingIds = records.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
  const starters = buildStarterBlueprints(await getSettings(tx));
  if (!(await hasAddedStarterTemplates(tx))) await addStarterTemplates(tx);
  const templateIds = await resolveStarterTemplateIds(tx);
  const missingStarters = starters
    .filter(({ id }) => !existingIds.includes(id))
    .map(({ id, data }) => {
      const maintenanceTemplateIds = data.maintenanceTemplateIds.flatMap(
        (starterId) => templateIds.get(starterId) ?? [],
      );
      return { id, data: { ...data, maintenanceTemplateIds } };
    });
  await writeRecords(tx, "blueprint", missingStarters);
}
