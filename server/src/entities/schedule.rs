//! The calendar and the order of a day's stops.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{LocalDate, Timestamp};

/// A visit that is not a job's own. That one is stored only as the job's `scheduledAt` and
/// `durationMinutes`, so a job and its calendar entry cannot disagree.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppointmentData {
    /// Set on an additional visit for a job, such as a return with an ordered part.
    pub job_id: Option<Uuid>,
    pub client_id: Uuid,
    pub start: Timestamp,
    pub end: Timestamp,
    pub title: Option<String>,
    pub address: Option<String>,
    /// Latitude of `address` in degrees.
    pub lat: Option<f64>,
    /// Longitude of `address` in degrees. Present exactly when `lat` is.
    pub lng: Option<f64>,
    pub notes: Option<String>,
}

/// The visiting order for one day. It changes no booked time. Its id is a UUIDv5 of `date`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutePlanData {
    pub date: LocalDate,
    /// Job and appointment ids. Ids that have left the day are skipped on read, and stops that are
    /// not listed follow in time order.
    pub stop_ids: Vec<Uuid>,
}
