use serde_json::json;
use sqlx::PgPool;

use crate::support::{ApiResponse, EMAIL, SmtpStub, TestApp, execute_sql};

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
async fn rejects_a_reset_request_without_an_smtp_url(pool: PgPool) {
    let app = TestApp::start(pool).await;

    request_code(&app)
        .await
        .assert_error(503, "service_unavailable");
}
