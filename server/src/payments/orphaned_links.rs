//! Deactivates the links of deleted accounts, whose payments nobody could record. The queue
//! outlives the account, so a deletion does not depend on the provider's availability.

use anyhow::Context;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::PaymentService;

/// Call this in the transaction that deletes the account, before the deletion cascades.
pub async fn enqueue_orphaned_links(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO orphaned_links (provider_ref, merchant_ref)
         SELECT provider_ref, merchant_ref FROM payment_links
         WHERE account_id = $1 AND (status = 'active' OR is_deactivation_pending)",
        account_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether a link was due. The retry is scheduled in advance, so a failure or a crash needs
/// no further write. The delay starts at 5 seconds and doubles, up to 43 minutes.
pub async fn deactivate_next_orphaned_link(
    pool: &PgPool,
    service: &PaymentService,
) -> sqlx::Result<bool> {
    let link = sqlx::query!(
        "UPDATE orphaned_links
         SET attempt_count = attempt_count + 1,
             next_attempt_at = now() + interval '5 seconds' * 2 ^ least(attempt_count, 9)
         WHERE provider_ref = (
             SELECT provider_ref FROM orphaned_links
             WHERE next_attempt_at <= now()
             ORDER BY next_attempt_at
             LIMIT 1
             FOR UPDATE SKIP LOCKED
         )
         RETURNING provider_ref, merchant_ref"
    )
    .fetch_optional(pool)
    .await?;
    let Some(link) = link else {
        return Ok(false);
    };

    let result = service
        .provider
        .deactivate_link(&link.merchant_ref, &link.provider_ref)
        .await;
    if let Err(error) = result.context("cannot deactivate the payment link of a deleted account") {
        tracing::warn!(link_ref = link.provider_ref, "{error:#}");
        return Ok(true);
    }
    sqlx::query!(
        "DELETE FROM orphaned_links WHERE provider_ref = $1",
        link.provider_ref
    )
    .execute(pool)
    .await?;
    Ok(true)
}
