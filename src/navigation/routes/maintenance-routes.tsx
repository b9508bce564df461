import { Stack } from "@/navigation/stack";
import { MaintenanceRecordsScreen } from "@/screens/maintenance/maintenance-records-screen";
import { OdometerHistoryScreen } from "@/screens/odometer/odometer-history-screen";
import { RemindersScreen } from "@/screens/reminders/reminders-screen";

export type MaintenanceParamList = {
  Reminders: undefined;
  MaintenanceRecords: { vehicleId: string };
  OdometerHistory: { vehicleId: string };
};

export const maintenanceRoutes = (
  <Stack.Group>
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="MaintenanceRecords" component={MaintenanceRecordsScreen} />
    <Stack.Screen name="OdometerHistory" component={OdometerHistoryScreen} />
  </Stack.Group>
);
