import { useWatch } from "react-hook-form";

import { OverlapBanner } from "@/components/calendar/overlap-banner";
import { ClientPickerField } from "@/components/clients/client-picker-field";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormScreen } from "@/components/shared/form/form-screen";
import { FormSection } from "@/components/shared/form/form-section";
import { MoneyField } from "@/components/shared/form/money-field";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { TimeField } from "@/components/shared/form/time-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { ClientListItem } from "@/database/repositories/clients/clients";
import type { Job } from "@/domain/entities";
import {
  estimateDurationMinutes,
  getClientDefaults,
  isFleetType,
  type JobInput,
  usesBlueprint,
} from "@/domain/jobs/jobs";
import { DEFAULT_VISIT_MINUTES } from "@/domain/schedule/visits";
import { useRecord } from "@/hooks/database/use-record";
import { useSaveJob } from "@/hooks/jobs/use-jobs";
import { visitTimeSchema } from "@/schemas/appointment-schema";
import { jobSchema, toJobFormValues } from "@/schemas/job-schema";

import { CurrentAddressButton } from "./current-address-button";
import { JobScopeFields } from "./job-scope-fields";

interface JobFormProps {
  /** The job to edit. Without it the form creates one. */
  jobId?: string;
  /** The appointment that the new job replaces. */
  appointmentId?: string;
  draft: Partial<JobInput>;
  onSaved: (job: Job) => void;
}

export function JobForm({ jobId, appointmentId, draft, onSaved }: JobFormProps) {
  const form = useSchemaForm(jobSchema, toJobFormValues(draft));
  const { control } = form;
  const [clientId, date, time, durationText, type, vehicleIds, blueprintId] = useWatch({
    control,
    name: ["clientId", "date", "time", "durationMinutes", "type", "vehicleIds", "blueprintId"],
  });
  const { data: selectedClient } = useRecord("client", clientId);
  const { data: blueprint } = useRecord("blueprint", usesBlueprint(type) ? blueprintId : undefined);
  const estimatedMinutes = estimateDurationMinutes({ type, vehicleIds }, blueprint?.data);
  const { data: interval } = visitTimeSchema.safeParse({
    date,
    time,
    durationMinutes: durationText || String(estimatedMinutes ?? DEFAULT_VISIT_MINUTES),
  });
  const saveJob = useSaveJob({ jobId, appointmentId });

  function applyClientDefaults(nextClient: ClientListItem) {
    const defaults = getClientDefaults(nextClient);
    const address = form.getValues("address");
    const hasCustomAddress = address !== "" && address !== selectedClient?.data.address;
    form.setValue("vehicleIds", defaults.vehicleIds);
    form.setValue("poNumber", nextClient.data.poNumber ?? "");
    if (!hasCustomAddress) form.setValue("address", defaults.address);
  }

  return (
    <FormScreen
      title={jobId ? "Edit job" : "New job"}
      navigationButton="close"
      form={form}
      submitLabel="Save job"
      onSubmit={async (input) => onSaved(await saveJob.mutateAsync(input))}
    >
      <ClientPickerField control={control} name="clientId" onSelect={applyClientDefaults} />
      <JobScopeFields form={form} blueprint={blueprint?.data} />
      <TextField control={control} name="title" label="Title" placeholder="What needs doing?" />
      {isFleetType(type) && (
        <TextField control={control} name="poNumber" label="PO number" placeholder="Optional" />
      )}
      <FormSection title="Visit">
        <FieldRow>
          <DateField control={control} name="date" label="Date" clearable />
          {date !== "" && <TimeField control={control} name="time" label="Time" />}
        </FieldRow>
        <QuantityField
          control={control}
          name="durationMinutes"
          label="Duration"
          suffix="min"
          placeholder={String(estimatedMinutes ?? "Optional")}
          integer
        />
        {interval && <OverlapBanner interval={interval} visitId={jobId ?? appointmentId} />}
        <TextField
          control={control}
          name="address"
          label="Address"
          preset="address"
          placeholder="Where the vehicle will be"
        />
        <CurrentAddressButton
          onFound={(address) => form.setValue("address", address, { shouldDirty: true })}
        />
      </FormSection>
      <FormSection title="Budget and notes">
        <MoneyField control={control} name="budget" label="Budget" placeholder="Optional" />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          preset="multiline"
          hint="Only you see these."
        />
      </FormSection>
    </FormScreen>
  );
}
