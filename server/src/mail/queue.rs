//! The `mail_queue` table.

use std::time::Duration;

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

/// A plain-text message.
pub struct Mail {
    /// Deleting this account also deletes its unsent mail.
    pub account_id: Uuid,
    pub recipient: String,
    pub subject: String,
    pub body: String,
    /// How long delivery is retried.
    pub time_to_live: Duration,
}

pub struct QueuedMail {
    pub id: Uuid,
    pub recipient: String,
    pub subject: String,
    pub body: String,
    /// Includes the current attempt.
    pub attempt_count: i32,
}

/// `mail` is sent only if the caller's transaction commits. To send it ahead of the next poll,
/// call `Mailer::wake_worker` after the commit.
pub async fn enqueue_mail(connection: &mut PgConnection, mail: Mail) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mail_queue (account_id, recipient, subject, body, expires_at)
         VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5))",
        mail.account_id,
        mail.recipient,
        mail.subject,
        mail.body,
        mail.time_to_live.as_secs_f64(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Hides the next due mail from all workers for `lease_duration`. If its worker crashes, another
/// one sends it after that, so delivery is at least once.
pub async fn lease_next_mail(
    pool: &PgPool,
    lease_duration: Duration,
) -> sqlx::Result<Option<QueuedMail>> {
    sqlx::query_as!(
        QueuedMail,
        "UPDATE mail_queue
         SET attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $1)
         WHERE id = (
             SELECT id FROM mail_queue
             WHERE next_attempt_at <= now() AND expires_at > now()
             ORDER BY next_attempt_at
             LIMIT 1
             FOR UPDATE SKIP LOCKED
         )
         RETURNING id, recipient, subject, body, attempt_count",
        lease_duration.as_secs_f64(),
    )
    .fetch_optional(pool)
    .await
}

pub async fn schedule_retry(pool: &PgPool, id: Uuid, delay: Duration) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE mail_queue SET next_attempt_at = now() + make_interval(secs => $2) WHERE id = $1",
        id,
        delay.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_mail(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM mail_queue WHERE id = $1", id)
        .execute(pool)
        .await?;
    Ok(())
}
