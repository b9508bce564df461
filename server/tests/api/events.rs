use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use sqlx::PgPool;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::{EMAIL, TestApp, build_client, execute_sql, start_device};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    /// Authenticates and consumes the initial `pull`.
    async fn open(app: &TestApp, session_token: &str) -> Self {
        let url = format!("ws://{}/sync/events", app.client.address);
        let mut socket = Self(connect_async(url).await.unwrap().0);
        socket.0.send(Message::text(session_token)).await.unwrap();
        assert_eq!(socket.receive_message().await, Message::text("pull"));
        socket
    }

    async fn receive_message(&mut self) -> Message {
        let message = timeout(RECEIVE_TIMEOUT, self.0.next()).await.unwrap();
        message.unwrap().unwrap()
    }

    async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.unwrap().code.into();
            }
        }
    }
}

#[sqlx::test]
async fn announces_a_write_made_on_another_instance(pool: PgPool) {
    let other_instance = TestApp::start(pool.clone()).await;
    let device = start_device(pool).await;
    let mut socket = EventSocket::open(&other_instance, &device.tokens.session_token).await;

    device.push_records([&build_client()]).await;

    assert_eq!(socket.receive_message().await, Message::text("pull"));
}

#[sqlx::test]
async fn closes_when_another_instance_revokes_the_session(pool: PgPool) {
    let other_instance = TestApp::start(pool.clone()).await;
    let device = start_device(pool).await;
    let mut socket = EventSocket::open(&other_instance, &device.tokens.session_token).await;

    device
        .client
        .post("/auth/logout", "")
        .await
        .expect_success();

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn detects_a_revocation_missed_while_the_listener_was_disconnected(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let device = app.register_device(EMAIL).await;
    let mut socket = EventSocket::open(&app, &device.tokens.session_token).await;

    // TRUNCATE fires no row trigger, so no notification is sent.
    execute_sql(&pool, "TRUNCATE sessions CASCADE").await;
    execute_sql(
        &pool,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn shutdown_closes_an_open_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let mut socket = EventSocket::open(&app, &device.tokens.session_token).await;

    app.state.shutdown_token.cancel();

    assert_eq!(socket.receive_close_code().await, 1012);
}

#[sqlx::test]
async fn shutdown_completes_despite_an_open_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let _socket = EventSocket::open(&app, &device.tokens.session_token).await;

    app.state.shutdown_token.cancel();

    let result = timeout(RECEIVE_TIMEOUT, app.server_task).await.unwrap();
    assert!(result.unwrap().is_ok());
}
