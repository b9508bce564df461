import { FormProvider, useWatch } from "react-hook-form";

import { ClientPickerField } from "@/components/clients/client-picker-field";
import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { JobPickerField } from "@/components/jobs/job-picker-field";
import { Banner } from "@/components/shared/banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { IconButton } from "@/components/shared/icon-button";
import type { AppointmentInput } from "@/domain/calendar";
import type { TimeInterval } from "@/domain/calendar-layout";
import type { Client, Job } from "@/domain/entities";
import { useSaveAppointment } from "@/hooks/calendar/use-scheduling";
import { useDeleteRecord, useRecord } from "@/hooks/database/use-record";
import { appointmentSchema, toAppointmentFormValues } from "@/schemas/appointment-schema";

import { VisitTimeFields } from "./visit-time-fields";

interface AppointmentFormProps {
  /** The appointment to edit. Without it the form creates one. */
  appointmentId?: string;
  draft: TimeInterval & Partial<AppointmentInput>;
  /** Called after a save or a deletion. */
  onDone: () => void;
  onConvert: () => void;
}

export function AppointmentForm({ appointmentId, draft, onDone, onConvert }: AppointmentFormProps) {
  const form = useSchemaForm(appointmentSchema, toAppointmentFormValues(draft));
  const { control } = form;
  const [clientId, jobId] = useWatch({ control, name: ["clientId", "jobId"] });
  const { data: selectedClient } = useRecord("client", clientId);
  const saveAppointment = useSaveAppointment(appointmentId);
  const deleteAppointment = useDeleteRecord("appointment", "Appointment deleted");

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
    form.setValue("clientId", data.clientId, { shouldDirty: true, shouldValidate: true });
    suggestAddress(data.address);
  }

  async function submitAppointment(input: AppointmentInput) {
    await saveAppointment.mutateAsync(input);
    onDone();
  }

  function handleDelete(id: string) {
    // Otherwise leaving would ask whether to discard changes to the deleted appointment.
    form.reset();
    deleteAppointment.mutate(id, { onSuccess: onDone });
  }

  return (
    <FormScreen
      title={appointmentId ? "Appointment" : "New appointment"}
      navigationButton="close"
      actions={
        appointmentId !== undefined && (
          <IconButton
            icon="delete"
            accessibilityLabel="Delete appointment"
            onPress={() => handleDelete(appointmentId)}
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
