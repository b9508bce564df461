import type { Reader, Transaction } from "@/database/database";
import { findRecord, saveRecord } from "@/database/records";
import { addJobPhoto } from "@/database/repositories/media/photos";
import type { Inspection, InspectionData, InspectionItem } from "@/domain/entities";
import { createChecklistItems } from "@/domain/inspections/inspection-checklist";
import {
  countRatedItems,
  type CustomItemInput,
  deriveInspectionId,
  filterByRating,
  type InspectionKey,
} from "@/domain/inspections/inspections";
import { RuleError } from "@/domain/rule-error";

export interface RemovedItem {
  item: InspectionItem;
  index: number;
}

/** Returns undefined for an inspection that has not been started or is deleted. */
export async function findInspection(
  reader: Reader,
  key: InspectionKey,
): Promise<Inspection | undefined> {
  const inspection = await findRecord(reader, "inspection", deriveInspectionId(key));
  return inspection?.deletedAt ? undefined : inspection;
}

async function getInspectionData(reader: Reader, key: InspectionKey): Promise<InspectionData> {
  const { jobId, vehicleId } = key;
  const inspection = await findInspection(reader, key);
  return inspection?.data ?? { jobId, vehicleId, items: createChecklistItems() };
}

function getItem(items: readonly InspectionItem[], itemName: string): InspectionItem {
  const item = items.find(({ name }) => name === itemName);
  if (!item) throw new RuleError(`${itemName} is no longer on this inspection.`);
  return item;
}

/** The first change creates the record, so opening a checklist cannot overwrite another device's. */
export async function updateInspection(
  tx: Transaction,
  key: InspectionKey,
  changes: Partial<InspectionData>,
): Promise<void> {
  const data = await getInspectionData(tx, key);
  await saveRecord(tx, "inspection", deriveInspectionId(key), { ...data, ...changes });
}

/** Merges `changes` into each item in `itemNames`; `undefined` removes a field. */
export async function updateInspectionItems(
  tx: Transaction,
  key: InspectionKey,
  itemNames: readonly string[],
  changes: Partial<InspectionItem>,
): Promise<void> {
  const { items } = await getInspectionData(tx, key);
  await updateInspection(tx, key, {
    items: items.map((item) => (itemNames.includes(item.name) ? { ...item, ...changes } : item)),
  });
}

/** Rates the unchecked items of `section` good, and returns their names. */
export async function rateSectionGood(
  tx: Transaction,
  key: InspectionKey,
  section: string,
): Promise<string[]> {
  const { items } = await getInspectionData(tx, key);
  const itemNames = filterByRating(items, undefined)
    .filter((item) => item.section === section)
    .map(({ name }) => name);
  await updateInspectionItems(tx, key, itemNames, { rating: "good" });
  return itemNames;
}

/** Updates the item `previousName`, or adds one when it is undefined. */
export async function saveCustomItem(
  tx: Transaction,
  key: InspectionKey,
  input: CustomItemInput,
  previousName?: string,
): Promise<void> {
  const { items } = await getInspectionData(tx, key);
  if (input.name !== previousName && items.some(({ name }) => name === input.name)) {
    throw new RuleError(`${input.name} is already on this inspection.`);
  }
  if (previousName === undefined) {
    await updateInspection(tx, key, { items: [...items, { ...input, photoIds: [] }] });
    return;
  }
  const measurement = input.measurementUnit ? getItem(items, previousName).measurement : undefined;
  await updateInspectionItems(tx, key, [previousName], { ...input, measurement });
}

/** The item's photos stay on the job. */
export async function removeInspectionItem(
  tx: Transaction,
  key: InspectionKey,
  itemName: string,
): Promise<RemovedItem> {
  const { items } = await getInspectionData(tx, key);
  const item = getItem(items, itemName);
  await updateInspection(tx, key, { items: items.filter((other) => other !== item) });
  return { item, index: items.indexOf(item) };
}

export async function restoreInspectionItem(
  tx: Transaction,
  key: InspectionKey,
  { item, index }: RemovedItem,
): Promise<void> {
  const { items } = await getInspectionData(tx, key);
  if (items.some(({ name }) => name === item.name)) return;
  await updateInspection(tx, key, {
    items: [...items.slice(0, index), item, ...items.slice(index)],
  });
}

/** Adds the stored image `remoteId` to the job's photos and links it to the item. */
export async function addInspectionPhoto(
  tx: Transaction,
  key: InspectionKey,
  itemName: string,
  remoteId: string,
): Promise<void> {
  const { jobId, vehicleId, items } = await getInspectionData(tx, key);
  const { photoIds } = getItem(items, itemName);
  const photo = await addJobPhoto(tx, {
    jobId,
    vehicleId,
    remoteId,
    kind: "other",
    caption: itemName,
  });
  await updateInspectionItems(tx, key, [itemName], { photoIds: [...photoIds, photo.id] });
}

export async function finishInspection(tx: Transaction, key: InspectionKey): Promise<void> {
  const { items } = await getInspectionData(tx, key);
  if (countRatedItems(items) === 0) throw new RuleError("Rate at least one item first.");
  await updateInspection(tx, key, { completedAt: tx.getNow().toISOString() });
}
