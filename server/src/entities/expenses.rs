//! Money spent on anything other than parts.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::LocalDate;

/// An expense that the owner entered. Purchases and job-only parts are never copied into one.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExpenseData {
    pub amount_cents: i64,
    /// The app maps a category to a Schedule C line.
    pub category: String,
    pub date: LocalDate,
    pub job_id: Option<Uuid>,
    pub vendor: Option<String>,
    pub description: Option<String>,
    /// The service vehicle that fuel or a repair was for.
    pub service_vehicle_id: Option<Uuid>,
    /// Media id of the receipt photo.
    pub receipt_remote_id: Option<Uuid>,
}
