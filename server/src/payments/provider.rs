//! What the server exchanges with a payment provider, in no provider's own terms.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// `incomplete` needs more details from the owner; `pending` is under the provider's review.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MerchantStatus {
    NotConnected,
    Incomplete,
    Pending,
    Active,
    Rejected,
}

pub struct LinkRequest<'a> {
    pub invoice_id: Uuid,
    pub invoice_number: &'a str,
    pub amount_cents: i64,
}

pub struct HostedLink {
    pub provider_ref: String,
    pub url: String,
}

/// A payment or a refund that has settled.
pub struct Transfer {
    pub provider_ref: String,
    /// Always positive.
    pub amount_cents: i64,
    pub created_at: DateTime<Utc>,
}

/// The outcome of a client's submitting a link's page.
pub enum Checkout {
    /// A bank debit that has not settled.
    Processing,
    Failed,
    Paid {
        payment: Transfer,
        refunds: Vec<Transfer>,
    },
}

/// A verified notice that a link's checkouts may have changed.
pub struct ProviderEvent {
    pub merchant_ref: String,
    pub subject: EventSubject,
}

pub enum EventSubject {
    Link { link_ref: String },
    Charge { charge_ref: String },
}
