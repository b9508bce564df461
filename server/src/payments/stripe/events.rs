//! Webhook events.

use axum::http::HeaderMap;
use chrono::Utc;
use serde::Deserialize;
use serde_json::Value;

use super::client::StripeClient;
use super::signature::is_signature_valid;
use crate::error::{ApiError, ApiResult};
use crate::payments::provider::{EventSubject, ProviderEvent};

#[derive(Deserialize)]
struct Event {
    #[serde(rename = "type")]
    event_type: String,
    /// Absent on an event of the platform's own account.
    account: Option<String>,
    data: Value,
}

impl StripeClient {
    /// Verifies the signature of `body`. Returns `None` for an event that cannot concern a link.
    pub fn parse_event(
        &self,
        headers: &HeaderMap,
        body: &[u8],
    ) -> ApiResult<Option<ProviderEvent>> {
        let header = headers
            .get("Stripe-Signature")
            .and_then(|value| value.to_str().ok())
            .unwrap_or_default();
        let secret = &self.config.webhook_secret;
        if !is_signature_valid(header, body, secret, Utc::now().timestamp()) {
            return Err(ApiError::InvalidSignature);
        }
        let event = serde_json::from_slice(body)
            .map_err(|error| ApiError::InvalidRequest(format!("body is not an event: {error}")))?;
        Ok(convert_event(event))
    }
}

fn convert_event(event: Event) -> Option<ProviderEvent> {
    let get_field = |name: &str| event.data["object"][name].as_str().map(str::to_owned);
    let subject = match event.event_type.as_str() {
        "checkout.session.completed"
        | "checkout.session.async_payment_succeeded"
        | "checkout.session.async_payment_failed" => EventSubject::Link {
            link_ref: get_field("payment_link")?,
        },
        "charge.refunded" | "refund.updated" => EventSubject::Charge {
            charge_ref: get_field("payment_intent")?,
        },
        _ => return None,
    };
    Some(ProviderEvent {
        merchant_ref: event.account?,
        subject,
    })
}
