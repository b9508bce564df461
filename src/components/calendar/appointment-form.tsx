import { FormProvider, useWatch } from "react-hook-form";

import { ClientPickerField } from "@/components/clients/client-picker-field";
import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { JobPickerField } from "@/components/jobs/job-picker-field";
import { FormDeleteButton } from "@/components/records/form-delete-button";
import { Banner } from "@/components/shared/banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { TextField } from "@/components/shared/form/text-field";
import { USER_EDIT_OPTIONS, useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Client, Job } from "@/domain/entities";
import type { AppointmentInput } from "@/domain/schedule/calendar";
import type { TimeInterval } from "@/domain/schedule/calendar-layout";
import { useSaveAppointment } from "@/hooks/calendar/use-scheduling";
import { useRecord } from "@/hooks/database/use-record";
import { appointmentSchema, toAppointmentFormValues } from "@/schemas/appointment-schema";

import { VisitTimeFields } from "./visit-time-fields";

interface AppointmentFormProps {
  /** The appointment to edit. Without it the form creates one. */
  appointmentId?: string;
  draft: TimeInterval & Partial<AppointmentInput>;
  onSaved: () => void;
  onConvert: () => void;
}

export function AppointmentForm({
  appointmentId,
  draft,
  onSaved,
  onConvert,
}: AppointmentFormProps) {
  const form = useSchemaForm(appointmentSchema, toAppointmentFormValues(draft));
  const { control } = form;
  const [clientId, jobId] = useWatch({ control, name: ["clientId", "jobId"] });
  const { data: selectedClient } = useRecord("client", clientId);
  const saveAppointment = useSaveAppointment(appointmentId);

  function suggestAddress(suggestedAddress = "") {
    const address = form.getValues("address");
    const hasCustomAddress = address !== "" && address !== selectedClient?.data.address;
    if (!hasCustomAddress) form.setValue("address", suggestedAddress, { shouldDirty: true });
  }

  function applyClient({ data }: Client) {
    form.setValue("jobId", "", { shouldDirty: true });
    suggestAddress(data.address);
  }

  function applyJob({ data }: Job) {
    form.setValue("clientId", data.clientId, USER_EDIT_OPTIONS);
    suggestAddress(data.address);
  }

  async function submitAppointment(input: AppointmentInput) {
    await saveAppointment.mutateAsync(input);
    onSaved();
  }

  return (
    <FormScreen
      title={appointmentId ? "Appointment" : "New appointment"}
      navigationButton="close"
      actions={
        appointmentId !== undefined && (
          <FormDeleteButton
            form={form}
            entity="appointment"
            id={appointmentId}
            noun="Appointment"
          />
        )
      }
      form={form}
      submitLabel="Save appointment"
      onSubmit={submitAppointment}
    >
      {appointmentId !== undefined && <ConflictBanner recordId={appointmentId} />}
      {appointmentId !== undefined && jobId === "" && (
        <Banner
          tone="info"
          icon="build"
          message="Got the work?"
          action={{ label: "Make it a job", onPress: onConvert }}
        />
      )}
      <ClientPickerField control={control} name="clientId" onSelect={applyClient} />
      <TextField control={control} name="title" label="Title" placeholder="What is it for?" />
      <FormProvider {...form}>
        <VisitTimeFields visitId={appointmentId} />
      </FormProvider>
      <TextField
        control={control}
        name="address"
        label="Address"
        preset="address"
        placeholder="Where you'll meet"
      />
      <JobPickerField
        control={control}
        name="jobId"
        hint="For a return visit. The job keeps its own date."
        onSelect={applyJob}
      />
      <TextField control={control} name="notes" label="Notes" preset="multiline" />
    </FormScreen>
  );
}
