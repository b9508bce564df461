import { Button } from "@/components/shared/button";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { TimelineItem } from "@/domain/jobs/timeline";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useSaveTimelineNote } from "@/hooks/timeline/use-timeline";
import { timelineNoteSchema } from "@/schemas/job-notes-schema";

interface TimelineNoteSheetProps {
  jobId: string;
  /** The note to edit. Without it, the sheet adds one. */
  note?: TimelineItem;
  onClose: () => void;
}

export function TimelineNoteSheet({ jobId, note, onClose }: TimelineNoteSheetProps) {
  const form = useSchemaForm(timelineNoteSchema, { text: note?.title ?? "" });
  const saveNote = useSaveTimelineNote(jobId, note?.recordId);
  const deleteNote = useDeleteRecord("timelineEvent", "Note deleted");

  return (
    <FormSheet
      form={form}
      title={note ? "Edit note" : "New note"}
      submitLabel="Save note"
      onSubmit={({ text }) => saveNote.mutateAsync(text).then(onClose)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="Note"
        preset="multiline"
        hint="Only you see this."
        autoFocus={!note}
      />
      {note && (
        <Button
          label="Delete note"
          variant="destructiveLink"
          onPress={() => deleteNote.mutate(note.recordId, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
