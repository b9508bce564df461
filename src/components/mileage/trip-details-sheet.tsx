import { JobPickerField } from "@/components/jobs/job-picker-field";
import { Button } from "@/components/shared/button";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Job, Trip } from "@/domain/entities";
import { useDiscardTrip, useSaveTripDetails } from "@/hooks/mileage/use-trips";
import { toTripDetailsFormValues, tripDetailsSchema } from "@/schemas/mileage-schemas";
import { requestConfirmation } from "@/stores/dialog-store";

import { ServiceVehiclePickerField } from "./service-vehicle-picker-field";
import { TRIP_CATEGORY_OPTIONS } from "./trip-category-options";

interface TripDetailsSheetProps {
  /** The trip that this device is recording. */
  trip: Trip;
  onClose: () => void;
}

export function TripDetailsSheet({ trip, onClose }: TripDetailsSheetProps) {
  const form = useSchemaForm(tripDetailsSchema, toTripDetailsFormValues(trip.data));
  const { control } = form;
  const saveDetails = useSaveTripDetails(trip.id);
  const discardTrip = useDiscardTrip(trip.id);

  function applyJobDefaults({ data }: Job) {
    if (!form.getValues("purpose")) form.setValue("purpose", data.title, { shouldDirty: true });
  }

  async function confirmDiscardTrip() {
    const isConfirmed = await requestConfirmation({
      title: "Discard this trip?",
      message: "Recording stops, and the miles so far aren't saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep recording",
      destructive: true,
    });
    if (isConfirmed) discardTrip.mutate();
  }

  return (
    <FormSheet
      title="This trip"
      form={form}
      submitLabel="Save"
      onSubmit={(details) => saveDetails.mutateAsync(details).then(onClose)}
      onClose={onClose}
    >
      <ChoiceField control={control} name="category" label="Type" options={TRIP_CATEGORY_OPTIONS} />
      <TextField
        control={control}
        name="purpose"
        label="Purpose"
        placeholder="Why you're driving"
        last
      />
      <JobPickerField control={control} name="jobId" onSelect={applyJobDefaults} />
      <ServiceVehiclePickerField control={control} name="serviceVehicleId" />
      <Button label="Discard trip" variant="destructiveLink" onPress={confirmDiscardTrip} />
    </FormSheet>
  );
}
