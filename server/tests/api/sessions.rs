use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ApiClient, Device, EMAIL, JWT_SECRET, TestApp, execute_sql, start_device};

async fn is_signed_in(client: &ApiClient) -> bool {
    match client.get("/numbers").await.status.as_u16() {
        200 => true,
        401 => false,
        status => panic!("expected status 200 or 401, got {status}"),
    }
}

fn decode_claims(device: &Device) -> Value {
    let key = DecodingKey::from_secret(JWT_SECRET.as_bytes()).unwrap();
    let token_data =
        jsonwebtoken::decode(&device.tokens.session_token, &key, &Validation::default());
    token_data.unwrap().claims
}

fn encode_claims(claims: &Value, secret: &str) -> String {
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), claims, &key).unwrap()
}

#[sqlx::test]
async fn rejects_an_expired_session_token(pool: PgPool) {
    let device = start_device(pool).await;
    let mut claims = decode_claims(&device);
    claims["exp"] = json!(chrono::Utc::now().timestamp() - 3600);

    let token = encode_claims(&claims, JWT_SECRET);

    assert!(!is_signed_in(&device.client.with_session_token(&token)).await);
}

#[sqlx::test]
async fn rejects_a_session_token_signed_with_another_secret(pool: PgPool) {
    let device = start_device(pool).await;

    let token = encode_claims(&decode_claims(&device), &"x".repeat(32));

    assert!(!is_signed_in(&device.client.with_session_token(&token)).await);
}

#[sqlx::test]
async fn refresh_returns_a_new_valid_pair(pool: PgPool) {
    let original = start_device(pool).await;

    let successor = original.refresh_tokens().await;

    assert_ne!(
        successor.tokens.session_token,
        original.tokens.session_token
    );
    assert_ne!(
        successor.tokens.refresh_token,
        original.tokens.refresh_token
    );
    assert!(is_signed_in(&successor.client).await);
}

#[sqlx::test]
async fn refresh_can_be_retried_after_a_lost_response(pool: PgPool) {
    let original = start_device(pool).await;
    original.refresh_tokens().await;

    let successor = original.refresh_tokens().await;

    assert_eq!(successor.post_refresh().await.status, 200);
}

#[sqlx::test]
async fn refresh_retry_replaces_the_unused_successor(pool: PgPool) {
    let original = start_device(pool).await;
    let replaced = original.refresh_tokens().await;

    let successor = original.refresh_tokens().await;

    replaced
        .post_refresh()
        .await
        .assert_error(401, "unauthorized");
    assert!(is_signed_in(&successor.client).await);
}

#[sqlx::test]
async fn refresh_after_the_successor_was_used_revokes_the_session(pool: PgPool) {
    let original = start_device(pool).await;
    let latest = original.refresh_tokens().await.refresh_tokens().await;

    let response = original.post_refresh().await;

    response.assert_error(401, "unauthorized");
    assert_eq!(latest.post_refresh().await.status, 401);
    assert!(!is_signed_in(&latest.client).await);
}

#[sqlx::test]
async fn refresh_rejects_an_unknown_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let body = json!({ "refreshToken": "unknown" });
    let response = app.client.post("/auth/refresh", body).await;

    response.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn refresh_rejects_a_session_past_its_idle_timeout(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    execute_sql(
        &pool,
        "UPDATE sessions SET refreshed_at = now() - interval '181 days'",
    )
    .await;

    let response = device.post_refresh().await;

    response.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn refresh_reports_a_database_outage_as_503(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    pool.close().await;

    let response = device.post_refresh().await;

    response.assert_error(503, "service_unavailable");
}

#[sqlx::test]
async fn logout_revokes_both_tokens(pool: PgPool) {
    let device = start_device(pool).await;

    let response = device.client.post("/auth/logout", "").await;

    assert_eq!(response.status, 204);
    assert!(!is_signed_in(&device.client).await);
    assert_eq!(device.post_refresh().await.status, 401);
}

#[sqlx::test]
async fn logout_leaves_other_devices_signed_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.log_in_device(EMAIL).await;

    device
        .client
        .post("/auth/logout", "")
        .await
        .expect_success();

    assert!(is_signed_in(&other_device.client).await);
}
