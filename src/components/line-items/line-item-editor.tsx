import { useState } from "react";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { Column } from "@/components/shared/column";
import type { LineItem } from "@/domain/entities";
import { createLineItem, LINE_ITEM_KIND_LABELS, LINE_ITEM_KINDS } from "@/domain/line-items";
import type { Settings } from "@/domain/settings";
import { showToast } from "@/stores/toast-store";

import { LineItemList } from "./line-item-list";
import { LineItemSheet } from "./line-item-sheet";

export type LineItemsUpdater = (currentLines: LineItem[]) => LineItem[];

interface LineItemEditorProps {
  lineItems: readonly LineItem[];
  /** Supplies the rates and tax treatment of a new line. */
  settings: Settings;
  /** Takes an updater, so that Undo keeps the changes that were made after a removal. */
  onChange: (updateLines: LineItemsUpdater) => void;
}

/** Adds, edits and removes the lines of a quote or an invoice. */
export function LineItemEditor({ lineItems, settings, onChange }: LineItemEditorProps) {
  // A new line has the index after the last one.
  const [selection, setSelection] = useState<{ line: LineItem; index: number }>();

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

  function saveLine(index: number, line: LineItem) {
    spliceLines(index, 1, line);
    closeSheet();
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
            onPress={() =>
              setSelection({ line: createLineItem(kind, settings), index: lineItems.length })
            }
          />
        ))}
      </ButtonRow>
      {selection && (
        <LineItemSheet
          line={selection.line}
          onSave={(line) => saveLine(selection.index, line)}
          onRemove={
            selection.index < lineItems.length ? () => removeLine(selection.index) : undefined
          }
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
