import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/components/shared/button";
import { Column } from "@/components/shared/column";
import { EmptyState } from "@/components/shared/empty-state";
import { NoMatchState } from "@/components/shared/no-match-state";
import { PagedList } from "@/components/shared/paged-list";
import { SearchBar } from "@/components/shared/search-bar";
import { Section } from "@/components/shared/section";
import { VehicleRow } from "@/components/vehicles/vehicle-row";
import type { ClientDetail } from "@/database/repositories/clients/clients";
import { useVehicles } from "@/hooks/vehicles/use-vehicles";
import { formatCount } from "@/utils/text";

interface ClientVehicleListProps {
  client: ClientDetail;
}

export function ClientVehicleList({ client }: ClientVehicleListProps) {
  const navigation = useNavigation();
  const [search, setSearch] = useState("");
  const vehiclesQuery = useVehicles({ clientId: client.id, search });
  const openVehicleForm = () => navigation.navigate("VehicleForm", { clientId: client.id });

  if (client.vehicleCount === 0) {
    return (
      <EmptyState
        icon="directions-car"
        title="No vehicles yet"
        message="Add one to track its service history."
      >
        <Button label="Add vehicle" icon="add" onPress={openVehicleForm} />
      </EmptyState>
    );
  }

  return (
    <PagedList
      grouped
      query={vehiclesQuery}
      renderItem={(vehicle) => <VehicleRow vehicle={vehicle} />}
      header={
        <Column gap="md">
          <SearchBar
            value={search}
            onChangeText={setSearch}
            placeholder="Unit, model, plate or VIN"
            accessibilityLabel="Search vehicles"
          />
          <Section
            title={formatCount(client.vehicleCount, "vehicle")}
            action={{ label: "Add vehicle", onPress: openVehicleForm }}
          />
        </Column>
      }
      empty={
        <NoMatchState
          title="No vehicles match"
          message="Try the last few characters of the plate or VIN."
          onClearSearch={() => setSearch("")}
        />
      }
    />
  );
}
