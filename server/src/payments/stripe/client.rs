//! Authentication, idempotency, retries and paging for Stripe's API.

use std::time::Duration;

use anyhow::{Context, anyhow, bail};
use reqwest::{Method, RequestBuilder, Response, StatusCode, Url};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::PROVIDER_NAME;
use crate::error::{ApiError, ApiResult};

const API_VERSION: &str = "2026-12-16.endive";
/// Covers a call's retries. Creating a link takes two calls, within the app's request timeout.
const CALL_TIMEOUT: Duration = Duration::from_secs(7);
const RETRY_DELAYS: [Duration; 2] = [Duration::from_millis(250), Duration::from_millis(750)];
const PAGE_SIZE: &str = "100";

/// Holds secrets, so it does not implement `Debug`.
#[derive(Clone)]
pub struct StripeConfig {
    pub api_url: Url,
    pub secret_key: String,
    pub webhook_secret: String,
}

impl StripeConfig {
    pub fn get_production_url() -> Url {
        Url::parse("https://api.stripe.com").expect("the literal is a valid URL")
    }
}

#[derive(Deserialize)]
struct ListPage<T> {
    data: Vec<ListItem<T>>,
    has_more: bool,
}

#[derive(Deserialize)]
pub(super) struct ListItem<T> {
    pub id: String,
    #[serde(flatten)]
    pub fields: T,
}

pub struct StripeClient {
    pub(super) config: StripeConfig,
    http_client: reqwest::Client,
}

impl StripeClient {
    pub fn new(config: StripeConfig) -> reqwest::Result<Self> {
        Ok(Self {
            config,
            http_client: reqwest::Client::builder().timeout(CALL_TIMEOUT).build()?,
        })
    }

    pub(super) fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let mut url = self.config.api_url.clone();
        url.set_path(path);
        let request = self
            .http_client
            .request(method.clone(), url)
            .bearer_auth(&self.config.secret_key)
            .header("Stripe-Version", API_VERSION);
        match method {
            Method::POST => request.header("Idempotency-Key", Uuid::new_v4().to_string()),
            _ => request,
        }
    }

    pub(super) fn build_merchant_request(
        &self,
        merchant_ref: &str,
        method: Method,
        path: &str,
    ) -> RequestBuilder {
        self.build_request(method, path)
            .header("Stripe-Account", merchant_ref)
    }

    pub(super) async fn list_objects<T: DeserializeOwned>(
        &self,
        merchant_ref: &str,
        path: &str,
        query: &[(&str, &str)],
    ) -> ApiResult<Vec<ListItem<T>>> {
        let mut items: Vec<ListItem<T>> = Vec::new();
        loop {
            let last_id = items.last().map(|item| item.id.as_str());
            let request = self
                .build_merchant_request(merchant_ref, Method::GET, path)
                .query(query)
                .query(&[("limit", Some(PAGE_SIZE)), ("starting_after", last_id)]);
            let page: ListPage<T> = fetch_json(request).await?;
            items.extend(page.data);
            if !page.has_more {
                return Ok(items);
            }
        }
    }
}

pub(super) async fn fetch_json<T: DeserializeOwned>(request: RequestBuilder) -> ApiResult<T> {
    parse_response(send_request(request).await?).await
}

pub(super) async fn send_request(request: RequestBuilder) -> ApiResult<Response> {
    timeout(CALL_TIMEOUT, send_with_retries(request))
        .await
        .unwrap_or_else(|_| bail!("request timed out after {CALL_TIMEOUT:?}"))
        .map_err(to_api_error)
}

pub(super) async fn parse_response<T: DeserializeOwned>(response: Response) -> ApiResult<T> {
    let status = response.status();
    if status.is_success() {
        return response.json().await.map_err(to_api_error);
    }
    let path = response.url().path().to_owned();
    let body = response.text().await.unwrap_or_default();
    Err(to_api_error(anyhow!("{path} returned {status}: {body}")))
}

/// Every attempt carries the same idempotency key, so Stripe performs the request at most once.
async fn send_with_retries(request: RequestBuilder) -> anyhow::Result<Response> {
    for delay in RETRY_DELAYS {
        let attempt = request.try_clone().context("request cannot be built")?;
        match attempt.send().await {
            Ok(response) if !should_retry(&response) => return Ok(response),
            _ => sleep(delay).await,
        }
    }
    Ok(request.send().await?)
}

fn should_retry(response: &Response) -> bool {
    if let Some(value) = response.headers().get("Stripe-Should-Retry") {
        return value == "true";
    }
    let status = response.status();
    status.is_server_error()
        || matches!(status, StatusCode::CONFLICT | StatusCode::TOO_MANY_REQUESTS)
}

fn to_api_error(source: impl Into<anyhow::Error>) -> ApiError {
    ApiError::ProviderUnavailable(PROVIDER_NAME, source.into())
}
