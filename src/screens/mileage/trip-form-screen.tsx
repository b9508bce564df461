import { TripForm } from "@/components/mileage/trip-form";
import { QueryView } from "@/components/shared/query-view";
import { useRecord } from "@/hooks/database/use-record";
import { useServiceVehicleDefaults } from "@/hooks/mileage/use-service-vehicles";
import type { RootScreenProps } from "@/navigation/types";

export function TripFormScreen({ route }: RootScreenProps<"TripForm">) {
  const { tripId, defaults } = route.params;
  const tripQuery = useRecord("trip", tripId);
  const vehicleQuery = useServiceVehicleDefaults();

  if (!tripId) {
    return (
      <QueryView query={vehicleQuery} screenTitle="New trip">
        {(vehicleDefaults) => <TripForm defaults={{ ...vehicleDefaults, ...defaults }} />}
      </QueryView>
    );
  }

  return (
    <QueryView query={tripQuery} screenTitle="Edit trip" notFoundTitle="Trip not found">
      {(trip) => <TripForm trip={trip} />}
    </QueryView>
  );
}
