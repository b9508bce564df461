use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{EMAIL, TestApp, build_client, build_record, edit_record, start_device};

/// Pushes `record_json` before a valid record, asserts that only the valid one is stored, and
/// returns the rejection.
async fn push_invalid_record(pool: PgPool, record_json: impl std::fmt::Display) -> Value {
    let device = start_device(pool).await;
    let valid_record = build_client();

    let batch = format!(r#"{{"records":[{record_json},{valid_record}]}}"#);
    let body = device
        .client
        .post("/sync/push", batch)
        .await
        .expect_success();

    assert_eq!(device.pull_records().await, [valid_record]);
    assert_eq!(body["rejectedRecords"].as_array().unwrap().len(), 1);
    body["rejectedRecords"][0].clone()
}

#[track_caller]
fn assert_error_contains(rejection: &Value, expected_text: &str) {
    let error = rejection["error"].as_str().unwrap();
    assert!(error.contains(expected_text), "error: {error}");
}

#[sqlx::test]
async fn delivers_a_record_unchanged_to_another_device(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first_device = app.register_device(EMAIL).await;
    let second_device = app.log_in_device(EMAIL).await;
    let mut record = build_client();
    record["data"]["notes"] = json!("Pads <worn> & 17\" rotors 🔧\nC:\\u0000");

    first_device.push_records([&record]).await;

    assert_eq!(second_device.pull_records().await, [record]);
}

#[sqlx::test]
async fn preserves_full_precision_coordinates(pool: PgPool) {
    let device = start_device(pool).await;
    let data = json!({
        "clientId": uuid::Uuid::new_v4(),
        "vehicleIds": [],
        "type": "custom",
        "title": "Front brakes",
        "status": "scheduled",
        "budgetCents": 0,
        "address": "",
        "lat": 37.774929500000006,
        "lng": -122.41941550000001,
    });

    device
        .push_records([&build_record("job", data.clone())])
        .await;

    let records = device.pull_records().await;
    assert_eq!(records[0]["data"]["lat"], data["lat"]);
    assert_eq!(records[0]["data"]["lng"], data["lng"]);
}

#[sqlx::test]
async fn replaces_a_record_with_its_descendant(pool: PgPool) {
    let device = start_device(pool).await;
    let original = build_client();
    let descendant = edit_record(&edit_record(&original, 1), 1);
    device.push_records([&original]).await;

    device.push_records([&descendant]).await;

    assert_eq!(device.pull_records().await, [descendant]);
}

#[sqlx::test]
async fn stores_a_deletion_as_a_version(pool: PgPool) {
    let device = start_device(pool).await;
    let original = build_client();
    let mut deleted = edit_record(&original, 1);
    deleted["deletedAt"] = deleted["updatedAt"].clone();
    device.push_records([&original]).await;

    device.push_records([&deleted]).await;

    assert_eq!(device.pull_records().await, [deleted]);
}

#[sqlx::test]
async fn ignores_a_repeated_push(pool: PgPool) {
    let device = start_device(pool).await;
    let record = build_client();
    device.push_records([&record]).await;
    let page = device.pull_first_page().await;

    device.push_records([&record]).await;

    assert!(device.pull_next_page(&page).await.records.is_empty());
}

#[sqlx::test]
async fn ignores_a_delayed_push_of_an_ancestor(pool: PgPool) {
    let device = start_device(pool).await;
    let original = build_client();
    let edited = edit_record(&original, 1);
    device.push_records([&edited]).await;

    device.push_records([&original]).await;

    assert_eq!(device.pull_records().await, [edited]);
}

#[sqlx::test]
async fn accepts_the_same_id_twice_in_one_batch(pool: PgPool) {
    let device = start_device(pool).await;
    let original = build_client();
    let edited = edit_record(&original, 1);

    device.push_records([&original, &edited]).await;

    assert_eq!(device.pull_records().await, [edited]);
}

#[sqlx::test]
async fn preserves_a_timestamp_from_a_skewed_clock(pool: PgPool) {
    let device = start_device(pool).await;
    let mut record = build_client();
    record["updatedAt"] = json!("2099-01-01T00:00:00.001Z");

    device.push_records([&record]).await;

    assert_eq!(device.pull_records().await, [record]);
}

#[sqlx::test]
async fn stores_every_concurrent_push(pool: PgPool) {
    let device = start_device(pool).await;
    let records: Vec<_> = (0..20).map(|_| build_client()).collect();

    join_all(records.iter().map(|record| device.push_records([record]))).await;

    assert_eq!(device.pull_records().await.len(), records.len());
}

#[sqlx::test]
async fn scopes_ids_to_the_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.register_device("other@example.com").await;
    let record = build_client();
    let record_with_same_id = edit_record(&record, 1);
    device.push_records([&record]).await;

    other_device.push_records([&record_with_same_id]).await;

    assert_eq!(device.pull_records().await, [record]);
    assert_eq!(other_device.pull_records().await, [record_with_same_id]);
}

