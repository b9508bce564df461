//! OBD2 scans and visual inspections.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{DecimalString, Timestamp};

/// An emissions monitor that the vehicle supports.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadinessMonitor {
    /// The app's identifier for the monitor, such as "catalyst".
    pub name: String,
    pub ready: bool,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FreezeFrameReading {
    /// OBD2 parameter id, as two upper-case hexadecimal digits.
    pub pid: String,
    /// Decoded, in the metric unit that the standard gives the parameter.
    pub value: f64,
}

/// Sensor values that the vehicle stored when it set `troubleCode`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FreezeFrame {
    pub trouble_code: String,
    pub readings: Vec<FreezeFrameReading>,
}

/// An absent value was not read. An empty list of codes was read and has none.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DiagnosticScanData {
    pub vehicle_id: Uuid,
    /// The job that received a task for each code.
    pub job_id: Option<Uuid>,
    pub at: Timestamp,
    /// Stored trouble codes, such as "P0301". Those of a vehicle's latest scan are its active codes.
    pub codes: Vec<String>,
    pub pending_codes: Option<Vec<String>>,
    pub permanent_codes: Option<Vec<String>>,
    pub check_engine_light_on: Option<bool>,
    pub readiness_monitors: Option<Vec<ReadinessMonitor>>,
    pub freeze_frame: Option<FreezeFrame>,
    /// Volts at the diagnostic port.
    pub voltage: Option<DecimalString>,
    /// Miles.
    pub odometer: Option<u32>,
    /// As the vehicle reported it, which may differ from the vehicle record.
    pub vin: Option<String>,
    /// True if the codes were typed, not read from an adapter.
    #[serde(default)]
    #[schema(required)]
    pub entered_manually: bool,
    /// True for the scan that follows clearing the codes.
    #[serde(default)]
    #[schema(required)]
    pub after_clearing_codes: bool,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InspectionRating {
    Good,
    Watch,
    NeedsWork,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InspectionItem {
    /// The heading that the item is listed under, such as "Brakes".
    pub section: String,
    pub name: String,
    /// Absent until the item is inspected.
    pub rating: Option<InspectionRating>,
    pub measurement: Option<DecimalString>,
    /// Unit of `measurement`, such as "mm" or "psi".
    pub measurement_unit: Option<String>,
    pub notes: Option<String>,
    /// Photo records of the inspection's job.
    #[serde(default)]
    #[schema(required)]
    pub photo_ids: Vec<Uuid>,
}

/// The checklist for one vehicle on one job. Its id is a UUIDv5 of job and vehicle.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InspectionData {
    pub job_id: Uuid,
    pub vehicle_id: Uuid,
    pub items: Vec<InspectionItem>,
    /// Printed for the client.
    pub notes: Option<String>,
    pub completed_at: Option<Timestamp>,
    /// The quote that was made from the findings.
    pub quote_id: Option<Uuid>,
}
