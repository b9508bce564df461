import { useState } from "react";

import { ServiceVehicleCard } from "@/components/mileage/service-vehicle-card";
import { ServiceVehicleSheet } from "@/components/mileage/service-vehicle-sheet";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { PeriodStepper } from "@/components/shared/period-stepper";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import type { VehicleYear } from "@/database/repositories/expenses/mileage-log";
import { getYear, getYearRange } from "@/domain/dates";
import { useVehicleYears } from "@/hooks/mileage/use-service-vehicles";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

export function ServiceVehiclesScreen({ navigation, route }: RootScreenProps<"ServiceVehicles">) {
  const today = useToday();
  const year = route.params?.year ?? getYear(today);
  const vehiclesQuery = useVehicleYears(year);
  const [isAdding, setIsAdding] = useState(false);
  const closeSheet = () => setIsAdding(false);

  function renderVehicles(vehicleYears: VehicleYear[]) {
    const cards = vehicleYears.flatMap(({ vehicle, ...figures }) =>
      vehicle ? (
        <ServiceVehicleCard key={vehicle.id} {...figures} vehicle={vehicle} year={year} />
      ) : (
        []
      ),
    );
    if (cards.length > 0) return cards;
    return (
      <EmptyState
        icon="local-shipping"
        title="Add your work vehicle"
        message="Your tax return asks when you started using it and how far it went each year."
      />
    );
  }

  return (
    <Screen
      title="Service vehicles"
      headerTabs={
        <PeriodStepper
          period="year"
          range={getYearRange(year)}
          today={today}
          onChange={(date) => navigation.setParams({ year: getYear(date) })}
        />
      }
      footer={<Button label="Add vehicle" icon="add" onPress={() => setIsAdding(true)} />}
    >
      <QueryView query={vehiclesQuery}>{renderVehicles}</QueryView>
      {isAdding && <ServiceVehicleSheet year={year} onSaved={closeSheet} onClose={closeSheet} />}
    </Screen>
  );
}
