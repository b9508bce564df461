//! Sends queued deactivations, and reconciles each link on a schedule in case a webhook was missed.
//! Every instance runs a worker. Both steps are idempotent, so an overlap is harmless.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sqlx::PgPool;

use super::PaymentService;
use super::link_store::find_link;
use super::orphaned_links::deactivate_next_orphaned_link;
use super::reconciliation::reconcile_link;
use crate::error::ApiResult;
use crate::queue_worker::QueueWorker;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(5);
/// How long a paid or deactivated link is still checked for missed payments and refunds.
const RECONCILIATION_DAYS: i32 = 90;

struct DueLink {
    provider_ref: String,
    merchant_ref: String,
    is_deactivation_pending: bool,
}

/// Runs until `state.shutdown_token` is cancelled.
pub async fn run_worker(state: AppState, service: Arc<PaymentService>) {
    let worker = QueueWorker {
        queue_name: "payment link queue",
        poll_interval: POLL_INTERVAL.min(service.reconciliation_interval),
        wake_signal: &service.wake_signal,
        shutdown_token: &state.shutdown_token,
    };
    worker
        .process_items(|| process_next_link(&state, &service))
        .await;
}

/// Returns whether a link was due.
async fn process_next_link(state: &AppState, service: &PaymentService) -> sqlx::Result<bool> {
    if deactivate_next_orphaned_link(&state.pool, service).await? {
        return Ok(true);
    }
    let Some(link) = lease_next_link(&state.pool).await? else {
        return Ok(false);
    };
    let result = process_link(state, service, &link).await;
    if let Err(error) = result.context("cannot reconcile payment link") {
        tracing::warn!(link_ref = link.provider_ref, "{error:#}");
    }
    Ok(true)
}

async fn process_link(state: &AppState, service: &PaymentService, due: &DueLink) -> ApiResult<()> {
    let DueLink {
        provider_ref,
        merchant_ref,
        ..
    } = due;
    if due.is_deactivation_pending {
        service
            .provider
            .deactivate_link(merchant_ref, provider_ref)
            .await?;
        sqlx::query!(
            "UPDATE payment_links SET is_deactivation_pending = false WHERE provider_ref = $1",
            provider_ref
        )
        .execute(&state.pool)
        .await?;
    }
    if let Some(link) = find_link(&state.pool, merchant_ref, provider_ref).await? {
        reconcile_link(state, service, &link).await?;
    }
    Ok(schedule_reconciliation(&state.pool, provider_ref, service.reconciliation_interval).await?)
}

/// Schedules the retry in advance, so a failure or a crash needs no further write. The delay
/// starts at 5 seconds and doubles, up to 43 minutes.
async fn lease_next_link(pool: &PgPool) -> sqlx::Result<Option<DueLink>> {
    sqlx::query_as!(
        DueLink,
        "UPDATE payment_links
         SET attempt_count = attempt_count + 1,
             next_attempt_at = CASE
                 WHEN status IN ('active', 'processing')
                   OR status_changed_at > now() - make_interval(days => $1)
                 THEN now() + interval '5 seconds' * 2 ^ least(attempt_count, 9)
             END
         WHERE provider_ref = (
             SELECT provider_ref FROM payment_links
             WHERE next_attempt_at <= now()
             ORDER BY next_attempt_at
             LIMIT 1
             FOR UPDATE SKIP LOCKED
         )
         RETURNING provider_ref, merchant_ref, is_deactivation_pending",
        RECONCILIATION_DAYS,
    )
    .fetch_optional(pool)
    .await
}

/// Waits half as long as the link has had its status, from `min_delay` up to a day. Skips a link
/// whose last attempt this was, and one whose deactivation was queued during the attempt.
async fn schedule_reconciliation(
    pool: &PgPool,
    link_ref: &str,
    min_delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payment_links
         SET attempt_count = 0,
             next_attempt_at = now() + greatest(
                 make_interval(secs => $2), least((now() - status_changed_at) / 2, interval '1 day')
             )
         WHERE provider_ref = $1 AND next_attempt_at IS NOT NULL AND NOT is_deactivation_pending",
        link_ref,
        min_delay.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}
