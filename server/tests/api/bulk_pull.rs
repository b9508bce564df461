use std::collections::HashMap;

use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::fmt::Hyphenated;

use crate::support::{
    Device, EMAIL, TestApp, build_client, edit_record, send_request, start_device,
};

fn build_supplier() -> Value {
    let mut record = build_client();
    record["entity"] = json!("supplier");
    record["data"] = json!({ "name": "Harbor Auto Parts" });
    record
}

/// Returns the record lines and the trailer.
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

/// Maps the id of each record in `line` to its `data`. A header starts with the id.
fn index_data_by_id(line: &Value) -> HashMap<&str, &Value> {
    let members = line.as_object().unwrap().iter();
    members
        .map(|(header, data)| (&header[..Hyphenated::LENGTH], data))
        .collect()
}

fn to_entry(record: &Value) -> (&str, &Value) {
    (record["id"].as_str().unwrap(), &record["data"])
}

/// Pushes `record` alone, and returns its header in a bulk page.
async fn pull_header(pool: PgPool, record: &Value) -> String {
    let device = start_device(pool).await;
    device.push_records([record]).await;
    let (record_lines, _) = pull_bulk_page(&device, "").await;
    let mut headers = record_lines[0].as_object().unwrap().keys();
    headers.next().unwrap().clone()
}

fn join_fields(record: &Value, field_names: &[&str]) -> String {
    field_names
        .iter()
        .map(|name| record[name].as_str().unwrap())
        .collect()
}

#[sqlx::test]
async fn returns_only_the_trailer_for_a_new_account(pool: PgPool) {
    let device = start_device(pool).await;

    let (record_lines, trailer) = pull_bulk_page(&device, "").await;

    assert!(record_lines.is_empty());
    assert_eq!(trailer["hasMore"], false);
}

#[sqlx::test]
async fn groups_records_into_lines_by_entity(pool: PgPool) {
    let device = start_device(pool).await;
    let records = [build_client(), build_supplier(), build_client()];
    device.push_records(&records).await;

    let (record_lines, trailer) = pull_bulk_page(&device, "").await;

    let entries = records.each_ref().map(to_entry);
    let entries_by_line: Vec<_> = record_lines.iter().map(index_data_by_id).collect();
    assert_eq!(
        entries_by_line,
        [[entries[0], entries[2]].into(), [entries[1]].into()]
    );
    assert_eq!(trailer["lineEntities"], json!(["client", "supplier"]));
    assert_eq!(trailer["recordCount"], 3);
}

#[sqlx::test]
async fn ends_a_header_with_the_ancestor_revisions(pool: PgPool) {
    let record = edit_record(&build_client(), 60);

    let header = pull_header(pool, &record).await;

    let fields = join_fields(&record, &["id", "revision", "createdAt", "updatedAt"]);
    assert_eq!(header, format!("{fields}{}", record["ancestorRevisions"]));
}

#[sqlx::test]
async fn includes_deleted_at_in_the_header_of_a_deleted_record(pool: PgPool) {
    let mut record = build_client();
    record["deletedAt"] = json!("2027-01-09T08:00:00.000Z");

    let header = pull_header(pool, &record).await;

    let field_names = ["id", "revision", "createdAt", "updatedAt", "deletedAt"];
    assert_eq!(header, join_fields(&record, &field_names) + "[]");
}

#[sqlx::test]
async fn starts_a_new_line_after_a_long_one(pool: PgPool) {
    let device = start_device(pool).await;
    let mut records = [build_client(), build_client()];
    for record in &mut records {
        record["data"]["notes"] = json!("x".repeat(100_000));
    }
    device.push_records(&records).await;

    let (record_lines, trailer) = pull_bulk_page(&device, "").await;

    let entries = records.each_ref().map(to_entry);
    let entries_by_line: Vec<_> = record_lines.iter().map(index_data_by_id).collect();
    assert_eq!(entries_by_line, [[entries[0]].into(), [entries[1]].into()]);
    assert_eq!(trailer["lineEntities"], json!(["client", "client"]));
}

#[sqlx::test]
async fn keeps_text_with_a_line_break_on_one_line(pool: PgPool) {
    let device = start_device(pool).await;
    let mut record = build_client();
    record["data"]["notes"] = json!("Gate code\n4417");
    device.push_records([&record]).await;

    let (record_lines, _) = pull_bulk_page(&device, "").await;

    let entries_by_line: Vec<_> = record_lines.iter().map(index_data_by_id).collect();
    assert_eq!(entries_by_line, [[to_entry(&record)].into()]);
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

    let (record_lines, _) = pull_bulk_page(&device, "").await;

    assert!(record_lines.is_empty());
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
