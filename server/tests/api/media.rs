//! What happens on disk. The contract suite in `test/integration/` covers the responses.

use std::fs;
use std::path::PathBuf;

use serde_json::json;
use sqlx::PgPool;

use crate::support::{
    Device, EMAIL, JPEG_BYTES, PASSWORD, TestApp, build_client, count_rows, execute_sql,
};

fn get_account_directory(app: &TestApp, device: &Device) -> PathBuf {
    app.state
        .config
        .media_directory
        .join(device.tokens.account_id.to_string())
}

async fn is_missing(device: &Device, remote_id: &str) -> bool {
    let ids = json!({ "remoteIds": [remote_id] });
    device
        .client
        .post("/media/missing", &ids)
        .await
        .expect_success()
        == ids
}

#[sqlx::test]
async fn reports_a_row_without_its_file_as_missing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let remote_id = device.upload_image().await;

    fs::remove_dir_all(get_account_directory(&app, &device)).unwrap();

    assert!(is_missing(&device, &remote_id).await);
}

#[sqlx::test]
async fn reports_a_file_without_its_row_as_missing(pool: PgPool) {
    let device = TestApp::start(pool.clone())
        .await
        .register_device(EMAIL)
        .await;
    let remote_id = device.upload_image().await;

    execute_sql(&pool, "DELETE FROM media_files").await;

    assert!(is_missing(&device, &remote_id).await);
}

#[sqlx::test]
async fn a_repeated_upload_replaces_a_lost_file(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let remote_id = device.upload_image().await;
    fs::remove_dir_all(get_account_directory(&app, &device)).unwrap();

    device.upload_image().await;

    assert!(!is_missing(&device, &remote_id).await);
}

#[sqlx::test]
async fn an_oversized_upload_leaves_no_temporary_file(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let mut content = JPEG_BYTES.to_vec();
    content.resize(10 * 1024 * 1024 + 1, 0);

    let response = device.post_media(&content).await;

    response.assert_error(413, "payload_too_large");
    let temporary_directory = app.state.config.media_directory.join("incoming");
    assert_eq!(fs::read_dir(temporary_directory).unwrap().count(), 0);
}

#[sqlx::test]
async fn account_deletion_removes_only_its_own_files_and_records(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.register_device("other@example.com").await;
    for owner in [&device, &other_device] {
        owner.upload_image().await;
        owner.push_records([&build_client()]).await;
    }

    let body = json!({ "password": PASSWORD });
    device
        .client
        .post("/auth/account/delete", body)
        .await
        .expect_success();

    assert!(!get_account_directory(&app, &device).exists());
    assert!(get_account_directory(&app, &other_device).exists());
    assert_eq!(count_rows(&pool, "records").await, 1);
    assert_eq!(count_rows(&pool, "media_files").await, 1);
}
