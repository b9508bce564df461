import { QueryView } from "@/components/shared/query-view";
import { VehicleForm } from "@/components/vehicles/vehicle-form";
import { useVehicle } from "@/hooks/vehicles/use-vehicles";
import type { RootScreenProps } from "@/navigation/types";

export function VehicleFormScreen({ navigation, route }: RootScreenProps<"VehicleForm">) {
  const { clientId, vehicleId } = route.params;
  const vehicleQuery = useVehicle(vehicleId ?? "");
  const closeForm = () => navigation.goBack();

  if (!vehicleId) {
    return <VehicleForm clientId={clientId} onSaved={closeForm} />;
  }

  return (
    <QueryView query={vehicleQuery} screenTitle="Edit vehicle" notFoundTitle="Vehicle not found">
      {(vehicle) => (
        <VehicleForm
          clientId={clientId}
          vehicle={{ ...vehicle, data: { ...vehicle.data, odometer: vehicle.currentOdometer } }}
          onSaved={closeForm}
        />
      )}
    </QueryView>
  );
}
