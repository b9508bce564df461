import { useAdapters } from "@/adapters/adapters-context";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import type { ScanController } from "@/obd/scan-controller";
import type { ScanFailure } from "@/obd/scan-state";

import { FAILURE_PRESENTATIONS } from "./failure-presentation";

interface ScanFailureViewProps {
  failure: ScanFailure;
  controller: ScanController;
}

export function ScanFailureView({ failure, controller }: ScanFailureViewProps) {
  const { linking } = useAdapters();
  const { extraAction, ...content } = FAILURE_PRESENTATIONS[failure];
  const actions = {
    openSettings: { label: "Open settings", onPress: () => linking.openSettings() },
    changeDevice: { label: "Choose another adapter", onPress: controller.changeDevice },
    clearCodes: { label: "Clear codes again", onPress: controller.clearCodes },
  };

  return (
    <EmptyState {...content} tone="warning">
      {extraAction && <Button variant="tinted" {...actions[extraAction]} />}
    </EmptyState>
  );
}
