//! The parts portal: searches eBay on behalf of the app, which holds no eBay keys.

mod access_token;
mod browse;
mod client;
mod query;

use std::time::Duration;

use axum::extract::State;
use serde::Serialize;
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::client::{EbayClient, EbayConfig};
use self::query::{SearchParams, SearchQuery};
use crate::auth::Session;
use crate::entities::DecimalString;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extract::{Json, Query};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const PROVIDER_NAME: &str = "eBay";

/// Per account: a twentieth of eBay's daily quota, which all accounts share.
const SEARCH_LIMIT: RateLimit = RateLimit {
    name: "parts_search",
    max_attempt_count: 250,
    window: Duration::from_hours(24),
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_parts))
}

#[derive(Clone, Serialize, ToSchema)]
struct ListingPrice {
    value: DecimalString,
    /// ISO 4217 code, such as "USD".
    currency: String,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Clone, Serialize, ToSchema)]
struct PartListing {
    title: String,
    /// Before shipping and tax.
    price: Option<ListingPrice>,
    url: String,
    /// URL of the listing's main photo.
    image: Option<String>,
}

#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PartListingPage {
    items: Vec<PartListing>,
    /// The `page` to request next. Absent on the last page.
    next_page: Option<u32>,
}

/// Search eBay's listings, 25 to a page.
#[utoipa::path(
    get,
    path = "/parts/search",
    tag = "parts",
    params(SearchParams),
    responses(
        (status = OK, description = "One page of listings.", body = PartListingPage),
        (status = BAD_REQUEST, description = "`invalid_request`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
        (status = NOT_IMPLEMENTED, description = "`provider_not_configured`", body = ErrorBody),
        (status = BAD_GATEWAY, description = "`provider_unavailable`", body = ErrorBody),
    )
)]
async fn search_parts(
    State(state): State<AppState>,
    session: Session,
    Query(params): Query<SearchParams>,
) -> ApiResult<Json<PartListingPage>> {
    let query = SearchQuery::try_from(params)?;
    let client = state
        .ebay
        .ok_or(ApiError::ProviderNotConfigured(PROVIDER_NAME))?;
    SEARCH_LIMIT
        .count_attempt(&state.pool, &session.account_id.to_string())
        .await?;
    let page = client
        .search_listings(&query)
        .await
        .map_err(|source| ApiError::ProviderUnavailable(PROVIDER_NAME, source))?;
    Ok(Json(page))
}
