//! Calls eBay's Browse API. All accounts share one result cache, as they share one daily quota.

use std::time::Duration;

use anyhow::{Context, anyhow};
use moka::future::Cache;
use reqwest::{StatusCode, Url};
use tokio::time::timeout;

use super::PartListingPage;
use super::access_token::AccessTokenCache;
use super::browse::{ErrorResponse, SEARCH_PATH, SearchResponse, build_query_pairs};
use super::query::SearchQuery;

/// Covers the token request and the retries, and is shorter than the app's request timeout.
const SEARCH_TIMEOUT: Duration = Duration::from_secs(8);
const CACHE_TIME_TO_LIVE: Duration = Duration::from_secs(15 * 60);
const MAX_CACHED_PAGES: u64 = 1_000;

/// Holds a secret, so it does not implement `Debug`.
#[derive(Clone)]
pub struct EbayConfig {
    pub api_url: Url,
    pub client_id: String,
    pub client_secret: String,
}

impl EbayConfig {
    pub fn get_production_url() -> Url {
        Url::parse("https://api.ebay.com").expect("the literal is a valid URL")
    }
}

#[derive(Debug, thiserror::Error)]
enum BrowseError {
    #[error("eBay rejected the access token")]
    TokenRejected,
    #[error("eBay rejected the compatibility filter")]
    FitmentRejected,
    #[error(transparent)]
    Other(#[from] anyhow::Error),
}

pub struct EbayClient {
    config: EbayConfig,
    http_client: reqwest::Client,
    token_cache: AccessTokenCache,
    page_cache: Cache<SearchQuery, PartListingPage>,
}

impl EbayClient {
    pub fn new(config: EbayConfig) -> reqwest::Result<Self> {
        Ok(Self {
            config,
            http_client: reqwest::Client::builder().build()?,
            token_cache: AccessTokenCache::default(),
            page_cache: Cache::builder()
                .max_capacity(MAX_CACHED_PAGES)
                .time_to_live(CACHE_TIME_TO_LIVE)
                .build(),
        })
    }

    /// Concurrent calls with an equal `query` share one request. A failure is not cached.
    pub(super) async fn search_listings(
        &self,
        query: &SearchQuery,
    ) -> anyhow::Result<PartListingPage> {
        let load_page = async {
            timeout(SEARCH_TIMEOUT, self.request_page_with_fallback(query))
                .await
                .with_context(|| format!("search timed out after {SEARCH_TIMEOUT:?}"))?
        };
        self.page_cache
            .try_get_with_by_ref(query, load_page)
            .await
            .map_err(anyhow::Error::new)
    }

    /// eBay refuses a compatibility filter that it cannot apply; keywords work for any vehicle.
    async fn request_page_with_fallback(
        &self,
        query: &SearchQuery,
    ) -> Result<PartListingPage, BrowseError> {
        let result = self.request_page_with_token_retry(query).await;
        if let Err(BrowseError::FitmentRejected) = result
            && let Some(keyword_query) = query.move_fitment_to_keywords()
        {
            return self.request_page_with_token_retry(&keyword_query).await;
        }
        result
    }

    async fn request_page_with_token_retry(
        &self,
        query: &SearchQuery,
    ) -> Result<PartListingPage, BrowseError> {
        match self.request_page(query).await {
            Err(BrowseError::TokenRejected) => self.request_page(query).await,
            result => result,
        }
    }

    async fn request_page(&self, query: &SearchQuery) -> Result<PartListingPage, BrowseError> {
        let token = self
            .token_cache
            .get_token(&self.http_client, &self.config)
            .await
            .context("token request failed")?;
        let response = self.send_search_request(query, &token).await?;

        let status = response.status();
        if status.is_success() {
            let body: SearchResponse = response.json().await.context("invalid search response")?;
            return Ok(body.into_listing_page(query.page));
        }
        if status == StatusCode::UNAUTHORIZED {
            self.token_cache.discard_token(&token).await;
            return Err(BrowseError::TokenRejected);
        }
        let body: ErrorResponse = response.json().await.unwrap_or_default();
        if body.is_fitment_error() {
            return Err(BrowseError::FitmentRejected);
        }
        Err(anyhow!("search failed with status {status}: {body:?}").into())
    }

    async fn send_search_request(
        &self,
        query: &SearchQuery,
        token: &str,
    ) -> anyhow::Result<reqwest::Response> {
        self.http_client
            .get(self.config.api_url.join(SEARCH_PATH)?)
            .bearer_auth(token)
            .header("X-EBAY-C-MARKETPLACE-ID", "EBAY_US")
            .query(&build_query_pairs(query))
            .send()
            .await
            .context("search request failed")
    }
}
