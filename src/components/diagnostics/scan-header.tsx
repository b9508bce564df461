import { Badge, type BadgeProps } from "@/components/shared/badge";
import { HeaderHeading } from "@/components/shared/header-heading";
import { StatRow } from "@/components/shared/stat-row";
import type { DiagnosticScanData, Vehicle } from "@/domain/entities";
import { compareVins } from "@/domain/obd/scans";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

import { formatScanTitle, getScanStats } from "./scan-presentation";

const VIN_LABELS = { match: "VIN matches", mismatch: "VIN doesn't match", unknown: undefined };

interface ScanHeaderProps {
  scan: DiagnosticScanData;
  vehicle: Vehicle;
  detail?: string;
  badge?: BadgeProps;
}

export function ScanHeader({ scan, vehicle, detail, badge }: ScanHeaderProps) {
  const stats = getScanStats(scan);
  const vinLabel = VIN_LABELS[compareVins(scan.vin, vehicle.data.vin)];

  return (
    <>
      <HeaderHeading
        title={formatScanTitle(scan)}
        subtitle={joinDetails([formatVehicleName(vehicle.data), vinLabel])}
        detail={detail}
        badge={badge && <Badge {...badge} />}
      />
      {stats.length > 0 && <StatRow stats={stats} />}
    </>
  );
}
