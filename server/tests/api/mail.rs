use std::time::Duration;

use serde_json::json;
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::time::timeout;

use crate::support::{ApiResponse, EMAIL, TestApp, execute_sql};

const ACCEPT_TIMEOUT: Duration = Duration::from_secs(30);

/// An SMTP server that serves one connection when the test asks for it.
struct SmtpStub(TcpListener);

impl SmtpStub {
    async fn bind() -> Self {
        Self(TcpListener::bind("127.0.0.1:0").await.unwrap())
    }

    async fn start_app(&self, pool: PgPool) -> TestApp {
        let smtp_url = format!("smtp://{}", self.0.local_addr().unwrap());
        let variables = [
            ("SMTP_URL", smtp_url.as_str()),
            ("MAIL_FROM", "app@example.com"),
        ];
        TestApp::start_with_variables(pool, &variables).await
    }

    async fn accept_connection(&self) -> TcpStream {
        timeout(ACCEPT_TIMEOUT, self.0.accept())
            .await
            .unwrap()
            .unwrap()
            .0
    }

    async fn receive_reset_code(&self) -> String {
        let (reader, mut writer) = self.accept_connection().await.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await.unwrap();
        while lines.next_line().await.unwrap().unwrap() != "DATA" {
            writer.write_all(b"250 ok\r\n").await.unwrap();
        }
        writer.write_all(b"354 continue\r\n").await.unwrap();
        let mut code = None;
        while let Some(line) = lines.next_line().await.unwrap().filter(|line| line != ".") {
            if line.parse::<u32>().is_ok() {
                code = Some(line);
            }
        }
        writer.write_all(b"250 queued\r\n").await.unwrap();
        code.expect("expected a line that holds the code")
    }
}

async fn request_code(app: &TestApp) -> ApiResponse {
    let body = json!({ "email": EMAIL });
    app.client.post("/auth/password-reset/request", body).await
}

async fn confirm_reset(app: &TestApp, code: &str) -> ApiResponse {
    let body = json!({ "email": EMAIL, "code": code, "password": "a new password" });
    app.client.post("/auth/password-reset/confirm", body).await
}

#[sqlx::test]
async fn another_instance_retries_a_failed_delivery(pool: PgPool) {
    let smtp = SmtpStub::bind().await;
    let app = smtp.start_app(pool.clone()).await;
    app.register_device(EMAIL).await;
    request_code(&app).await.expect_success();
    drop(smtp.accept_connection().await);
    app.state.shutdown_token.cancel();
    app.server_task.await.unwrap().unwrap();
    execute_sql(&pool, "UPDATE mail_queue SET next_attempt_at = now()").await;

    let other_instance = smtp.start_app(pool).await;

    let code = smtp.receive_reset_code().await;
    assert_eq!(confirm_reset(&other_instance, &code).await.status, 200);
}

#[sqlx::test]
async fn rejects_an_expired_reset_code(pool: PgPool) {
    let smtp = SmtpStub::bind().await;
    let app = smtp.start_app(pool.clone()).await;
    app.register_device(EMAIL).await;
    request_code(&app).await.expect_success();
    let code = smtp.receive_reset_code().await;

    execute_sql(&pool, "UPDATE password_resets SET expires_at = now()").await;

    confirm_reset(&app, &code)
        .await
        .assert_error(400, "invalid_reset_code");
}

#[sqlx::test]
async fn limits_reset_requests_per_email(pool: PgPool) {
    let smtp = SmtpStub::bind().await;
    let app = smtp.start_app(pool).await;
    for _ in 0..3 {
        request_code(&app).await.expect_success();
    }

    request_code(&app).await.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn refuses_a_reset_request_without_an_smtp_url(pool: PgPool) {
    let app = TestApp::start(pool).await;

    request_code(&app)
        .await
        .assert_error(503, "service_unavailable");
}
