//! Clients' vehicles and their odometer readings.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::LocalDate;

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleData {
    pub client_id: Uuid,
    /// 17 upper-case characters. The check digit may be wrong.
    pub vin: Option<String>,
    pub year: u16,
    pub make: String,
    pub model: String,
    /// Miles as entered on the vehicle form; 0 means unknown. This is one reading among others:
    /// the current odometer is the reading with the latest date.
    pub odometer: u32,
    /// Date of `odometer`. When absent, the local date of `createdAt` applies.
    pub odometer_date: Option<LocalDate>,
    pub plate: Option<String>,
    pub engine: Option<String>,
    /// The fleet's own identifier for the vehicle.
    pub unit_number: Option<String>,
    pub notes: Option<String>,
    /// The import that created this record.
    pub import_batch_id: Option<Uuid>,
}

/// A reading that no maintenance record or diagnostic scan holds.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OdometerReadingData {
    pub vehicle_id: Uuid,
    pub date: LocalDate,
    /// Miles.
    pub odometer: u32,
    /// The job on which it was read. The id is then a UUIDv5 of job and vehicle.
    pub job_id: Option<Uuid>,
}
