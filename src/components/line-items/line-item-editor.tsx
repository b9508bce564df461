import { useState } from "react";

import { PartPickerSheet } from "@/components/inventory/part-picker-sheet";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Column } from "@/components/shared/column";
import { BlueprintPickerSheet } from "@/components/templates/blueprint-picker-sheet";
import {
  createLineItem,
  LINE_ITEM_KIND_LABELS,
  LINE_ITEM_KINDS,
} from "@/domain/billing/line-items";
import type { Blueprint, LineItem, VehicleSnapshot } from "@/domain/entities";
import { createPartLineItem } from "@/domain/inventory/inventory";
import { createBlueprintLineItems } from "@/domain/jobs/blueprints";
import type { Settings } from "@/domain/settings";
import { showToast } from "@/stores/toast-store";
import { formatCount } from "@/utils/text";

import { LineItemList } from "./line-item-list";
import { LineItemSheet } from "./line-item-sheet";

type LineItemsUpdater = (currentLines: LineItem[]) => LineItem[];

interface LineItemEditorProps {
  lineItems: readonly LineItem[];
  /** With two or more, each line can be assigned to one of them. */
  vehicles?: readonly VehicleSnapshot[];
  /** Supplies the rates and tax treatment of a new line. */
  settings: Settings;
  /** Takes an updater, so that Undo keeps the changes that were made after a removal. */
  onChange: (updateLines: LineItemsUpdater) => void;
}

/** Adds, edits and removes the lines of a quote or an invoice. */
export function LineItemEditor({
  lineItems,
  vehicles = [],
  settings,
  onChange,
}: LineItemEditorProps) {
  // A new line has the index after the last one.
  const [selection, setSelection] = useState<{ line: LineItem; index: number }>();
  const [openPicker, setOpenPicker] = useState<"part" | "blueprint">();

  function openNewLine(line: LineItem) {
    setSelection({ line, index: lineItems.length });
  }

  function closePicker() {
    setOpenPicker(undefined);
  }

  function closeSheet() {
    setSelection(undefined);
  }

  function spliceLines(index: number, deleteCount: number, ...addedLines: LineItem[]) {
    onChange((lines) => [
      ...lines.slice(0, index),
      ...addedLines,
      ...lines.slice(index + deleteCount),
    ]);
  }

  function saveLines(index: number, lines: LineItem[]) {
    spliceLines(index, 1, ...lines);
    closeSheet();
  }

  function addBlueprintLines(blueprint: Blueprint) {
    const addedLines =
      vehicles.length > 1
        ? vehicles.flatMap(({ vehicleId }) => createBlueprintLineItems(blueprint, vehicleId))
        : createBlueprintLineItems(blueprint);
    if (addedLines.length === 0) {
      openNewLine({ ...createLineItem("labor", settings), description: blueprint.data.title });
      return;
    }
    const startIndex = lineItems.length;
    spliceLines(startIndex, 0, ...addedLines);
    showToast({
      message: `${formatCount(addedLines.length, "line")} added`,
      onUndo: () => {
        spliceLines(startIndex, addedLines.length);
        closeSheet();
      },
    });
  }

  function removeLine(index: number) {
    const removedLine = lineItems[index];
    spliceLines(index, 1);
    closeSheet();
    showToast({
      message: "Line removed",
      onUndo: () => {
        spliceLines(index, 0, removedLine);
        // The restored line shifts the one that is open in the sheet.
        setSelection((open) =>
          open && open.index >= index ? { ...open, index: open.index + 1 } : open,
        );
      },
    });
  }

  return (
    <Column gap="sm">
      <LineItemList
        lineItems={lineItems}
        vehicles={vehicles}
        showsMargin
        onLinePress={(index) => setSelection({ line: lineItems[index], index })}
      />
      <ButtonRow>
        {LINE_ITEM_KINDS.map((kind) => (
          <Button
            key={kind}
            label={LINE_ITEM_KIND_LABELS[kind]}
            accessibilityLabel={`Add ${LINE_ITEM_KIND_LABELS[kind].toLowerCase()}`}
            icon="add"
            variant="tinted"
            size="small"
            onPress={() => openNewLine(createLineItem(kind, settings))}
          />
        ))}
      </ButtonRow>
      <ButtonRow>
        <Button
          label="Inventory"
          accessibilityLabel="Add from inventory"
          icon="inventory-2"
          variant="tinted"
          size="small"
          onPress={() => setOpenPicker("part")}
        />
        <Button
          label="Blueprint"
          accessibilityLabel="Add from a blueprint"
          icon="checklist"
          variant="tinted"
          size="small"
          onPress={() => setOpenPicker("blueprint")}
        />
      </ButtonRow>
      <PartPickerSheet
        visible={openPicker === "part"}
        onSelect={(part) =>
          openNewLine({ ...createLineItem("part", settings), ...createPartLineItem(part) })
        }
        onClose={closePicker}
      />
      <BlueprintPickerSheet
        visible={openPicker === "blueprint"}
        onSelect={addBlueprintLines}
        onClose={closePicker}
      />
      {selection && (
        <LineItemSheet
          line={selection.line}
          vehicles={vehicles}
          onSave={(lines) => saveLines(selection.index, lines)}
          onRemove={
            selection.index < lineItems.length ? () => removeLine(selection.index) : undefined
          }
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
