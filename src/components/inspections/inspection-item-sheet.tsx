import { useState } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { findChecklistItem } from "@/domain/inspections/inspection-checklist";
import type { InspectionItemDetail, InspectionKey } from "@/domain/inspections/inspections";
import { useAutosave } from "@/hooks/inspections/use-autosave";
import {
  useRemoveInspectionItem,
  useUpdateInspectionItem,
} from "@/hooks/inspections/use-inspection-mutations";
import { inspectionItemSchema } from "@/schemas/inspection-schemas";

import { AutosaveSheet } from "./autosave-sheet";
import { ItemPhotos } from "./item-photos";
import { RatingButtons } from "./rating-buttons";

interface InspectionItemSheetProps {
  inspectionKey: InspectionKey;
  item: InspectionItemDetail;
  /** Offered for a custom item. */
  onEdit: () => void;
  onClose: () => void;
}

export function InspectionItemSheet({
  inspectionKey,
  item,
  onEdit,
  onClose,
}: InspectionItemSheetProps) {
  // Read once, so that an autosave's trimmed text never replaces what is being typed.
  const [initialValues] = useState({
    measurement: item.measurement ?? "",
    notes: item.notes ?? "",
  });
  const form = useSchemaForm(inspectionItemSchema, initialValues);
  const { control } = form;
  const { shape } = inspectionItemSchema;
  const [measurementText, notesText] = useWatch({ control, name: ["measurement", "notes"] });
  const updateItem = useUpdateInspectionItem(inspectionKey, item.name);
  const removeItem = useRemoveInspectionItem(inspectionKey);
  const saveMeasurement = useAutosave(
    measurementText,
    shape.measurement,
    item.measurement,
    (measurement) => updateItem.mutateAsync({ measurement }),
  );
  const saveNotes = useAutosave(notesText, shape.notes, item.notes, (notes) =>
    updateItem.mutateAsync({ notes }),
  );
  const checklistItem = findChecklistItem(item.name);

  async function handleRemove() {
    // Undo restores the stored item, so it must include the latest text.
    await Promise.all([saveMeasurement(), saveNotes()]);
    removeItem.mutate(item.name);
    onClose();
  }

  return (
    <AutosaveSheet
      title={item.name}
      form={form}
      fieldSavers={[saveMeasurement, saveNotes]}
      onClose={onClose}
    >
      <RatingButtons inspectionKey={inspectionKey} item={item} labeled />
      {item.measurementUnit !== undefined && (
        <QuantityField
          control={control}
          name="measurement"
          label={checklistItem?.measure?.label ?? "Measurement"}
          suffix={item.measurementUnit}
          placeholder="Optional"
        />
      )}
      <TextField
        control={control}
        name="notes"
        label="Notes"
        preset="multiline"
        placeholder="What you saw. The client reads this."
      />
      <ItemPhotos inspectionKey={inspectionKey} item={item} />
      <ButtonRow>
        {!checklistItem && (
          <Button label="Edit item" variant="link" size="small" onPress={onEdit} />
        )}
        <Button
          label="Remove item"
          variant="destructiveLink"
          size="small"
          onPress={() => void handleRemove()}
        />
      </ButtonRow>
    </AutosaveSheet>
  );
}
