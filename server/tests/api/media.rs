//! What happens on disk. The contract suite in `test/integration/` covers the responses.

use std::fs;

use serde_json::json;
use sqlx::PgPool;

use crate::support::{Device, EMAIL, JPEG_BYTES, TestApp, execute_sql, start_device};

async fn is_media_missing(device: &Device, remote_id: &str) -> bool {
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

    fs::remove_dir_all(app.get_account_directory(&device)).unwrap();

    assert!(is_media_missing(&device, &remote_id).await);
}

#[sqlx::test]
async fn reports_a_file_without_its_row_as_missing(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    let remote_id = device.upload_image().await;

    execute_sql(&pool, "DELETE FROM media_files").await;

    assert!(is_media_missing(&device, &remote_id).await);
}

#[sqlx::test]
async fn a_repeated_upload_replaces_a_lost_file(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let remote_id = device.upload_image().await;
    fs::remove_dir_all(app.get_account_directory(&device)).unwrap();

    device.upload_image().await;

    assert!(!is_media_missing(&device, &remote_id).await);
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
