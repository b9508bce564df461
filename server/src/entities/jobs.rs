//! Jobs and the records that belong to one job.

use serde::{Deserialize, Serialize};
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
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub scheduled_at: Option<Timestamp>,
    /// Length of the visit that starts at `scheduledAt`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub duration_minutes: Option<u32>,
    pub address: String,
    /// Latitude of `address` in degrees. Whoever changes `address` replaces or clears it.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub lat: Option<f64>,
    /// Longitude of `address` in degrees. Present exactly when `lat` is.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub lng: Option<f64>,
    /// Internal; never printed for the client.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub notes: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub complaint: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub cause: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub correction: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub po_number: Option<String>,
    /// The blueprint that generated the job's tasks.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub blueprint_id: Option<Uuid>,
    /// The blueprint's priced lines for one vehicle, copied when the blueprint was chosen.
    #[serde(default)]
    #[schema(required)]
    pub flat_rate_line_items: Vec<LineItem>,
    /// Completing the job writes a maintenance record for each of these templates and each vehicle.
    #[serde(default)]
    #[schema(required)]
    pub maintenance_template_ids: Vec<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub completed_at: Option<Timestamp>,
}
