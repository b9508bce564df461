use jackstand_server::pruning::prune_expired_data;
use sqlx::PgPool;

use crate::support::{EMAIL, TestApp, build_client, count_rows, execute_sql};

const BACKDATE_WRITE_LOG: &str = "UPDATE write_log SET created_at = now() - interval '2 years'";

#[sqlx::test]
async fn deletes_only_expired_sessions(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    app.register_device(EMAIL).await;
    execute_sql(
        &pool,
        "UPDATE sessions SET refreshed_at = now() - interval '181 days'",
    )
    .await;
    let active_device = app.log_in_device(EMAIL).await;

    prune_expired_data(&app.state).await.unwrap();

    assert_eq!(count_rows(&pool, "sessions").await, 1);
    assert_eq!(active_device.post_refresh().await.status, 200);
}

#[sqlx::test]
async fn deletes_expired_rate_limits(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    app.register_device(EMAIL).await;
    execute_sql(&pool, "UPDATE rate_limits SET expires_at = now()").await;

    prune_expired_data(&app.state).await.unwrap();

    assert_eq!(count_rows(&pool, "rate_limits").await, 0);
}

#[sqlx::test]
async fn keeps_a_cursor_whose_old_write_was_superseded_recently(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let device = app.register_device(EMAIL).await;
    device.push_records([&build_client()]).await;
    execute_sql(&pool, BACKDATE_WRITE_LOG).await;
    let page = device.pull_first_page().await;
    let recent_record = build_client();
    device.push_records([&recent_record]).await;

    prune_expired_data(&app.state).await.unwrap();

    assert_eq!(device.pull_next_page(&page).await.records, [recent_record]);
}

#[sqlx::test]
async fn invalidates_a_cursor_superseded_over_a_year_ago(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let device = app.register_device(EMAIL).await;
    device.push_records([&build_client()]).await;
    let cursor = device.pull_first_page().await.cursor;
    device.push_records([&build_client()]).await;
    execute_sql(&pool, BACKDATE_WRITE_LOG).await;

    prune_expired_data(&app.state).await.unwrap();

    let response = device
        .client
        .get(&format!("/sync/pull?since={cursor}"))
        .await;
    response.assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn keeps_the_records_of_a_pruned_write(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let device = app.register_device(EMAIL).await;
    device.push_records([&build_client()]).await;
    device.push_records([&build_client()]).await;
    execute_sql(&pool, BACKDATE_WRITE_LOG).await;

    prune_expired_data(&app.state).await.unwrap();

    assert_eq!(device.pull_records().await.len(), 2);
}

#[sqlx::test]
async fn deletes_only_expired_orphaned_links(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    execute_sql(
        &pool,
        "INSERT INTO orphaned_links (provider_ref, merchant_ref, expires_at)
         VALUES ('plink_expired', 'acct_1', now()), ('plink_queued', 'acct_1', DEFAULT)",
    )
    .await;

    prune_expired_data(&app.state).await.unwrap();

    let query = sqlx::query_scalar("SELECT provider_ref FROM orphaned_links");
    let link_refs: Vec<String> = query.fetch_all(&pool).await.unwrap();
    assert_eq!(link_refs, ["plink_queued"]);
}

#[sqlx::test]
async fn tolerates_a_missing_media_directory(pool: PgPool) {
    let app = TestApp::start(pool).await;
    std::fs::remove_dir_all(&app.state.config.media_directory).unwrap();

    let result = prune_expired_data(&app.state).await;

    assert!(result.is_ok(), "{result:?}");
}
