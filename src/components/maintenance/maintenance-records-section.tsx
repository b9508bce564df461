import { useNavigation } from "@react-navigation/native";

import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import { useMaintenanceRecords } from "@/hooks/maintenance/use-maintenance-records";

import { useMaintenanceRecordEditor } from "./use-maintenance-record-editor";

const VISIBLE_RECORD_COUNT = 3;

interface MaintenanceRecordsSectionProps {
  vehicleId: string;
}

export function MaintenanceRecordsSection({ vehicleId }: MaintenanceRecordsSectionProps) {
  const navigation = useNavigation();
  const recordsQuery = useMaintenanceRecords(vehicleId);
  const editor = useMaintenanceRecordEditor(vehicleId, recordsQuery.data ?? []);

  return (
    <Section
      title="Maintenance records"
      action={{ label: "Add record", onPress: editor.addRecord }}
    >
      <QueryView query={recordsQuery}>
        {(records) => (
          <ListGroup>
            {records.slice(0, VISIBLE_RECORD_COUNT).map(editor.renderRow)}
            {records.length > VISIBLE_RECORD_COUNT && (
              <ListRow
                title="All records"
                onPress={() => navigation.navigate("MaintenanceRecords", { vehicleId })}
              />
            )}
            {records.length === 0 && (
              <ListRow
                icon="history"
                iconTone="neutral"
                title="No records yet"
                subtitle="Add its last service to start reminders."
              />
            )}
          </ListGroup>
        )}
      </QueryView>
      {editor.sheet}
    </Section>
  );
}
