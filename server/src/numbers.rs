//! Invoice and quote numbers, reserved in blocks so that offline devices never assign the same one.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extract::Json;
use crate::state::AppState;

const BLOCK_SIZE: i64 = 20;
const MAX_NEXT_NUMBER: i64 = 999_999_999;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_next_numbers))
        .routes(routes!(set_next_number))
        .routes(routes!(reserve_numbers))
}

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "number_kind", rename_all = "lowercase")]
enum NumberKind {
    Invoice,
    Quote,
}

#[derive(Deserialize, ToSchema)]
struct ReserveNumbersRequest {
    kind: NumberKind,
}

/// An inclusive range of numbers that belongs to one device.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NumberBlock {
    first_number: i64,
    last_number: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SetNextNumberRequest {
    kind: NumberKind,
    #[schema(minimum = 1, maximum = 999999999)]
    next_number: i64,
}

/// The first number of the next block of each kind.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NextNumbers {
    next_invoice_number: i64,
    next_quote_number: i64,
}

/// Reserve the next block of 20 numbers.
#[utoipa::path(
    post,
    path = "/numbers/reserve",
    tag = "numbers",
    request_body = ReserveNumbersRequest,
    responses((status = OK, description = "The reserved block.", body = NumberBlock))
)]
async fn reserve_numbers(
    State(pool): State<PgPool>,
    session: Session,
    Json(request): Json<ReserveNumbersRequest>,
) -> ApiResult<Json<NumberBlock>> {
    let block = sqlx::query_as!(
        NumberBlock,
        r#"UPDATE number_counters
           SET next_number = next_number + $3, last_reserved_number = next_number + $3 - 1
           WHERE account_id = $1 AND kind = $2
           RETURNING next_number - $3 AS "first_number!", last_reserved_number AS last_number"#,
        session.account_id,
        request.kind as NumberKind,
        BLOCK_SIZE,
    )
    .fetch_one(&pool)
    .await?;
    Ok(Json(block))
}

/// Read both counters.
#[utoipa::path(
    get,
    path = "/numbers",
    tag = "numbers",
    responses((status = OK, description = "The counters.", body = NextNumbers))
)]
async fn get_next_numbers(
    State(pool): State<PgPool>,
    session: Session,
) -> ApiResult<Json<NextNumbers>> {
    Ok(Json(load_next_numbers(&pool, session.account_id).await?))
}

/// Move a counter to any number above the last reserved one.
#[utoipa::path(
    put,
    path = "/numbers/next",
    tag = "numbers",
    request_body = SetNextNumberRequest,
    responses(
        (status = OK, description = "The counters after the change.", body = NextNumbers),
        (status = BAD_REQUEST, description = "`invalid_request`", body = ErrorBody),
        (status = CONFLICT, description = "`number_reserved`", body = ErrorBody),
    )
)]
async fn set_next_number(
    State(pool): State<PgPool>,
    session: Session,
    Json(request): Json<SetNextNumberRequest>,
) -> ApiResult<Json<NextNumbers>> {
    let SetNextNumberRequest { kind, next_number } = request;
    if !(1..=MAX_NEXT_NUMBER).contains(&next_number) {
        return Err(ApiError::InvalidRequest(format!(
            "nextNumber must be between 1 and {MAX_NEXT_NUMBER}, got {next_number}"
        )));
    }

    let mut transaction = pool.begin().await?;
    let last_reserved_number = sqlx::query_scalar!(
        "SELECT last_reserved_number FROM number_counters
         WHERE account_id = $1 AND kind = $2
         FOR UPDATE",
        session.account_id,
        kind as NumberKind,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if next_number <= last_reserved_number {
        return Err(ApiError::NumberReserved {
            last_reserved_number,
        });
    }

    sqlx::query!(
        "UPDATE number_counters SET next_number = $3 WHERE account_id = $1 AND kind = $2",
        session.account_id,
        kind as NumberKind,
        next_number,
    )
    .execute(&mut *transaction)
    .await?;
    let next_numbers = load_next_numbers(&mut *transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(Json(next_numbers))
}

/// Creates a new account's counters, one of each kind, starting at 1.
pub async fn create_counters(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO number_counters (account_id, kind)
         SELECT $1, unnest(enum_range(NULL::number_kind))",
        account_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn load_next_numbers(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<NextNumbers> {
    sqlx::query_as!(
        NextNumbers,
        r#"SELECT max(next_number) FILTER (WHERE kind = 'invoice') AS "next_invoice_number!",
                  max(next_number) FILTER (WHERE kind = 'quote') AS "next_quote_number!"
           FROM number_counters
           WHERE account_id = $1"#,
        account_id,
    )
    .fetch_one(executor)
    .await
}
