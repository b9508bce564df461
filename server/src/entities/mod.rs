//! The fields of every synced entity. The app's types are generated from these declarations.
//!
//! Amounts are integer cents, and distances are miles. Values that are derived from other records,
//! and values that only make sense on one device, are not declared. Unknown fields are ignored.

pub mod billing;
pub mod clients;
pub mod conflicts;
pub mod diagnostics;
pub mod documents;
pub mod expenses;
pub mod imports;
pub mod inventory;
pub mod jobs;
pub mod maintenance;
pub mod messages;
pub mod mileage;
pub mod quotes;
mod scalars;
pub mod schedule;
pub mod settings;
pub mod templates;
pub mod time;
pub mod vehicles;

#[cfg(test)]
mod tests;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use scalars::{DecimalString, LocalDate, ScalarError, Timestamp};

/// One version of a record. Of two versions, the greater `(updatedAt, revision)` is the newer.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRecord {
    /// Unique within the account.
    pub id: Uuid,
    /// Identifies this version; every write generates a new one.
    pub revision: Uuid,
    /// The revisions that this version replaced, oldest first.
    pub ancestor_revisions: Vec<Uuid>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    /// Null unless the record is deleted. A deleted record keeps its data.
    #[schema(required)]
    pub deleted_at: Option<Timestamp>,
    #[serde(flatten)]
    pub content: EntityData,
}

/// An entity's name with its fields.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "entity", content = "data", rename_all = "camelCase")]
pub enum EntityData {
    Client(clients::ClientData),
    Vehicle(vehicles::VehicleData),
    OdometerReading(vehicles::OdometerReadingData),
    Job(jobs::JobData),
    Task(jobs::TaskData),
    Photo(jobs::PhotoData),
    TimelineEvent(jobs::TimelineEventData),
    VehicleProgress(jobs::VehicleProgressData),
    TimeEntry(time::TimeEntryData),
    Part(inventory::PartData),
    Supplier(inventory::SupplierData),
    Purchase(inventory::PurchaseData),
    StockCount(inventory::StockCountData),
    JobPart(inventory::JobPartData),
    Blueprint(templates::BlueprintData),
    Invoice(Box<billing::InvoiceData>),
    Payment(billing::PaymentData),
    PaymentLink(billing::PaymentLinkData),
    Quote(Box<quotes::QuoteData>),
    QuoteApproval(Box<quotes::QuoteApprovalData>),
    SentMessage(messages::SentMessageData),
    MessageTemplate(messages::MessageTemplateData),
    Expense(expenses::ExpenseData),
    Trip(mileage::TripData),
    ServiceVehicle(mileage::ServiceVehicleData),
    YearlyOdometer(mileage::YearlyOdometerData),
    MileageRate(mileage::MileageRateData),
    Appointment(schedule::AppointmentData),
    RoutePlan(schedule::RoutePlanData),
    MaintenanceTemplate(maintenance::MaintenanceTemplateData),
    MaintenanceRecord(maintenance::MaintenanceRecordData),
    Reminder(maintenance::ReminderData),
    DiagnosticScan(diagnostics::DiagnosticScanData),
    Inspection(diagnostics::InspectionData),
    ImportBatch(imports::ImportBatchData),
    BusinessSettings(settings::BusinessSettingsData),
    TaxSettings(settings::TaxSettingsData),
    PricingSettings(settings::PricingSettingsData),
    NumberingSettings(settings::NumberingSettingsData),
    DocumentSettings(settings::DocumentSettingsData),
    /// The whole older version of a record that was edited concurrently. Immutable; its `id` and
    /// `revision` are that version's `revision`.
    #[schema(no_recursion)]
    SyncConflict(Box<SyncRecord>),
    ConflictResolution(conflicts::ConflictResolutionData),
}
