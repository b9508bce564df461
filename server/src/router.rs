//! Joins the resources into one router and one OpenAPI document.

use std::time::Duration;

use axum::extract::{DefaultBodyLimit, Request};
use axum::http::header::CACHE_CONTROL;
use axum::http::{Method, Uri};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use axum::{Router, middleware};
use tower_http::timeout::RequestBodyTimeoutLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::Level;
use utoipa_axum::router::OpenApiRouter;

use crate::error::{ApiError, ApiResult};
use crate::http::compression::{build_compression_layer, merge_compressed_chunks};
use crate::http::cors::build_cors_layer;
use crate::http::openapi::build_base_document;
use crate::http::schema_version::check_schema_version;
use crate::logging::create_request_span;
use crate::state::AppState;

/// A route that takes larger bodies sets its own `DefaultBodyLimit`.
pub const DEFAULT_MAX_BODY_BYTES: usize = 64 * 1024;
/// Applies between chunks, so a slow upload completes and a stalled one is dropped.
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
/// From the request headers to the response headers, so it includes an upload on a slow link.
const REQUEST_TIMEOUT: Duration = Duration::from_mins(10);

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(build_base_document())
        .merge(crate::auth::build_routes())
        .merge(crate::health::build_routes())
        .merge(crate::media::build_routes())
        .merge(crate::numbers::build_routes())
        .merge(crate::parts::build_routes())
        .merge(crate::payments::build_routes())
        .merge(crate::sync::build_routes())
}

pub fn build_router(state: AppState) -> Router {
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO));
    Router::from(collect_routes())
        .fallback(reject_unknown_route)
        .method_not_allowed_fallback(reject_unknown_method)
        .layer(DefaultBodyLimit::max(DEFAULT_MAX_BODY_BYTES))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(middleware::from_fn(enforce_request_timeout))
        .layer(middleware::map_request(check_schema_version))
        .layer(middleware::map_response(forbid_caching))
        .layer(build_compression_layer())
        .layer(middleware::map_response(merge_compressed_chunks))
        .layer(build_cors_layer(&state.config.allowed_origins))
        .layer(trace_layer)
        .with_state(state)
}

/// Returns the contents of `openapi.json`.
pub fn render_openapi() -> serde_json::Result<String> {
    Ok(collect_routes().into_openapi().to_pretty_json()? + "\n")
}

async fn enforce_request_timeout(request: Request, next: Next) -> ApiResult<Response> {
    Ok(tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await?)
}

/// React Native's HTTP clients keep a disk cache that outlives a sign-out, and a pull that finds no
/// change repeats its URL.
async fn forbid_caching(response: Response) -> impl IntoResponse {
    ([(CACHE_CONTROL, "no-store")], response)
}

async fn reject_unknown_route(uri: Uri) -> ApiError {
    ApiError::NotFound(format!("route {}", uri.path()))
}

async fn reject_unknown_method(method: Method) -> ApiError {
    ApiError::MethodNotAllowed(method)
}
