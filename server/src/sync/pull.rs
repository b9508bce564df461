//! `GET /sync/pull`.

use std::io::Write;

use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::page::{PagePosition, PageQuery, PageReader};
use super::record_version::RecordVersion;
use crate::auth::Session;
use crate::entities::SyncRecord;
use crate::error::{ApiResult, ErrorBody};
use crate::http::ascii_json::write_ascii_json;
use crate::http::extract::{Json, Query};
use crate::http::streaming::stream_body;

/// The JSON of a `PullResponse` up to its first record.
const RESPONSE_PREFIX: &[u8] = br#"{"records":["#;

#[derive(Serialize, ToSchema)]
pub struct PullResponse {
    #[schema(value_type = Vec<SyncRecord>)]
    records: Vec<RecordVersion>,
    #[serde(flatten)]
    position: PagePosition,
}

impl PullResponse {
    fn without_records(position: PagePosition) -> Self {
        Self {
            records: Vec::new(),
            position,
        }
    }
}

/// Read the records written after a cursor, in sequence order.
#[utoipa::path(
    get,
    path = "/sync/pull",
    tag = "sync",
    params(PageQuery),
    responses(
        (status = OK, description = "One page of records.", body = PullResponse),
        (status = CONFLICT, description = "`cursor_invalid`", body = ErrorBody),
    )
)]
pub async fn pull_records(
    State(pool): State<PgPool>,
    session: Session,
    Query(query): Query<PageQuery>,
) -> ApiResult<Response> {
    let reader = PageReader::open(&pool, session.account_id, query).await?;
    if reader.is_empty() {
        return Ok(Json(PullResponse::without_records(reader.close().await?)).into_response());
    }
    let body = stream_body(|writer| write_page(reader, writer));
    Ok(([(CONTENT_TYPE, "application/json")], body).into_response())
}

/// Writes a `PullResponse` row by row, so that PostgreSQL and gzip work on the page concurrently.
async fn write_page(mut reader: PageReader, mut writer: impl Write) -> anyhow::Result<()> {
    writer.write_all(RESPONSE_PREFIX)?;
    let mut separator = "";
    reader
        .read_records(|version| {
            writer.write_all(separator.as_bytes())?;
            separator = ",";
            Ok(write_ascii_json(&mut writer, &version)?)
        })
        .await?;

    let response = PullResponse::without_records(reader.close().await?);
    writer.write_all(&serde_json::to_vec(&response)?[RESPONSE_PREFIX.len()..])?;
    Ok(writer.flush()?)
}
