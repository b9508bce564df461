//! The mileage log of the business's own vehicles.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{DecimalString, LocalDate, Timestamp};

#[derive(Default, Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TripCategory {
    #[default]
    Business,
    Commuting,
    Personal,
}

/// How a trip's `miles` was obtained.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DistanceSource {
    Gps,
    Odometer,
    Manual,
}

/// One drive. Its GPS track stays on the device that recorded it; coordinates are in degrees.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripData {
    /// Its local date selects the mileage rate.
    pub start: Timestamp,
    /// Absent while a GPS trip is being recorded, and on a manual trip with no end time.
    pub end: Option<Timestamp>,
    /// Empty until it is typed or reverse geocoded.
    pub start_addr: String,
    /// Empty until it is typed or reverse geocoded.
    pub end_addr: String,
    pub start_lat: Option<f64>,
    pub start_lng: Option<f64>,
    pub end_lat: Option<f64>,
    pub end_lng: Option<f64>,
    pub miles: DecimalString,
    pub purpose: String,
    pub job_id: Option<Uuid>,
    #[serde(default)]
    #[schema(required)]
    pub category: TripCategory,
    pub distance_source: Option<DistanceSource>,
    pub service_vehicle_id: Option<Uuid>,
    /// Miles.
    pub start_odometer: Option<DecimalString>,
    /// Miles.
    pub end_odometer: Option<DecimalString>,
    #[serde(default)]
    #[schema(required)]
    pub parking_cents: i64,
    #[serde(default)]
    #[schema(required)]
    pub tolls_cents: i64,
}

/// A vehicle that the business drives.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServiceVehicleData {
    pub name: String,
    pub plate: Option<String>,
    /// First day of business use.
    pub in_service_date: Option<LocalDate>,
    /// An archived vehicle is hidden from pickers and stays in the log.
    pub archived_at: Option<Timestamp>,
}

/// A service vehicle's readings for one year. Its id is a UUIDv5 of vehicle and year.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YearlyOdometerData {
    pub service_vehicle_id: Uuid,
    pub year: u16,
    /// Miles on January 1, or on the in-service date.
    pub start_odometer: Option<DecimalString>,
    /// Miles on December 31.
    pub end_odometer: Option<DecimalString>,
}

/// A rate that the owner entered. It overrides the bundled rates in its range, which lies within
/// `year`. Its id is a UUIDv5 of the range's first day.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MileageRateData {
    pub year: u16,
    /// Dollars, since published rates have fractions of a cent.
    pub rate_per_mile: DecimalString,
    /// When absent, January 1.
    pub start_date: Option<LocalDate>,
    /// Inclusive. When absent, December 31.
    pub end_date: Option<LocalDate>,
}
