import type { SyncRecord } from "@/domain/records";
import { isDeepEqual } from "@/utils/equality";

import { formatFieldLabel } from "./field-labels";
import {
  type DisplayValue,
  formatFieldValue,
  isDisplayedField,
  type RecordNamesById,
} from "./field-values";

export interface FieldDifference {
  fieldName: string;
  label: string;
  /** Empty for a blank field. A list omits the items that both versions have. */
  olderValues: DisplayValue[];
  currentValues: DisplayValue[];
  sharedItemCount: number;
}

function getFields({ data, deletedAt }: SyncRecord): Record<string, unknown> {
  return { deleted: Boolean(deletedAt), ...data };
}

/** Reads every field as a list, so that blank text, an absent value and an empty list are equal. */
function listItems(value: unknown): unknown[] {
  return value === undefined || value === "" ? [] : [value].flat();
}

/** Removes one occurrence from `items` for each item of `removedItems`. */
function subtractItems(items: unknown[], removedItems: unknown[]): unknown[] {
  const remainingItems = [...items];
  for (const removedItem of removedItems) {
    const index = remainingItems.findIndex((item) => isDeepEqual(item, removedItem));
    if (index >= 0) remainingItems.splice(index, 1);
  }
  return remainingItems;
}

/** Lists the fields in which two versions of one record differ, in the owner's words. */
export function compareVersions(
  older: SyncRecord,
  current: SyncRecord,
  recordNames: RecordNamesById,
): FieldDifference[] {
  const olderFields = getFields(older);
  const currentFields = getFields(current);

  function compareField(fieldName: string): FieldDifference {
    const olderItems = listItems(olderFields[fieldName]);
    const currentItems = listItems(currentFields[fieldName]);
    const olderOnlyItems = subtractItems(olderItems, currentItems);
    const isReordered = olderOnlyItems.length === 0 && olderItems.length === currentItems.length;
    const sharedItems = isReordered ? [] : subtractItems(olderItems, olderOnlyItems);
    const formatItems = (items: unknown[]) =>
      subtractItems(items, sharedItems).map((item) =>
        formatFieldValue(fieldName, item, recordNames),
      );
    return {
      fieldName,
      label: formatFieldLabel(fieldName),
      olderValues: formatItems(olderItems),
      currentValues: formatItems(currentItems),
      sharedItemCount: sharedItems.length,
    };
  }

  return Object.keys({ ...olderFields, ...currentFields })
    .filter(isDisplayedField)
    .filter((name) => !isDeepEqual(listItems(olderFields[name]), listItems(currentFields[name])))
    .map(compareField);
}
