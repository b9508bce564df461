import { JobScanSection } from "@/components/diagnostics/job-scan-section";
import { FleetVehicleFooter } from "@/components/fleet/fleet-vehicle-footer";
import { OdometerRow } from "@/components/fleet/odometer-row";
import { VEHICLE_PROGRESS_BADGES } from "@/components/fleet/vehicle-progress-badges";
import { JobInspectionsSection } from "@/components/inspections/job-inspections-section";
import { JobPartsTab } from "@/components/inventory/job-parts-tab";
import { Badge } from "@/components/shared/badge";
import { HeaderHeading } from "@/components/shared/header-heading";
import { IconButton } from "@/components/shared/icon-button";
import { ListGroup } from "@/components/shared/list-group";
import { ProgressBar } from "@/components/shared/progress-bar";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { TaskChecklist } from "@/components/tasks/task-checklist";
import {
  countVehicles,
  findNextPendingVehicle,
  formatFleetProgress,
  formatFleetVehicleName,
} from "@/domain/jobs/fleet";
import { formatTaskCounts } from "@/domain/jobs/tasks";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { useFleetVehicles } from "@/hooks/fleet/use-fleet";
import type { RootScreenProps } from "@/navigation/types";

export function FleetVehicleScreen({ navigation, route }: RootScreenProps<"FleetVehicle">) {
  const { jobId, vehicleId } = route.params;
  const { data: loadedFleet, isError, refetch } = useFleetVehicles(jobId);
  const fleet = loadedFleet ?? [];
  const vehicleIndex = fleet.findIndex(({ vehicle }) => vehicle.id === vehicleId);
  const nextVehicle = findNextPendingVehicle(fleet, vehicleIndex);
  const vehicleQuery = { data: loadedFleet && (fleet[vehicleIndex] ?? null), isError, refetch };

  function openNextVehicle(nextVehicleId: string | undefined) {
    if (nextVehicleId) {
      navigation.replace("FleetVehicle", { jobId, vehicleId: nextVehicleId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <QueryView query={vehicleQuery} screenTitle="Vehicle" notFoundTitle="Vehicle not on this job">
      {(fleetVehicle) => {
        const { data } = fleetVehicle.vehicle;
        return (
          <Screen
            title={`Vehicle ${vehicleIndex + 1} of ${fleet.length}`}
            actions={
              <IconButton
                icon="history"
                accessibilityLabel="Vehicle history"
                onPress={() => navigation.navigate("VehicleDetail", { vehicleId })}
              />
            }
            headerContent={
              <>
                <HeaderHeading
                  title={formatFleetVehicleName(data)}
                  subtitle={data.unitNumber && formatVehicleName(data)}
                  plate={data.plate}
                  badge={<Badge {...VEHICLE_PROGRESS_BADGES[fleetVehicle.status]} />}
                />
                <ProgressBar
                  progress={1 - countVehicles(fleet, "pending") / fleet.length}
                  tone="success"
                  accessibilityLabel={formatFleetProgress(fleet)}
                />
              </>
            }
            footer={
              <FleetVehicleFooter
                jobId={jobId}
                fleetVehicle={fleetVehicle}
                hasNextVehicle={nextVehicle !== undefined}
                onAdvance={openNextVehicle}
              />
            }
          >
            <ListGroup>
              <OdometerRow jobId={jobId} fleetVehicle={fleetVehicle} />
            </ListGroup>
            <TaskChecklist
              title={formatTaskCounts(fleetVehicle) ?? "Tasks"}
              checklist={{ jobId, vehicleId }}
            />
            <JobInspectionsSection jobId={jobId} vehicleId={vehicleId} />
            <JobScanSection jobId={jobId} vehicleId={vehicleId} />
            <JobPartsTab jobId={jobId} vehicleId={vehicleId} />
          </Screen>
        );
      }}
    </QueryView>
  );
}
