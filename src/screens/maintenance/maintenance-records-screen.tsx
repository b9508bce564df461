import { SharePdfButton } from "@/components/documents/share-pdf-button";
import { useMaintenanceRecordEditor } from "@/components/maintenance/use-maintenance-record-editor";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { HeaderHeading } from "@/components/shared/header-heading";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { formatOdometer, formatVehicleName } from "@/domain/vehicles/vehicles";
import {
  useMaintenanceRecords,
  useServiceHistoryLoader,
} from "@/hooks/maintenance/use-maintenance-records";
import { useVehicle } from "@/hooks/vehicles/use-vehicles";
import type { RootScreenProps } from "@/navigation/types";
import { joinDetails } from "@/utils/text";

export function MaintenanceRecordsScreen({ route }: RootScreenProps<"MaintenanceRecords">) {
  const { vehicleId } = route.params;
  const { data: vehicle } = useVehicle(vehicleId);
  const recordsQuery = useMaintenanceRecords(vehicleId);
  const editor = useMaintenanceRecordEditor(vehicleId, recordsQuery.data ?? []);
  const loadDocument = useServiceHistoryLoader(vehicleId);

  return (
    <Screen
      title="Maintenance records"
      scrollable={false}
      actions={
        <SharePdfButton accessibilityLabel="Share service history" loadDocument={loadDocument} />
      }
      headerContent={
        vehicle && (
          <HeaderHeading
            title={formatVehicleName(vehicle.data)}
            subtitle={joinDetails([
              vehicle.client?.data.name,
              formatOdometer(vehicle.currentOdometer),
            ])}
            plate={vehicle.data.plate}
          />
        )
      }
      footer={<Button label="Add record" icon="add" onPress={editor.addRecord} />}
    >
      <PagedList
        grouped
        query={recordsQuery}
        renderItem={editor.renderRow}
        empty={
          <EmptyState
            icon="history"
            title="No records yet"
            message="Add this vehicle's last service to start reminders."
          />
        }
      />
      {editor.sheet}
    </Screen>
  );
}
