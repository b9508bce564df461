import type {
  BusinessSettingsData,
  DocumentSettingsData,
  NumberingSettingsData,
  PricingSettingsData,
  TaxSettingsData,
} from "@/domain/entities";

export function buildBusinessSettings(
  overrides: Partial<BusinessSettingsData> = {},
): BusinessSettingsData {
  return { name: "Ortega Mobile Auto", ...overrides };
}

export function buildTaxSettings(overrides: Partial<TaxSettingsData> = {}): TaxSettingsData {
  return { taxRate: "8", laborTaxable: true, feesTaxable: true, ...overrides };
}

export function buildPricingSettings(
  overrides: Partial<PricingSettingsData> = {},
): PricingSettingsData {
  return { hourlyRateCents: 9000, ...overrides };
}

export function buildNumberingSettings(
  overrides: Partial<NumberingSettingsData> = {},
): NumberingSettingsData {
  return { invoicePrefix: "INV-", ...overrides };
}

export function buildDocumentSettings(
  overrides: Partial<DocumentSettingsData> = {},
): DocumentSettingsData {
  return { paymentTermsDays: 0, ...overrides };
}
