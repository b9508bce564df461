use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{
    ApiResponse, Device, EMAIL, TestApp, build_client, edit_record, execute_sql, send_request,
    start_device,
};

fn build_clients(record_count: usize) -> Vec<Value> {
    (0..record_count).map(|_| build_client()).collect()
}

async fn pull_from_cursor(device: &Device, cursor: &str) -> ApiResponse {
    device
        .client
        .get(&format!("/sync/pull?since={cursor}"))
        .await
}

/// Leaves the database as a backup taken after the first record would.
async fn restore_backup(pool: &PgPool) {
    execute_sql(
        pool,
        "DELETE FROM records WHERE sequence > 1;
         DELETE FROM write_log WHERE last_sequence > 1;",
    )
    .await;
}

#[sqlx::test]
async fn returns_an_empty_page_for_a_new_account(pool: PgPool) {
    let device = start_device(pool).await;

    let page = device.pull_first_page().await;

    assert!(page.records.is_empty());
    assert!(!page.has_more);
}

#[sqlx::test]
async fn continues_from_the_cursor_of_an_empty_account(pool: PgPool) {
    let device = start_device(pool).await;
    let empty_page = device.pull_first_page().await;
    let record = build_client();
    device.push_records([&record]).await;

    let page = device.pull_next_page(&empty_page).await;

    assert_eq!(page.records, [record]);
}

#[sqlx::test]
async fn returns_only_records_written_after_the_cursor(pool: PgPool) {
    let device = start_device(pool).await;
    let records = build_clients(3);
    device.push_records(&records).await;
    let first_page = device.pull_first_page().await;
    let edited = edit_record(&records[0], 1);
    device.push_records([&edited]).await;

    let page = device.pull_next_page(&first_page).await;

    assert_eq!(page.records, [edited]);
}

#[sqlx::test]
async fn returns_the_same_cursor_when_nothing_changed(pool: PgPool) {
    let device = start_device(pool).await;
    device.push_records([&build_client()]).await;
    let first_page = device.pull_first_page().await;

    let page = device.pull_next_page(&first_page).await;

    assert_eq!(page.cursor, first_page.cursor);
}

#[sqlx::test]
async fn reports_more_records_only_beyond_the_limit(pool: PgPool) {
    let device = start_device(pool).await;
    device.push_records(&build_clients(3)).await;

    assert!(device.pull_page("limit=2").await.has_more);
    assert!(!device.pull_page("limit=3").await.has_more);
}

#[sqlx::test]
async fn splits_pages_at_5000_records_in_sequence_order(pool: PgPool) {
    let device = start_device(pool).await;
    let records = build_clients(5001);
    for batch in records.chunks(1000) {
        device.push_records(batch).await;
    }

    let first_page = device.pull_first_page().await;
    let second_page = device.pull_next_page(&first_page).await;

    assert_eq!(first_page.records, records[..5000]);
    assert_eq!(second_page.records, records[5000..]);
}

#[sqlx::test]
async fn ends_a_page_with_the_record_that_reaches_the_byte_limit(pool: PgPool) {
    let device = start_device(pool).await;
    let mut records = build_clients(6);
    for record in &mut records {
        record["data"]["notes"] = json!("x".repeat(1_000_000));
    }
    device.push_records(&records).await;

    let page = device.pull_first_page().await;

    assert_eq!(page.records.len(), 5);
    assert!(page.has_more);
}

#[sqlx::test]
async fn rejects_a_limit_out_of_range(pool: PgPool) {
    let device = start_device(pool).await;

    for limit in ["0", "5001", "all"] {
        let response = device
            .client
            .get(&format!("/sync/pull?limit={limit}"))
            .await;
        response.assert_error(400, "invalid_request");
    }
}

#[sqlx::test]
async fn compresses_a_page_with_gzip(pool: PgPool) {
    let device = start_device(pool).await;
    device.push_records(&build_clients(10)).await;

    let request = device.client.build_request(Method::GET, "/sync/pull");
    let response = send_request(request.header("accept-encoding", "gzip")).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}

#[sqlx::test]
async fn rejects_a_malformed_cursor(pool: PgPool) {
    let device = start_device(pool).await;

    let response = pull_from_cursor(&device, "2027-01-08").await;

    response.assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn rejects_the_cursor_of_another_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.register_device("other@example.com").await;
    other_device.push_records([&build_client()]).await;
    let page = other_device.pull_first_page().await;

    let response = pull_from_cursor(&device, &page.cursor).await;

    response.assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn rejects_a_cursor_whose_sequence_was_reused_after_a_restore(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    device.push_records([&build_client()]).await;
    device.push_records([&build_client()]).await;
    let page = device.pull_first_page().await;
    restore_backup(&pool).await;
    device.push_records([&build_client()]).await;

    let response = pull_from_cursor(&device, &page.cursor).await;

    response.assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn accepts_a_cursor_that_predates_the_restored_backup(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    device.push_records([&build_client()]).await;
    let page = device.pull_first_page().await;
    device.push_records([&build_client()]).await;
    restore_backup(&pool).await;

    let response = pull_from_cursor(&device, &page.cursor).await;

    assert_eq!(response.status, 200);
}
