import { useState } from "react";
import { useWatch } from "react-hook-form";

import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { InspectionDetail } from "@/database/repositories/inspections/inspection-queries";
import { useAutosave } from "@/hooks/inspections/use-autosave";
import { useUpdateInspection } from "@/hooks/inspections/use-inspection-mutations";
import { inspectionNotesSchema } from "@/schemas/inspection-schemas";

import { AutosaveSheet } from "./autosave-sheet";

interface InspectionSummarySheetProps {
  detail: InspectionDetail;
  onClose: () => void;
}

export function InspectionSummarySheet({ detail, onClose }: InspectionSummarySheetProps) {
  const storedNotes = detail.inspection?.data.notes;
  const [initialValues] = useState({ notes: storedNotes ?? "" });
  const form = useSchemaForm(inspectionNotesSchema, initialValues);
  const notesText = useWatch({ control: form.control, name: "notes" });
  const updateInspection = useUpdateInspection(detail.key);
  const saveNotes = useAutosave(
    notesText,
    inspectionNotesSchema.shape.notes,
    storedNotes,
    (notes) => updateInspection.mutateAsync({ notes }),
  );

  return (
    <AutosaveSheet
      title="Summary for the client"
      form={form}
      fieldSavers={[saveNotes]}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="notes"
        label="Summary"
        preset="paragraphs"
        hint="Printed at the top of the report."
      />
    </AutosaveSheet>
  );
}
