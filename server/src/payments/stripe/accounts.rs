//! Connected accounts, through the Accounts v2 API.

use reqwest::{Method, StatusCode};
use serde::Deserialize;
use serde_json::{Value, json};

use super::client::{StripeClient, fetch_json, parse_response, send_request};
use crate::error::ApiResult;
use crate::payments::provider::MerchantStatus;

const COUNTRY: &str = "us";
const CARD_STATUS_POINTER: &str = "/configuration/merchant/capabilities/card_payments/status";

#[derive(Deserialize)]
struct Account {
    id: String,
}

#[derive(Deserialize)]
struct AccountLink {
    url: String,
}

impl StripeClient {
    /// Returns the new merchant's reference. The owner pays Stripe's fees and has its full dashboard.
    pub async fn create_merchant(
        &self,
        email: &str,
        business_name: Option<&str>,
    ) -> ApiResult<String> {
        let body = json!({
            "contact_email": email,
            "display_name": business_name.unwrap_or(email),
            "identity": { "country": COUNTRY },
            "dashboard": "full",
            "defaults": {
                "responsibilities": { "fees_collector": "stripe", "losses_collector": "stripe" },
            },
            "configuration": {
                "merchant": { "capabilities": { "card_payments": { "requested": true } } },
            },
        });
        let request = self.build_request(Method::POST, "/v2/core/accounts");
        let account: Account = fetch_json(request.json(&body)).await?;
        Ok(account.id)
    }

    pub async fn create_onboarding_url(
        &self,
        merchant_ref: &str,
        return_url: &str,
        refresh_url: &str,
    ) -> ApiResult<String> {
        let body = json!({
            "account": merchant_ref,
            "use_case": {
                "type": "account_onboarding",
                "account_onboarding": { "refresh_url": refresh_url, "return_url": return_url },
            },
        });
        let request = self.build_request(Method::POST, "/v2/core/account_links");
        let link: AccountLink = fetch_json(request.json(&body)).await?;
        Ok(link.url)
    }

    pub async fn fetch_merchant_status(&self, merchant_ref: &str) -> ApiResult<MerchantStatus> {
        let request = self
            .build_request(Method::GET, &format!("/v2/core/accounts/{merchant_ref}"))
            .query(&[("include[0]", "configuration.merchant")]);
        let response = send_request(request).await?;
        // The owner has closed the account or revoked the platform's access to it.
        if matches!(
            response.status(),
            StatusCode::FORBIDDEN | StatusCode::NOT_FOUND
        ) {
            return Ok(MerchantStatus::NotConnected);
        }
        let account: Value = parse_response(response).await?;
        let card_status = account.pointer(CARD_STATUS_POINTER).and_then(Value::as_str);
        Ok(match card_status {
            Some("active") => MerchantStatus::Active,
            Some("pending") => MerchantStatus::Pending,
            Some("rejected" | "unsupported") => MerchantStatus::Rejected,
            _ => MerchantStatus::Incomplete,
        })
    }
}
