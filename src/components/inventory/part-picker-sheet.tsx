import { useState } from "react";

import { PickerList } from "@/components/shared/form/picker-list";
import type { PickerOption } from "@/components/shared/form/picker-row";
import { Sheet } from "@/components/shared/sheet";
import { formatQuantity, type StockedPart } from "@/domain/inventory/inventory";
import { formatMoney } from "@/domain/money";
import { useParts } from "@/hooks/inventory/use-parts";
import { joinDetails } from "@/utils/text";

import { NewPartSheet } from "./new-part-sheet";

interface PartPickerSheetProps {
  visible: boolean;
  /** Called after `onClose`, so it can open another sheet. */
  onSelect: (part: StockedPart) => void;
  onClose: () => void;
}

function usePartOptions(search: string) {
  return useParts({ search });
}

function getPartOption({ id, qty, data }: StockedPart): PickerOption {
  const stock = `${formatQuantity(qty, data.unit)} in stock`;
  return {
    id,
    title: data.name,
    subtitle: joinDetails([data.partNumber, stock, formatMoney(data.unitPriceCents)]),
  };
}

/** Picks an inventory part or creates one. */
export function PartPickerSheet({ visible, onSelect, onClose }: PartPickerSheetProps) {
  const [newPartName, setNewPartName] = useState<string>();
  const isCreating = newPartName !== undefined;

  function selectPart(part: StockedPart) {
    setNewPartName(undefined);
    onClose();
    onSelect(part);
  }

  return (
    <>
      <Sheet
        title="Choose a part"
        visible={visible && !isCreating}
        scrollable={false}
        onClose={onClose}
      >
        <PickerList
          useOptions={usePartOptions}
          getOption={getPartOption}
          selectedIds={[]}
          isMultiple={false}
          onRowPress={selectPart}
          createAction={{ label: "New part", onPress: setNewPartName }}
        />
      </Sheet>
      {isCreating && (
        <NewPartSheet
          defaultName={newPartName}
          onCreated={selectPart}
          onClose={() => setNewPartName(undefined)}
        />
      )}
    </>
  );
}
