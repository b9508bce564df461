use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{build_client, build_conflict, edit_record, start_device};

/// Returns the older and the newer of two edits that were made to the same version.
fn build_concurrent_edits() -> (Value, Value) {
    let original = build_client();
    (edit_record(&original, 1), edit_record(&original, 2))
}

#[sqlx::test]
async fn preserves_an_overwritten_version_before_the_newer_one(pool: PgPool) {
    let device = start_device(pool).await;
    let (older, newer) = build_concurrent_edits();
    device.push_records([&older]).await;

    device.push_records([&newer]).await;

    assert_eq!(device.pull_records().await, [build_conflict(&older), newer]);
}

#[sqlx::test]
async fn preserves_a_late_older_version_before_the_newer_one(pool: PgPool) {
    let device = start_device(pool).await;
    let (older, newer) = build_concurrent_edits();
    device.push_records([&newer]).await;

    device.push_records([&older]).await;

    assert_eq!(device.pull_records().await, [build_conflict(&older), newer]);
}

#[sqlx::test]
async fn detects_a_conflict_within_one_batch(pool: PgPool) {
    let device = start_device(pool).await;
    let (older, newer) = build_concurrent_edits();

    device.push_records([&newer, &older]).await;

    assert_eq!(device.pull_records().await, [build_conflict(&older), newer]);
}

#[sqlx::test]
async fn orders_versions_with_equal_timestamps_by_revision(pool: PgPool) {
    let device = start_device(pool).await;
    let mut older = build_client();
    let mut newer = older.clone();
    older["revision"] = json!("9fffffff-ffff-4fff-8fff-ffffffffffff");
    newer["revision"] = json!("a0000000-0000-4000-8000-000000000000");

    device.push_records([&older, &newer]).await;

    assert_eq!(device.pull_records().await, [build_conflict(&older), newer]);
}

#[sqlx::test]
async fn ignores_a_repeated_push_of_the_older_version(pool: PgPool) {
    let device = start_device(pool).await;
    let (older, newer) = build_concurrent_edits();
    device.push_records([&newer, &older]).await;
    let page = device.pull_first_page().await;

    device.push_records([&older]).await;

    assert!(device.pull_next_page(&page).await.records.is_empty());
}

#[sqlx::test]
async fn stores_a_conflict_that_a_device_detected(pool: PgPool) {
    let device = start_device(pool).await;
    let conflict = build_conflict(&build_client());

    device.push_records([&conflict]).await;

    assert_eq!(device.pull_records().await, [conflict]);
}

#[sqlx::test]
async fn stores_a_conflict_once_when_both_sides_detect_it(pool: PgPool) {
    let device = start_device(pool).await;
    let (older, newer) = build_concurrent_edits();
    device.push_records([&older, &newer]).await;

    device.push_records([&build_conflict(&older)]).await;

    assert_eq!(device.pull_records().await, [build_conflict(&older), newer]);
}

#[sqlx::test]
async fn rejects_an_edit_of_a_conflict(pool: PgPool) {
    let device = start_device(pool).await;
    let conflict = build_conflict(&build_client());

    let response = device.post_push([&edit_record(&conflict, 1)]).await;

    assert_eq!(response.body["rejectedRecords"][0]["id"], conflict["id"]);
}

#[sqlx::test]
async fn never_overwrites_a_conflict_with_another_entity(pool: PgPool) {
    let device = start_device(pool).await;
    let conflict = build_conflict(&build_client());
    let mut newer_client = edit_record(&build_client(), 1);
    newer_client["id"] = conflict["id"].clone();

    let response = device.post_push([&conflict, &newer_client]).await;

    let rejection = &response.expect_success()["rejectedRecords"][0];
    assert_eq!(rejection["revision"], newer_client["revision"]);
    assert_eq!(device.pull_records().await, [conflict]);
}
