import { type Control, useWatch } from "react-hook-form";

import { Banner } from "@/components/shared/banner";
import { FieldRow } from "@/components/shared/form/field-row";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import type { VehicleInput } from "@/domain/vehicles";
import { hasCheckDigitMismatch, normalizeVin } from "@/domain/vin";
import type { VehicleFormValues } from "@/schemas/vehicle-schema";

interface VehicleFieldsProps {
  control: Control<VehicleFormValues, unknown, VehicleInput>;
}

export function VehicleFields({ control }: VehicleFieldsProps) {
  const vin = useWatch({ control, name: "vin" });

  return (
    <>
      <TextField
        control={control}
        name="vin"
        label="VIN"
        preset="code"
        placeholder="Optional"
        hint="17 characters, on the dash or the driver's door jamb."
      />
      {hasCheckDigitMismatch(normalizeVin(vin)) && (
        <Banner
          tone="warning"
          icon="warning"
          message="This VIN may have a typo. Check it, or save it as it is."
        />
      )}
      <FieldRow>
        <QuantityField control={control} name="year" label="Year" integer />
        <TextField control={control} name="make" label="Make" preset="words" />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="model" label="Model" preset="words" />
        <TextField
          control={control}
          name="engine"
          label="Engine"
          preset="words"
          placeholder="Optional"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="plate"
          label="Plate"
          preset="code"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="unitNumber"
          label="Unit number"
          preset="code"
          placeholder="For fleets"
        />
      </FieldRow>
      <QuantityField
        control={control}
        name="odometer"
        label="Odometer"
        suffix="mi"
        placeholder="Optional"
        integer
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        preset="multiline"
        placeholder="Oil type, tire size, wheel lock key"
      />
    </>
  );
}
