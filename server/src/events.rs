//! Relays PostgreSQL notifications to this instance's subscribers, one broadcast channel per account.

use std::collections::HashMap;
use std::convert::Infallible;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgListener, PgPoolOptions};
use sqlx::{Executor, PgPool};
use tokio::sync::broadcast;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

/// The channels that the `notify_account_event` triggers send on.
const RECORDS_WRITTEN_CHANNEL: &str = "records_written";
const SESSION_REVOKED_CHANNEL: &str = "session_revoked";

const BROADCAST_CAPACITY: usize = 8;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const KEEPALIVE_INTERVAL: Duration = Duration::from_secs(60);
const KEEPALIVE_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Copy)]
pub enum AccountEvent {
    RecordsWritten,
    /// Any of the account's sessions, not necessarily the subscriber's.
    SessionRevoked,
    /// Events of either kind may have been lost.
    EventsMissed,
}

type Senders = HashMap<Uuid, broadcast::Sender<AccountEvent>>;

#[derive(Clone, Default)]
pub struct EventBus(Arc<Mutex<Senders>>);

impl EventBus {
    pub fn subscribe(&self, account_id: Uuid) -> broadcast::Receiver<AccountEvent> {
        self.lock_senders()
            .entry(account_id)
            .or_insert_with(|| broadcast::Sender::new(BROADCAST_CAPACITY))
            .subscribe()
    }

    fn publish_event(&self, account_id: Uuid, event: AccountEvent) {
        if let Some(sender) = self.lock_senders().get(&account_id) {
            // Sending fails only without receivers.
            let _ = sender.send(event);
        }
    }

    fn publish_to_all_accounts(&self, event: AccountEvent) {
        for sender in self.lock_senders().values() {
            let _ = sender.send(event);
        }
    }

    /// Frees the channels of the accounts whose receivers have all been dropped.
    pub fn prune_channels(&self) {
        self.lock_senders()
            .retain(|_, sender| sender.receiver_count() > 0);
    }

    fn lock_senders(&self) -> MutexGuard<'_, Senders> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Runs until `pool` closes, on a connection of its own, and reconnects after any failure.
pub async fn relay_notifications(pool: PgPool, event_bus: EventBus) {
    let relay = async {
        loop {
            let Err(error) = listen_for_notifications(&pool.connect_options(), &event_bus).await;
            tracing::warn!("notification listener disconnected: {error:#}");
            sleep(RECONNECT_DELAY).await;
        }
    };
    tokio::select! {
        () = relay => {}
        () = pool.close_event() => {}
    }
}

async fn listen_for_notifications(
    options: &PgConnectOptions,
    event_bus: &EventBus,
) -> anyhow::Result<Infallible> {
    let listener_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(options.clone());
    let mut listener = PgListener::connect_with(&listener_pool).await?;
    listener.eager_reconnect(false);
    listener
        .listen_all([RECORDS_WRITTEN_CHANNEL, SESSION_REVOKED_CHANNEL])
        .await?;
    event_bus.publish_to_all_accounts(AccountEvent::EventsMissed);

    loop {
        // `recv` would reconnect silently and hide that notifications were lost.
        let Ok(result) = timeout(KEEPALIVE_INTERVAL, listener.try_recv()).await else {
            // Detects a connection that a firewall or a failover dropped without closing it.
            timeout(KEEPALIVE_TIMEOUT, listener.execute("SELECT 1")).await??;
            continue;
        };
        let notification = result?.context("connection closed")?;
        let event = match notification.channel() {
            SESSION_REVOKED_CHANNEL => AccountEvent::SessionRevoked,
            _ => AccountEvent::RecordsWritten,
        };
        event_bus.publish_event(notification.payload().parse()?, event);
    }
}
