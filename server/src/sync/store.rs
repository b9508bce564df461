//! The only code that writes the `records` table.

use sqlx::types::Json;
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::merge::{EntityChange, merge_versions};
use super::record_version::{RawData, RecordVersion};
use super::write_log;
use crate::entities::{SyncRecord, Timestamp};
use crate::error::ApiResult;

pub struct WriteOutcome {
    /// The versions that the incoming records had before the write.
    pub previous: Vec<RecordVersion>,
    pub written: Vec<RecordVersion>,
    /// The incoming versions that were refused.
    pub entity_changes: Vec<EntityChange>,
}

/// Writes records that the server itself creates, under the same rules as a push. They commit
/// with the caller's `transaction`. Writing a stored revision again changes nothing.
pub async fn write_records(
    transaction: &mut PgTransaction<'_>,
    account_id: Uuid,
    records: &[SyncRecord],
) -> ApiResult<()> {
    let versions = records
        .iter()
        .map(RecordVersion::try_from)
        .collect::<Result<_, _>>()?;
    let mut outcome = write_versions(transaction, account_id, versions).await?;
    match outcome.entity_changes.pop() {
        Some(entity_change) => Err(anyhow::Error::new(entity_change).into()),
        None => Ok(()),
    }
}

/// Holds the account's row lock until `transaction` ends. Sequences therefore commit in
/// ascending order, and a pull never passes a record that commits later.
pub async fn write_versions(
    transaction: &mut PgTransaction<'_>,
    account_id: Uuid,
    incoming: Vec<RecordVersion>,
) -> ApiResult<WriteOutcome> {
    lock_account(transaction, account_id).await?;

    // A revision is the id of the conflict record that may already preserve its version.
    let ids: Vec<Uuid> = incoming
        .iter()
        .flat_map(|version| [version.id, version.revision])
        .collect();
    let previous = load_versions(transaction, account_id, &ids).await?;
    let (written, entity_changes) = merge_versions(previous.clone(), incoming)?;
    if !written.is_empty() {
        let latest_write = write_log::load_latest_entry(transaction, account_id).await?;
        upsert_versions(
            transaction,
            account_id,
            latest_write.last_sequence,
            &written,
        )
        .await?;
        let last_sequence = latest_write.last_sequence + written.len() as i64;
        write_log::append_entry(transaction, account_id, last_sequence).await?;
    }
    Ok(WriteOutcome {
        previous,
        written,
        entity_changes,
    })
}

/// `NO KEY` lets rows that reference the account, such as new sessions, be inserted meanwhile.
pub async fn lock_account(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account_id
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

pub async fn load_versions(
    connection: &mut PgConnection,
    account_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<RecordVersion>> {
    sqlx::query_as!(
        RecordVersion,
        r#"SELECT entity, id, revision, ancestor_revisions,
                  created_at AS "created_at: Timestamp", updated_at AS "updated_at: Timestamp",
                  deleted_at AS "deleted_at: Timestamp", data AS "data: RawData"
           FROM records
           WHERE account_id = $1 AND id = ANY($2)"#,
        account_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Assigns consecutive sequences to `versions`, starting after `previous_sequence`.
async fn upsert_versions(
    connection: &mut PgConnection,
    account_id: Uuid,
    previous_sequence: i64,
    versions: &[RecordVersion],
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"INSERT INTO records (account_id, sequence, entity, id, revision, ancestor_revisions,
                                created_at, updated_at, deleted_at, data)
           SELECT $1, $2 + ordinality, entity, id, revision, "ancestorRevisions",
                  "createdAt", "updatedAt", "deletedAt", data
           FROM ROWS FROM (
               jsonb_to_recordset($3) AS (
                   entity text, id uuid, revision uuid, "ancestorRevisions" uuid[],
                   "createdAt" timestamptz, "updatedAt" timestamptz, "deletedAt" timestamptz,
                   data jsonb
               )
           ) WITH ORDINALITY
           ON CONFLICT (account_id, id) DO UPDATE
           SET sequence = excluded.sequence, entity = excluded.entity,
               revision = excluded.revision, ancestor_revisions = excluded.ancestor_revisions,
               created_at = excluded.created_at, updated_at = excluded.updated_at,
               deleted_at = excluded.deleted_at, data = excluded.data"#,
        account_id,
        previous_sequence,
        Json(versions) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
