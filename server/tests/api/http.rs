use jackstand_server::http::schema_version::SCHEMA_VERSION;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ApiResponse, EMAIL, TestApp, send_request, start_device};

const ORIGIN: &str = "http://localhost:8081";
const ALLOW_ORIGIN_HEADER: &str = "access-control-allow-origin";

async fn send_schema_version(app: &TestApp, version: impl ToString) -> ApiResponse {
    let request = app.client.build_request(Method::GET, "/health");
    send_request(request.header("X-Schema-Version", version.to_string())).await
}

async fn send_preflight(app: &TestApp) -> ApiResponse {
    let request = app.client.build_request(Method::OPTIONS, "/sync/push");
    send_request(
        request
            .header("origin", ORIGIN)
            .header("access-control-request-method", "POST"),
    )
    .await
}

#[sqlx::test]
async fn reports_an_unknown_route(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.client.get("/unknown").await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn reports_an_unsupported_method(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.client.get("/auth/login").await;

    response.assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn reports_malformed_json(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.client.post("/auth/login", r#"{"email":"#).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn names_a_missing_field(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .client
        .post("/auth/login", json!({ "email": EMAIL }))
        .await;

    response.assert_error(400, "invalid_request");
    let message = response.body["message"].as_str().unwrap();
    assert!(message.contains("missing field `password`"), "{message}");
}

#[sqlx::test]
async fn reports_a_body_over_the_size_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.post_login(EMAIL, &"x".repeat(64 * 1024)).await;

    response.assert_error(413, "payload_too_large");
}

#[sqlx::test]
async fn accepts_the_current_schema_version(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = send_schema_version(&app, SCHEMA_VERSION).await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn requires_an_upgrade_from_a_lower_schema_version(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = send_schema_version(&app, SCHEMA_VERSION - 1).await;

    response.assert_error(426, "upgrade_required");
}

#[sqlx::test]
async fn rejects_a_non_numeric_schema_version(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = send_schema_version(&app, "latest").await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn forbids_caching_a_pull(pool: PgPool) {
    let device = start_device(pool).await;

    let response = device.client.get("/sync/pull").await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

#[sqlx::test]
async fn allows_a_listed_origin(pool: PgPool) {
    let origins = format!("https://example.com, {ORIGIN}");
    let app = TestApp::start_with_variables(pool, &[("ALLOWED_ORIGINS", &origins)]).await;

    let response = send_preflight(&app).await;

    assert_eq!(response.headers[ALLOW_ORIGIN_HEADER], ORIGIN);
}

#[sqlx::test]
async fn allows_no_origin_by_default(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = send_preflight(&app).await;

    assert_eq!(response.headers.get(ALLOW_ORIGIN_HEADER), None);
}
