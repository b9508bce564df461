//! Removes expired rows and files. Every step is idempotent, so every instance runs the job.

use tokio_cron_scheduler::{Job, JobScheduler};

use crate::auth::prune_sessions;
use crate::media::delete_queued_media;
use crate::state::AppState;
use crate::sync::prune_write_log;

/// Minute 17 of every hour. The first field is the second.
const PRUNING_SCHEDULE: &str = "0 17 * * * *";

pub async fn start_scheduler(state: AppState) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(PRUNING_SCHEDULE, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            if let Err(error) = prune_expired_data(&state).await {
                tracing::error!("cannot prune expired data: {error:#}");
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

pub async fn prune_expired_data(state: &AppState) -> anyhow::Result<()> {
    let pool = &state.pool;
    state.event_bus.prune_channels();
    prune_sessions(pool).await?;
    sqlx::query!("DELETE FROM password_resets WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM rate_limits WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    let mail_count = sqlx::query!("DELETE FROM mail_queue WHERE expires_at <= now()")
        .execute(pool)
        .await?
        .rows_affected();
    if mail_count > 0 {
        tracing::error!(mail_count, "discarded mail that expired unsent");
    }
    let link_refs = sqlx::query_scalar!(
        "DELETE FROM orphaned_links WHERE expires_at <= now() RETURNING provider_ref"
    )
    .fetch_all(pool)
    .await?;
    if !link_refs.is_empty() {
        tracing::error!(?link_refs, "discarded link deactivations that expired");
    }
    prune_write_log(pool).await?;

    // Files come last, so that an unavailable media directory leaves no table unpruned.
    delete_queued_media(pool, &state.media_storage).await?;
    state.media_storage.prune_temporary_files().await?;
    Ok(())
}
