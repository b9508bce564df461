import { ClientPickerField } from "@/components/clients/client-picker-field";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { Text } from "@/components/shared/text";
import type { Vehicle } from "@/domain/entities";
import { useChangeVehicleOwner } from "@/hooks/vehicles/use-vehicles";
import { vehicleOwnerSchema } from "@/schemas/vehicle-schema";
import { showToast } from "@/stores/toast-store";

interface VehicleOwnerSheetProps {
  vehicle: Vehicle;
  onClose: () => void;
}

export function VehicleOwnerSheet({ vehicle, onClose }: VehicleOwnerSheetProps) {
  const form = useSchemaForm(vehicleOwnerSchema, { clientId: vehicle.data.clientId });
  const changeOwner = useChangeVehicleOwner(vehicle.id);

  async function submitOwner(clientId: string) {
    await changeOwner.mutateAsync(clientId);
    showToast({ message: "Owner saved", tone: "success" });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Change owner"
      submitLabel="Save owner"
      onSubmit={({ clientId }) => submitOwner(clientId)}
      onClose={onClose}
    >
      <ClientPickerField control={form.control} name="clientId" />
      <Text variant="caption" color="muted">
        Its service history and reminders go with it. Jobs and invoices keep their client.
      </Text>
    </FormSheet>
  );
}
