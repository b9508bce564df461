use serde_json::json;
use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn reports_ok_without_a_session(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.client.get("/health").await;

    assert_eq!(response.expect_success(), json!({ "status": "ok" }));
}

#[sqlx::test]
async fn reports_an_unavailable_database(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    pool.close().await;

    let response = app.client.get("/health").await;

    response.assert_error(503, "service_unavailable");
}
