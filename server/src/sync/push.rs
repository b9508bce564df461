//! `POST /sync/push`.

use axum::body::Bytes;
use axum::extract::{DefaultBodyLimit, FromRequest, Request, State};
use axum::http::HeaderMap;
use axum::http::header::CONTENT_LENGTH;
use serde::de::IgnoredAny;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::record_version::RecordVersion;
use super::store::write_versions;
use crate::auth::Session;
use crate::entities::SyncRecord;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extract::Json;
use crate::payments::deactivate_outdated_links;
use crate::state::AppState;

pub const MAX_BODY_BYTES: usize = 16 * 1024 * 1024;
const MAX_RECORD_COUNT: usize = 1000;

#[derive(Deserialize, ToSchema)]
pub struct PushRequest {
    // Parsed one at a time, so that an invalid record cannot fail its batch.
    #[schema(value_type = Vec<SyncRecord>, max_items = 1000)]
    records: Vec<Box<RawValue>>,
}

/// A `PushRequest` whose records are counted and not stored.
#[derive(Deserialize)]
struct CountedPushRequest {
    records: Vec<IgnoredAny>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResponse {
    rejected_records: Vec<RejectedRecord>,
}

/// An invalid record. `id` and `revision` are as pushed, or empty if they could not be read.
#[derive(Serialize, ToSchema)]
struct RejectedRecord {
    id: String,
    revision: String,
    error: String,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct RecordIdentifiers {
    id: String,
    revision: String,
}

/// Store a batch of changed records.
///
/// The newer of the stored and pushed versions is kept. The older one becomes a `syncConflict`
/// record, unless it is an ancestor of the newer one.
#[utoipa::path(
    post,
    path = "/sync/push",
    tag = "sync",
    request_body = PushRequest,
    responses(
        (status = OK, description = "Every record not listed is committed.", body = PushResponse),
        (status = PAYLOAD_TOO_LARGE, description = "`payload_too_large`", body = ErrorBody),
    )
)]
pub async fn push_records(
    State(state): State<AppState>,
    session: Session,
    mut http_request: Request,
) -> ApiResult<Json<PushResponse>> {
    let max_body_bytes = get_max_body_bytes(http_request.headers());
    let _reservation = state
        .push_budget
        .reserve_bytes(session.account_id, max_body_bytes)
        .await?;
    DefaultBodyLimit::max(max_body_bytes).apply(&mut http_request);
    let request = parse_request(Bytes::from_request(http_request, &state).await?)?;

    let mut versions = Vec::with_capacity(request.records.len());
    let mut rejected_records = Vec::new();
    for raw_record in request.records {
        match parse_record(&raw_record) {
            Ok(version) => versions.push(version),
            Err(error) => rejected_records.push(build_rejection(&raw_record, &error)),
        }
    }

    let mut transaction = state.pool.begin().await?;
    let outcome = write_versions(&mut transaction, session.account_id, versions).await?;
    let has_deactivations =
        deactivate_outdated_links(&mut transaction, session.account_id, &outcome).await?;
    transaction.commit().await?;
    if has_deactivations && let Some(payments) = &state.payments {
        payments.wake_worker();
    }
    rejected_records.extend(outcome.entity_changes.iter().map(|change| RejectedRecord {
        id: change.id.to_string(),
        revision: change.revision.to_string(),
        error: change.to_string(),
    }));
    Ok(Json(PushResponse { rejected_records }))
}

fn get_max_body_bytes(headers: &HeaderMap) -> usize {
    headers
        .get(CONTENT_LENGTH)
        .and_then(|value| value.to_str().ok()?.parse().ok())
        .unwrap_or(MAX_BODY_BYTES)
        .min(MAX_BODY_BYTES)
}

/// Counts first: a body of millions of tiny items would take over 20 times its size in memory.
fn parse_request(body: Bytes) -> ApiResult<PushRequest> {
    let axum::Json(CountedPushRequest { records }) = axum::Json::from_bytes(&body)?;
    let record_count = records.len();
    if record_count > MAX_RECORD_COUNT {
        return Err(ApiError::PayloadTooLarge(format!(
            "records must have at most {MAX_RECORD_COUNT} items, got {record_count}"
        )));
    }
    Ok(axum::Json::from_bytes(&body)?.0)
}

fn parse_record(raw_record: &RawValue) -> anyhow::Result<RecordVersion> {
    let record: SyncRecord = serde_json::from_str(raw_record.get())?;
    RecordVersion::try_from(&record)
}

fn build_rejection(raw_record: &RawValue, error: &anyhow::Error) -> RejectedRecord {
    let RecordIdentifiers { id, revision } =
        serde_json::from_str(raw_record.get()).unwrap_or_default();
    RejectedRecord {
        id,
        revision,
        error: error.to_string(),
    }
}
