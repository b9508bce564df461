import type { components } from "@/api/schema";

import type { StoredRecord } from "./records";

// Fields, units and invariants are declared in server/src/entities; the groups below follow its files.
type Schemas = components["schemas"];

export type ClientType = Schemas["ClientType"];
export type Client = StoredRecord<"client">;
export type ClientData = Schemas["ClientData"];

export type Vehicle = StoredRecord<"vehicle">;
export type VehicleData = Schemas["VehicleData"];

export type JobType = Schemas["JobType"];
export type JobStatus = Schemas["JobStatus"];
export type Job = StoredRecord<"job">;
export type JobData = Schemas["JobData"];

export type LineItemKind = Schemas["LineItemKind"];
export type PartCondition = Schemas["PartCondition"];
export type LineItem = Schemas["LineItem"];
export type BillToSnapshot = Schemas["BillToSnapshot"];
export type VehicleSnapshot = Schemas["VehicleSnapshot"];
export type BusinessSnapshot = Schemas["BusinessSnapshot"];
export type DocumentContent = Schemas["DocumentContent"];

export type StoredInvoiceStatus = Schemas["StoredInvoiceStatus"];
export type Invoice = StoredRecord<"invoice">;
export type InvoiceData = Schemas["InvoiceData"];
export type PaymentMethod = Schemas["PaymentMethod"];
export type Payment = StoredRecord<"payment">;
export type PaymentData = Schemas["PaymentData"];

export type BusinessSettings = StoredRecord<"businessSettings">;
export type BusinessSettingsData = Schemas["BusinessSettingsData"];
export type TaxSettings = StoredRecord<"taxSettings">;
export type TaxSettingsData = Schemas["TaxSettingsData"];
export type PricingSettings = StoredRecord<"pricingSettings">;
export type PricingSettingsData = Schemas["PricingSettingsData"];
export type NumberingSettings = StoredRecord<"numberingSettings">;
export type NumberingSettingsData = Schemas["NumberingSettingsData"];
export type DocumentSettings = StoredRecord<"documentSettings">;
export type DocumentSettingsData = Schemas["DocumentSettingsData"];

export type SyncConflict = StoredRecord<"syncConflict">;
export type ConflictOutcome = Schemas["ConflictOutcome"];
export type ConflictResolution = StoredRecord<"conflictResolution">;
export type ConflictResolutionData = Schemas["ConflictResolutionData"];
