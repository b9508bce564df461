//! Account settings, split into one record per subject so that two devices rarely conflict.
//!
//! Each record's id is a UUIDv5 of its entity name. It exists only after the owner saves it;
//! until then, and for an absent field, the app's default applies.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::DecimalString;

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessSettingsData {
    pub name: String,
    pub owner_name: Option<String>,
    pub address: Option<String>,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub website: Option<String>,
    /// Repair shop registration or license number, which some states require on documents.
    pub registration_number: Option<String>,
    /// Media id of the logo.
    pub logo_remote_id: Option<Uuid>,
    /// IANA name, such as "America/Chicago". The server dates provider payments in this zone.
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

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PricingSettingsData {
    /// Default price of an hour of labor.
    pub hourly_rate_cents: i64,
    /// What an hour of labor costs the business. When absent, labor lines have no cost.
    pub hourly_cost_cents: Option<i64>,
    /// Percentage added to a part's cost to suggest its price.
    pub parts_markup_percent: Option<DecimalString>,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NumberingSettingsData {
    pub invoice_prefix: String,
    pub quote_prefix: Option<String>,
    /// The last "Next number" that the owner set for invoices; the server holds the live counter.
    /// A device discards its reserved invoice numbers when this value changes.
    pub invoice_start_number: Option<u32>,
    /// As `invoiceStartNumber`, for quotes.
    pub quote_start_number: Option<u32>,
}

/// Defaults for new quotes and invoices.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentSettingsData {
    /// Days from issue to due date; 0 means due on receipt.
    pub payment_terms_days: Option<u32>,
    /// Days from issue to expiry.
    pub quote_validity_days: Option<u32>,
    pub terms: Option<String>,
    pub warranty: Option<String>,
}
