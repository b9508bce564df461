//! Service intervals, the services performed, and reminders for the next ones.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{LocalDate, Timestamp};

/// A service is due at whichever of the two intervals comes first.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MaintenanceTemplateData {
    pub name: String,
    /// A maintenance record with this `service`, in any letter case, matches the template.
    pub service: String,
    pub interval_miles: Option<u32>,
    pub interval_days: Option<u32>,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MaintenanceRecordData {
    pub vehicle_id: Uuid,
    /// The job whose completion wrote it. The id is then a UUIDv5 of job, vehicle and template.
    pub job_id: Option<Uuid>,
    /// Keeps the record matched to its template when the template's `service` is edited.
    pub template_id: Option<Uuid>,
    pub service: String,
    pub date: LocalDate,
    /// Miles; 0 means unknown.
    pub odometer: u32,
    pub notes: Option<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReminderStatus {
    Due,
    Sent,
    Done,
    Dismissed,
}

/// What the owner did about one due service. Whether a service is due is derived, so no record
/// exists before the owner acts. Its id is a UUIDv5 of vehicle, template and maintenance record.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderData {
    pub vehicle_id: Uuid,
    pub template_id: Uuid,
    /// The record that started this interval. A later matching record ends the reminder.
    pub maintenance_record_id: Option<Uuid>,
    /// The due date when the owner acted.
    pub due_date: Option<LocalDate>,
    /// The due mileage when the owner acted.
    pub due_odometer: Option<u32>,
    pub status: ReminderStatus,
    pub sent_at: Option<Timestamp>,
    /// The job that was booked from the reminder.
    pub job_id: Option<Uuid>,
}
