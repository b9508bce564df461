//! `GET /sync/bulk-pull`: the pages of `GET /sync/pull`, in a form that a new device hands to
//! SQLite without parsing it.

use std::collections::BTreeMap;
use std::io::{self, Write};

use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::IntoResponse;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::page::{PagePosition, PageQuery, PageReader};
use super::record_version::RecordVersion;
use crate::auth::Session;
use crate::error::{ApiResult, ErrorBody};
use crate::http::ascii_json::write_ascii_json;
use crate::http::extract::Query;
use crate::http::streaming::stream_body;

/// An entity's records are written once they reach this size, so that gzip starts before the page ends.
const LINE_BYTES: usize = 16 * 1024;

/// The last line of a bulk page. Each line before it is an object that maps the header of each of one
/// entity's records to its `data`. A header is `id`, `revision`, `createdAt`, `updatedAt`, `deletedAt`
/// if the record has one, and `ancestorRevisions` as JSON, with no separators.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkPageTrailer {
    /// The entity of each line, in order. An entity can have several lines.
    line_entities: Vec<String>,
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
    let mut line_entities = Vec::new();
    let mut flush_line = |entity: &str, line: &mut Vec<u8>| -> io::Result<()> {
        line_entities.push(entity.to_owned());
        writer.write_all(line)?;
        line.clear();
        writer.write_all(b"}\n")
    };

    let mut open_lines = BTreeMap::<String, Vec<u8>>::new();
    let mut record_count = 0;
    reader
        .read_records(|version| {
            let line = open_lines.entry(version.entity.clone()).or_default();
            line.push(if line.is_empty() { b'{' } else { b',' });
            write_member(line, &version)?;
            record_count += 1;
            if line.len() >= LINE_BYTES {
                flush_line(&version.entity, line)?;
            }
            Ok(())
        })
        .await?;
    for (entity, line) in &mut open_lines {
        if !line.is_empty() {
            flush_line(entity, line)?;
        }
    }

    let trailer = BulkPageTrailer {
        line_entities,
        record_count,
        position: reader.close().await?,
    };
    serde_json::to_writer(&mut writer, &trailer)?;
    Ok(writer.flush()?)
}

fn write_member(line: &mut Vec<u8>, version: &RecordVersion) -> serde_json::Result<()> {
    serde_json::to_writer(&mut *line, &format_header(version)?)?;
    line.push(b':');
    write_ascii_json(line, &version.data)
}

/// A UUID has 36 characters and a timestamp 24, so SQLite reads the fields at fixed offsets.
fn format_header(version: &RecordVersion) -> serde_json::Result<String> {
    let fields = [
        version.id.into(),
        version.revision.into(),
        version.created_at.into(),
        version.updated_at.into(),
        version.deleted_at.map(String::from).unwrap_or_default(),
        serde_json::to_string(&version.ancestor_revisions)?,
    ];
    Ok(fields.concat())
}
