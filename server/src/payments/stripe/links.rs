//! Payment Links, and the Checkout Sessions and refunds that follow from them.

use chrono::serde::ts_seconds;
use chrono::{DateTime, Utc};
use reqwest::Method;
use serde::Deserialize;
use serde::de::IgnoredAny;
use serde_json::json;

use super::client::{ListItem, StripeClient, fetch_json};
use crate::error::ApiResult;
use crate::payments::provider::{Checkout, HostedLink, LinkRequest, Transfer};

const CURRENCY: &str = "usd";
const SESSIONS_PATH: &str = "/v1/checkout/sessions";

#[derive(Deserialize)]
struct PaymentLink {
    id: String,
    url: String,
}

#[derive(Deserialize)]
struct SessionOrigin {
    payment_link: Option<String>,
}

#[derive(Deserialize)]
struct CompletedSession {
    amount_total: i64,
    payment_status: String,
    payment_intent: PaymentIntent,
}

#[derive(Deserialize)]
struct PaymentIntent {
    id: String,
    status: String,
    #[serde(with = "ts_seconds")]
    created: DateTime<Utc>,
}

#[derive(Deserialize)]
struct Refund {
    amount: i64,
    status: Option<String>,
    #[serde(with = "ts_seconds")]
    created: DateTime<Utc>,
}

impl StripeClient {
    pub async fn create_link(
        &self,
        merchant_ref: &str,
        link: &LinkRequest<'_>,
    ) -> ApiResult<HostedLink> {
        let product_name = format!("Invoice {}", link.invoice_number);
        let form = json!({
            "line_items[0][quantity]": 1,
            "line_items[0][price_data][currency]": CURRENCY,
            "line_items[0][price_data][unit_amount]": link.amount_cents,
            "line_items[0][price_data][product_data][name]": product_name,
            "restrictions[completed_sessions][limit]": 1,
            "metadata[invoice_id]": link.invoice_id,
        });
        let request = self.build_merchant_request(merchant_ref, Method::POST, "/v1/payment_links");
        let PaymentLink { id, url } = fetch_json(request.form(&form)).await?;
        Ok(HostedLink {
            provider_ref: id,
            url,
        })
    }

    pub async fn deactivate_link(&self, merchant_ref: &str, link_ref: &str) -> ApiResult<()> {
        let path = format!("/v1/payment_links/{link_ref}");
        let request = self.build_merchant_request(merchant_ref, Method::POST, &path);
        fetch_json::<IgnoredAny>(request.form(&[("active", false)])).await?;
        Ok(())
    }

    /// Returns `None` for a charge that was not made through a link.
    pub async fn find_link_ref(
        &self,
        merchant_ref: &str,
        charge_ref: &str,
    ) -> ApiResult<Option<String>> {
        let query = [("payment_intent", charge_ref)];
        let sessions: Vec<ListItem<SessionOrigin>> = self
            .list_objects(merchant_ref, SESSIONS_PATH, &query)
            .await?;
        Ok(sessions
            .into_iter()
            .find_map(|session| session.fields.payment_link))
    }

    pub async fn list_checkouts(
        &self,
        merchant_ref: &str,
        link_ref: &str,
    ) -> ApiResult<Vec<Checkout>> {
        let query = [
            ("payment_link", link_ref),
            ("status", "complete"),
            ("expand[0]", "data.payment_intent"),
        ];
        let mut checkouts = Vec::new();
        for session in self
            .list_objects(merchant_ref, SESSIONS_PATH, &query)
            .await?
        {
            checkouts.push(self.load_checkout(merchant_ref, session).await?);
        }
        Ok(checkouts)
    }

    async fn load_checkout(
        &self,
        merchant_ref: &str,
        session: ListItem<CompletedSession>,
    ) -> ApiResult<Checkout> {
        let intent = session.fields.payment_intent;
        // A session stays `unpaid` after its debit fails; only the payment intent tells the two apart.
        if session.fields.payment_status != "paid" {
            return Ok(match intent.status.as_str() {
                "requires_payment_method" | "canceled" => Checkout::Failed,
                _ => Checkout::Processing,
            });
        }
        Ok(Checkout::Paid {
            payment: Transfer {
                provider_ref: session.id,
                amount_cents: session.fields.amount_total,
                created_at: intent.created,
            },
            refunds: self.list_refunds(merchant_ref, &intent.id).await?,
        })
    }

    async fn list_refunds(&self, merchant_ref: &str, intent_id: &str) -> ApiResult<Vec<Transfer>> {
        let query = [("payment_intent", intent_id)];
        let refunds: Vec<ListItem<Refund>> = self
            .list_objects(merchant_ref, "/v1/refunds", &query)
            .await?;
        Ok(refunds
            .into_iter()
            .filter(|refund| refund.fields.status.as_deref() == Some("succeeded"))
            .map(|refund| Transfer {
                provider_ref: refund.id,
                amount_cents: refund.fields.amount,
                created_at: refund.fields.created,
            })
            .collect())
    }
}
