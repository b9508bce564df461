import { FormScreen } from "@/components/shared/form/form-screen";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import type { Vehicle } from "@/domain/entities";
import { useSaveVehicle } from "@/hooks/vehicles/use-vehicles";
import { toVehicleFormValues, vehicleSchema } from "@/schemas/vehicle-schema";

import { VehicleFields } from "./vehicle-fields";

interface VehicleFormProps {
  clientId: string;
  /** The vehicle to edit. Without it the form creates one. */
  vehicle?: Vehicle;
  onSaved: (vehicle: Vehicle) => void;
}

export function VehicleForm({ clientId, vehicle, onSaved }: VehicleFormProps) {
  const form = useSchemaForm(vehicleSchema, toVehicleFormValues(vehicle?.data));
  const saveVehicle = useSaveVehicle(clientId, vehicle?.id);

  return (
    <FormScreen
      title={vehicle ? "Edit vehicle" : "New vehicle"}
      navigationButton="close"
      form={form}
      submitLabel="Save vehicle"
      onSubmit={async (input) => onSaved(await saveVehicle.mutateAsync(input))}
    >
      <VehicleFields form={form} vehicleId={vehicle?.id} />
    </FormScreen>
  );
}
