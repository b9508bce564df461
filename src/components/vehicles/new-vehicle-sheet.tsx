import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Vehicle } from "@/domain/entities";
import { useSaveVehicle } from "@/hooks/vehicles/use-vehicles";
import { toVehicleFormValues, vehicleSchema } from "@/schemas/vehicle-schema";

import { VehicleFields } from "./vehicle-fields";

interface NewVehicleSheetProps {
  clientId: string;
  onCreated: (vehicle: Vehicle) => void;
  onClose: () => void;
}

export function NewVehicleSheet({ clientId, onCreated, onClose }: NewVehicleSheetProps) {
  const form = useSchemaForm(vehicleSchema, toVehicleFormValues());
  const saveVehicle = useSaveVehicle(clientId);

  return (
    <FormSheet
      title="New vehicle"
      form={form}
      submitLabel="Save vehicle"
      onSubmit={async (input) => onCreated(await saveVehicle.mutateAsync(input))}
      onClose={onClose}
    >
      <VehicleFields form={form} />
    </FormSheet>
  );
}
