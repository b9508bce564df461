//! Clients' vehicles.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::LocalDate;

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleData {
    pub client_id: Uuid,
    /// 17 upper-case characters. The check digit may be wrong.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub vin: Option<String>,
    pub year: u16,
    pub make: String,
    pub model: String,
    /// Miles as entered on the vehicle form; 0 means unknown. This is one reading among others:
    /// the current odometer is the reading with the latest date.
    pub odometer: u32,
    /// Date of `odometer`. When absent, the local date of `createdAt` applies.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub odometer_date: Option<LocalDate>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub plate: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub engine: Option<String>,
    /// The fleet's own identifier for the vehicle.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub unit_number: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub notes: Option<String>,
    /// The import that created this record.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub import_batch_id: Option<Uuid>,
}
