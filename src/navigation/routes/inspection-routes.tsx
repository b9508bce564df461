import type { InspectionKey } from "@/domain/inspections/inspections";
import { Stack } from "@/navigation/stack";
import { InspectionScreen } from "@/screens/inspections/inspection-screen";
import { VehicleInspectionsScreen } from "@/screens/inspections/vehicle-inspections-screen";

export type InspectionParamList = {
  Inspection: InspectionKey;
  VehicleInspections: { vehicleId: string };
};

export const inspectionRoutes = (
  <Stack.Group>
    <Stack.Screen name="Inspection" component={InspectionScreen} />
    <Stack.Screen name="VehicleInspections" component={VehicleInspectionsScreen} />
  </Stack.Group>
);
