//! Cross-origin access for browsers. The phone app sends no `Origin` header and needs none of it.

use std::str::FromStr;
use std::time::Duration;

use anyhow::ensure;
use axum::http::HeaderValue;
use axum::http::header::{AUTHORIZATION, CONTENT_TYPE};
use reqwest::Url;
use tower_http::cors::{AllowOrigin, Any, CorsLayer};

use super::schema_version::SCHEMA_VERSION_HEADER;

const PREFLIGHT_CACHE_DURATION: Duration = Duration::from_hours(2);

/// Parsed from a comma-separated list of origins, or `*` for all. The default allows none.
#[derive(Default)]
pub struct AllowedOrigins(AllowOrigin);

impl FromStr for AllowedOrigins {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        if text == "*" {
            return Ok(Self(AllowOrigin::any()));
        }
        let origins = text
            .split(',')
            .map(|origin| parse_origin(origin.trim()))
            .collect::<anyhow::Result<Vec<_>>>()?;
        Ok(Self(AllowOrigin::list(origins)))
    }
}

fn parse_origin(text: &str) -> anyhow::Result<HeaderValue> {
    ensure!(
        Url::parse(text).is_ok_and(|url| url.origin().ascii_serialization() == text),
        "expected an origin such as https://example.com, got {text:?}"
    );
    Ok(text.parse()?)
}

pub fn build_cors_layer(allowed_origins: &AllowedOrigins) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(allowed_origins.0.clone())
        .allow_methods(Any)
        .allow_headers([AUTHORIZATION, CONTENT_TYPE, SCHEMA_VERSION_HEADER])
        .max_age(PREFLIGHT_CACHE_DURATION)
}
