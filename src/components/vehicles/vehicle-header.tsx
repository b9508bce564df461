import { HeaderHeading } from "@/components/shared/header-heading";
import { ProgressRing } from "@/components/shared/progress-ring";
import type { VehicleDetail } from "@/database/repositories/vehicles";
import { MAX_HEALTH_SCORE } from "@/domain/health-score";
import { formatOdometer, formatVehicleName } from "@/domain/vehicles";
import { joinDetails } from "@/utils/text";

import { getHealthTone } from "./health-tone";

interface VehicleHeaderProps {
  vehicle: VehicleDetail;
}

export function VehicleHeader({ vehicle }: VehicleHeaderProps) {
  const { data, client, healthScore } = vehicle;

  return (
    <HeaderHeading
      title={formatVehicleName(data)}
      subtitle={joinDetails([client?.data.name, formatOdometer(data.odometer)])}
      plate={data.plate}
      detail={data.vin && `VIN ${data.vin}`}
      trailing={
        <ProgressRing
          progress={healthScore / MAX_HEALTH_SCORE}
          value={String(healthScore)}
          label="Health"
          tone={getHealthTone(healthScore)}
        />
      }
    />
  );
}
