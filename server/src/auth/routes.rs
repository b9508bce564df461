//! The `/auth` routes.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::credentials::{Credentials, parse_email, validate_new_password};
use super::limits::count_address_request;
use super::password::hash_password;
use super::session_token::encode_session_token;
use super::sessions::{
    Session, SessionGrant, create_session, revoke_session, rotate_refresh_token,
};
use super::verification::verify_credentials;
use super::{account, devices, password_reset};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::client_address::ClientAddress;
use crate::http::extract::Json;
use crate::numbers::create_counters;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(register_account))
        .routes(routes!(start_session))
        .routes(routes!(refresh_session))
        .routes(routes!(end_session))
        .routes(routes!(password_reset::request_reset_code))
        .routes(routes!(password_reset::reset_password))
        .routes(routes!(account::change_email))
        .routes(routes!(account::change_password))
        .routes(routes!(account::delete_account))
        .routes(routes!(devices::list_device_sessions))
        .routes(routes!(devices::revoke_device_session))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshRequest {
    refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTokens {
    account_id: Uuid,
    /// Sent as `Authorization: Bearer <sessionToken>`. Expires after one hour.
    session_token: String,
    /// Exchanged for a new pair at `/auth/refresh`.
    refresh_token: String,
}

/// Create an account and its first session.
#[utoipa::path(
    post,
    path = "/auth/register",
    tag = "auth",
    security(()),
    request_body = Credentials,
    responses(
        (status = CREATED, description = "The tokens of the new session.", body = SessionTokens),
        (status = BAD_REQUEST, description = "`invalid_email`, `invalid_password`", body = ErrorBody),
        (status = CONFLICT, description = "`email_taken`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    )
)]
async fn register_account(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(credentials): Json<Credentials>,
) -> ApiResult<(StatusCode, Json<SessionTokens>)> {
    let email = parse_email(&credentials.email).ok_or(ApiError::InvalidEmail)?;
    validate_new_password(&credentials.password)?;
    count_address_request(&state, address).await?;
    let password_hash = hash_password(credentials.password).await?;

    let mut transaction = state.pool.begin().await?;
    let account_id = sqlx::query_scalar!(
        "INSERT INTO accounts (email, password_hash) VALUES ($1, $2)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        email,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::EmailTaken)?;
    create_counters(&mut transaction, account_id).await?;
    let device_name = credentials.device_name.as_deref();
    let grant = create_session(&mut transaction, account_id, device_name).await?;
    transaction.commit().await?;

    Ok((StatusCode::CREATED, Json(build_tokens(&state, grant)?)))
}

/// Sign in with an e-mail address and a password.
#[utoipa::path(
    post,
    path = "/auth/login",
    tag = "auth",
    security(()),
    request_body = Credentials,
    responses(
        (status = OK, description = "The tokens of the new session.", body = SessionTokens),
        (status = UNAUTHORIZED, description = "`invalid_credentials`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    )
)]
async fn start_session(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(credentials): Json<Credentials>,
) -> ApiResult<Json<SessionTokens>> {
    count_address_request(&state, address).await?;
    let account = verify_credentials(&state.pool, &credentials.email, credentials.password).await?;

    let mut transaction = account.begin_transaction(&state.pool).await?;
    let device_name = credentials.device_name.as_deref();
    let grant = create_session(&mut transaction, account.id, device_name).await?;
    transaction.commit().await?;

    Ok(Json(build_tokens(&state, grant)?))
}

/// Exchange a refresh token for a new pair of tokens.
///
/// The refresh token stays valid until its successor is used, and a retry replaces that
/// successor. Using it after that revokes the session.
#[utoipa::path(
    post,
    path = "/auth/refresh",
    tag = "auth",
    security(()),
    request_body = RefreshRequest,
    responses(
        (status = OK, description = "The new tokens.", body = SessionTokens),
        (status = UNAUTHORIZED, description = "`unauthorized`", body = ErrorBody),
    )
)]
async fn refresh_session(
    State(state): State<AppState>,
    Json(request): Json<RefreshRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let grant = rotate_refresh_token(&state.pool, &request.refresh_token).await?;
    Ok(Json(build_tokens(&state, grant)?))
}

/// Revoke the calling session.
#[utoipa::path(
    post,
    path = "/auth/logout",
    tag = "auth",
    responses((status = NO_CONTENT, description = "The session is revoked."))
)]
async fn end_session(State(pool): State<PgPool>, session: Session) -> ApiResult<StatusCode> {
    revoke_session(&pool, session).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub fn build_tokens(state: &AppState, grant: SessionGrant) -> ApiResult<SessionTokens> {
    Ok(SessionTokens {
        account_id: grant.session.account_id,
        session_token: encode_session_token(&state.config.jwt_secret, grant.session)?,
        refresh_token: grant.refresh_token,
    })
}
