import { getMileageLog, listLogEntries } from "@/database/repositories/expenses/mileage-log";
import { formatCsv } from "@/documents/csv";
import { renderMileageLog } from "@/documents/mileage/mileage-log-document";
import { TRIP_COLUMNS } from "@/documents/mileage/trip-columns";
import { VEHICLE_YEAR_COLUMNS } from "@/documents/mileage/vehicle-columns";
import { getYearRange } from "@/domain/dates";
import { useDocumentActions } from "@/hooks/documents/use-document-actions";
import { useShareCsv } from "@/hooks/documents/use-share-csv";

interface MileageExport {
  previewPdf: () => void;
  sharePdf: () => void;
  shareTripsCsv: () => void;
  shareVehiclesCsv: () => void;
  isPreparing: boolean;
}

export function useMileageExport(year: number): MileageExport {
  const pdf = useDocumentActions(async (reader) =>
    renderMileageLog(await getMileageLog(reader, year)),
  );
  const shareCsv = useShareCsv();

  return {
    previewPdf: pdf.previewDocument,
    sharePdf: pdf.shareDocument,
    shareTripsCsv: () =>
      shareCsv.mutate(async (reader) => ({
        fileName: `Mileage log ${year}.csv`,
        content: formatCsv(TRIP_COLUMNS, await listLogEntries(reader, getYearRange(year))),
      })),
    shareVehiclesCsv: () =>
      shareCsv.mutate(async (reader) => ({
        fileName: `Mileage by vehicle ${year}.csv`,
        content: formatCsv(VEHICLE_YEAR_COLUMNS, (await getMileageLog(reader, year)).vehicleYears),
      })),
    isPreparing: pdf.isPreparing || shareCsv.isPending,
  };
}
