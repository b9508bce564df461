import { useNavigation } from "@react-navigation/native";

import { Badge } from "@/components/shared/badge";
import { ListRow } from "@/components/shared/list-row";
import type { VehicleListItem } from "@/database/repositories/vehicles/vehicle-health";
import { formatOdometer, formatUnitNumber, formatVehicleName } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

import { getHealthTone } from "./health-tone";

interface VehicleRowProps {
  vehicle: VehicleListItem;
}

export function VehicleRow({ vehicle }: VehicleRowProps) {
  const navigation = useNavigation();
  const { unitNumber, plate } = vehicle.data;

  return (
    <ListRow
      title={formatVehicleName(vehicle.data)}
      subtitle={joinDetails([
        formatUnitNumber(unitNumber),
        formatOdometer(vehicle.currentOdometer),
      ])}
      plate={unitNumber ? undefined : plate}
      trailing={
        <Badge label={`Health ${vehicle.healthScore}`} tone={getHealthTone(vehicle.healthScore)} />
      }
      unsynced={vehicle.syncState !== "synced"}
      onPress={() => navigation.navigate("VehicleDetail", { vehicleId: vehicle.id })}
    />
  );
}
