//! Account settings, split into one record per subject so that two devices rarely conflict.
//!
//! Each record's id is a UUIDv5 of its entity name. It exists only after the owner saves it;
//! until then, and for an absent field, the app's default applies.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::DecimalString;

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessSettingsData {
    pub name: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub owner_name: Option<String>,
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
    /// Repair shop registration or license number, which some states require on documents.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub registration_number: Option<String>,
    /// Media id of the logo.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub logo_remote_id: Option<Uuid>,
    /// IANA name, such as "America/Chicago". The server dates provider payments in this zone.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub time_zone: Option<String>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaxSettingsData {
    /// Sales tax on new documents, in percent: "8.25" is 8.25%.
    pub tax_rate: DecimalString,
    /// Whether a new labor line is taxable. A new part line always is.
    pub labor_taxable: bool,
    /// Whether a new fee line is taxable.
    pub fees_taxable: bool,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PricingSettingsData {
    /// Default price of an hour of labor.
    pub hourly_rate_cents: i64,
    /// What an hour of labor costs the business. When absent, labor lines have no cost.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub hourly_cost_cents: Option<i64>,
    /// Percentage added to a part's cost to suggest its price.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub parts_markup_percent: Option<DecimalString>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NumberingSettingsData {
    pub invoice_prefix: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub quote_prefix: Option<String>,
    /// The last "Next number" that the owner set for invoices; the server holds the live counter.
    /// A device discards its reserved invoice numbers when this value changes.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub invoice_start_number: Option<u32>,
    /// As `invoiceStartNumber`, for quotes.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub quote_start_number: Option<u32>,
}

/// Defaults for new quotes and invoices.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentSettingsData {
    /// Days from issue to due date; 0 means due on receipt.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub payment_terms_days: Option<u32>,
    /// Days from issue to expiry.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub quote_validity_days: Option<u32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub terms: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub warranty: Option<String>,
}
