//! The loop of a background task that works through a queue in PostgreSQL.

use std::time::Duration;

use tokio::sync::Notify;
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;

pub struct QueueWorker<'a> {
    pub queue_name: &'static str,
    pub poll_interval: Duration,
    /// Ends the wait for the next poll.
    pub wake_signal: &'a Notify,
    pub shutdown_token: &'a CancellationToken,
}

impl QueueWorker<'_> {
    /// Calls `process_next_item`, which returns whether an item was due, until `shutdown_token` is
    /// cancelled. A call that has started is finished.
    pub async fn process_items<F>(self, process_next_item: impl Fn() -> F)
    where
        F: Future<Output = sqlx::Result<bool>>,
    {
        while !self.shutdown_token.is_cancelled() {
            match process_next_item().await {
                Ok(true) => continue,
                Ok(false) => {}
                Err(error) => tracing::error!("cannot access the {}: {error}", self.queue_name),
            }
            tokio::select! {
                () = sleep(self.poll_interval) => {}
                () = self.wake_signal.notified() => {}
                () = self.shutdown_token.cancelled() => {}
            }
        }
    }
}
