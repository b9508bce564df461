import { sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineUnsyncedIndex } from "./record-columns";

export const businessSettings = sqliteTable(
  "business_settings",
  defineRecordColumns<"businessSettings">(),
  (table) => [defineUnsyncedIndex("business_settings", table)],
);

export const taxSettings = sqliteTable(
  "tax_settings",
  defineRecordColumns<"taxSettings">(),
  (table) => [defineUnsyncedIndex("tax_settings", table)],
);

export const pricingSettings = sqliteTable(
  "pricing_settings",
  defineRecordColumns<"pricingSettings">(),
  (table) => [defineUnsyncedIndex("pricing_settings", table)],
);

export const numberingSettings = sqliteTable(
  "numbering_settings",
  defineRecordColumns<"numberingSettings">(),
  (table) => [defineUnsyncedIndex("numbering_settings", table)],
);

export const documentSettings = sqliteTable(
  "document_settings",
  defineRecordColumns<"documentSettings">(),
  (table) => [defineUnsyncedIndex("document_settings", table)],
);
