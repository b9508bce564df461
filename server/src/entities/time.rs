//! Time worked.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Timestamp;

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeEntryData {
    pub job_id: Option<Uuid>,
    pub start: Timestamp,
    /// Absent exactly while the timer runs; a manual entry always has one.
    pub end: Option<Timestamp>,
    pub billable: bool,
    /// Per hour.
    pub rate_cents: i64,
    /// Elapsed minutes from `start` to `end`; 0 while the timer runs.
    pub minutes: u32,
    pub description: Option<String>,
    pub vehicle_id: Option<Uuid>,
}
