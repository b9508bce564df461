import { ScanCard } from "@/components/diagnostics/scan-card";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { EmptyState } from "@/components/shared/empty-state";
import { HeaderHeading } from "@/components/shared/header-heading";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { useRecord } from "@/hooks/database/use-record";
import { useScans } from "@/hooks/diagnostics/use-scans";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

export function ScanHistoryScreen({ navigation, route }: RootScreenProps<"ScanHistory">) {
  const { vehicleId } = route.params;
  const today = useToday();
  const { data: vehicle } = useRecord("vehicle", vehicleId);
  const scansQuery = useScans(vehicleId);

  return (
    <Screen
      title="Scans"
      scrollable={false}
      headerContent={
        vehicle && (
          <HeaderHeading
            title={formatVehicleName(vehicle.data)}
            subtitle="Active codes come from the latest scan"
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            label="Enter codes"
            icon="keyboard"
            variant="neutral"
            onPress={() => navigation.navigate("ScanEntry", { vehicleId })}
          />
          <Button
            label="Scan OBD2"
            icon="bluetooth"
            onPress={() => navigation.navigate("ObdScan", { vehicleId })}
          />
        </ButtonRow>
      }
    >
      <PagedList
        query={scansQuery}
        renderItem={(scan) => <ScanCard scan={scan} today={today} />}
        empty={
          <EmptyState
            icon="bluetooth"
            title="No scans yet"
            message="Plug in your adapter and scan, or enter the codes from another reader."
          />
        }
      />
    </Screen>
  );
}
