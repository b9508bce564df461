import type { ScanTarget } from "@/domain/obd/scans";
import { Stack } from "@/navigation/stack";
import { ObdScanScreen } from "@/screens/diagnostics/obd-scan-screen";
import { ScanDetailScreen } from "@/screens/diagnostics/scan-detail-screen";
import { ScanEditScreen } from "@/screens/diagnostics/scan-edit-screen";
import { ScanEntryScreen } from "@/screens/diagnostics/scan-entry-screen";
import { ScanHistoryScreen } from "@/screens/diagnostics/scan-history-screen";

export type DiagnosticsParamList = {
  ObdScan: ScanTarget;
  ScanDetail: { scanId: string };
  ScanEdit: { scanId: string };
  ScanEntry: ScanTarget;
  ScanHistory: { vehicleId: string };
};

export const diagnosticsRoutes = (
  <Stack.Group>
    <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
    <Stack.Screen name="ScanDetail" component={ScanDetailScreen} />
    <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
      <Stack.Screen name="ObdScan" component={ObdScanScreen} />
      <Stack.Screen name="ScanEntry" component={ScanEntryScreen} />
      <Stack.Screen name="ScanEdit" component={ScanEditScreen} />
    </Stack.Group>
  </Stack.Group>
);
