//! The people and companies that the business works for.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Timestamp;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ClientType {
    Individual,
    Commercial,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientData {
    pub name: String,
    pub r#type: ClientType,
    pub company: Option<String>,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub address: Option<String>,
    pub tax_exempt: bool,
    pub tax_id: Option<String>,
    pub notes: String,
    /// Days from issue to due date on this client's new invoices. Overrides the business default.
    pub payment_terms_days: Option<u32>,
    /// Default purchase order number for this client's new jobs and invoices.
    pub po_number: Option<String>,
    /// An archived client is hidden from lists and pickers and keeps its history.
    pub archived_at: Option<Timestamp>,
    /// The import that created this record.
    pub import_batch_id: Option<Uuid>,
}
