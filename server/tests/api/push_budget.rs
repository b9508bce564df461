use std::pin::pin;
use std::time::Duration;

use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::time::timeout;

use crate::support::{Device, EMAIL, TestApp, build_client};

const MAX_BODY_BYTES: usize = 16 * 1024 * 1024;
/// This many bodies of `MAX_BODY_BYTES` exhaust an instance's budget.
const MAX_UPLOAD_COUNT: usize = 4;
/// Below the 60 seconds after which the server drops a stalled upload.
const COMPLETION_TIMEOUT: Duration = Duration::from_secs(30);
/// A push that takes longer counts as waiting.
const WAIT_THRESHOLD: Duration = Duration::from_millis(500);

/// A push that declares a body of `MAX_BODY_BYTES` and sends none of it.
struct StalledUpload(TcpStream);

impl StalledUpload {
    async fn start(device: &Device) -> Self {
        let request_head = format!(
            "POST /sync/push HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
             Content-Length: {MAX_BODY_BYTES}\r\nExpect: 100-continue\r\n\r\n",
            device.tokens.session_token
        );
        let mut stream = TcpStream::connect(device.client.address).await.unwrap();
        stream.write_all(request_head.as_bytes()).await.unwrap();
        Self(stream)
    }

    /// The server answers `Expect` when it starts to read the body, which follows the reservation.
    async fn wait_for_reservation(mut self) -> Self {
        let mut status_line = [0; 12];
        self.0.read_exact(&mut status_line).await.unwrap();
        assert_eq!(&status_line, b"HTTP/1.1 100");
        self
    }
}

async fn exhaust_budget(app: &TestApp) -> Vec<StalledUpload> {
    let mut uploads = Vec::new();
    for index in 0..MAX_UPLOAD_COUNT {
        let device = app.register_device(&format!("{index}@example.com")).await;
        let upload = StalledUpload::start(&device).await;
        uploads.push(upload.wait_for_reservation().await);
    }
    uploads
}

fn build_large_record() -> Value {
    let mut record = build_client();
    record["data"]["notes"] = json!("x".repeat(100_000));
    record
}

#[sqlx::test]
async fn delays_a_large_push_until_the_budget_has_room(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let uploads = exhaust_budget(&app).await;
    let record = build_large_record();
    let mut push = pin!(device.post_push([&record]));
    assert!(timeout(WAIT_THRESHOLD, &mut push).await.is_err());

    drop(uploads);

    assert_eq!(timeout(COMPLETION_TIMEOUT, push).await.unwrap().status, 200);
}

#[sqlx::test]
async fn accepts_a_small_push_while_the_budget_is_exhausted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let _uploads = exhaust_budget(&app).await;

    let response = timeout(COMPLETION_TIMEOUT, device.post_push([&build_client()])).await;

    assert_eq!(response.unwrap().status, 200);
}

#[sqlx::test]
async fn accepts_a_large_push_while_the_uploads_of_another_account_stall(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let stalled_device = app.register_device("other@example.com").await;
    let first_upload = StalledUpload::start(&stalled_device).await;
    let mut uploads = vec![first_upload.wait_for_reservation().await];
    for _ in 0..MAX_UPLOAD_COUNT {
        uploads.push(StalledUpload::start(&stalled_device).await);
    }
    let device = app.register_device(EMAIL).await;
    let record = build_large_record();

    let response = timeout(COMPLETION_TIMEOUT, device.post_push([&record])).await;

    assert_eq!(response.unwrap().status, 200);
}
