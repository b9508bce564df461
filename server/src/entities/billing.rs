//! Invoices and the money received for them.

use serde::{Deserialize, Serialize};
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

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceData {
    /// Prefix and zero-padded counter. Absent on a draft saved with no reserved number left.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub number: Option<String>,
    pub client_id: Uuid,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub job_id: Option<Uuid>,
    /// The quotes that the invoice bills, supplements included.
    #[serde(default)]
    #[schema(required)]
    pub quote_ids: Vec<Uuid>,
    pub issued_at: LocalDate,
    pub due_at: LocalDate,
    pub status: StoredInvoiceStatus,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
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
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentData {
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub invoice_id: Option<Uuid>,
    /// Set on a deposit, which counts on the quote's earliest invoice that is not void.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub quote_id: Option<Uuid>,
    /// Negative for a refund.
    pub amount_cents: i64,
    /// The positive amount by which a refund lowers what is owed, so that it does not fall due again.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub credit_cents: Option<i64>,
    pub method: PaymentMethod,
    pub date: LocalDate,
    /// Check number or other reference typed by the owner.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub reference: Option<String>,
    /// The payment provider's id. Set only on records that the server writes.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub provider_ref: Option<String>,
    /// Shared by the payments that split one check across several invoices.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub payment_group_id: Option<Uuid>,
    /// The payment that a refund returns.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub refunded_payment_id: Option<Uuid>,
}
