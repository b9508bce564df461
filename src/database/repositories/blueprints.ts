import type { Reader, Transaction } from "@/database/database";
import {
  createRecord,
  findRecords,
  getRecord,
  updateRecord,
  writeRecords,
} from "@/database/records";
import type { BlueprintInput } from "@/domain/blueprints";
import type { Blueprint } from "@/domain/entities";
import { buildStarterBlueprints, STARTER_BLUEPRINT_IDS } from "@/domain/starter-blueprints";

import { getSettings } from "./settings";

/** Updates the blueprint `blueprintId`, or creates one when it is undefined. */
export function saveBlueprint(
  tx: Transaction,
  input: BlueprintInput,
  blueprintId?: string,
): Promise<Blueprint> {
  return blueprintId
    ? updateRecord(tx, "blueprint", blueprintId, input)
    : createRecord(tx, "blueprint", { ...input, maintenanceTemplateIds: [] });
}

export async function duplicateBlueprint(tx: Transaction, blueprintId: string): Promise<Blueprint> {
  const { data } = await getRecord(tx, "blueprint", blueprintId);
  return createRecord(tx, "blueprint", { ...data, title: `${data.title} (copy)` });
}

/** True once the starter set was added, even if its blueprints have been deleted since. */
export async function hasAddedStarterBlueprints(reader: Reader): Promise<boolean> {
  const records = await findRecords(reader, "blueprint", STARTER_BLUEPRINT_IDS);
  return records.length > 0;
}

/** Adds each starter blueprint that is missing or deleted, and leaves the others as they are. */
export async function addStarterBlueprints(tx: Transaction): Promise<void> {
  const records = await findRecords(tx, "blueprint", STARTER_BLUEPRINT_IDS);
  const existingIds = records.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
  const starters = buildStarterBlueprints(await getSettings(tx));
  const missingStarters = starters.filter(({ id }) => !existingIds.includes(id));
  await writeRecords(tx, "blueprint", missingStarters);
}
