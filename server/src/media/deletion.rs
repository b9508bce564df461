//! Removes the files of deleted accounts. The queue makes the removal survive a crash.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::storage::MediaStorage;

/// Call this in the transaction that deletes the account.
pub async fn enqueue_media_deletion(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO media_deletion_queue (account_id) VALUES ($1)",
        account_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_queued_media(pool: &PgPool, storage: &MediaStorage) -> anyhow::Result<()> {
    let account_ids = sqlx::query_scalar!("SELECT account_id FROM media_deletion_queue")
        .fetch_all(pool)
        .await?;
    for account_id in account_ids {
        storage.remove_account_directory(account_id).await?;
        sqlx::query!(
            "DELETE FROM media_deletion_queue WHERE account_id = $1",
            account_id
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}
