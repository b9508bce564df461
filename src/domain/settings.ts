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
  numbering: { quotePrefix: string };
  documents: { paymentTermsDays: number; quoteValidityDays: number };
};

/** The fields to change in each section; `undefined` removes an optional field. */
export type SettingsChanges = { [Section in SettingsSection]?: Partial<StoredSettings[Section]> };

export const DEFAULT_SETTINGS: Settings = {
  business: { name: "" },
  tax: { taxRate: "0", laborTaxable: false, feesTaxable: false },
  pricing: { hourlyRateCents: 0 },
  numbering: { invoicePrefix: "INV-", quotePrefix: "Q-" },
  documents: { paymentTermsDays: 0, quoteValidityDays: 30 },
};

/** First-run set-up saves its sections in one transaction, and requires the business name. */
export function isSetupComplete(settings: Settings): boolean {
  return settings.business.name !== "";
}
