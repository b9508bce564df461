//! Values that quotes and invoices embed, so that a document syncs as one record and later edits
//! to a client, a vehicle or the settings do not change it.

use serde::{Deserialize, Serialize};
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
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineItem {
    pub kind: LineItemKind,
    pub description: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub qty: Option<DecimalString>,
    /// Duration of a timed labor line, whose unit cost and unit price are then per hour.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub minutes: Option<u32>,
    /// Never shown to a client.
    pub unit_cost_cents: i64,
    pub unit_price_cents: i64,
    #[serde(default)]
    #[schema(required)]
    pub taxable: bool,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub part_number: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub part_condition: Option<PartCondition>,
    /// The vehicle that the line is grouped under on a fleet document.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub vehicle_id: Option<Uuid>,
    /// The inventory part that the line was picked from. A line never changes stock.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub part_id: Option<Uuid>,
    /// The job part that the line bills.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub job_part_id: Option<Uuid>,
    /// The time entry that the line bills.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub time_entry_id: Option<Uuid>,
}

/// The client as printed on a document.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillToSnapshot {
    pub name: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub company: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub address: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub phone: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub email: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub tax_id: Option<String>,
}

/// A vehicle as printed on a document.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleSnapshot {
    pub vehicle_id: Uuid,
    pub year: u16,
    pub make: String,
    pub model: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub vin: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub plate: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub unit_number: Option<String>,
    /// Miles when the document was written.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub odometer: Option<u32>,
}

/// The business as printed on a document.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessSnapshot {
    pub name: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub address: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub phone: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub email: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub website: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub registration_number: Option<String>,
    /// Media id of the logo.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub logo_remote_id: Option<Uuid>,
}

/// The fields that a quote and an invoice share. The app computes the totals on every save.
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
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub bill_to: Option<BillToSnapshot>,
    #[serde(default)]
    #[schema(required)]
    pub vehicles: Vec<VehicleSnapshot>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub business: Option<BusinessSnapshot>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub po_number: Option<String>,
    /// Printed for the client.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub notes: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub terms: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub warranty: Option<String>,
    /// Job photos to print. When absent, the document has no photo section.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub photo_ids: Option<Vec<Uuid>>,
}
