//! Session rows and the rotation of their refresh tokens.

use sha2::{Digest, Sha256};
use sqlx::{PgExecutor, PgPool, PgTransaction};
use uuid::Uuid;

use super::credentials::sanitize_device_name;
use super::session_token::decode_session_token;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const REFRESH_TOKEN_BYTES: usize = 32;
const IDLE_TIMEOUT_DAYS: i32 = 180;
/// The number of superseded refresh tokens per session whose reuse is detected.
const RETAINED_GENERATION_COUNT: i64 = 1000;

/// A signed-in device.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub account_id: Uuid,
}

/// A session with its newest refresh token. The database stores only the token's hash.
pub struct SessionGrant {
    pub session: Session,
    pub refresh_token: String,
}

/// Checks the session row as well as the signature, so a revocation takes effect at once.
pub async fn authenticate_session(state: &AppState, session_token: &str) -> ApiResult<Session> {
    let session = decode_session_token(&state.config.jwt_secret, session_token)
        .ok_or(ApiError::Unauthorized)?;
    verify_session(&state.pool, session).await
}

/// Fails with `Unauthorized` if `session` has been revoked.
pub async fn verify_session(pool: &PgPool, session: Session) -> ApiResult<Session> {
    sqlx::query_as!(
        Session,
        "SELECT id, account_id FROM sessions WHERE id = $1 AND account_id = $2",
        session.id,
        session.account_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}

pub async fn create_session(
    transaction: &mut PgTransaction<'_>,
    account_id: Uuid,
    device_name: Option<&str>,
) -> ApiResult<SessionGrant> {
    let session = sqlx::query_as!(
        Session,
        "INSERT INTO sessions (account_id, device_name) VALUES ($1, $2) RETURNING id, account_id",
        account_id,
        device_name.map(sanitize_device_name),
    )
    .fetch_one(&mut **transaction)
    .await?;
    issue_refresh_token(transaction, session, 0).await
}

/// Exchanges `refresh_token` for its successor.
///
/// A token stays valid until its successor is used, so a lost response signs no one out. A use
/// after that means that two parties hold the session's tokens, and revokes the session.
pub async fn rotate_refresh_token(pool: &PgPool, refresh_token: &str) -> ApiResult<SessionGrant> {
    let token_hash = hash_refresh_token(refresh_token);
    let mut transaction = pool.begin().await?;
    let row = sqlx::query!(
        "SELECT id, account_id, used_generation FROM sessions
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)
           AND refreshed_at > now() - make_interval(days => $2)
         FOR UPDATE",
        token_hash,
        IDLE_TIMEOUT_DAYS,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let session = Session {
        id: row.id,
        account_id: row.account_id,
    };

    // Read under the session's lock, because a concurrent retry may have replaced the token.
    let generation = sqlx::query_scalar!(
        "SELECT generation FROM refresh_tokens WHERE token_hash = $1",
        token_hash
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    if generation < row.used_generation {
        tracing::warn!(session_id = %session.id, "revoking session after refresh token reuse");
        revoke_session(&mut *transaction, session).await?;
        transaction.commit().await?;
        return Err(ApiError::Unauthorized);
    }

    mark_generation_used(&mut transaction, session, generation).await?;
    let grant = issue_refresh_token(&mut transaction, session, generation + 1).await?;
    transaction.commit().await?;
    Ok(grant)
}

pub async fn revoke_session(executor: impl PgExecutor<'_>, session: Session) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE id = $1 AND account_id = $2",
        session.id,
        session.account_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn prune_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE refreshed_at <= now() - make_interval(days => $1)",
        IDLE_TIMEOUT_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn mark_generation_used(
    transaction: &mut PgTransaction<'_>,
    session: Session,
    generation: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET used_generation = $2, refreshed_at = now() WHERE id = $1",
        session.id,
        generation,
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "DELETE FROM refresh_tokens WHERE session_id = $1 AND generation < $2",
        session.id,
        generation - RETAINED_GENERATION_COUNT,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Replaces the session's token of the same `generation`, if there is one.
async fn issue_refresh_token(
    transaction: &mut PgTransaction<'_>,
    session: Session,
    generation: i64,
) -> ApiResult<SessionGrant> {
    let refresh_token = generate_refresh_token()?;
    sqlx::query!(
        "INSERT INTO refresh_tokens (session_id, generation, token_hash) VALUES ($1, $2, $3)
         ON CONFLICT (session_id, generation) DO UPDATE SET token_hash = excluded.token_hash",
        session.id,
        generation,
        hash_refresh_token(&refresh_token),
    )
    .execute(&mut **transaction)
    .await?;
    Ok(SessionGrant {
        session,
        refresh_token,
    })
}

fn generate_refresh_token() -> anyhow::Result<String> {
    let mut random_bytes = [0; REFRESH_TOKEN_BYTES];
    getrandom::fill(&mut random_bytes)?;
    Ok(hex::encode(random_bytes))
}

fn hash_refresh_token(refresh_token: &str) -> Vec<u8> {
    Sha256::digest(refresh_token).to_vec()
}
