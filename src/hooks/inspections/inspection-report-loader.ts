import { getInspectionReport } from "@/database/repositories/inspections/inspection-queries";
import { renderInspectionReport } from "@/documents/inspections/inspection-document";
import type { InspectionKey } from "@/domain/inspections/inspections";
import type { DocumentLoader } from "@/hooks/documents/use-prepare-document";

export function createInspectionReportLoader(key: InspectionKey): DocumentLoader {
  return async (reader) => renderInspectionReport(await getInspectionReport(reader, key));
}
