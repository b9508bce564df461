import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServiceHistoryActions } from "@/components/maintenance/use-service-history-actions";
import { useDeleteAction } from "@/components/records/use-delete-action";
import { RecordMenu } from "@/components/shared/record-menu";
import type { Vehicle } from "@/domain/entities";
import { formatVehicleName } from "@/domain/vehicles/vehicles";

import { VehicleOwnerSheet } from "./vehicle-owner-sheet";

interface VehicleMenuProps {
  vehicle: Vehicle;
}

export function VehicleMenu({ vehicle }: VehicleMenuProps) {
  const navigation = useNavigation();
  const [isOwnerSheetOpen, setIsOwnerSheetOpen] = useState(false);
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
          { label: "Change owner", icon: "swap-horiz", onPress: () => setIsOwnerSheetOpen(true) },
          deleteAction,
        ]}
      />
      {serviceHistory.sheet}
      {isOwnerSheetOpen && (
        <VehicleOwnerSheet vehicle={vehicle} onClose={() => setIsOwnerSheetOpen(false)} />
      )}
    </>
  );
}
