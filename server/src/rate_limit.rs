//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use std::time::Duration;

use sha2::{Digest, Sha256};
use sqlx::{PgExecutor, PgPool};

use crate::error::{ApiError, ApiResult};

/// Allows each subject, such as an e-mail or IP address, `max_attempt_count` attempts in the
/// `window` that starts with its first attempt.
pub struct RateLimit {
    pub name: &'static str,
    pub max_attempt_count: i64,
    pub window: Duration,
}

impl RateLimit {
    /// Counts an attempt, and fails if it exceeds the limit.
    pub async fn count_attempt(&self, pool: &PgPool, subject: &str) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limits AS stored (key, attempt_count, expires_at)
               VALUES ($1, 1, now() + make_interval(secs => $2))
               ON CONFLICT (key) DO UPDATE
               SET attempt_count = CASE WHEN stored.expires_at > now()
                                        THEN stored.attempt_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN stored.expires_at > now()
                                     THEN stored.expires_at ELSE excluded.expires_at END
               RETURNING attempt_count,
                         ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!""#,
            self.build_key(subject),
            self.window.as_secs_f64(),
        )
        .fetch_one(pool)
        .await?;
        if counter.attempt_count > self.max_attempt_count {
            return Err(ApiError::RateLimited {
                retry_after_seconds: counter.remaining_seconds,
            });
        }
        Ok(())
    }

    /// Fails if `subject` has no attempt left. Counts nothing.
    pub async fn check_attempts(&self, pool: &PgPool, subject: &str) -> ApiResult<()> {
        let remaining_seconds = sqlx::query_scalar!(
            r#"SELECT ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!"
               FROM rate_limits
               WHERE key = $1 AND attempt_count >= $2 AND expires_at > now()"#,
            self.build_key(subject),
            self.max_attempt_count,
        )
        .fetch_optional(pool)
        .await?;
        match remaining_seconds {
            Some(retry_after_seconds) => Err(ApiError::RateLimited {
                retry_after_seconds,
            }),
            None => Ok(()),
        }
    }

    pub async fn clear_attempts(
        &self,
        executor: impl PgExecutor<'_>,
        subject: &str,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limits WHERE key = $1",
            self.build_key(subject)
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    fn build_key(&self, subject: &str) -> Vec<u8> {
        Sha256::digest(format!("{}:{subject}", self.name)).to_vec()
    }
}
