import { useState } from "react";

import { ActionSheet } from "@/components/shared/action-sheet";
import { IconButton } from "@/components/shared/icon-button";
import { useMileageExport } from "@/hooks/mileage/use-mileage-export";

interface MileageExportButtonProps {
  year: number;
}

export function MileageExportButton({ year }: MileageExportButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const mileageExport = useMileageExport(year);

  return (
    <>
      <IconButton
        icon="ios-share"
        accessibilityLabel="Export log"
        disabled={mileageExport.isPreparing}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={`${year} mileage log`}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: "Share PDF",
            description: "Every trip, each vehicle's miles and the deduction",
            icon: "picture-as-pdf",
            onPress: mileageExport.sharePdf,
          },
          {
            label: "Share trips as CSV",
            description: "One row per trip, for a spreadsheet",
            icon: "table-chart",
            onPress: mileageExport.shareTripsCsv,
          },
          {
            label: "Share vehicle totals as CSV",
            description: "Odometer, business and commuting miles",
            icon: "local-shipping",
            onPress: mileageExport.shareVehiclesCsv,
          },
          { label: "Preview or print", icon: "print", onPress: mileageExport.previewPdf },
        ]}
      />
    </>
  );
}
