//! Connects an account to its own merchant account with the provider.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::onboarding_pages::{REFRESH_PATH, RETURN_PATH};
use super::provider::MerchantStatus;
use super::records::load_owner;
use super::{PaymentService, require_service};
use crate::auth::Session;
use crate::error::{ApiResult, ErrorBody};
use crate::http::extract::Json;
use crate::state::AppState;

pub struct Merchant {
    pub provider_ref: String,
    pub status: MerchantStatus,
}

#[derive(Serialize, ToSchema)]
pub struct MerchantResponse {
    status: MerchantStatus,
}

#[derive(Serialize, ToSchema)]
pub struct OnboardingResponse {
    /// The provider's hosted form. It can be opened once.
    url: String,
}

/// Report whether the account can take payments through links.
#[utoipa::path(
    get,
    path = "/payments/merchant",
    tag = "payments",
    responses(
        (status = OK, description = "The provider's current status.", body = MerchantResponse),
        (status = NOT_IMPLEMENTED, description = "`provider_not_configured`", body = ErrorBody),
        (status = BAD_GATEWAY, description = "`provider_unavailable`", body = ErrorBody),
    )
)]
pub async fn get_merchant(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<MerchantResponse>> {
    let service = require_service(&state)?;
    let merchant = find_merchant(&state.pool, service, session.account_id).await?;
    let status = merchant.map_or(MerchantStatus::NotConnected, |merchant| merchant.status);
    Ok(Json(MerchantResponse { status }))
}

/// Start or resume onboarding. The first call creates the merchant account.
#[utoipa::path(
    post,
    path = "/payments/onboarding",
    tag = "payments",
    responses(
        (status = OK, description = "The page to open in a browser.", body = OnboardingResponse),
        (status = NOT_IMPLEMENTED, description = "`provider_not_configured`", body = ErrorBody),
        (status = BAD_GATEWAY, description = "`provider_unavailable`", body = ErrorBody),
    )
)]
pub async fn start_onboarding(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<OnboardingResponse>> {
    let service = require_service(&state)?;
    let merchant_ref = match find_merchant(&state.pool, service, session.account_id).await? {
        Some(merchant) if merchant.status != MerchantStatus::NotConnected => merchant.provider_ref,
        disconnected => {
            create_merchant(&state.pool, service, session.account_id, disconnected).await?
        }
    };
    let base_url = service.public_url.as_str().trim_end_matches('/');
    let return_url = format!("{base_url}{RETURN_PATH}");
    let refresh_url = format!("{base_url}{REFRESH_PATH}");
    let url = service
        .provider
        .create_onboarding_url(&merchant_ref, &return_url, &refresh_url)
        .await?;
    Ok(Json(OnboardingResponse { url }))
}

/// Asks the provider for the status, which can change at any time. Returns `None` if the account
/// has never started onboarding.
pub async fn find_merchant(
    pool: &PgPool,
    service: &PaymentService,
    account_id: Uuid,
) -> ApiResult<Option<Merchant>> {
    let provider_ref = sqlx::query_scalar!(
        "SELECT provider_ref FROM merchants WHERE account_id = $1",
        account_id
    )
    .fetch_optional(pool)
    .await?;
    let Some(provider_ref) = provider_ref else {
        return Ok(None);
    };
    let status = service
        .provider
        .fetch_merchant_status(&provider_ref)
        .await?;
    Ok(Some(Merchant {
        provider_ref,
        status,
    }))
}

pub async fn is_known_merchant(pool: &PgPool, merchant_ref: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM merchants WHERE provider_ref = $1) AS "exists!""#,
        merchant_ref
    )
    .fetch_one(pool)
    .await
}

/// Only `disconnected` is ever replaced, so concurrent calls return the same merchant.
async fn create_merchant(
    pool: &PgPool,
    service: &PaymentService,
    account_id: Uuid,
    disconnected: Option<Merchant>,
) -> ApiResult<String> {
    let owner = load_owner(&mut *pool.acquire().await?, account_id).await?;
    let provider_ref = service
        .provider
        .create_merchant(&owner.email, owner.business_name.as_deref())
        .await?;
    let stored_ref = sqlx::query_scalar!(
        "INSERT INTO merchants (account_id, provider_ref) VALUES ($1, $2)
         ON CONFLICT (account_id) DO UPDATE
         SET provider_ref = CASE merchants.provider_ref WHEN $3 THEN $2 ELSE merchants.provider_ref END
         RETURNING provider_ref",
        account_id,
        provider_ref,
        disconnected.map(|merchant| merchant.provider_ref),
    )
    .fetch_one(pool)
    .await?;
    Ok(stored_ref)
}
