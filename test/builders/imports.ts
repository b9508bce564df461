import type { ImportBatchData } from "@/domain/entities";

export function buildImportBatch(overrides: Partial<ImportBatchData> = {}): ImportBatchData {
  return {
    kind: "clients",
    fileName: "clients.csv",
    importedRowCount: 1,
    skippedRowCount: 0,
    ...overrides,
  };
}
