import { Stack } from "@/navigation/stack";
import { VehicleDetailScreen } from "@/screens/vehicles/vehicle-detail-screen";
import { VehicleFormScreen } from "@/screens/vehicles/vehicle-form-screen";

export type VehicleParamList = {
  VehicleDetail: { vehicleId: string };
  VehicleForm: { clientId: string; vehicleId?: string };
};

export const vehicleRoutes = (
  <Stack.Group>
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen
      name="VehicleForm"
      component={VehicleFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
