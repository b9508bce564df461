import { useNavigation } from "@react-navigation/native";

import { Badge } from "@/components/shared/badge";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { formatInspectionProgress } from "@/domain/inspections/inspections";
import { formatFleetVehicleName } from "@/domain/jobs/fleet";
import { useJobInspections } from "@/hooks/inspections/use-inspections";

import { InspectionCard } from "./inspection-card";
import { getInspectionBadge } from "./inspection-presentation";

interface JobInspectionsSectionProps {
  jobId: string;
  /** Limits the section to one of the job's vehicles. */
  vehicleId?: string;
}

export function JobInspectionsSection({ jobId, vehicleId }: JobInspectionsSectionProps) {
  const navigation = useNavigation();
  const { data = [] } = useJobInspections(jobId);
  const entries = data.filter(({ vehicle }) => !vehicleId || vehicle.id === vehicleId);
  if (entries.length === 0) return null;
  const isSingleVehicle = entries.length === 1;

  return (
    <Section title={isSingleVehicle ? "Inspection" : "Inspections"}>
      {isSingleVehicle && entries[0].inspection ? (
        <InspectionCard inspection={entries[0].inspection} />
      ) : (
        <ExpandableListGroup
          items={entries}
          renderItem={({ vehicle, inspection }) => (
            <ListRow
              key={vehicle.id}
              icon="fact-check"
              title={
                isSingleVehicle
                  ? "Inspect this vehicle"
                  : `Inspect ${formatFleetVehicleName(vehicle.data)}`
              }
              subtitle={
                inspection
                  ? formatInspectionProgress(inspection.data.items)
                  : "Multi-point check with a client report."
              }
              trailing={inspection && <Badge {...getInspectionBadge(inspection)} />}
              onPress={() => navigation.navigate("Inspection", { jobId, vehicleId: vehicle.id })}
            />
          )}
        />
      )}
    </Section>
  );
}
