import { useNavigation } from "@react-navigation/native";

import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { IconButton } from "@/components/shared/icon-button";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { Vehicle } from "@/domain/entities";
import { formatFleetVehicleName } from "@/domain/jobs/fleet";
import { listScanCodes } from "@/domain/obd/scans";
import { useLatestScan } from "@/hooks/diagnostics/use-scans";

interface JobVehicleScansSectionProps {
  jobId: string;
  vehicles: Vehicle[];
}

/** The latest scan of each vehicle on an open job that has several. */
export function JobVehicleScansSection({ jobId, vehicles }: JobVehicleScansSectionProps) {
  return (
    <Section title="Trouble codes">
      <ExpandableListGroup
        items={vehicles}
        renderItem={(vehicle) => (
          <VehicleScanRow key={vehicle.id} jobId={jobId} vehicle={vehicle} />
        )}
      />
    </Section>
  );
}

interface VehicleScanRowProps {
  jobId: string;
  vehicle: Vehicle;
}

function VehicleScanRow({ jobId, vehicle: { id: vehicleId, data } }: VehicleScanRowProps) {
  const navigation = useNavigation();
  const { data: scan } = useLatestScan({ vehicleId, jobId });
  const name = formatFleetVehicleName(data);
  const startScan = () => navigation.navigate("ObdScan", { vehicleId, jobId });

  if (!scan) return <ListRow icon="bluetooth" title={`Scan ${name}`} onPress={startScan} />;
  return (
    <ListRow
      icon="bluetooth"
      title={name}
      subtitle={listScanCodes(scan.data).join(", ") || "No codes"}
      action={
        <IconButton
          icon="refresh"
          color="link"
          accessibilityLabel={`Scan ${name} again`}
          onPress={startScan}
        />
      }
      onPress={() => navigation.navigate("ScanDetail", { scanId: scan.id })}
    />
  );
}
