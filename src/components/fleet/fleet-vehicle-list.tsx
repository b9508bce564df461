import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Badge } from "@/components/shared/badge";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListRow } from "@/components/shared/list-row";
import { QueryView } from "@/components/shared/query-view";
import { SearchBar } from "@/components/shared/search-bar";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import {
  type FleetVehicle,
  formatFleetProgress,
  formatFleetVehicleName,
  searchFleet,
} from "@/domain/jobs/fleet";
import { formatTaskCounts } from "@/domain/jobs/tasks";
import { formatOdometer } from "@/domain/vehicles/vehicles";
import { useFleetVehicles } from "@/hooks/fleet/use-fleet";
import { joinDetails } from "@/utils/text";

import { VEHICLE_PROGRESS_BADGES } from "./vehicle-progress-badges";

const MIN_SEARCHABLE_VEHICLE_COUNT = 9;

interface FleetVehicleListProps {
  jobId: string;
}

export function FleetVehicleList({ jobId }: FleetVehicleListProps) {
  const navigation = useNavigation();
  const fleetQuery = useFleetVehicles(jobId);
  const [search, setSearch] = useState("");
  const matches = searchFleet(fleetQuery.data ?? [], search);
  const nextVehicle = fleetQuery.data?.find(({ status }) => status === "pending");

  function openVehicle({ vehicle }: FleetVehicle) {
    navigation.navigate("FleetVehicle", { jobId, vehicleId: vehicle.id });
  }

  function renderVehicle(fleetVehicle: FleetVehicle) {
    const { vehicle, status, odometer = 0 } = fleetVehicle;
    return (
      <ListRow
        key={vehicle.id}
        title={formatFleetVehicleName(vehicle.data)}
        subtitle={joinDetails([formatTaskCounts(fleetVehicle), formatOdometer(odometer)])}
        plate={vehicle.data.plate}
        trailing={<Badge {...VEHICLE_PROGRESS_BADGES[status]} />}
        onPress={() => openVehicle(fleetVehicle)}
      />
    );
  }

  return (
    <QueryView query={fleetQuery}>
      {(fleet) => (
        <Section
          title={formatFleetProgress(fleet)}
          action={nextVehicle && { label: "Next vehicle", onPress: () => openVehicle(nextVehicle) }}
        >
          {fleet.length >= MIN_SEARCHABLE_VEHICLE_COUNT && (
            <SearchBar
              accessibilityLabel="Search vehicles"
              placeholder="Unit or plate"
              value={search}
              onChangeText={setSearch}
            />
          )}
          <ExpandableListGroup items={matches} renderItem={renderVehicle} />
          {matches.length === 0 && (
            <Text color="muted" align="center">
              {search
                ? `No vehicle matches “${search.trim()}”.`
                : "Edit the job to choose its vehicles."}
            </Text>
          )}
        </Section>
      )}
    </QueryView>
  );
}
