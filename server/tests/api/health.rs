use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, build_client, execute_sql, start_device};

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

#[sqlx::test]
async fn reports_a_database_shutdown_during_a_statement_as_unavailable(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    execute_sql(
        &pool,
        "CREATE FUNCTION raise_shutdown() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN RAISE admin_shutdown; END';
         CREATE TRIGGER raise_shutdown BEFORE INSERT ON records EXECUTE FUNCTION raise_shutdown()",
    )
    .await;

    let response = device.post_push([&build_client()]).await;

    response.assert_error(503, "service_unavailable");
}
