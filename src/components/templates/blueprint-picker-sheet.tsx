import { PickerList } from "@/components/shared/form/picker-list";
import { Sheet } from "@/components/shared/sheet";
import type { Blueprint } from "@/domain/entities";

import { blueprintPickerSource } from "./blueprint-picker-source";

interface BlueprintPickerSheetProps {
  visible: boolean;
  /** Called after `onClose`, so it can open another sheet. */
  onSelect: (blueprint: Blueprint) => void;
  onClose: () => void;
}

export function BlueprintPickerSheet({ visible, onSelect, onClose }: BlueprintPickerSheetProps) {
  function selectBlueprint(blueprint: Blueprint) {
    onClose();
    onSelect(blueprint);
  }

  return (
    <Sheet title="Choose a blueprint" visible={visible} scrollable={false} onClose={onClose}>
      <PickerList
        {...blueprintPickerSource}
        selectedIds={[]}
        isMultiple={false}
        onRowPress={selectBlueprint}
      />
    </Sheet>
  );
}
