import { useNavigation } from "@react-navigation/native";

import { useServiceHistoryActions } from "@/components/maintenance/use-service-history-actions";
import { useDeleteAction } from "@/components/records/use-delete-action";
import { RecordMenu } from "@/components/shared/record-menu";
import type { Vehicle } from "@/domain/entities";
import { formatVehicleName } from "@/domain/vehicles";

interface VehicleMenuProps {
  vehicle: Vehicle;
}

export function VehicleMenu({ vehicle }: VehicleMenuProps) {
  const navigation = useNavigation();
  const deleteAction = useDeleteAction({
    entity: "vehicle",
    id: vehicle.id,
    noun: "Vehicle",
    description: "Its jobs and invoices are kept.",
  });
  const serviceHistory = useServiceHistoryActions(vehicle);

  return (
    <>
      <RecordMenu
        title={formatVehicleName(vehicle.data)}
        editLabel="Edit vehicle"
        onEdit={() =>
          navigation.navigate("VehicleForm", {
            clientId: vehicle.data.clientId,
            vehicleId: vehicle.id,
          })
        }
        actions={[
          ...serviceHistory.actions,
          {
            label: "Update odometer",
            icon: "speed",
            onPress: () => navigation.navigate("OdometerHistory", { vehicleId: vehicle.id }),
          },
          deleteAction,
        ]}
      />
      {serviceHistory.sheet}
    </>
  );
}
