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

#[sqlx::test]
async fn failed_logins_block_the_email_on_every_instance(pool: PgPool) {
    start_app_at_login_limit(pool.clone()).await;
    let other_instance = TestApp::start(pool).await;

    let response = other_instance.post_login(EMAIL, PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn reports_the_retry_delay(pool: PgPool) {
    let app = start_app_at_login_limit(pool).await;

    let response = app.post_login(EMAIL, PASSWORD).await;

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
