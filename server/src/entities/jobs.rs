//! Jobs and the records that belong to one job.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Timestamp;
use super::documents::LineItem;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum JobType {
    Custom,
    Standard,
    FleetService,
    FleetOps,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum JobStatus {
    Scheduled,
    InProgress,
    Completed,
    Invoiced,
    Cancelled,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobData {
    pub client_id: Uuid,
    pub vehicle_ids: Vec<Uuid>,
    pub r#type: JobType,
    pub title: String,
    pub status: JobStatus,
    /// 0 means that the job has no budget.
    pub budget_cents: i64,
    /// Start of the job's visit. No `appointment` record repeats it: the calendar reads this field.
    pub scheduled_at: Option<Timestamp>,
    /// Length of the visit that starts at `scheduledAt`.
    pub duration_minutes: Option<u32>,
    pub address: String,
    /// Latitude of `address` in degrees. Whoever changes `address` replaces or clears it.
    pub lat: Option<f64>,
    /// Longitude of `address` in degrees. Present exactly when `lat` is.
    pub lng: Option<f64>,
    /// Internal; never printed for the client.
    pub notes: Option<String>,
    pub complaint: Option<String>,
    pub cause: Option<String>,
    pub correction: Option<String>,
    pub po_number: Option<String>,
    /// The blueprint that generated the job's tasks.
    pub blueprint_id: Option<Uuid>,
    /// The blueprint's priced lines for one vehicle, copied when the blueprint was chosen.
    #[serde(default)]
    #[schema(required)]
    pub flat_rate_line_items: Vec<LineItem>,
    /// Completing the job writes a maintenance record for each of these templates and each vehicle.
    #[serde(default)]
    #[schema(required)]
    pub maintenance_template_ids: Vec<Uuid>,
    pub completed_at: Option<Timestamp>,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskData {
    pub job_id: Uuid,
    pub title: String,
    pub done: bool,
    /// Ascending sort key within the job. Values may have gaps; the id breaks a tie.
    pub order: i32,
    /// The vehicle that the task applies to, on a job with several.
    pub vehicle_id: Option<Uuid>,
    /// The code that generated the task. The id is then a UUIDv5 of job, vehicle and code.
    pub trouble_code: Option<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoKind {
    Before,
    After,
    Other,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoData {
    pub job_id: Uuid,
    pub kind: PhotoKind,
    /// Media id. The device chooses it at capture, so it does not prove that the upload finished.
    pub remote_id: Option<Uuid>,
    pub taken_at: Timestamp,
    pub caption: Option<String>,
    pub vehicle_id: Option<Uuid>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineEventData {
    pub job_id: Uuid,
    /// "note" for text that the owner typed; otherwise the app's name for an automatic event.
    pub kind: String,
    pub text: String,
    pub at: Timestamp,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum VehicleProgressStatus {
    Pending,
    Done,
    Skipped,
}

/// The state of one vehicle on a fleet job; with no record, the vehicle is pending. Its id is a
/// UUIDv5 of job and vehicle. The vehicle's tasks, parts and odometer reading hold both ids too.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleProgressData {
    pub job_id: Uuid,
    pub vehicle_id: Uuid,
    pub status: VehicleProgressStatus,
    /// Printed on the fleet job summary.
    pub notes: Option<String>,
}
