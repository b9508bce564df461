//! Messages and documents sent to clients.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Timestamp;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MessageKind {
    Quote,
    Invoice,
    PaymentLink,
    PaymentReminder,
    Receipt,
    Statement,
    WorkOrder,
    FleetSummary,
    Inspection,
    ServiceHistory,
    ServiceReminder,
    OnMyWay,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MessageChannel {
    Sms,
    Email,
    Share,
}

/// A message handed to the device's composer or share sheet. It does not prove delivery.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SentMessageData {
    pub kind: MessageKind,
    pub channel: MessageChannel,
    pub client_id: Uuid,
    /// The quote, invoice, job, inspection, vehicle or reminder that the message is about.
    pub record_id: Option<Uuid>,
    /// Phone number or e-mail address. The share sheet reports none.
    pub recipient: Option<String>,
    pub at: Timestamp,
}

/// The owner's wording in place of the app's default. Its id is a UUIDv5 of `kind`.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageTemplateData {
    pub kind: MessageKind,
    /// Used for e-mail only.
    pub subject: Option<String>,
    pub body: String,
}
