import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useAdapters } from "@/adapters/adapters-context";
import type { ScanTarget } from "@/domain/obd/scans";
import { createScanController, type ScanController } from "@/obd/scan-controller";
import type { ScanState } from "@/obd/scan-state";

/** Starts a scan on mount and disconnects on unmount. `target` is read once. */
export function useScanController(target: ScanTarget): {
  state: ScanState;
  controller: ScanController;
} {
  const adapters = useAdapters();
  const { haptics, keepAwake } = adapters;
  const [controller] = useState(() => createScanController(adapters, target));
  const state = useStore(controller.store);
  const { status } = state;

  useEffect(() => {
    void controller.startScan();
    return () => void controller.disconnectDevice();
  }, [controller]);

  useEffect(() => {
    if (status === "complete") haptics.notifySuccess();
    if (status === "failed") haptics.notifyError();
    return status === "reading" ? keepAwake.acquireLock("obd-scan") : undefined;
  }, [status, haptics, keepAwake]);

  return { state, controller };
}
