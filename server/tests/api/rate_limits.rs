use axum::http::HeaderMap;
use jackstand_server::http::client_address::TrustedProxies;
use sqlx::PgPool;

use crate::support::{EMAIL, PASSWORD, TestApp, execute_sql};

async fn start_app_at_login_limit(pool: PgPool) -> TestApp {
    let app = TestApp::start(pool).await;
    app.register_device(EMAIL).await;
    for _ in 0..10 {
        let response = app.post_login(EMAIL, "incorrect password").await;
        response.assert_error(401, "invalid_credentials");
    }
    app
}

fn resolve_client_address(peer_address: &str, forwarded_for: &str) -> String {
    let mut headers = HeaderMap::new();
    headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
    TrustedProxies::default()
        .resolve_client_address(peer_address.parse().unwrap(), &headers)
        .to_string()
}

#[sqlx::test]
async fn failed_logins_block_the_email_on_every_instance(pool: PgPool) {
    start_app_at_login_limit(pool.clone()).await;
    let other_instance = TestApp::start(pool).await;

    let response = other_instance.post_login(EMAIL, PASSWORD).await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[sqlx::test]
async fn allows_a_login_after_the_window(pool: PgPool) {
    let app = start_app_at_login_limit(pool.clone()).await;

    execute_sql(&pool, "UPDATE rate_limits SET expires_at = now()").await;

    assert_eq!(app.post_login(EMAIL, PASSWORD).await.status, 200);
}

#[sqlx::test]
async fn limits_registrations_per_address(pool: PgPool) {
    let app = TestApp::start_with_variables(pool, &[("AUTH_REQUESTS_PER_ADDRESS", "1")]).await;
    app.register_device(EMAIL).await;

    let response = app.post_register("other@example.com", PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[test]
fn ignores_the_forwarded_header_of_a_public_peer() {
    assert_eq!(
        resolve_client_address("203.0.113.7", "198.51.100.1"),
        "203.0.113.7"
    );
}

#[test]
fn takes_the_last_public_address_behind_private_proxies() {
    let address = resolve_client_address("10.0.0.2", "198.51.100.1, 203.0.113.7, 10.0.0.1");

    assert_eq!(address, "203.0.113.7");
}
