//! The `payment_links` table. Each change also writes the `paymentLink` record that devices pull.
//! A caller that writes holds the account's lock.

use std::time::Duration;

use sqlx::{PgConnection, PgExecutor, PgTransaction};
use uuid::Uuid;

use super::records::write_link_record;
use crate::entities::billing::PaymentLinkStatus;
use crate::error::ApiResult;

pub struct StoredLink {
    pub provider_ref: String,
    pub account_id: Uuid,
    pub merchant_ref: String,
    pub invoice_id: Uuid,
    pub invoice_number: String,
    pub quote_ids: Vec<Uuid>,
    pub url: String,
    pub amount_cents: i64,
    pub status: PaymentLinkStatus,
}

pub async fn find_link(
    executor: impl PgExecutor<'_>,
    merchant_ref: &str,
    link_ref: &str,
) -> sqlx::Result<Option<StoredLink>> {
    sqlx::query_as!(
        StoredLink,
        r#"SELECT provider_ref, account_id, merchant_ref, invoice_id, invoice_number, quote_ids, url,
                  amount_cents, status AS "status: _"
           FROM payment_links
           WHERE merchant_ref = $1 AND provider_ref = $2"#,
        merchant_ref,
        link_ref,
    )
    .fetch_optional(executor)
    .await
}

pub async fn list_active_links(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<StoredLink>> {
    sqlx::query_as!(
        StoredLink,
        r#"SELECT provider_ref, account_id, merchant_ref, invoice_id, invoice_number, quote_ids, url,
                  amount_cents, status AS "status: _"
           FROM payment_links
           WHERE account_id = $1 AND status = 'active'"#,
        account_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_invoice_link(
    connection: &mut PgConnection,
    account_id: Uuid,
    invoice_id: Uuid,
    status: PaymentLinkStatus,
) -> sqlx::Result<Option<StoredLink>> {
    sqlx::query_as!(
        StoredLink,
        r#"SELECT provider_ref, account_id, merchant_ref, invoice_id, invoice_number, quote_ids, url,
                  amount_cents, status AS "status: _"
           FROM payment_links
           WHERE account_id = $1 AND invoice_id = $2 AND status = $3"#,
        account_id,
        invoice_id,
        status as _,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_link(
    transaction: &mut PgTransaction<'_>,
    link: &StoredLink,
    reconciliation_delay: Duration,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO payment_links (provider_ref, account_id, merchant_ref, invoice_id,
                                    invoice_number, quote_ids, url, amount_cents, next_attempt_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, now() + make_interval(secs => $9))",
        link.provider_ref,
        link.account_id,
        link.merchant_ref,
        link.invoice_id,
        link.invoice_number,
        &link.quote_ids,
        link.url,
        link.amount_cents,
        reconciliation_delay.as_secs_f64(),
    )
    .execute(&mut **transaction)
    .await?;
    write_link_record(transaction, link, PaymentLinkStatus::Active).await
}

pub async fn update_link_status(
    transaction: &mut PgTransaction<'_>,
    link: &StoredLink,
    status: PaymentLinkStatus,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payment_links SET status = $2, status_changed_at = now() WHERE provider_ref = $1",
        link.provider_ref,
        status as _,
    )
    .execute(&mut **transaction)
    .await?;
    write_link_record(transaction, link, status).await
}

/// The worker tells the provider once `transaction` has committed. The epoch as the due time puts
/// the link ahead of every routine reconciliation.
pub async fn enqueue_deactivation(
    transaction: &mut PgTransaction<'_>,
    link: &StoredLink,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payment_links
         SET is_deactivation_pending = true, attempt_count = 0, next_attempt_at = 'epoch'
         WHERE provider_ref = $1",
        link.provider_ref,
    )
    .execute(&mut **transaction)
    .await?;
    update_link_status(transaction, link, PaymentLinkStatus::Deactivated).await
}
