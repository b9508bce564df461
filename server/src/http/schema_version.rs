//! Refuses app versions that would strip record fields they do not know.

use axum::extract::Request;
use axum::http::{HeaderName, HeaderValue};

use crate::error::{ApiError, ApiResult};

/// Increment this, and the app's constant, when an entity, a field or an enum value is added, or when
/// a response that a released app reads changes its format.
pub const SCHEMA_VERSION: u32 = 1;
pub const SCHEMA_VERSION_HEADER: HeaderName = HeaderName::from_static("x-schema-version");

/// Accepts a request without the header, because health probes and webhooks send none.
pub async fn check_schema_version(request: Request) -> ApiResult<Request> {
    if let Some(header) = request.headers().get(SCHEMA_VERSION_HEADER) {
        let client_version = parse_schema_version(header)?;
        if client_version < SCHEMA_VERSION {
            return Err(ApiError::UpgradeRequired {
                client_version,
                server_version: SCHEMA_VERSION,
            });
        }
    }
    Ok(request)
}

fn parse_schema_version(header: &HeaderValue) -> ApiResult<u32> {
    let version = header.to_str().ok().and_then(|text| text.parse().ok());
    version.ok_or_else(|| {
        ApiError::InvalidRequest(format!(
            "X-Schema-Version must be a non-negative integer, got {header:?}"
        ))
    })
}
