//! Listing and revoking the sessions of an account's devices.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sessions::{Session, revoke_session};
use crate::entities::Timestamp;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeviceSession {
    id: Uuid,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    device_name: Option<String>,
    created_at: Timestamp,
    /// The last token refresh, which a device in use makes once an hour.
    last_active_at: Timestamp,
    /// Whether this is the calling session.
    is_current: bool,
}

#[derive(Serialize, ToSchema)]
pub struct DeviceSessionList {
    sessions: Vec<DeviceSession>,
}

/// List the account's sessions, most recently active first.
#[utoipa::path(
    get,
    path = "/auth/sessions",
    tag = "auth",
    responses((status = OK, description = "The sessions.", body = DeviceSessionList))
)]
pub async fn list_device_sessions(
    State(pool): State<PgPool>,
    session: Session,
) -> ApiResult<Json<DeviceSessionList>> {
    let sessions = sqlx::query_as!(
        DeviceSession,
        r#"SELECT id, device_name, created_at AS "created_at: Timestamp",
                  refreshed_at AS "last_active_at: Timestamp", id = $2 AS "is_current!"
           FROM sessions
           WHERE account_id = $1
           ORDER BY refreshed_at DESC"#,
        session.account_id,
        session.id,
    )
    .fetch_all(&pool)
    .await?;
    Ok(Json(DeviceSessionList { sessions }))
}

/// Revoke one of the account's sessions and close its WebSockets.
#[utoipa::path(
    delete,
    path = "/auth/sessions/{id}",
    tag = "auth",
    params(("id" = Uuid, Path, description = "The id of the session.")),
    responses((status = NO_CONTENT, description = "The account has no session with this id any more."))
)]
pub async fn revoke_device_session(
    State(pool): State<PgPool>,
    Session { account_id, .. }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    revoke_session(&pool, Session { id, account_id }).await?;
    Ok(StatusCode::NO_CONTENT)
}
