//! Checks a password against an account, under the limit on failed logins.

use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use super::credentials::parse_email;
use super::limits::FAILED_LOGIN_LIMIT;
use super::password::{hash_password, verify_password};
use super::sessions::Session;
use crate::error::{ApiError, ApiResult};

/// An account whose password the caller knows.
pub struct VerifiedAccount {
    pub id: Uuid,
    password_hash: String,
}

impl VerifiedAccount {
    /// Locks the account's row. Fails if the password has changed since the verification, so a
    /// request with the old password cannot take effect after a concurrent reset.
    pub async fn begin_transaction(&self, pool: &PgPool) -> ApiResult<PgTransaction<'static>> {
        let mut transaction = pool.begin().await?;
        sqlx::query!(
            "SELECT id FROM accounts WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE",
            self.id,
            self.password_hash,
        )
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;
        Ok(transaction)
    }
}

pub async fn verify_credentials(
    pool: &PgPool,
    email: &str,
    password: String,
) -> ApiResult<VerifiedAccount> {
    let email = parse_email(email).ok_or(ApiError::InvalidCredentials)?;
    FAILED_LOGIN_LIMIT.check_attempts(pool, &email).await?;
    let Some(account) = find_matching_account(pool, &email, password).await? else {
        FAILED_LOGIN_LIMIT.count_attempt(pool, &email).await?;
        return Err(ApiError::InvalidCredentials);
    };
    // Concurrent guesses all pass the first check; this one hides a match beyond the limit.
    FAILED_LOGIN_LIMIT.check_attempts(pool, &email).await?;
    FAILED_LOGIN_LIMIT.clear_attempts(pool, &email).await?;
    Ok(account)
}

/// For the actions that a session token alone must not authorize.
pub async fn verify_session_password(
    pool: &PgPool,
    session: Session,
    password: String,
) -> ApiResult<VerifiedAccount> {
    let email = sqlx::query_scalar!(
        "SELECT email FROM accounts WHERE id = $1",
        session.account_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    verify_credentials(pool, &email, password).await
}

async fn find_matching_account(
    pool: &PgPool,
    email: &str,
    password: String,
) -> ApiResult<Option<VerifiedAccount>> {
    let row = sqlx::query!(
        "SELECT id, password_hash FROM accounts WHERE email = $1",
        email
    )
    .fetch_optional(pool)
    .await?;
    let Some(row) = row else {
        // Takes as long as a verification, so the response time does not reveal an unknown email.
        hash_password(password).await?;
        return Ok(None);
    };
    let is_match = verify_password(password, row.password_hash.clone()).await?;
    Ok(is_match.then_some(VerifiedAccount {
        id: row.id,
        password_hash: row.password_hash,
    }))
}
