import { formatCount } from "@/utils/text";

import { formatPercent } from "./decimal";
import type { EntityData, EntityName } from "./records";

/** The entity that stores each section. An account has at most one record of each. */
export const SETTINGS_ENTITIES = {
  business: "businessSettings",
  tax: "taxSettings",
  pricing: "pricingSettings",
  numbering: "numberingSettings",
  documents: "documentSettings",
} as const satisfies Record<string, EntityName>;

export type SettingsSection = keyof typeof SETTINGS_ENTITIES;

export type StoredSettings = {
  [Section in SettingsSection]: EntityData<(typeof SETTINGS_ENTITIES)[Section]>;
};

/** Stored settings in which every field that has a default is present. */
export type Settings = StoredSettings & {
  pricing: { partsMarkupPercent: string };
  numbering: { quotePrefix: string };
  documents: { paymentTermsDays: number; quoteValidityDays: number };
};

/** The fields to change in each section; `undefined` removes an optional field. */
export type SettingsChanges = { [Section in SettingsSection]?: Partial<StoredSettings[Section]> };

export const DEFAULT_SETTINGS: Settings = {
  business: { name: "" },
  tax: { taxRate: "0", laborTaxable: false, feesTaxable: false },
  pricing: { hourlyRateCents: 0, partsMarkupPercent: "30" },
  numbering: { invoicePrefix: "INV-", quotePrefix: "Q-" },
  documents: { paymentTermsDays: 0, quoteValidityDays: 30 },
};

/** First-run set-up saves its sections in one transaction, and requires the business name. */
export function isSetupComplete(settings: Settings): boolean {
  return settings.business.name !== "";
}

export function formatPaymentTerms(dayCount: number): string {
  return dayCount === 0 ? "Due on receipt" : `${formatCount(dayCount, "day")} to pay`;
}

export function formatQuoteValidity(dayCount: number): string {
  return dayCount === 0 ? "Valid until midnight" : `Valid for ${formatCount(dayCount, "day")}`;
}

/** "8.25% tax on parts and labor" or "No sales tax" */
export function formatTaxSummary({ taxRate, laborTaxable, feesTaxable }: Settings["tax"]): string {
  if (Number(taxRate) === 0) return "No sales tax";
  const prefix = `${formatPercent(taxRate)} tax on`;
  if (laborTaxable && feesTaxable) return `${prefix} everything`;
  if (laborTaxable) return `${prefix} parts and labor`;
  return feesTaxable ? `${prefix} parts and fees` : `${prefix} parts`;
}
