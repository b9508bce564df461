import type { UseMutationResult } from "@tanstack/react-query";

import {
  finishInspection,
  rateSectionGood,
  type RemovedItem,
  removeInspectionItem,
  restoreInspectionItem,
  saveCustomItem,
  updateInspection,
  updateInspectionItems,
} from "@/database/repositories/inspections/inspections";
import type { InspectionData, InspectionItem } from "@/domain/entities";
import type { CustomItemInput, InspectionKey } from "@/domain/inspections/inspections";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";
import { formatCount } from "@/utils/text";

export function useUpdateInspection(
  key: InspectionKey,
): UseMutationResult<void, Error, Partial<InspectionData>> {
  return useLocalMutation((tx, changes: Partial<InspectionData>) =>
    updateInspection(tx, key, changes),
  );
}

export function useUpdateInspectionItem(
  key: InspectionKey,
  itemName: string,
): UseMutationResult<void, Error, Partial<InspectionItem>> {
  return useLocalMutation((tx, changes: Partial<InspectionItem>) =>
    updateInspectionItems(tx, key, [itemName], changes),
  );
}

export function useRateSectionGood(key: InspectionKey): UseMutationResult<string[], Error, string> {
  return useUndoableMutation({
    action: (tx, section: string) => rateSectionGood(tx, key, section),
    undoAction: (tx, _section, itemNames) =>
      updateInspectionItems(tx, key, itemNames, { rating: undefined }),
    getMessage: (_section, itemNames) => `${formatCount(itemNames.length, "item")} rated good`,
  });
}

export function useSaveCustomItem(
  key: InspectionKey,
  previousName?: string,
): UseMutationResult<void, Error, CustomItemInput> {
  return useLocalMutation((tx, input: CustomItemInput) =>
    saveCustomItem(tx, key, input, previousName),
  );
}

export function useRemoveInspectionItem(
  key: InspectionKey,
): UseMutationResult<RemovedItem, Error, string> {
  return useUndoableMutation({
    action: (tx, itemName: string) => removeInspectionItem(tx, key, itemName),
    undoAction: (tx, _itemName, removedItem) => restoreInspectionItem(tx, key, removedItem),
    getMessage: (itemName) => `${itemName} removed`,
  });
}

export function useFinishInspection(key: InspectionKey): UseMutationResult<void, Error, void> {
  return useUndoableMutation({
    action: (tx) => finishInspection(tx, key),
    undoAction: (tx) => updateInspection(tx, key, { completedAt: undefined }),
    getMessage: () => "Inspection finished",
  });
}
