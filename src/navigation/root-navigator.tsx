import { LaunchErrorScreen } from "@/screens/launch/launch-error-screen";
import { SetupGate } from "@/screens/setup/setup-gate";
import { useSession } from "@/session/session-provider";

import { BackgroundServices } from "./background-services";
import { accountRoutes } from "./routes/account-routes";
import { authRoutes } from "./routes/auth-routes";
import { billingRoutes } from "./routes/billing-routes";
import { calendarRoutes } from "./routes/calendar-routes";
import { clientRoutes } from "./routes/client-routes";
import { diagnosticsRoutes } from "./routes/diagnostics-routes";
import { documentRoutes } from "./routes/document-routes";
import { expenseRoutes } from "./routes/expense-routes";
import { inspectionRoutes } from "./routes/inspection-routes";
import { inventoryRoutes } from "./routes/inventory-routes";
import { jobRoutes } from "./routes/job-routes";
import { maintenanceRoutes } from "./routes/maintenance-routes";
import { mileageRoutes } from "./routes/mileage-routes";
import { paymentLinkRoutes } from "./routes/payment-link-routes";
import { photoRoutes } from "./routes/photo-routes";
import { quoteRoutes } from "./routes/quote-routes";
import { reportRoutes } from "./routes/report-routes";
import { settingsRoutes } from "./routes/settings-routes";
import { syncRoutes } from "./routes/sync-routes";
import { templateRoutes } from "./routes/template-routes";
import { timeRoutes } from "./routes/time-routes";
import { todayRoutes } from "./routes/today-routes";
import { transferRoutes } from "./routes/transfer-routes";
import { vehicleRoutes } from "./routes/vehicle-routes";
import { Stack } from "./stack";
import { TabNavigator } from "./tab-navigator";

// Each screen draws its own header with `Screen`.
const screenOptions = { headerShown: false };

export function RootNavigator() {
  const session = useSession();

  if (session.status === "failed") {
    return <LaunchErrorScreen onRetry={session.retry} />;
  }

  if (session.status !== "signedIn") {
    return <Stack.Navigator screenOptions={screenOptions}>{authRoutes}</Stack.Navigator>;
  }

  return (
    <SetupGate>
      <BackgroundServices />
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {billingRoutes}
        {clientRoutes}
        {jobRoutes}
        {settingsRoutes}
        {syncRoutes}
        {vehicleRoutes}
        {photoRoutes}
        {documentRoutes}
        {expenseRoutes}
        {inventoryRoutes}
        {templateRoutes}
        {quoteRoutes}
        {accountRoutes}
        {timeRoutes}
        {paymentLinkRoutes}
        {inspectionRoutes}
        {diagnosticsRoutes}
        {maintenanceRoutes}
        {todayRoutes}
        {mileageRoutes}
        {calendarRoutes}
        {reportRoutes}
        {transferRoutes}
      </Stack.Navigator>
    </SetupGate>
  );
}
