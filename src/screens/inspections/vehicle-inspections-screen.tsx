import { InspectionCard } from "@/components/inspections/inspection-card";
import { EmptyState } from "@/components/shared/empty-state";
import { HeaderHeading } from "@/components/shared/header-heading";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { useRecord } from "@/hooks/database/use-record";
import { useVehicleInspections } from "@/hooks/inspections/use-inspections";
import type { RootScreenProps } from "@/navigation/types";

export function VehicleInspectionsScreen({ route }: RootScreenProps<"VehicleInspections">) {
  const { vehicleId } = route.params;
  const { data: vehicle } = useRecord("vehicle", vehicleId);
  const inspectionsQuery = useVehicleInspections(vehicleId);

  return (
    <Screen
      title="Inspections"
      scrollable={false}
      headerContent={
        vehicle && (
          <HeaderHeading title={formatVehicleName(vehicle.data)} plate={vehicle.data.plate} />
        )
      }
    >
      <PagedList
        query={inspectionsQuery}
        renderItem={(inspection) => <InspectionCard inspection={inspection} />}
        empty={
          <EmptyState
            icon="fact-check"
            title="No inspections"
            message="Start one from any job for this vehicle."
          />
        }
      />
    </Screen>
  );
}
