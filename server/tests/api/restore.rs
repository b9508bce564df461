use std::num::NonZeroU32;

use jackstand_server::restore::finish_restore;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{EMAIL, TestApp, start_device};

const COUNTER_INCREMENT: NonZeroU32 = NonZeroU32::new(1000).unwrap();

#[sqlx::test]
async fn reserves_numbers_above_the_increment(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    app.register_device(EMAIL).await;

    finish_restore(&pool, COUNTER_INCREMENT).await.unwrap();

    let client = app.log_in_device(EMAIL).await.client;
    let response = client
        .post("/numbers/reserve", json!({ "kind": "invoice" }))
        .await;
    assert_eq!(response.expect_success()["firstNumber"], 1001);
}

#[sqlx::test]
async fn revokes_the_sessions_of_the_backup(pool: PgPool) {
    let device = start_device(pool.clone()).await;

    finish_restore(&pool, COUNTER_INCREMENT).await.unwrap();

    device
        .post_refresh()
        .await
        .assert_error(401, "unauthorized");
}
