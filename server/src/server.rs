//! The life cycle of one instance: the HTTP listener and the background tasks.

use std::net::SocketAddr;
use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::events::relay_notifications;
use crate::payments;
use crate::pruning::start_scheduler;
use crate::router::build_router;
use crate::state::AppState;

/// Below the 30 seconds after which most orchestrators send SIGKILL.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

/// Serves until `state.shutdown_token` is cancelled. Then it accepts no more connections, closes
/// the WebSockets, and waits up to `SHUTDOWN_TIMEOUT` for running requests and mail.
pub async fn run_server(listener: TcpListener, state: AppState) -> anyhow::Result<()> {
    let AppState {
        pool,
        shutdown_token,
        tasks,
        ..
    } = &state;
    let mut scheduler = start_scheduler(state.clone()).await?;
    tokio::spawn(relay_notifications(pool.clone(), state.event_bus.clone()));
    if let Some(mailer) = state.mailer.clone() {
        tasks.spawn(mailer.run_worker(pool.clone(), shutdown_token.clone()));
    }
    if let Some(service) = state.payments.clone() {
        tasks.spawn(payments::run_worker(state.clone(), service));
    }

    // With Nagle's algorithm, the last chunk of a streamed response waits for a delayed ACK.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });
    let service = build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    let http_server = axum::serve(listener, service)
        .with_graceful_shutdown(shutdown_token.clone().cancelled_owned());
    tasks.spawn(http_server.into_future());

    shutdown_token.cancelled().await;
    tracing::info!("shutting down");
    tasks.close();
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, tasks.wait())
        .await
        .is_err()
    {
        tracing::warn!("aborting requests that are still running after {SHUTDOWN_TIMEOUT:?}");
    }
    Ok(scheduler.shutdown().await?)
}
