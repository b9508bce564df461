import { MenuButton } from "@/components/shared/menu-button";
import { useMileageExport } from "@/hooks/mileage/use-mileage-export";

interface MileageExportButtonProps {
  year: number;
}

export function MileageExportButton({ year }: MileageExportButtonProps) {
  const mileageExport = useMileageExport(year);

  return (
    <MenuButton
      icon="ios-share"
      accessibilityLabel="Export log"
      disabled={mileageExport.isPreparing}

      title={`${year} mileage log`}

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
  );
}
