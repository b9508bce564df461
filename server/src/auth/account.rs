//! Changing the e-mail address or the password, and deleting the account.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::credentials::{parse_email, validate_new_password};
use super::password::hash_password;
use super::sessions::Session;
use super::verification::verify_session_password;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extract::Json;
use crate::media::{delete_queued_media, enqueue_media_deletion};
use crate::payments::enqueue_orphaned_links;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangeEmailRequest {
    current_password: String,
    /// Case and surrounding whitespace are ignored.
    new_email: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    current_password: String,
    /// At least 8 characters.
    new_password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct DeleteAccountRequest {
    password: String,
}

/// Change the e-mail address, and invalidate the account's reset code. Sessions stay valid.
#[utoipa::path(
    put,
    path = "/auth/email",
    tag = "auth",
    request_body = ChangeEmailRequest,
    responses(
        (status = NO_CONTENT, description = "The e-mail address is changed."),
        (status = BAD_REQUEST, description = "`invalid_email`", body = ErrorBody),
        (status = UNAUTHORIZED, description = "`invalid_credentials`", body = ErrorBody),
        (status = CONFLICT, description = "`email_taken`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    )
)]
pub async fn change_email(
    State(pool): State<PgPool>,
    session: Session,
    Json(request): Json<ChangeEmailRequest>,
) -> ApiResult<StatusCode> {
    let email = parse_email(&request.new_email).ok_or(ApiError::InvalidEmail)?;
    let account = verify_session_password(&pool, session, request.current_password).await?;

    let mut transaction = account.begin_transaction(&pool).await?;
    sqlx::query!(
        "UPDATE accounts SET email = $2 WHERE id = $1",
        account.id,
        email
    )
    .execute(&mut *transaction)
    .await
    .map_err(|error| match error {
        sqlx::Error::Database(cause) if cause.is_unique_violation() => ApiError::EmailTaken,
        error => error.into(),
    })?;
    delete_reset_code(&mut transaction, account.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Change the password, and revoke every session but the calling one.
#[utoipa::path(
    put,
    path = "/auth/password",
    tag = "auth",
    request_body = ChangePasswordRequest,
    responses(
        (status = NO_CONTENT, description = "The password is changed."),
        (status = BAD_REQUEST, description = "`invalid_password`", body = ErrorBody),
        (status = UNAUTHORIZED, description = "`invalid_credentials`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    )
)]
pub async fn change_password(
    State(pool): State<PgPool>,
    session: Session,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    validate_new_password(&request.new_password)?;
    let account = verify_session_password(&pool, session, request.current_password).await?;
    let password_hash = hash_password(request.new_password).await?;

    let mut transaction = account.begin_transaction(&pool).await?;
    replace_password(
        &mut transaction,
        account.id,
        &password_hash,
        Some(session.id),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete the account with its sessions, records and files, and deactivate its payment links.
#[utoipa::path(
    post,
    path = "/auth/account/delete",
    tag = "auth",
    request_body = DeleteAccountRequest,
    responses(
        (status = NO_CONTENT, description = "The account is deleted."),
        (status = UNAUTHORIZED, description = "`invalid_credentials`", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    )
)]
pub async fn delete_account(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<DeleteAccountRequest>,
) -> ApiResult<StatusCode> {
    let account = verify_session_password(&state.pool, session, request.password).await?;

    let mut transaction = account.begin_transaction(&state.pool).await?;
    enqueue_orphaned_links(&mut transaction, account.id).await?;
    // Every table that holds account data references `accounts` with ON DELETE CASCADE.
    sqlx::query!("DELETE FROM accounts WHERE id = $1", account.id)
        .execute(&mut *transaction)
        .await?;
    enqueue_media_deletion(&mut transaction, account.id).await?;
    transaction.commit().await?;
    tracing::info!(account_id = %account.id, "account deleted");

    if let Some(payments) = &state.payments {
        payments.wake_worker();
    }
    if let Err(error) = delete_queued_media(&state.pool, &state.media_storage).await {
        tracing::error!("cannot delete media; the pruning job will retry: {error:#}");
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Also invalidates the account's reset code, and its sessions other than `retained_session_id`.
pub async fn replace_password(
    connection: &mut PgConnection,
    account_id: Uuid,
    password_hash: &str,
    retained_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE accounts SET password_hash = $2 WHERE id = $1",
        account_id,
        password_hash
    )
    .execute(&mut *connection)
    .await?;
    delete_reset_code(connection, account_id).await?;
    sqlx::query!(
        "DELETE FROM sessions WHERE account_id = $1 AND id IS DISTINCT FROM $2",
        account_id,
        retained_session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_reset_code(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM password_resets WHERE account_id = $1",
        account_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
