import { ScanForm } from "@/components/diagnostics/scan-form";
import { QueryView } from "@/components/shared/query-view";
import type { DiagnosticScanData } from "@/domain/entities";
import { useRecord } from "@/hooks/database/use-record";
import { useUpdateScan } from "@/hooks/diagnostics/use-scans";
import type { RootScreenProps } from "@/navigation/types";

export function ScanEditScreen({ navigation, route }: RootScreenProps<"ScanEdit">) {
  const { scanId } = route.params;
  const scanQuery = useRecord("diagnosticScan", scanId);
  const updateScan = useUpdateScan(scanId);

  async function handleSave(data: DiagnosticScanData) {
    await updateScan.mutateAsync(data);
    navigation.goBack();
  }

  return (
    <QueryView query={scanQuery} screenTitle="Edit scan" notFoundTitle="Scan not found">
      {(scan) => <ScanForm title="Edit scan" scan={scan.data} onSave={handleSave} />}
    </QueryView>
  );
}
