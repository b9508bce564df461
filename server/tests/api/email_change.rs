use serde_json::json;
use sqlx::PgPool;

use crate::support::{
    ApiResponse, Device, EMAIL, PASSWORD, TestApp, count_rows, execute_sql, start_device,
};

const NEW_EMAIL: &str = "corrected@example.com";

async fn put_email(device: &Device, new_email: &str, current_password: &str) -> ApiResponse {
    let body = json!({ "newEmail": new_email, "currentPassword": current_password });
    device.client.put("/auth/email", body).await
}

#[sqlx::test]
async fn normalizes_the_new_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;

    put_email(&device, " Corrected@Example.com ", PASSWORD)
        .await
        .expect_success();

    assert_eq!(app.post_login(NEW_EMAIL, PASSWORD).await.status, 200);
}

#[sqlx::test]
async fn deletes_the_pending_reset_code(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    execute_sql(
        &pool,
        "INSERT INTO password_resets (account_id, code_hash, expires_at)
         SELECT id, 'hash', now() + interval '15 minutes' FROM accounts",
    )
    .await;

    put_email(&device, NEW_EMAIL, PASSWORD)
        .await
        .expect_success();

    assert_eq!(count_rows(&pool, "password_resets").await, 0);
}

#[sqlx::test]
async fn limits_incorrect_passwords(pool: PgPool) {
    let device = start_device(pool).await;
    for _ in 0..10 {
        put_email(&device, NEW_EMAIL, "incorrect")
            .await
            .assert_error(401, "invalid_credentials");
    }

    put_email(&device, NEW_EMAIL, PASSWORD)
        .await
        .assert_error(429, "rate_limited");
}
