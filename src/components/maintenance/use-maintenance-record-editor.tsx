import { type ReactElement, type ReactNode, useState } from "react";

import { ListRow } from "@/components/shared/list-row";
import { formatFullDate } from "@/domain/date-format";
import type { MaintenanceRecord } from "@/domain/entities";
import { formatOdometer } from "@/domain/vehicles/vehicles";
import { useDeleteRecord } from "@/hooks/database/use-record";
import { useSaveMaintenanceRecord } from "@/hooks/maintenance/use-maintenance-records";
import { joinDetails } from "@/utils/text";

import { MaintenanceRecordSheet } from "./maintenance-record-sheet";
import { getServiceIcon } from "./service-presentation";

interface RecordEditor {
  addRecord: () => void;
  /** Renders a row that opens its record in the sheet. */
  renderRow: (record: MaintenanceRecord) => ReactElement;
  sheet: ReactNode;
}

/** Adds, edits and deletes a vehicle's maintenance records. `records` is the live list. */
export function useMaintenanceRecordEditor(
  vehicleId: string,
  records: readonly MaintenanceRecord[],
): RecordEditor {
  const [selection, setSelection] = useState<{ record?: MaintenanceRecord }>();
  // The selected copy is the fallback for a record that a pull removes from `records` meanwhile.
  const record = records.find(({ id }) => id === selection?.record?.id) ?? selection?.record;
  const saveRecord = useSaveMaintenanceRecord(vehicleId, record?.id);
  const deleteRecord = useDeleteRecord("maintenanceRecord", "Record deleted");
  const closeSheet = () => setSelection(undefined);

  return {
    addRecord: () => setSelection({}),
    renderRow: (rowRecord) => {
      const { service, date, odometer } = rowRecord.data;
      return (
        <ListRow
          key={rowRecord.id}
          icon={getServiceIcon(service)}
          title={service}
          subtitle={joinDetails([formatFullDate(date), formatOdometer(odometer)])}
          unsynced={rowRecord.syncState !== "synced"}
          onPress={() => setSelection({ record: rowRecord })}
        />
      );
    },
    sheet: selection && (
      <MaintenanceRecordSheet
        title={record ? "Edit record" : "Add record"}
        submitLabel="Save record"
        vehicleId={vehicleId}
        record={record?.data ?? {}}
        onSubmit={saveRecord.mutateAsync}
        onDelete={record && (() => deleteRecord.mutate(record.id, { onSuccess: closeSheet }))}
        onClose={closeSheet}
      />
    ),
  };
}
