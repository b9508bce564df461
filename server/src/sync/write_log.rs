//! The log of transactions that wrote records, each with a random token.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

/// A device that has not pulled for longer may get `cursor_invalid`, and then syncs in full.
const RETENTION_DAYS: i32 = 365;

/// The default entry, sequence 0 with the nil token, stands for an account without writes.
#[derive(Default)]
pub struct WriteLogEntry {
    pub last_sequence: i64,
    pub token: Uuid,
}

pub async fn load_latest_entry(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<WriteLogEntry> {
    let entry = sqlx::query_as!(
        WriteLogEntry,
        "SELECT last_sequence, token FROM write_log
         WHERE account_id = $1
         ORDER BY last_sequence DESC
         LIMIT 1",
        account_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(entry.unwrap_or_default())
}

pub async fn find_entry(
    connection: &mut PgConnection,
    account_id: Uuid,
    token: Uuid,
) -> sqlx::Result<Option<WriteLogEntry>> {
    if token.is_nil() {
        return Ok(Some(WriteLogEntry::default()));
    }
    sqlx::query_as!(
        WriteLogEntry,
        "SELECT last_sequence, token FROM write_log WHERE account_id = $1 AND token = $2",
        account_id,
        token,
    )
    .fetch_optional(connection)
    .await
}

pub async fn append_entry(
    connection: &mut PgConnection,
    account_id: Uuid,
    last_sequence: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO write_log (account_id, last_sequence) VALUES ($1, $2)",
        account_id,
        last_sequence,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the entries that were superseded more than `RETENTION_DAYS` ago. An entry's own age is
/// irrelevant: cursors are issued with its token for as long as it is the account's latest.
pub async fn prune_write_log(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM write_log
         USING (
             SELECT account_id, max(last_sequence) AS last_sequence FROM write_log
             WHERE created_at < now() - make_interval(days => $1)
             GROUP BY account_id
         ) AS oldest_retained
         WHERE write_log.account_id = oldest_retained.account_id
           AND write_log.last_sequence < oldest_retained.last_sequence",
        RETENTION_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}
