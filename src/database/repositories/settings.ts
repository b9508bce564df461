import type { Reader, Transaction } from "@/database/database";
import { findRecord, saveRecord } from "@/database/records";
import { syncedTables } from "@/database/schema/synced-tables";
import { deriveRecordId } from "@/domain/record-ids";
import {
  DEFAULT_SETTINGS,
  SETTINGS_ENTITIES,
  type Settings,
  type SettingsChanges,
  type SettingsSection,
} from "@/domain/settings";
import { listKeys } from "@/utils/collections";
import { isDeepEqual } from "@/utils/equality";

/** The tables that `getSettings` reads. */
export const settingsTables = Object.values(SETTINGS_ENTITIES).map(
  (entity) => syncedTables[entity],
);

async function getSection<Section extends SettingsSection>(
  reader: Reader,
  section: Section,
): Promise<Settings[Section]> {
  const entity = SETTINGS_ENTITIES[section];
  const record = await findRecord(reader, entity, deriveRecordId(entity));
  return { ...DEFAULT_SETTINGS[section], ...record?.data };
}

/** Returns the stored settings merged over the defaults. */
export async function getSettings(reader: Reader): Promise<Settings> {
  return {
    business: await getSection(reader, "business"),
    tax: await getSection(reader, "tax"),
    pricing: await getSection(reader, "pricing"),
    numbering: await getSection(reader, "numbering"),
    documents: await getSection(reader, "documents"),
  };
}

/** Writes only the sections that differ, so that it cannot overwrite another device's edit to the rest. */
export async function updateSettings(tx: Transaction, changes: SettingsChanges): Promise<void> {
  for (const section of listKeys(changes)) {
    const entity = SETTINGS_ENTITIES[section];
    const currentData = await getSection(tx, section);
    const nextData = { ...currentData, ...changes[section] };
    if (!isDeepEqual(nextData, currentData)) {
      await saveRecord(tx, entity, deriveRecordId(entity), nextData);
    }
  }
}
