import type { DiagnosticScanData, InspectionData, InspectionItem } from "@/domain/entities";

import { DEFAULT_TIMESTAMP, MISSING_RECORD_ID } from "./defaults";

export function buildDiagnosticScan(
  overrides: Partial<DiagnosticScanData> = {},
): DiagnosticScanData {
  return {
    vehicleId: MISSING_RECORD_ID,
    at: DEFAULT_TIMESTAMP,
    codes: [],
    enteredManually: false,
    afterClearingCodes: false,
    ...overrides,
  };
}

function buildInspectionItem(overrides: Partial<InspectionItem> = {}): InspectionItem {
  return { section: "Brakes", name: "Front pads", photoIds: [], ...overrides };
}

export function buildInspection(overrides: Partial<InspectionData> = {}): InspectionData {
  return {
    jobId: MISSING_RECORD_ID,
    vehicleId: MISSING_RECORD_ID,
    items: [buildInspectionItem()],
    ...overrides,
  };
}
