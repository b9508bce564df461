//! The `/media` routes.

use std::io::ErrorKind;

use axum::body::Body;
use axum::extract::multipart::MultipartRejection;
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::header::{CONTENT_LENGTH, CONTENT_TYPE, X_CONTENT_TYPE_OPTIONS};
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use tokio_util::io::ReaderStream;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;
use uuid::Uuid;

use super::upload::{MAX_FILE_BYTES, Upload, receive_upload};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;

/// Leaves room for the multipart boundaries and headers.
const MAX_UPLOAD_BODY_BYTES: usize = MAX_FILE_BYTES + 1024 * 1024;
const MAX_ID_COUNT: usize = 1000;
const DOWNLOAD_CHUNK_BYTES: usize = 64 * 1024;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_media).layer(DefaultBodyLimit::max(MAX_UPLOAD_BODY_BYTES)))
        .routes(routes!(download_media))
        .routes(routes!(list_missing_media))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct UploadQuery {
    /// The id to store the file under. The default is derived from the file's content.
    remote_id: Option<Uuid>,
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "documents a body that is streamed, not deserialized"
)]
struct UploadForm {
    /// A JPEG or PNG image of at most 10 MiB.
    #[schema(format = Binary)]
    file: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UploadResponse {
    remote_id: Uuid,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MediaIds {
    #[schema(max_items = 1000)]
    remote_ids: Vec<Uuid>,
}

/// Store an image. A stored file is immutable, so a repeated upload changes nothing.
#[utoipa::path(
    post,
    path = "/media",
    tag = "media",
    params(UploadQuery),
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The file is durably stored.", body = UploadResponse),
        (status = PAYLOAD_TOO_LARGE, description = "`payload_too_large`", body = ErrorBody),
        (status = UNSUPPORTED_MEDIA_TYPE, description = "`unsupported_media_type`", body = ErrorBody),
    )
)]
async fn upload_media(
    State(state): State<AppState>,
    Session { account_id, .. }: Session,
    Query(query): Query<UploadQuery>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<UploadResponse>> {
    let multipart =
        multipart.map_err(|rejection| ApiError::InvalidRequest(rejection.body_text()))?;
    let upload = receive_upload(&state.media_storage, multipart).await?;
    let remote_id = query
        .remote_id
        .unwrap_or_else(|| Uuid::new_v5(&account_id, &upload.content_hash));
    let is_stored = find_missing_ids(&state, account_id, &[remote_id])
        .await?
        .is_empty();
    if !is_stored {
        store_upload(&state, account_id, remote_id, upload).await?;
    }
    Ok(Json(UploadResponse { remote_id }))
}

/// Read one of the account's images.
#[utoipa::path(
    get,
    path = "/media/{id}",
    tag = "media",
    params(("id" = Uuid, Path, description = "The `remoteId` of an upload.")),
    responses(
        (status = OK, description = "The image.", content(("image/jpeg"), ("image/png"))),
        (status = NOT_FOUND, description = "`not_found`", body = ErrorBody),
    )
)]
async fn download_media(
    State(state): State<AppState>,
    Session { account_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let build_not_found_error = || ApiError::NotFound(format!("media file {id}"));
    let content_type = sqlx::query_scalar!(
        "SELECT content_type FROM media_files WHERE account_id = $1 AND id = $2",
        account_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_not_found_error)?;
    let path = state.media_storage.get_file_path(account_id, id);
    let file = match tokio::fs::File::open(path).await {
        Err(error) if error.kind() == ErrorKind::NotFound => return Err(build_not_found_error()),
        result => result?,
    };

    let headers = [
        (CONTENT_TYPE, content_type),
        (CONTENT_LENGTH, file.metadata().await?.len().to_string()),
        (X_CONTENT_TYPE_OPTIONS, "nosniff".to_owned()),
    ];
    let stream = ReaderStream::with_capacity(file, DOWNLOAD_CHUNK_BYTES);
    Ok((headers, Body::from_stream(stream)))
}

/// Find the files that a device has to upload again, as after a restore of the server.
#[utoipa::path(
    post,
    path = "/media/missing",
    tag = "media",
    request_body = MediaIds,
    responses(
        (status = OK, description = "The requested ids that are not stored.", body = MediaIds),
        (status = PAYLOAD_TOO_LARGE, description = "`payload_too_large`", body = ErrorBody),
    )
)]
async fn list_missing_media(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<MediaIds>,
) -> ApiResult<Json<MediaIds>> {
    let id_count = request.remote_ids.len();
    if id_count > MAX_ID_COUNT {
        return Err(ApiError::PayloadTooLarge(format!(
            "remoteIds must have at most {MAX_ID_COUNT} items, got {id_count}"
        )));
    }
    let remote_ids = find_missing_ids(&state, session.account_id, &request.remote_ids).await?;
    Ok(Json(MediaIds { remote_ids }))
}

/// Returns those of `ids` that lack their row or their file.
async fn find_missing_ids(
    state: &AppState,
    account_id: Uuid,
    ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    let row_ids = sqlx::query_scalar!(
        "SELECT id FROM media_files WHERE account_id = $1 AND id = ANY($2)",
        account_id,
        ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let mut missing_ids = Vec::new();
    for &id in ids {
        let path = state.media_storage.get_file_path(account_id, id);
        if !row_ids.contains(&id) || !tokio::fs::try_exists(path).await? {
            missing_ids.push(id);
        }
    }
    Ok(missing_ids)
}

/// The row commits after the file is durable, and its lock delays a deletion of the account.
async fn store_upload(
    state: &AppState,
    account_id: Uuid,
    id: Uuid,
    upload: Upload,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO media_files (account_id, id, content_type, byte_count) VALUES ($1, $2, $3, $4)
         ON CONFLICT (account_id, id) DO UPDATE
         SET content_type = excluded.content_type, byte_count = excluded.byte_count",
        account_id,
        id,
        upload.content_type,
        upload.byte_count as i64,
    )
    .execute(&mut *transaction)
    .await?;
    state
        .media_storage
        .persist_file(upload.file, account_id, id)
        .await?;
    Ok(transaction.commit().await?)
}
