import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServiceHistoryActions } from "@/components/maintenance/use-service-history-actions";
import { ActionSheet } from "@/components/shared/action-sheet";
import { IconButton } from "@/components/shared/icon-button";
import type { Vehicle } from "@/domain/entities";
import { formatVehicleName } from "@/domain/vehicles";
import { useDeleteRecord } from "@/hooks/database/use-record";

interface VehicleMenuProps {
  vehicle: Vehicle;
}

export function VehicleMenu({ vehicle }: VehicleMenuProps) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const deleteVehicle = useDeleteRecord("vehicle", "Vehicle deleted");
  const serviceHistory = useServiceHistoryActions(vehicle);

  function handleDelete() {
    deleteVehicle.mutate(vehicle.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="edit"
        accessibilityLabel="Edit vehicle"
        onPress={() =>
          navigation.navigate("VehicleForm", {
            clientId: vehicle.data.clientId,
            vehicleId: vehicle.id,
          })
        }
      />
      <IconButton
        icon="more-vert"
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={formatVehicleName(vehicle.data)}
        onClose={() => setIsOpen(false)}
        actions={[
          ...serviceHistory.actions,
          {
            label: "Update odometer",
            icon: "speed",
            onPress: () => navigation.navigate("OdometerHistory", { vehicleId: vehicle.id }),
          },
          {
            label: "Delete vehicle",
            description: "Its jobs and invoices are kept.",
            icon: "delete",
            destructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      {serviceHistory.sheet}
    </>
  );
}
