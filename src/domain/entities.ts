import type { components } from "@/api/schema";

import type { StoredRecord } from "./records";

// Fields, units and invariants are declared in server/src/entities; the groups below follow its files.
type Schemas = components["schemas"];

export type ClientType = Schemas["ClientType"];
export type Client = StoredRecord<"client">;
export type ClientData = Schemas["ClientData"];

export type Vehicle = StoredRecord<"vehicle">;
export type VehicleData = Schemas["VehicleData"];
export type OdometerReading = StoredRecord<"odometerReading">;
export type OdometerReadingData = Schemas["OdometerReadingData"];

export type JobType = Schemas["JobType"];
export type JobStatus = Schemas["JobStatus"];
export type Job = StoredRecord<"job">;
export type JobData = Schemas["JobData"];
export type Task = StoredRecord<"task">;
export type TaskData = Schemas["TaskData"];
export type PhotoKind = Schemas["PhotoKind"];
export type Photo = StoredRecord<"photo">;
export type PhotoData = Schemas["PhotoData"];
export type TimelineEvent = StoredRecord<"timelineEvent">;
export type TimelineEventData = Schemas["TimelineEventData"];
export type VehicleProgressStatus = Schemas["VehicleProgressStatus"];
export type VehicleProgressData = Schemas["VehicleProgressData"];

export type TimeEntry = StoredRecord<"timeEntry">;
export type TimeEntryData = Schemas["TimeEntryData"];

export type Part = StoredRecord<"part">;
export type PartData = Schemas["PartData"];
export type Supplier = StoredRecord<"supplier">;
export type SupplierData = Schemas["SupplierData"];
export type Purchase = StoredRecord<"purchase">;
export type PurchaseData = Schemas["PurchaseData"];
export type StockCount = StoredRecord<"stockCount">;
export type StockCountData = Schemas["StockCountData"];
export type JobPart = StoredRecord<"jobPart">;
export type JobPartData = Schemas["JobPartData"];

export type Blueprint = StoredRecord<"blueprint">;
export type BlueprintData = Schemas["BlueprintData"];

export type LineItemKind = Schemas["LineItemKind"];
export type PartCondition = Schemas["PartCondition"];
export type LineItem = Schemas["LineItem"];
export type BillToSnapshot = Schemas["BillToSnapshot"];
export type VehicleSnapshot = Schemas["VehicleSnapshot"];
export type BusinessSnapshot = Schemas["BusinessSnapshot"];
export type DocumentContent = Schemas["DocumentContent"];

export type Invoice = StoredRecord<"invoice">;
export type InvoiceData = Schemas["InvoiceData"];
export type PaymentMethod = Schemas["PaymentMethod"];
export type Payment = StoredRecord<"payment">;
export type PaymentData = Schemas["PaymentData"];
export type PaymentLinkStatus = Schemas["PaymentLinkStatus"];
export type PaymentLink = StoredRecord<"paymentLink">;
export type PaymentLinkData = Schemas["PaymentLinkData"];

export type StoredQuoteStatus = Schemas["StoredQuoteStatus"];
export type Quote = StoredRecord<"quote">;
export type QuoteData = Schemas["QuoteData"];
export type ApprovalMethod = Schemas["ApprovalMethod"];
export type QuoteApproval = StoredRecord<"quoteApproval">;
export type QuoteApprovalData = Schemas["QuoteApprovalData"];

export type MessageKind = Schemas["MessageKind"];
export type MessageChannel = Schemas["MessageChannel"];
export type SentMessage = StoredRecord<"sentMessage">;
export type SentMessageData = Schemas["SentMessageData"];
export type MessageTemplateData = Schemas["MessageTemplateData"];

export type Expense = StoredRecord<"expense">;
export type ExpenseData = Schemas["ExpenseData"];

export type TripCategory = Schemas["TripCategory"];
export type DistanceSource = Schemas["DistanceSource"];
export type Trip = StoredRecord<"trip">;
export type TripData = Schemas["TripData"];
export type ServiceVehicle = StoredRecord<"serviceVehicle">;
export type ServiceVehicleData = Schemas["ServiceVehicleData"];
export type YearlyOdometer = StoredRecord<"yearlyOdometer">;
export type YearlyOdometerData = Schemas["YearlyOdometerData"];
export type MileageRate = StoredRecord<"mileageRate">;
export type MileageRateData = Schemas["MileageRateData"];

export type Appointment = StoredRecord<"appointment">;
export type AppointmentData = Schemas["AppointmentData"];
export type RoutePlanData = Schemas["RoutePlanData"];

export type MaintenanceTemplate = StoredRecord<"maintenanceTemplate">;
export type MaintenanceTemplateData = Schemas["MaintenanceTemplateData"];
export type MaintenanceRecord = StoredRecord<"maintenanceRecord">;
export type MaintenanceRecordData = Schemas["MaintenanceRecordData"];
export type ReminderStatus = Schemas["ReminderStatus"];
export type ReminderData = Schemas["ReminderData"];

export type ReadinessMonitor = Schemas["ReadinessMonitor"];
export type FreezeFrameReading = Schemas["FreezeFrameReading"];
export type FreezeFrame = Schemas["FreezeFrame"];
export type DiagnosticScan = StoredRecord<"diagnosticScan">;
export type DiagnosticScanData = Schemas["DiagnosticScanData"];
export type InspectionRating = Schemas["InspectionRating"];
export type InspectionItem = Schemas["InspectionItem"];
export type Inspection = StoredRecord<"inspection">;
export type InspectionData = Schemas["InspectionData"];

export type ImportKind = Schemas["ImportKind"];
export type ImportBatch = StoredRecord<"importBatch">;
export type ImportBatchData = Schemas["ImportBatchData"];

export type BusinessSettingsData = Schemas["BusinessSettingsData"];
export type TaxSettingsData = Schemas["TaxSettingsData"];
export type PricingSettingsData = Schemas["PricingSettingsData"];
export type NumberingSettingsData = Schemas["NumberingSettingsData"];
export type DocumentSettingsData = Schemas["DocumentSettingsData"];

export type ConflictOutcome = Schemas["ConflictOutcome"];
export type ConflictResolutionData = Schemas["ConflictResolutionData"];
