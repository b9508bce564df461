import { FieldRow } from "@/components/shared/form/field-row";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import { VinField } from "@/components/vin/vin-field";
import type { VehicleInput } from "@/domain/vehicles/vehicles";
import type { VehicleFormValues } from "@/schemas/vehicle-schema";

interface VehicleFieldsProps {
  form: SchemaForm<VehicleFormValues, VehicleInput>;
  /** Undefined for a new vehicle. */
  vehicleId?: string;
}

export function VehicleFields({ form, vehicleId }: VehicleFieldsProps) {
  const { control } = form;

  return (
    <>
      <VinField form={form} vehicleId={vehicleId} />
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
