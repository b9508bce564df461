import { useState } from "react";

import { ListingResults } from "@/components/parts-portal/listing-results";
import { ChipRow } from "@/components/shared/chip-row";
import { EmptyState } from "@/components/shared/empty-state";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { useRecord } from "@/hooks/database/use-record";
import type { RootScreenProps } from "@/navigation/types";

type FitmentScope = "vehicle" | "any";

export function PartsPortalScreen({ route }: RootScreenProps<"PartsPortal">) {
  const { search: initialSearch = "", vehicleId } = route.params ?? {};
  const [searchText, setSearchText] = useState(initialSearch);
  // eBay limits calls per day, so a search runs on the return key, not on each keystroke.
  const [search, setSearch] = useState(initialSearch);
  const [scope, setScope] = useState<FitmentScope>("vehicle");
  const { data: vehicle, isPending: isVehiclePending } = useRecord("vehicle", vehicleId);

  return (
    <Screen
      title="Parts portal"
      scrollable={search === ""}
      headerTabs={
        <>
          <SearchBar
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={() => setSearch(searchText.trim())}
            placeholder="Part name or number"
            accessibilityLabel="Search eBay"
            autoFocus={initialSearch === ""}
          />
          {vehicle && (
            <ChipRow<FitmentScope>
              accessibilityLabel="Vehicle to fit"
              options={[
                { value: "vehicle", label: formatVehicleName(vehicle.data) },
                { value: "any", label: "Any vehicle" },
              ]}
              value={scope}
              onChange={setScope}
            />
          )}
        </>
      }
    >
      {search === "" && (
        <EmptyState
          icon="travel-explore"
          title="Find a part on eBay"
          message="Search by name or part number, then open a listing or save it to your inventory."
        />
      )}
      {search !== "" && !isVehiclePending && (
        <ListingResults search={search} fitment={scope === "vehicle" ? vehicle?.data : undefined} />
      )}
    </Screen>
  );
}