#[sqlx::test]
async fn identifies_a_rejected_record_and_its_missing_field(pool: PgPool) {
    let record = build_record("client", json!({}));

    let rejection = push_invalid_record(pool, &record).await;

    assert_eq!(rejection["id"], record["id"]);
    assert_eq!(rejection["revision"], record["revision"]);
    assert_error_contains(&rejection, "missing field `name`");
}

#[sqlx::test]
async fn rejects_an_unknown_entity(pool: PgPool) {
    let rejection = push_invalid_record(pool, build_record("unknownEntity", json!({}))).await;

    assert_error_contains(&rejection, "unknownEntity");
}

fn change_to_supplier(client: &Value) -> Value {
    let mut record = edit_record(client, 60);
    record["entity"] = json!("supplier");
    record["data"] = json!({ "name": "Harbor Auto Parts" });
    record
}

#[sqlx::test]
async fn rejects_another_entity_for_a_stored_record(pool: PgPool) {
    let device = start_device(pool).await;
    let client = build_client();
    device.push_records([&client]).await;

    let response = device.post_push([&change_to_supplier(&client)]).await;

    let rejection = &response.expect_success()["rejectedRecords"][0];
    assert_error_contains(rejection, "must stay client, got supplier");
    assert_eq!(device.pull_records().await, [client]);
}

#[sqlx::test]
async fn keeps_the_first_entity_of_a_new_record_within_a_batch(pool: PgPool) {
    let device = start_device(pool).await;
    let client = build_client();
    let supplier = change_to_supplier(&client);

    let response = device.post_push([&client, &supplier]).await;

    let rejection = &response.expect_success()["rejectedRecords"][0];
    assert_eq!(rejection["revision"], supplier["revision"]);
    assert_eq!(device.pull_records().await, [client]);
}

#[sqlx::test]
async fn rejects_a_record_that_is_not_an_object(pool: PgPool) {
    let rejection = push_invalid_record(pool, "null").await;

    assert_eq!(rejection["id"], "");
}

#[sqlx::test]
async fn rejects_a_null_character(pool: PgPool) {
    let mut record = build_client();
    record["data"]["notes"] = json!("backslash, then null: \\\0");

    let rejection = push_invalid_record(pool, &record).await;

    assert_error_contains(&rejection, "U+0000");
}

#[sqlx::test]
async fn rejects_a_record_over_the_size_limit(pool: PgPool) {
    let mut record = build_client();
    record["data"]["notes"] = json!("x".repeat(1024 * 1024));

    let rejection = push_invalid_record(pool, record).await;

    assert_error_contains(&rejection, "at most 1048576 bytes");
}

#[sqlx::test]
async fn rejects_a_lone_surrogate(pool: PgPool) {
    let record = build_client();
    let record_json = record.to_string().replace("Harbor", r"\ud83d");

    let rejection = push_invalid_record(pool, record_json).await;

    assert_eq!(rejection["id"], record["id"]);
}

#[sqlx::test]
async fn rejects_a_timestamp_in_year_zero(pool: PgPool) {
    let mut record = build_client();
    record["createdAt"] = json!("0000-01-01T00:00:00.000Z");

    let rejection = push_invalid_record(pool, &record).await;

    assert_error_contains(&rejection, "invalid timestamp");
}

#[sqlx::test]
async fn rejects_a_timestamp_in_a_leap_second(pool: PgPool) {
    let mut record = build_client();
    record["createdAt"] = json!("2016-12-31T23:59:60.500Z");

    let rejection = push_invalid_record(pool, &record).await;

    assert_error_contains(&rejection, "invalid timestamp");
}

#[sqlx::test]
async fn rejects_a_revision_equal_to_the_id(pool: PgPool) {
    let mut record = build_client();
    record["revision"] = record["id"].clone();

    let rejection = push_invalid_record(pool, &record).await;

    assert_error_contains(&rejection, "revision must differ from id");
}

#[sqlx::test]
async fn rejects_a_batch_of_more_than_1000_records(pool: PgPool) {
    let device = start_device(pool).await;

    let response = device.post_push(&vec![build_client(); 1001]).await;

    response.assert_error(413, "payload_too_large");
}
