//! eBay's application token. It is reused until it expires, as eBay grants 1,000 a day.

use std::time::{Duration, Instant};

use serde::Deserialize;
use tokio::sync::Mutex;

use super::EbayConfig;

const TOKEN_PATH: &str = "/identity/v1/oauth2/token";
/// An OAuth scope name, not an address to request.
const SCOPE: &str = "https://api.ebay.com/oauth/api_scope";
const EXPIRY_MARGIN: Duration = Duration::from_secs(60);

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u32,
}

struct AccessToken {
    value: String,
    expires_at: Instant,
}

#[derive(Default)]
pub struct AccessTokenCache(Mutex<Option<AccessToken>>);

impl AccessTokenCache {
    /// Holds the lock during a token request, so that concurrent searches share one.
    pub async fn get_token(
        &self,
        http_client: &reqwest::Client,
        config: &EbayConfig,
    ) -> anyhow::Result<String> {
        let mut cached_token = self.0.lock().await;
        if let Some(token) = &*cached_token
            && token.expires_at > Instant::now() + EXPIRY_MARGIN
        {
            return Ok(token.value.clone());
        }
        let token = request_token(http_client, config).await?;
        Ok(cached_token.insert(token).value.clone())
    }

    /// Keeps a newer token that another search has already requested.
    pub async fn discard_token(&self, rejected_value: &str) {
        let mut cached_token = self.0.lock().await;
        cached_token.take_if(|token| token.value == rejected_value);
    }
}

async fn request_token(
    http_client: &reqwest::Client,
    config: &EbayConfig,
) -> anyhow::Result<AccessToken> {
    let response: TokenResponse = http_client
        .post(config.api_url.join(TOKEN_PATH)?)
        .basic_auth(&config.client_id, Some(&config.client_secret))
        .form(&[("grant_type", "client_credentials"), ("scope", SCOPE)])
        .send()
        .await?
        .error_for_status()?
        .json()
        .await?;
    Ok(AccessToken {
        value: response.access_token,
        expires_at: Instant::now() + Duration::from_secs(response.expires_in.into()),
    })
}
