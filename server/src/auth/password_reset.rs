//! Password reset by an e-mailed code.

use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::account::replace_password;
use super::credentials::{Credentials, parse_email, validate_new_password};
use super::limits::{FAILED_LOGIN_LIMIT, RESET_REQUEST_LIMIT, count_address_request};
use super::password::hash_password;
use super::routes::{SessionTokens, build_tokens};
use super::sessions::create_session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::client_address::ClientAddress;
use crate::http::extract::Json;
use crate::mail::{Mail, enqueue_mail};
use crate::state::AppState;

const CODE_LENGTH: usize = 8;
const CODE_LIFETIME_MINUTES: u64 = 15;
const CODE_LIFETIME: Duration = Duration::from_mins(CODE_LIFETIME_MINUTES);
const MAX_ATTEMPT_COUNT: i32 = 5;

#[derive(Deserialize, ToSchema)]
pub struct ResetCodeRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct ResetPasswordRequest {
    /// The 8 digits from the newest reset mail.
    code: String,
    /// `password` is the new password.
    #[serde(flatten)]
    credentials: Credentials,
}

/// Mail a reset code, which replaces any earlier one and is valid for 15 minutes and 5 attempts.
#[utoipa::path(
    post,
    path = "/auth/password-reset/request",
    tag = "auth",
    security(()),
    request_body = ResetCodeRequest,
    responses(
        (status = NO_CONTENT, description = "A mail is queued if `email` has an account."),
        (status = BAD_REQUEST, description = "`invalid_email`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    )
)]
pub async fn request_reset_code(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<ResetCodeRequest>,
) -> ApiResult<StatusCode> {
    let mailer = state.mailer.as_ref().ok_or(ApiError::MailUnavailable)?;
    let email = parse_email(&request.email).ok_or(ApiError::InvalidEmail)?;
    count_address_request(&state, address).await?;
    RESET_REQUEST_LIMIT
        .count_attempt(&state.pool, &email)
        .await?;

    let code = generate_code()?;
    let mut transaction = state.pool.begin().await?;
    if let Some(account_id) = store_code(&mut transaction, &email, &code).await? {
        enqueue_mail(&mut transaction, build_reset_mail(account_id, email, &code)).await?;
    }
    transaction.commit().await?;
    mailer.wake_worker();
    Ok(StatusCode::NO_CONTENT)
}

/// Set a new password with a reset code, revoke every session and start a new one.
#[utoipa::path(
    post,
    path = "/auth/password-reset/confirm",
    tag = "auth",
    security(()),
    request_body = ResetPasswordRequest,
    responses(
        (status = OK, description = "The tokens of the new session.", body = SessionTokens),
        (status = BAD_REQUEST, description = "`invalid_reset_code`, `invalid_password`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    )
)]
pub async fn reset_password(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(ResetPasswordRequest { code, credentials }): Json<ResetPasswordRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let email = parse_email(&credentials.email).ok_or(ApiError::InvalidResetCode)?;
    validate_new_password(&credentials.password)?;
    count_address_request(&state, address).await?;
    let password_hash = hash_password(credentials.password).await?;

    let mut transaction = state.pool.begin().await?;
    let Some(account_id) = verify_code(&mut transaction, &email, &code).await? else {
        // Commits the incremented attempt count.
        transaction.commit().await?;
        return Err(ApiError::InvalidResetCode);
    };
    replace_password(&mut transaction, account_id, &password_hash, None).await?;
    FAILED_LOGIN_LIMIT
        .clear_attempts(&mut *transaction, &email)
        .await?;
    let device_name = credentials.device_name.as_deref();
    let grant = create_session(&mut transaction, account_id, device_name).await?;
    transaction.commit().await?;

    Ok(Json(build_tokens(&state, grant)?))
}

/// Returns the id of the account that has `email`, if there is one.
async fn store_code(
    connection: &mut PgConnection,
    email: &str,
    code: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO password_resets (account_id, code_hash, expires_at)
         SELECT id, $2, now() + make_interval(secs => $3) FROM accounts WHERE email = $1
         ON CONFLICT (account_id) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0
         RETURNING account_id",
        email,
        hash_code(email, code),
        CODE_LIFETIME.as_secs_f64(),
    )
    .fetch_optional(connection)
    .await
}

/// Counts an attempt, and returns the account's id if `code` is its valid code.
async fn verify_code(
    connection: &mut PgConnection,
    email: &str,
    code: &str,
) -> sqlx::Result<Option<Uuid>> {
    // The account's row is locked before the code's, in the same order as in `replace_password`.
    let attempt = sqlx::query!(
        r#"UPDATE password_resets SET attempt_count = attempt_count + 1
           WHERE account_id = (SELECT id FROM accounts WHERE email = $1 FOR NO KEY UPDATE)
             AND attempt_count < $3 AND expires_at > now()
           RETURNING account_id, code_hash = $2 AS "is_match!""#,
        email,
        hash_code(email, code),
        MAX_ATTEMPT_COUNT,
    )
    .fetch_optional(connection)
    .await?;
    Ok(attempt.and_then(|attempt| attempt.is_match.then_some(attempt.account_id)))
}

fn generate_code() -> anyhow::Result<String> {
    let number = getrandom::u64()? % 10_u64.pow(CODE_LENGTH as u32);
    Ok(format!("{number:0CODE_LENGTH$}"))
}

fn hash_code(email: &str, code: &str) -> Vec<u8> {
    Sha256::digest(format!("{email}:{code}")).to_vec()
}

fn build_reset_mail(account_id: Uuid, recipient: String, code: &str) -> Mail {
    Mail {
        account_id,
        recipient,
        subject: "Your Jackstand reset code".to_owned(),
        body: format!(
            "Enter this code in Jackstand to choose a new password:\n\n\
             {code}\n\n\
             It works for {CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this \
             message and your password stays the same.\n"
        ),
        time_to_live: CODE_LIFETIME,
    }
}
