use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{Device, EMAIL, TestApp, build_client, send_request, start_device};

fn build_supplier() -> Value {
    let mut record = build_client();
    record["entity"] = json!("supplier");
    record["data"] = json!({ "name": "Harbor Auto Parts" });
    record
}

/// Returns the row lines and the trailer.
async fn pull_bulk_page(device: &Device, query: &str) -> (Vec<Value>, Value) {
    let path = format!("/sync/bulk-pull?{query}");
    let response = device.client.build_request(Method::GET, &path).send().await;
    let body = response.unwrap().text().await.unwrap();
    let mut lines: Vec<Value> = body
        .split('\n')
        .map(|line| serde_json::from_str(line).unwrap())
        .collect();
    let trailer = lines.pop().unwrap();
    (lines, trailer)
}

fn to_row(record: &Value) -> Value {
    json!([
        record["id"],
        record["revision"],
        record["ancestorRevisions"],
        record["createdAt"],
        record["updatedAt"],
        record["deletedAt"],
        record["data"],
    ])
}

#[sqlx::test]
async fn returns_only_the_trailer_for_a_new_account(pool: PgPool) {
    let device = start_device(pool).await;

    let (row_lines, trailer) = pull_bulk_page(&device, "").await;

    assert!(row_lines.is_empty());
    assert_eq!(trailer["hasMore"], false);
}

#[sqlx::test]
async fn groups_rows_into_lines_by_entity(pool: PgPool) {
    let device = start_device(pool).await;
    let records = [build_client(), build_supplier(), build_client()];
    device.push_records(&records).await;

    let (row_lines, trailer) = pull_bulk_page(&device, "").await;

    let rows = records.each_ref().map(to_row);
    assert_eq!(row_lines, [json!([rows[0], rows[2]]), json!([rows[1]])]);
    assert_eq!(trailer["entities"], json!(["client", "supplier"]));
    assert_eq!(trailer["recordCount"], 3);
}

#[sqlx::test]
async fn starts_a_new_line_after_a_long_one(pool: PgPool) {
    let device = start_device(pool).await;
    let mut records = [build_client(), build_client()];
    for record in &mut records {
        record["data"]["notes"] = json!("x".repeat(100_000));
    }
    device.push_records(&records).await;

    let (row_lines, trailer) = pull_bulk_page(&device, "").await;

    assert_eq!(row_lines, records.map(|record| json!([to_row(&record)])));
    assert_eq!(trailer["entities"], json!(["client", "client"]));
}

#[sqlx::test]
async fn keeps_text_with_a_line_break_on_one_line(pool: PgPool) {
    let device = start_device(pool).await;
    let mut record = build_client();
    record["data"]["notes"] = json!("Gate code\n4417");
    device.push_records([&record]).await;

    let (row_lines, _) = pull_bulk_page(&device, "").await;

    assert_eq!(row_lines, [json!([to_row(&record)])]);
}

#[sqlx::test]
async fn ends_at_the_same_cursor_as_a_pull(pool: PgPool) {
    let device = start_device(pool).await;
    let records = [build_supplier(), build_client(), build_client()];
    device.push_records(&records).await;

    let (_, trailer) = pull_bulk_page(&device, "limit=2").await;

    assert_eq!(trailer["cursor"], device.pull_page("limit=2").await.cursor);
}

#[sqlx::test]
async fn returns_no_record_of_another_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.register_device("other@example.com").await;
    other_device.push_records([&build_client()]).await;

    let (row_lines, _) = pull_bulk_page(&device, "").await;

    assert!(row_lines.is_empty());
}

#[sqlx::test]
async fn rejects_a_malformed_cursor(pool: PgPool) {
    let device = start_device(pool).await;

    let response = device.client.get("/sync/bulk-pull?since=2027-01-08").await;

    response.assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn compresses_a_page_with_gzip(pool: PgPool) {
    let device = start_device(pool).await;
    device.push_records([&build_client()]).await;

    let request = device.client.build_request(Method::GET, "/sync/bulk-pull");
    let response = send_request(request.header("accept-encoding", "gzip")).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}
