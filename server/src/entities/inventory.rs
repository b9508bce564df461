//! Parts, suppliers and the records that move stock.
//!
//! A part's quantity is not stored. It is the sum of its count adjustments and purchases less its
//! job parts, which gives the same result in whatever order devices sync.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::documents::PartCondition;
use super::{DecimalString, LocalDate};

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartData {
    pub name: String,
    pub part_number: Option<String>,
    /// Stock is low at or below this quantity.
    pub reorder_level: DecimalString,
    pub unit_cost_cents: i64,
    pub unit_price_cents: i64,
    /// Unit of measure, such as "qt". When absent, the part is counted in pieces.
    pub unit: Option<String>,
    /// The preferred supplier.
    pub supplier_id: Option<Uuid>,
    /// The marketplace listing that the part was saved from.
    pub listing_url: Option<String>,
    pub notes: Option<String>,
    /// The import that created this record.
    pub import_batch_id: Option<Uuid>,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SupplierData {
    pub name: String,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub website: Option<String>,
    pub notes: Option<String>,
    /// The import that created this record.
    pub import_batch_id: Option<Uuid>,
}

/// Stock bought from, or returned to, a supplier.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseData {
    pub part_id: Uuid,
    pub supplier_id: Option<Uuid>,
    /// Negative for a return.
    pub qty: DecimalString,
    pub unit_cost_cents: i64,
    pub date: LocalDate,
    /// The supplier's order or receipt number.
    pub reference: Option<String>,
    /// Media id of the receipt photo.
    pub receipt_remote_id: Option<Uuid>,
}

/// A physical count of one part. A part's opening quantity is its first count.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockCountData {
    pub part_id: Uuid,
    pub date: LocalDate,
    pub counted_qty: DecimalString,
    /// `countedQty` less the quantity that the device had derived. Only this value changes stock.
    pub adjustment_qty: DecimalString,
    pub notes: Option<String>,
    /// The import that created this record.
    pub import_batch_id: Option<Uuid>,
}

/// A part used on a job. Without `partId` it was bought for this job alone: it changes no stock,
/// and it reads as an expense.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobPartData {
    pub job_id: Uuid,
    pub part_id: Option<Uuid>,
    /// When absent, the inventory part's name applies.
    pub name: Option<String>,
    pub part_number: Option<String>,
    pub part_condition: Option<PartCondition>,
    pub qty: DecimalString,
    pub unit_cost_cents: i64,
    pub unit_price_cents: i64,
    /// Date of use or purchase. When absent, the local date of `createdAt` applies.
    pub date: Option<LocalDate>,
    pub vehicle_id: Option<Uuid>,
    pub supplier_id: Option<Uuid>,
    /// Media id of the receipt photo.
    pub receipt_remote_id: Option<Uuid>,
}
