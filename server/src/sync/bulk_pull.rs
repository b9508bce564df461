//! `GET /sync/bulk-pull`: the pages of `GET /sync/pull`, in a form that a new device hands to
//! SQLite without parsing it.

use std::io::Write;

use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::IntoResponse;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::page::{PagePosition, PageQuery, PageReader, RecordOrder};
use super::record_version::RecordVersion;
use crate::auth::Session;
use crate::error::{ApiResult, ErrorBody};
use crate::http::ascii_json::write_ascii_json;
use crate::http::extract::Query;
use crate::http::streaming::stream_body;

/// The last line of a bulk page. One line precedes it for each of `entities`: an array of that
/// entity's records as `[id, revision, ancestorRevisions, createdAt, updatedAt, deletedAt, data]`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkPageTrailer {
    entities: Vec<String>,
    record_count: usize,
    #[serde(flatten)]
    position: PagePosition,
}

/// Read the records written after a cursor, grouped by entity.
#[utoipa::path(
    get,
    path = "/sync/bulk-pull",
    tag = "sync",
    params(PageQuery),
    responses(
        (
            status = OK,
            description = "One page of records, as lines of JSON.",
            body = BulkPageTrailer,
            content_type = "application/x-ndjson",
        ),
        (status = CONFLICT, description = "`cursor_invalid`", body = ErrorBody),
    )
)]
pub async fn pull_bulk_page(
    State(pool): State<PgPool>,
    session: Session,
    Query(query): Query<PageQuery>,
) -> ApiResult<impl IntoResponse> {
    let reader = PageReader::open(&pool, session.account_id, query).await?;
    let body = stream_body(|writer| write_page(reader, writer));
    Ok(([(CONTENT_TYPE, "application/x-ndjson")], body))
}

async fn write_page(mut reader: PageReader, mut writer: impl Write) -> anyhow::Result<()> {
    let mut entities = Vec::new();
    let mut record_count = 0;
    reader
        .read_records(RecordOrder::Entity, |version| {
            if entities.last() == Some(&version.entity) {
                writer.write_all(b",")?;
            } else {
                writer.write_all(if entities.is_empty() { b"[" } else { b"]\n[" })?;
                entities.push(version.entity.clone());
            }
            record_count += 1;
            Ok(write_row(&mut writer, version)?)
        })
        .await?;
    if !entities.is_empty() {
        writer.write_all(b"]\n")?;
    }

    let trailer = BulkPageTrailer {
        entities,
        record_count,
        position: reader.close().await?,
    };
    serde_json::to_writer(&mut writer, &trailer)?;
    Ok(writer.flush()?)
}

fn write_row(writer: impl Write, version: RecordVersion) -> serde_json::Result<()> {
    let row = (
        version.id,
        version.revision,
        version.ancestor_revisions,
        version.created_at,
        version.updated_at,
        version.deleted_at,
        version.data,
    );
    write_ascii_json(writer, &row)
}
