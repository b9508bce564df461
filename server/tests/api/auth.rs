use serde_json::json;
use sqlx::PgPool;

use crate::support::{EMAIL, PASSWORD, TestApp};

#[sqlx::test]
async fn register_creates_a_signed_in_session(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.post_register(EMAIL, PASSWORD).await;

    assert_eq!(response.status, 201);
    let session_token = response.body["sessionToken"].as_str().unwrap();
    let client = app.client.with_session_token(session_token);
    assert_eq!(client.get("/numbers").await.status, 200);
}

#[sqlx::test]
async fn register_rejects_a_taken_email_in_any_case(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register_device("owner@example.com").await;

    let response = app.post_register("OWNER@example.com", PASSWORD).await;

    response.assert_error(409, "email_taken");
}

#[sqlx::test]
async fn register_rejects_a_malformed_email(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for email in [
        "",
        "owner",
        "owner@example",
        "a b@example.com",
        "a\0@example.com",
    ] {
        let response = app.post_register(email, PASSWORD).await;
        response.assert_error(400, "invalid_email");
    }
}

#[sqlx::test]
async fn register_rejects_a_password_of_seven_characters(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.post_register(EMAIL, &"ñ".repeat(7)).await;

    response.assert_error(400, "invalid_password");
}

#[sqlx::test]
async fn register_accepts_a_password_of_eight_characters(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.post_register(EMAIL, &"ñ".repeat(8)).await;

    assert_eq!(response.status, 201);
}

#[sqlx::test]
async fn register_stores_the_password_as_an_argon2id_hash(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;

    app.register_device(EMAIL).await;

    let query = sqlx::query_scalar("SELECT password_hash FROM accounts");
    let password_hash: String = query.fetch_one(&pool).await.unwrap();
    assert!(password_hash.starts_with("$argon2id$"), "{password_hash}");
}

#[sqlx::test]
async fn login_ignores_case_and_whitespace_in_the_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first_device = app.register_device("owner@example.com").await;

    let second_device = app.log_in_device(" Owner@Example.com ").await;

    assert_eq!(
        second_device.tokens.account_id,
        first_device.tokens.account_id
    );
}

#[sqlx::test]
async fn login_rejects_an_incorrect_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register_device(EMAIL).await;

    let response = app.post_login(EMAIL, "incorrect").await;

    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn login_answers_an_unknown_email_like_an_incorrect_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register_device(EMAIL).await;
    let expected = app.post_login(EMAIL, "incorrect").await;

    for email in ["unknown@example.com", "malformed\0"] {
        let response = app.post_login(email, PASSWORD).await;
        assert_eq!(response.status, expected.status);
        assert_eq!(response.body, expected.body);
    }
}

#[sqlx::test]
async fn login_stores_the_device_name_without_control_characters(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    app.register_device(EMAIL).await;

    let body = json!({ "email": EMAIL, "password": PASSWORD, "deviceName": "Pixel 9\0" });
    app.client.post("/auth/login", body).await.expect_success();

    let query = sqlx::query_scalar("SELECT device_name FROM sessions ORDER BY created_at DESC");
    let device_name: String = query.fetch_one(&pool).await.unwrap();
    assert_eq!(device_name, "Pixel 9");
}
