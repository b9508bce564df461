//! Values that quotes and invoices embed, so that a document syncs as one record and later edits
//! to a client, a vehicle or the settings do not change it.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::DecimalString;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LineItemKind {
    Labor,
    Part,
    Fee,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PartCondition {
    New,
    Used,
    Rebuilt,
}

/// One priced line. It has either `qty` or `minutes`.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineItem {
    pub kind: LineItemKind,
    pub description: String,
    pub qty: Option<DecimalString>,
    /// Duration of a timed labor line, whose unit cost and unit price are then per hour.
    pub minutes: Option<u32>,
    /// Never shown to a client.
    pub unit_cost_cents: i64,
    pub unit_price_cents: i64,
    #[serde(default)]
    #[schema(required)]
    pub taxable: bool,
    pub part_number: Option<String>,
    pub part_condition: Option<PartCondition>,
    /// The vehicle that the line is grouped under on a fleet document.
    pub vehicle_id: Option<Uuid>,
    /// The inventory part that the line was picked from. A line never changes stock.
    pub part_id: Option<Uuid>,
    /// The job part that the line bills.
    pub job_part_id: Option<Uuid>,
    /// The time entry that the line bills.
    pub time_entry_id: Option<Uuid>,
}

/// The client as printed on a document.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillToSnapshot {
    pub name: String,
    pub company: Option<String>,
    pub address: Option<String>,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub tax_id: Option<String>,
}

/// A vehicle as printed on a document.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleSnapshot {
    pub vehicle_id: Uuid,
    pub year: u16,
    pub make: String,
    pub model: String,
    pub vin: Option<String>,
    pub plate: Option<String>,
    pub unit_number: Option<String>,
    /// Miles when the document was written.
    pub odometer: Option<u32>,
}

/// The business as printed on a document.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessSnapshot {
    pub name: String,
    pub address: Option<String>,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub website: Option<String>,
    pub registration_number: Option<String>,
    /// Media id of the logo.
    pub logo_remote_id: Option<Uuid>,
}

/// The fields that a quote and an invoice share. The app computes the totals on every save.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentContent {
    #[serde(default)]
    #[schema(required)]
    pub line_items: Vec<LineItem>,
    /// Sales tax in percent: "8.25" is 8.25%.
    #[serde(default)]
    #[schema(required)]
    pub tax_rate: DecimalString,
    /// The client's exemption when the document was written.
    #[serde(default)]
    #[schema(required)]
    pub tax_exempt: bool,
    /// Sum of the rounded lines, before discount and tax.
    #[serde(default)]
    #[schema(required)]
    pub subtotal_cents: i64,
    #[serde(default)]
    #[schema(required)]
    pub discount_cents: i64,
    #[serde(default)]
    #[schema(required)]
    pub tax_cents: i64,
    /// `subtotalCents - discountCents + taxCents`.
    #[serde(default)]
    #[schema(required)]
    pub total_cents: i64,
    pub bill_to: Option<BillToSnapshot>,
    #[serde(default)]
    #[schema(required)]
    pub vehicles: Vec<VehicleSnapshot>,
    pub business: Option<BusinessSnapshot>,
    pub po_number: Option<String>,
    /// Printed for the client.
    pub notes: Option<String>,
    pub terms: Option<String>,
    pub warranty: Option<String>,
    /// Job photos to print. When absent, the document has no photo section.
    pub photo_ids: Option<Vec<Uuid>>,
}
