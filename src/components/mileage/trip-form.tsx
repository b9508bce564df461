import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { ConflictBanner } from "@/components/conflicts/conflict-banner";
import { JobPickerField } from "@/components/jobs/job-picker-field";
import { FormDeleteButton } from "@/components/records/form-delete-button";
import { Banner } from "@/components/shared/banner";
import { ChoiceField } from "@/components/shared/form/choice-field";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormScreen } from "@/components/shared/form/form-screen";
import { MoneyField } from "@/components/shared/form/money-field";
import { TextField } from "@/components/shared/form/text-field";
import { TimeField } from "@/components/shared/form/time-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { JobListItem } from "@/database/repositories/jobs/jobs";
import { getYear } from "@/domain/dates";
import type { Trip, TripCategory, TripData } from "@/domain/entities";
import { isUnrated } from "@/domain/expenses/mileage-log";
import { isTripRunning, type TripInput } from "@/domain/expenses/trips";
import { useSaveTrip } from "@/hooks/mileage/use-trips";
import { toTripFormValues, type TripFormValues, tripSchema } from "@/schemas/mileage-schemas";

import { LocationBanner } from "./location-banner";
import { ServiceVehiclePickerField } from "./service-vehicle-picker-field";
import { TRIP_CATEGORY_OPTIONS } from "./trip-category-options";
import { TripDistanceFields } from "./trip-distance-fields";

const CATEGORY_HINTS: Record<TripCategory, string> = {
  business: "Deductible, with a purpose and a destination.",
  commuting: "Home to a regular workplace. Not deductible.",
  personal: "Not deductible, but counts in the year's total.",
};

interface TripFormProps {
  /** The trip to edit. Without it the form creates one. */
  trip?: Trip;
  /** The values that a new trip starts with. */
  defaults?: Partial<TripData>;
}

export function TripForm({ trip, defaults }: TripFormProps) {
  const navigation = useNavigation();
  const [newTrip] = useState(() => ({ ...defaults, start: new Date().toISOString() }));
  const form = useSchemaForm<TripFormValues, TripInput>(
    tripSchema,
    toTripFormValues(trip?.data ?? newTrip),
  );
  const { control } = form;
  const category = useWatch({ control, name: "category" });
  const saveTrip = useSaveTrip(trip?.id);

  function fillIfBlank(name: "purpose" | "endAddr", value: string | undefined) {
    if (value && !form.getValues(name)) form.setValue(name, value, { shouldDirty: true });
  }

  function applyJobDefaults({ data, client }: JobListItem) {
    fillIfBlank("purpose", data.title);
    fillIfBlank("endAddr", data.address || client?.data.address);
  }

  async function saveAndClose(input: TripInput) {
    const savedTrip = await saveTrip.mutateAsync(input);
    const rateDate = !trip && isUnrated(savedTrip) ? savedTrip.date : undefined;
    navigation.dispatch(StackActions.popTo("Mileage", { year: getYear(savedTrip.date), rateDate }));
  }

  return (
    <FormScreen
      title={trip ? "Edit trip" : "New trip"}
      navigationButton="close"
      actions={trip && <FormDeleteButton form={form} entity="trip" id={trip.id} noun="Trip" />}
      form={form}
      submitLabel="Save trip"
      onSubmit={saveAndClose}
    >
      {trip ? (
        <ConflictBanner recordId={trip.id} />
      ) : (
        <LocationBanner consequence="so enter the miles by hand" />
      )}
      {trip && isTripRunning(trip.data) && (
        <Banner tone="info" message="Saving ends this trip on the phone that is recording it." />
      )}
      <ChoiceField
        control={control}
        name="category"
        label="Type"
        options={TRIP_CATEGORY_OPTIONS}
        hint={CATEGORY_HINTS[category]}
      />
      <TripDistanceFields
        control={control}
        measuredMiles={trip?.data.distanceSource === "gps" ? trip.data.miles : undefined}
      />
      <JobPickerField control={control} name="jobId" onSelect={applyJobDefaults} />
      <TextField control={control} name="purpose" label="Purpose" placeholder="Why you drove" />
      <TextField
        control={control}
        name="startAddr"
        label="From"
        preset="address"
        placeholder="Where you started"
      />
      <TextField
        control={control}
        name="endAddr"
        label="To"
        preset="address"
        placeholder="Where you went"
      />
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Started at" />
      </FieldRow>
      <ServiceVehiclePickerField control={control} name="serviceVehicleId" />
      <FieldRow>
        <MoneyField control={control} name="parkingCents" label="Parking" />
        <MoneyField control={control} name="tollsCents" label="Tolls" last />
      </FieldRow>
    </FormScreen>
  );
}
