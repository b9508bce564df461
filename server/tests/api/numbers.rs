use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ApiResponse, Device, EMAIL, TestApp, start_device};

/// Returns the block's first and last number.
async fn reserve_block(device: &Device, kind: &str) -> (i64, i64) {
    let response = device
        .client
        .post("/numbers/reserve", json!({ "kind": kind }))
        .await;
    let block = response.expect_success();
    (
        block["firstNumber"].as_i64().unwrap(),
        block["lastNumber"].as_i64().unwrap(),
    )
}

async fn set_next_invoice_number(device: &Device, next_number: i64) -> ApiResponse {
    let body = json!({ "kind": "invoice", "nextNumber": next_number });
    device.client.put("/numbers/next", body).await
}

#[sqlx::test]
async fn reserves_consecutive_blocks_of_twenty(pool: PgPool) {
    let device = start_device(pool).await;

    assert_eq!(reserve_block(&device, "invoice").await, (1, 20));
    assert_eq!(reserve_block(&device, "invoice").await, (21, 40));
}

#[sqlx::test]
async fn concurrent_reservations_do_not_overlap(pool: PgPool) {
    let device = start_device(pool).await;

    let mut blocks = join_all((0..4).map(|_| reserve_block(&device, "invoice"))).await;

    blocks.sort();
    assert_eq!(blocks, [(1, 20), (21, 40), (41, 60), (61, 80)]);
}

#[sqlx::test]
async fn counts_invoices_and_quotes_separately(pool: PgPool) {
    let device = start_device(pool).await;
    reserve_block(&device, "quote").await;

    let counters = device.client.get("/numbers").await.expect_success();

    assert_eq!(
        counters,
        json!({ "nextInvoiceNumber": 1, "nextQuoteNumber": 21 })
    );
}

#[sqlx::test]
async fn counts_each_account_separately(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device(EMAIL).await;
    let other_device = app.register_device("other@example.com").await;

    reserve_block(&other_device, "invoice").await;

    assert_eq!(reserve_block(&device, "invoice").await, (1, 20));
}

#[sqlx::test]
async fn rejects_an_unknown_kind(pool: PgPool) {
    let device = start_device(pool).await;

    let body = json!({ "kind": "receipt" });
    let response = device.client.post("/numbers/reserve", body).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn starts_the_next_block_at_the_next_number(pool: PgPool) {
    let device = start_device(pool).await;

    set_next_invoice_number(&device, 1042)
        .await
        .expect_success();

    assert_eq!(reserve_block(&device, "invoice").await, (1042, 1061));
}

#[sqlx::test]
async fn rejects_a_next_number_in_a_reserved_range(pool: PgPool) {
    let device = start_device(pool).await;
    reserve_block(&device, "invoice").await;

    let response = set_next_invoice_number(&device, 20).await;

    response.assert_error(409, "number_reserved");
}

#[sqlx::test]
async fn lowers_the_next_number_over_an_unreserved_range(pool: PgPool) {
    let device = start_device(pool).await;
    reserve_block(&device, "invoice").await;
    set_next_invoice_number(&device, 5000)
        .await
        .expect_success();

    let counters = set_next_invoice_number(&device, 21).await.expect_success();

    assert_eq!(counters["nextInvoiceNumber"], 21);
}

#[sqlx::test]
async fn rejects_a_next_number_out_of_range(pool: PgPool) {
    let device = start_device(pool).await;

    for next_number in [-1, 0, 1_000_000_000] {
        let response = set_next_invoice_number(&device, next_number).await;
        response.assert_error(400, "invalid_request");
    }
}
