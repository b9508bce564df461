import { type Control, useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/shared/form/choice-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { formatTripMiles, getDistanceMiles, type TripInput } from "@/domain/expenses/trips";
import { distanceSchema, type TripFormValues } from "@/schemas/mileage-schemas";

const MODE_OPTIONS = [
  { value: "miles", label: "By miles" },
  { value: "odometer", label: "By odometer" },
] as const;

interface TripDistanceFieldsProps {
  control: Control<TripFormValues, unknown, TripInput>;
  /** The distance that GPS measured, if it did. */
  measuredMiles?: string;
}

export function TripDistanceFields({ control, measuredMiles }: TripDistanceFieldsProps) {
  const values = useWatch({ control, name: "distance" });
  const { data: distance } = distanceSchema.safeParse(values);

  return (
    <>
      <ChoiceField control={control} name="distance.mode" label="Distance" options={MODE_OPTIONS} />
      {values.mode === "miles" ? (
        <QuantityField
          control={control}
          name="distance.miles"
          label="Miles"
          placeholder="0.0"
          suffix="mi"
          hint={values.miles === measuredMiles ? "Measured by GPS." : undefined}
        />
      ) : (
        <FieldRow>
          <QuantityField
            control={control}
            name="distance.startOdometer"
            label="Start odometer"
            suffix="mi"
          />
          <QuantityField
            control={control}
            name="distance.endOdometer"
            label="End odometer"
            suffix="mi"
            hint={distance && `${formatTripMiles(getDistanceMiles(distance))} driven`}
          />
        </FieldRow>
      )}
    </>
  );
}
