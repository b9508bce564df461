//! Quotes and their approvals.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::documents::DocumentContent;
use super::{LocalDate, Timestamp};

/// The part of a quote's status that the owner sets. `signed`, `expired` and `converted` are
/// derived from approvals, the expiry date and invoices, so they are stored as `sent`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StoredQuoteStatus {
    Draft,
    #[serde(alias = "signed", alias = "expired", alias = "converted")]
    Sent,
    Declined,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuoteData {
    /// Prefix and zero-padded counter. Absent on a draft saved with no reserved number left.
    pub number: Option<String>,
    pub client_id: Uuid,
    /// The job that the quote was written for or converted to.
    pub job_id: Option<Uuid>,
    /// On a supplement, the approved quote that it adds work to.
    pub parent_quote_id: Option<Uuid>,
    /// The declined quote whose work this quote offers again.
    pub declined_quote_id: Option<Uuid>,
    /// Becomes the title of the job that the quote is converted to.
    pub title: Option<String>,
    /// When absent, the local date of `createdAt` applies.
    pub issued_at: Option<LocalDate>,
    /// The last day on which the quote can be approved.
    pub expires_at: LocalDate,
    pub status: StoredQuoteStatus,
    pub declined_at: Option<Timestamp>,
    /// When the client called off the approved work. It has no effect without an approval.
    pub cancelled_at: Option<Timestamp>,
    #[serde(flatten)]
    pub content: DocumentContent,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApprovalMethod {
    Signature,
    Phone,
    Text,
    Email,
}

/// A client's approval. Immutable. Its existence locks the quote, which is then shown from `quote`.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuoteApprovalData {
    pub quote_id: Uuid,
    pub method: ApprovalMethod,
    pub signer_name: String,
    pub signed_at: Timestamp,
    /// Base64 without a `data:` prefix. Present when `method` is `signature`.
    pub signature_png: Option<String>,
    /// The phone number or e-mail address from which a remote approval came.
    pub signer_contact: Option<String>,
    /// The total that the client authorized.
    pub amount_cents: i64,
    /// The quote as it was approved.
    pub quote: QuoteData,
}
