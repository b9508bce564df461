import { HeaderHeading } from "@/components/shared/header-heading";
import type { VehicleDetail } from "@/database/repositories/vehicles/vehicles";
import { formatOdometer, formatVehicleName } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

import { HealthRing } from "./health-ring";

interface VehicleHeaderProps {
  vehicle: VehicleDetail;
}

export function VehicleHeader({ vehicle }: VehicleHeaderProps) {
  const { data, client, currentOdometer } = vehicle;

  return (
    <HeaderHeading
      title={formatVehicleName(data)}
      subtitle={joinDetails([client?.data.name, formatOdometer(currentOdometer)])}
      plate={data.plate}
      detail={data.vin && `VIN ${data.vin}`}
      trailing={<HealthRing vehicle={vehicle} />}
    />
  );
}
