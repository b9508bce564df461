//! Makes `Session` an extractor: a handler that takes one requires a signed-in device.

use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;

use super::sessions::{Session, authenticate_session};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session_token = get_bearer_token(&parts.headers).ok_or(ApiError::Unauthorized)?;
        let session = authenticate_session(state, session_token).await?;
        tracing::Span::current().record("account_id", tracing::field::display(session.account_id));
        Ok(session)
    }
}

fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers.get(AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}
