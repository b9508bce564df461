import { useState } from "react";

import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import type { Job } from "@/domain/entities";
import { REPAIR_NOTE_FIELDS } from "@/domain/jobs/jobs";
import { useSaveRepairNotes } from "@/hooks/jobs/use-jobs";
import { repairNotesSchema } from "@/schemas/job-notes-schema";

interface RepairNotesSectionProps {
  job: Job;
}

export function RepairNotesSection({ job }: RepairNotesSectionProps) {
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = () => setIsEditing(true);

  return (
    <Section
      title="Repair notes"
      action={{ label: "Edit", accessibilityLabel: "Edit repair notes", onPress: openSheet }}
    >
      <Card gap="md" onPress={openSheet}>
        {REPAIR_NOTE_FIELDS.map(({ name, label, prompt }) => (
          <Column key={name}>
            <Text variant="captionStrong" color="label">
              {label}
            </Text>
            <Text color={job.data[name] ? "text" : "muted"}>{job.data[name] ?? prompt}</Text>
          </Column>
        ))}
      </Card>
      {isEditing && <RepairNotesSheet job={job} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

interface RepairNotesSheetProps extends RepairNotesSectionProps {
  onClose: () => void;
}

function RepairNotesSheet({ job, onClose }: RepairNotesSheetProps) {
  const { complaint = "", cause = "", correction = "" } = job.data;
  const form = useSchemaForm(repairNotesSchema, { complaint, cause, correction });
  const saveNotes = useSaveRepairNotes(job.id);

  return (
    <FormSheet
      form={form}
      title="Repair notes"
      submitLabel="Save notes"
      onSubmit={(notes) => saveNotes.mutateAsync(notes).then(onClose)}
      onClose={onClose}
    >
      <Text color="muted">These are printed on the work order.</Text>
      {REPAIR_NOTE_FIELDS.map(({ name, label, prompt }) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={label}
          placeholder={prompt}
          preset="multiline"
        />
      ))}
    </FormSheet>
  );
}
