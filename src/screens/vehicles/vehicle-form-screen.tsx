import { QueryView } from "@/components/shared/query-view";
import { VehicleForm } from "@/components/vehicles/vehicle-form";
import { useRecord } from "@/hooks/database/use-record";
import type { RootScreenProps } from "@/navigation/types";

export function VehicleFormScreen({ navigation, route }: RootScreenProps<"VehicleForm">) {
  const { clientId, vehicleId } = route.params;
  const vehicleQuery = useRecord("vehicle", vehicleId);
  const closeForm = () => navigation.goBack();

  if (!vehicleId) {
    return <VehicleForm clientId={clientId} onSaved={closeForm} />;
  }

  return (
    <QueryView query={vehicleQuery} screenTitle="Edit vehicle" notFoundTitle="Vehicle not found">
      {(vehicle) => <VehicleForm clientId={clientId} vehicle={vehicle} onSaved={closeForm} />}
    </QueryView>
  );
}
