//! `GET /sync/events`.

use std::time::Duration;

use anyhow::Context;
use axum::body::Bytes;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};

use crate::auth::{Session, authenticate_session, verify_session};
use crate::error::{ApiError, ApiResult};
use crate::events::AccountEvent;
use crate::state::AppState;

const PULL_MESSAGE: &str = "pull";
const UNAUTHORIZED_CLOSE_CODE: CloseCode = 4401;
/// A device sends only its session token. The default read buffer takes 128 KiB per socket.
const MAX_MESSAGE_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// A socket that is silent from one ping to the next is closed.
const PING_INTERVAL: Duration = Duration::from_secs(30);

/// Open a WebSocket that announces writes to the account.
///
/// The device's first message is its session token. The server sends the text `pull` at once and
/// after every write. Close code 4401 means that the token is invalid or the session was revoked.
#[utoipa::path(
    get,
    path = "/sync/events",
    tag = "sync",
    security(()),
    responses((status = SWITCHING_PROTOCOLS, description = "The WebSocket is open."))
)]
pub async fn open_event_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let tasks = state.tasks.clone();
    Ok(upgrade
        .map_err(|rejection| ApiError::InvalidRequest(rejection.body_text()))?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| tasks.track_future(serve_socket(state, socket))))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let forwarding = forward_events(&state, &mut socket);
    let code = match state.shutdown_token.run_until_cancelled(forwarding).await {
        None => close_code::RESTART,
        Some(Ok(())) => close_code::NORMAL,
        Some(Err(ApiError::Unauthorized)) => UNAUTHORIZED_CLOSE_CODE,
        Some(Err(error)) => {
            tracing::debug!(?error, "closing event socket");
            close_code::ERROR
        }
    };
    let reason = Default::default();
    // Fails if the device has already disconnected.
    let _ = send_message(
        &mut socket,
        Message::Close(Some(CloseFrame { code, reason })),
    )
    .await;
}

/// Returns when the device disconnects or stops answering pings.
async fn forward_events(state: &AppState, socket: &mut WebSocket) -> ApiResult<()> {
    let session_token = timeout(AUTHENTICATION_TIMEOUT, receive_text(socket)).await??;
    let session = authenticate_session(state, &session_token).await?;
    let mut events = state.event_bus.subscribe(session.account_id);
    // Covers the writes and the revocation that preceded the subscription.
    handle_event(state, socket, session, AccountEvent::EventsMissed).await?;

    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            event = events.recv() => {
                // The only possible error is `Lagged`.
                let event = event.unwrap_or(AccountEvent::EventsMissed);
                handle_event(state, socket, session, event).await?;
            }
            message = socket.recv() => match message {
                Some(Ok(_)) => is_awaiting_pong = false,
                _ => return Ok(()),
            },
            _ = ping_timer.tick() => {
                if is_awaiting_pong {
                    return Ok(());
                }
                is_awaiting_pong = true;
                send_message(socket, Message::Ping(Bytes::new())).await?;
            }
        }
    }
}

async fn handle_event(
    state: &AppState,
    socket: &mut WebSocket,
    session: Session,
    event: AccountEvent,
) -> ApiResult<()> {
    if let AccountEvent::SessionRevoked | AccountEvent::EventsMissed = event {
        verify_session(&state.pool, session).await?;
    }
    if let AccountEvent::RecordsWritten | AccountEvent::EventsMissed = event {
        send_message(socket, Message::text(PULL_MESSAGE)).await?;
    }
    Ok(())
}

async fn receive_text(socket: &mut WebSocket) -> ApiResult<String> {
    while let Some(Ok(message)) = socket.recv().await {
        if let Message::Text(text) = message {
            return Ok(text.to_string());
        }
    }
    Err(ApiError::Unauthorized)
}

async fn send_message(socket: &mut WebSocket, message: Message) -> ApiResult<()> {
    let result = timeout(SEND_TIMEOUT, socket.send(message)).await?;
    Ok(result.context("cannot write to the WebSocket")?)
}
