use serde_json::json;
use sqlx::PgPool;

use crate::support::{Device, EMAIL, PASSWORD, TestApp, build_client, count_rows, start_device};

async fn delete_account(device: &Device) {
    let body = json!({ "password": PASSWORD });
    let response = device.client.post("/auth/account/delete", body).await;
    response.expect_success();
}

#[sqlx::test]
async fn deletes_the_records(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    device.push_records([&build_client()]).await;

    delete_account(&device).await;

    assert_eq!(count_rows(&pool, "records").await, 0);
}

#[sqlx::test]
async fn deletes_the_media(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let device = app.register_device(EMAIL).await;
    device.upload_image().await;

    delete_account(&device).await;

    assert!(!app.get_account_directory(&device).exists());
    assert_eq!(count_rows(&pool, "media_files").await, 0);
}

#[sqlx::test]
async fn keeps_the_records_of_another_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.register_device("other@example.com").await;
    let record = build_client();
    other_device.push_records([&record]).await;

    delete_account(&device).await;

    assert_eq!(other_device.pull_records().await, [record]);
}

#[sqlx::test]
async fn keeps_the_media_of_another_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.register_device("other@example.com").await;
    device.upload_image().await;
    let remote_id = other_device.upload_image().await;

    delete_account(&device).await;

    let response = other_device
        .client
        .get(&format!("/media/{remote_id}"))
        .await;
    assert_eq!(response.status, 200);
}
