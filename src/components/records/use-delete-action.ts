import { useNavigation } from "@react-navigation/native";

import type { SheetAction } from "@/components/shared/action-sheet";
import type { EntityName } from "@/domain/records";
import { useDeleteRecord } from "@/hooks/database/use-record";

export interface DeleteActionOptions {
  entity: EntityName;
  id: string;
  /** The user's word for `entity`, capitalized: "Scan". */
  noun: string;
  description?: string;
}

/** The action that deletes a screen's record, offers Undo and returns to the previous screen. */
export function useDeleteAction({
  entity,
  id,
  noun,
  description,
}: DeleteActionOptions): SheetAction {
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord(entity, `${noun} deleted`);

  return {
    label: `Delete ${noun.toLowerCase()}`,
    description,
    icon: "delete",
    destructive: true,
    onPress: () => deleteRecord.mutate(id, { onSuccess: () => navigation.goBack() }),
  };
}
