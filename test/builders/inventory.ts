import type {
  JobPartData,
  PartData,
  PurchaseData,
  StockCountData,
  SupplierData,
} from "@/domain/entities";

import { DEFAULT_DATE, MISSING_RECORD_ID } from "./defaults";

export function buildPart(overrides: Partial<PartData> = {}): PartData {
  return {
    name: "Oil filter",
    reorderLevel: "2",
    unitCostCents: 600,
    unitPriceCents: 1200,
    ...overrides,
  };
}

export function buildSupplier(overrides: Partial<SupplierData> = {}): SupplierData {
  return { name: "Depot Auto Parts", ...overrides };
}

export function buildPurchase(overrides: Partial<PurchaseData> = {}): PurchaseData {
  return {
    partId: MISSING_RECORD_ID,
    qty: "1",
    unitCostCents: 600,
    date: DEFAULT_DATE,
    ...overrides,
  };
}

/** An opening count, unless `adjustmentQty` is given. */
export function buildStockCount(overrides: Partial<StockCountData> = {}): StockCountData {
  return {
    partId: MISSING_RECORD_ID,
    date: DEFAULT_DATE,
    countedQty: "10",
    adjustmentQty: overrides.countedQty ?? "10",
    ...overrides,
  };
}

export function buildJobPart(overrides: Partial<JobPartData> = {}): JobPartData {
  return {
    jobId: MISSING_RECORD_ID,
    name: "Oil filter",
    qty: "1",
    unitCostCents: 600,
    unitPriceCents: 1200,
    ...overrides,
  };
}
