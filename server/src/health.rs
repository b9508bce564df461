//! The readiness probe.

use axum::extract::State;
use serde::Serialize;
use sqlx::{Connection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiResult, ErrorBody};
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

#[derive(Serialize, ToSchema)]
struct HealthResponse {
    /// Always `ok`.
    status: &'static str,
}

/// Report whether the server can reach its database.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    security(()),
    responses(
        (status = OK, description = "The server is ready.", body = HealthResponse),
        (status = SERVICE_UNAVAILABLE, description = "`service_unavailable`", body = ErrorBody),
    )
)]
async fn check_health(State(pool): State<PgPool>) -> ApiResult<Json<HealthResponse>> {
    pool.acquire().await?.ping().await?;
    Ok(Json(HealthResponse { status: "ok" }))
}
