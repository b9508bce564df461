import type { LocalDate } from "@/domain/dates";
import type { TripDefaults } from "@/domain/expenses/trips";
import { Stack } from "@/navigation/stack";
import { MileageRatesScreen } from "@/screens/mileage/mileage-rates-screen";
import { MileageScreen } from "@/screens/mileage/mileage-screen";
import { ServiceVehiclesScreen } from "@/screens/mileage/service-vehicles-screen";
import { TripFormScreen } from "@/screens/mileage/trip-form-screen";

export type MileageParamList = {
  /** `rateDate` opens the rate form for the period that contains it. */
  Mileage: { year?: number; rateDate?: LocalDate } | undefined;
  MileageRates: undefined;
  ServiceVehicles: { year?: number } | undefined;
  TripForm: { tripId?: string; defaults?: TripDefaults };
};

export const mileageRoutes = (
  <Stack.Group>
    <Stack.Screen name="Mileage" component={MileageScreen} />
    <Stack.Screen name="MileageRates" component={MileageRatesScreen} />
    <Stack.Screen name="ServiceVehicles" component={ServiceVehiclesScreen} />
    <Stack.Screen
      name="TripForm"
      component={TripFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
