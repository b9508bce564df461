import { useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { confirmEmptyScan } from "@/components/diagnostics/scan-confirmations";
import { ScanForm } from "@/components/diagnostics/scan-form";
import type { DiagnosticScanData } from "@/domain/entities";
import { listScanCodes, type ScanDraft } from "@/domain/obd/scans";
import { useSaveScan } from "@/hooks/diagnostics/use-scans";
import type { RootScreenProps } from "@/navigation/types";

export function ScanEntryScreen({ navigation, route }: RootScreenProps<"ScanEntry">) {
  const { createId } = useAdapters();
  const saveScan = useSaveScan();
  const [draft] = useState<ScanDraft>(() => ({
    id: createId(),
    data: {
      ...route.params,
      at: new Date().toISOString(),
      codes: [],
      enteredManually: true,
      afterClearingCodes: false,
    },
  }));

  async function handleSave(data: DiagnosticScanData) {
    if (listScanCodes(data).length === 0 && !(await confirmEmptyScan())) return;
    await saveScan.mutateAsync({ id: draft.id, data });
    if (route.params.jobId) navigation.goBack();
    else navigation.replace("ScanDetail", { scanId: draft.id });
  }

  return <ScanForm title="Enter codes" scan={draft.data} onSave={handleSave} />;
}
