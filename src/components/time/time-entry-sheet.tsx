import { useState } from "react";

import { JobPickerField } from "@/components/jobs/job-picker-field";
import { Button } from "@/components/shared/button";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { SwitchField } from "@/components/shared/form/switch-field";
import { TextField } from "@/components/shared/form/text-field";
import { TimeField } from "@/components/shared/form/time-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import {
  createManualEntryInput,
  type TimeEntryInput,
  toTimeEntryInput,
} from "@/domain/schedule/time-entries";
import { useDeleteRecord, useRecord } from "@/hooks/database/use-record";
import { useSettings } from "@/hooks/settings/use-settings";
import { useSaveTimeEntry } from "@/hooks/time/use-time-entries";
import { createTimeEntrySchema, toTimeEntryFormValues } from "@/schemas/time-entry-schema";

interface TimeEntrySheetProps {
  /** The entry or running timer to edit. Without it, the sheet adds a manual entry. */
  entryId?: string;
  /** The job that a manual entry starts with. */
  jobId?: string;
  onClose: () => void;
}

export function TimeEntrySheet({ entryId, jobId, onClose }: TimeEntrySheetProps) {
  const [openedAt] = useState(() => new Date());
  const { data: settings } = useSettings();
  const { data: entry } = useRecord("timeEntry", entryId);
  if (!settings || entry === undefined) return null;

  const initialInput = entry
    ? toTimeEntryInput(entry)
    : createManualEntryInput(jobId, settings, openedAt);
  return <TimeEntryForm entryId={entryId} initialInput={initialInput} onClose={onClose} />;
}

interface TimeEntryFormProps {
  entryId?: string;
  initialInput: TimeEntryInput;
  onClose: () => void;
}

function TimeEntryForm({ entryId, initialInput, onClose }: TimeEntryFormProps) {
  const form = useSchemaForm(
    createTimeEntrySchema(initialInput),
    toTimeEntryFormValues(initialInput),
  );
  const { control } = form;
  const saveEntry = useSaveTimeEntry(entryId);
  const deleteEntry = useDeleteRecord("timeEntry", "Time deleted");

  function applyJobDefaults() {
    // General time starts as not billable, which would keep it off the job's invoice.
    if (!initialInput.jobId) form.setValue("billable", true, { shouldDirty: true });
  }

  return (
    <FormSheet
      form={form}
      title={entryId ? "Edit time" : "Add time"}
      submitLabel="Save time"
      onSubmit={(input) => saveEntry.mutateAsync(input).then(onClose)}
      onClose={onClose}
    >
      {initialInput.minutes !== undefined && (
        <FieldRow>
          <QuantityField
            control={control}
            name="hours"
            label="Hours"
            placeholder="0"
            suffix="h"
            integer
          />
          <QuantityField
            control={control}
            name="minutes"
            label="Minutes"
            placeholder="0"
            suffix="min"
            integer
          />
        </FieldRow>
      )}
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Started at" />
      </FieldRow>
      <JobPickerField control={control} name="jobId" onSelect={applyJobDefaults} />
      <TextField control={control} name="description" label="Work done" placeholder="Optional" />
      <MoneyField control={control} name="rateCents" label="Hourly rate" last />
      <SwitchField
        control={control}
        name="billable"
        label="Billable"
        hint="Only billable time goes on the job's invoice."
      />
      {entryId && (
        <Button
          label="Delete time"
          variant="destructiveLink"
          onPress={() => deleteEntry.mutate(entryId, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
