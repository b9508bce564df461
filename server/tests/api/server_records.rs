use jackstand_server::sync::write_records;
use serde_json::{Value, json};
use sqlx::{PgPool, PgTransaction};

use crate::support::{Device, build_client, build_record, start_device};

/// Writes `record` to the device's account and returns the open transaction.
async fn begin_write(pool: &PgPool, device: &Device, record: &Value) -> PgTransaction<'static> {
    let records = [serde_json::from_value(record.clone()).unwrap()];
    let mut transaction = pool.begin().await.unwrap();
    write_records(&mut transaction, device.tokens.account_id, &records)
        .await
        .unwrap();
    transaction
}

#[sqlx::test]
async fn delivers_a_record_that_commits_after_a_pull(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    let record = build_client();
    let transaction = begin_write(&pool, &device, &record).await;
    let page_before_commit = device.pull_first_page().await;

    transaction.commit().await.unwrap();

    assert_eq!(
        device.pull_next_page(&page_before_commit).await.records,
        [record]
    );
}

#[sqlx::test]
async fn discards_a_record_when_its_transaction_rolls_back(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    let transaction = begin_write(&pool, &device, &build_client()).await;

    transaction.rollback().await.unwrap();

    assert!(device.pull_records().await.is_empty());
}

#[sqlx::test]
async fn fails_for_an_id_that_another_entity_has(pool: PgPool) {
    let device = start_device(pool.clone()).await;
    let client = build_client();
    device.push_records([&client]).await;
    let mut supplier = build_record("supplier", json!({ "name": "Harbor Auto Parts" }));
    supplier["id"] = client["id"].clone();
    let records = [serde_json::from_value(supplier).unwrap()];
    let mut transaction = pool.begin().await.unwrap();

    let result = write_records(&mut transaction, device.tokens.account_id, &records).await;

    assert!(format!("{result:?}").contains("must stay client, got supplier"));
}
