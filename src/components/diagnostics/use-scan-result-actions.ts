import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import type { Vehicle } from "@/domain/entities";
import { compareVins, type ScanDraft } from "@/domain/obd/scans";
import { useCreateJobFromScan, useSaveScan } from "@/hooks/diagnostics/use-scans";

import { confirmClearCodes, confirmDiscardScan, confirmVinMismatch } from "./scan-confirmations";

/** Each action saves the scan. */
type ScanResultAction = "save" | "createJob" | "clearCodes";

/** Returns a function that runs one action at a time. Leaving the screen otherwise asks first. */
export function useScanResultActions(
  scan: ScanDraft,
  vehicle: Vehicle,
  onClearCodes: () => void,
): (action: ScanResultAction) => void {
  const navigation = useNavigation();
  const saveScan = useSaveScan();
  const createJob = useCreateJobFromScan();
  const isRunningRef = useRef(false);

  usePreventRemove(true, async ({ data }) => {
    if (isRunningRef.current || (await confirmDiscardScan())) navigation.dispatch(data.action);
  });

  async function executeAction(action: ScanResultAction) {
    const hasVinMismatch = compareVins(scan.data.vin, vehicle.data.vin) === "mismatch";
    if (hasVinMismatch && !(await confirmVinMismatch(vehicle))) return;

    if (action === "createJob") {
      const job = await createJob.mutateAsync(scan);
      navigation.dispatch(StackActions.replace("JobDetail", { jobId: job.id }));
    } else if (action === "save") {
      await saveScan.mutateAsync(scan);
      navigation.goBack();
    } else if (await confirmClearCodes()) {
      await saveScan.mutateAsync(scan);
      onClearCodes();
    }
  }

  return async (action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    // A failed write has shown its toast, and the scan stays on screen.
    await executeAction(action).catch(() => undefined);
    isRunningRef.current = false;
  };
}
