import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { TextField } from "@/components/shared/form/text-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { ServiceVehicle } from "@/domain/entities";
import type { OdometerReadings } from "@/domain/expenses/mileage-log";
import {
  useArchiveServiceVehicle,
  useDeleteServiceVehicle,
  useSaveServiceVehicle,
} from "@/hooks/mileage/use-service-vehicles";
import { serviceVehicleSchema, toServiceVehicleFormValues } from "@/schemas/mileage-schemas";

interface ServiceVehicleSheetProps {
  /** The vehicle to edit. Without it the form creates one. */
  vehicle?: ServiceVehicle;
  /** The year of `readings`. */
  year: number;
  readings?: OdometerReadings;
  defaultName?: string;
  onSaved: (vehicle: ServiceVehicle) => void;
  onClose: () => void;
}

export function ServiceVehicleSheet({
  vehicle,
  year,
  readings,
  defaultName,
  onSaved,
  onClose,
}: ServiceVehicleSheetProps) {
  const form = useSchemaForm(
    serviceVehicleSchema,
    toServiceVehicleFormValues({ name: defaultName, ...vehicle?.data, ...readings }),
  );
  const { control } = form;
  const saveVehicle = useSaveServiceVehicle(vehicle?.id);

  return (
    <FormSheet
      title={vehicle ? "Edit service vehicle" : "New service vehicle"}
      form={form}
      submitLabel="Save vehicle"
      onSubmit={async (input) => onSaved(await saveVehicle.mutateAsync({ ...input, year }))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Vehicle" placeholder="Year, make and model" />
      <FieldRow>
        <TextField
          control={control}
          name="plate"
          label="Plate"
          preset="code"
          placeholder="Optional"
        />
        <DateField control={control} name="inServiceDate" label="First used for work" clearable />
      </FieldRow>
      <FieldRow>
        <QuantityField
          control={control}
          name="startOdometer"
          label={`Start of ${year}`}
          placeholder="Odometer"
          suffix="mi"
        />
        <QuantityField
          control={control}
          name="endOdometer"
          label={`End of ${year}`}
          placeholder="Odometer"
          suffix="mi"
          last
        />
      </FieldRow>
      {vehicle && <RemovalButtons vehicle={vehicle} onDone={onClose} />}
    </FormSheet>
  );
}

interface RemovalButtonsProps {
  vehicle: ServiceVehicle;
  onDone: () => void;
}

function RemovalButtons({ vehicle, onDone }: RemovalButtonsProps) {
  const archiveVehicle = useArchiveServiceVehicle(vehicle.id);
  const deleteVehicle = useDeleteServiceVehicle(vehicle.id);
  const isArchived = vehicle.data.archivedAt !== undefined;

  return (
    <ButtonRow>
      <Button
        label={isArchived ? "Use again" : "Retire"}
        variant="link"
        onPress={() => archiveVehicle.mutate(!isArchived, { onSuccess: onDone })}
      />
      <Button
        label="Delete"
        variant="destructiveLink"
        onPress={() => deleteVehicle.mutate(undefined, { onSuccess: onDone })}
      />
    </ButtonRow>
  );
}
