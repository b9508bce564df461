//! Invoices and the money received for them.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::documents::DocumentContent;
use super::{LocalDate, Timestamp};

/// The part of an invoice's status that the owner sets. Partial, paid and overdue are derived from
/// payments and the due date, so `partial` and `paid` are stored as `sent`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StoredInvoiceStatus {
    Draft,
    #[serde(alias = "partial", alias = "paid")]
    Sent,
    Void,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceData {
    /// Prefix and zero-padded counter. Absent on a draft saved with no reserved number left.
    pub number: Option<String>,
    pub client_id: Uuid,
    pub job_id: Option<Uuid>,
    /// The quotes that the invoice bills, supplements included.
    #[serde(default)]
    #[schema(required)]
    pub quote_ids: Vec<Uuid>,
    pub issued_at: LocalDate,
    pub due_at: LocalDate,
    pub status: StoredInvoiceStatus,
    pub voided_at: Option<Timestamp>,
    #[serde(flatten)]
    pub content: DocumentContent,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentMethod {
    Cash,
    Check,
    Card,
    Link,
    Other,
}

/// A payment, a deposit or a refund. It has either `invoiceId` or `quoteId`.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentData {
    pub invoice_id: Option<Uuid>,
    /// Set on a deposit, which counts on the quote's earliest invoice that is not void.
    pub quote_id: Option<Uuid>,
    /// Negative for a refund.
    pub amount_cents: i64,
    /// The positive amount by which a refund lowers what is owed, so that it does not fall due again.
    pub credit_cents: Option<i64>,
    /// On the refund of a deposit, the only invoice to which `creditCents` applies.
    pub credited_invoice_id: Option<Uuid>,
    pub method: PaymentMethod,
    pub date: LocalDate,
    /// Check number or other reference typed by the owner.
    pub reference: Option<String>,
    /// The payment provider's id. Set only on records that the server writes.
    pub provider_ref: Option<String>,
    /// Shared by the payments that split one check across several invoices.
    pub payment_group_id: Option<Uuid>,
    /// The payment that a refund returns.
    pub refunded_payment_id: Option<Uuid>,
}

/// `processing` means that the client has submitted a bank debit that has not settled.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_link_status", rename_all = "snake_case")]
pub enum PaymentLinkStatus {
    Active,
    Processing,
    Paid,
    Deactivated,
}

/// A single-use hosted payment page. Only the server writes it, with a UUIDv5 of `providerRef`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentLinkData {
    pub invoice_id: Uuid,
    pub url: String,
    /// The payment provider's id for the link.
    pub provider_ref: String,
    pub amount_cents: i64,
    pub status: PaymentLinkStatus,
}
