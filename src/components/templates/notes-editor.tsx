import { useState } from "react";
import { type Control, useController } from "react-hook-form";

import { Card } from "@/components/shared/card";
import { FormSection } from "@/components/shared/form/form-section";
import { TextField } from "@/components/shared/form/text-field";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { Text } from "@/components/shared/text";
import type { BlueprintData } from "@/domain/entities";
import type { BlueprintFormValues } from "@/schemas/blueprint-schema";

import { MarkdownNotes } from "./markdown-notes";

type EditorMode = "write" | "preview";

const MODE_OPTIONS: { value: EditorMode; label: string }[] = [
  { value: "write", label: "Write" },
  { value: "preview", label: "Preview" },
];

interface NotesEditorProps {
  control: Control<BlueprintFormValues, unknown, BlueprintData>;
}

export function NotesEditor({ control }: NotesEditorProps) {
  const [mode, setMode] = useState<EditorMode>("write");
  const { field, fieldState } = useController({ control, name: "notes" });
  const notes = field.value;

  return (
    <FormSection title="Procedure notes">
      <SegmentedControl
        accessibilityLabel="Notes view"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {mode === "write" || fieldState.invalid ? (
        <TextField
          control={control}
          name="notes"
          label="Notes"
          preset="multiline"
          placeholder="Torque specs, tools, things to watch for"
          hint="Use **bold**, # for a heading and - for a list."
        />
      ) : (
        <Card>
          {notes.trim() ? (
            <MarkdownNotes markdown={notes} />
          ) : (
            <Text color="muted">Nothing to preview yet.</Text>
          )}
        </Card>
      )}
    </FormSection>
  );
}
