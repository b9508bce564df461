import { SavedScanView } from "@/components/diagnostics/saved-scan-view";
import { QueryView } from "@/components/shared/query-view";
import { useScanDetail } from "@/hooks/diagnostics/use-scans";
import type { RootScreenProps } from "@/navigation/types";

export function ScanDetailScreen({ route }: RootScreenProps<"ScanDetail">) {
  const scanQuery = useScanDetail(route.params.scanId);

  return (
    <QueryView query={scanQuery} screenTitle="Saved scan" notFoundTitle="Scan not found">
      {({ scan, vehicle }) => <SavedScanView scan={scan} vehicle={vehicle} />}
    </QueryView>
  );
}
