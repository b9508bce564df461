//! `POST /webhooks/stripe`.

use axum::body::Bytes;
use axum::extract::State;
use axum::extract::rejection::BytesRejection;
use axum::http::{HeaderMap, StatusCode};
use sqlx::PgPool;

use super::link_store::{StoredLink, find_link};
use super::merchants::is_known_merchant;
use super::provider::{EventSubject, ProviderEvent};
use super::reconciliation::reconcile_link;
use super::{PaymentService, require_service};
use crate::error::{ApiResult, ErrorBody};
use crate::state::AppState;

pub const MAX_BODY_BYTES: usize = 1024 * 1024;

/// Receive an event of a connected Stripe account. `Stripe-Signature` authenticates the request.
#[utoipa::path(
    post,
    path = "/webhooks/stripe",
    tag = "payments",
    security(()),
    request_body(content = Object, content_type = "application/json"),
    responses(
        (status = OK, description = "The event is recorded, or concerns no link."),
        (status = BAD_REQUEST, description = "`invalid_signature` or `invalid_request`", body = ErrorBody),
        (status = BAD_GATEWAY, description = "`provider_unavailable`; Stripe sends the event again.", body = ErrorBody),
    )
)]
pub async fn receive_stripe_event(
    State(state): State<AppState>,
    headers: HeaderMap,
    body: Result<Bytes, BytesRejection>,
) -> ApiResult<StatusCode> {
    let service = require_service(&state)?;
    if let Some(event) = service.provider.parse_event(&headers, &body?)?
        && let Some(link) = find_event_link(&state.pool, service, event).await?
    {
        reconcile_link(&state, service, &link).await?;
    }
    Ok(StatusCode::OK)
}

/// A merchant controls the metadata of its own objects, so only a stored link that belongs to the
/// event's merchant identifies an invoice.
async fn find_event_link(
    pool: &PgPool,
    service: &PaymentService,
    event: ProviderEvent,
) -> ApiResult<Option<StoredLink>> {
    let merchant_ref = &event.merchant_ref;
    if !is_known_merchant(pool, merchant_ref).await? {
        return Ok(None);
    }
    let link_ref = match event.subject {
        EventSubject::Link { link_ref } => Some(link_ref),
        EventSubject::Charge { charge_ref } => {
            service
                .provider
                .find_link_ref(merchant_ref, &charge_ref)
                .await?
        }
    };
    match link_ref {
        Some(link_ref) => Ok(find_link(pool, merchant_ref, &link_ref).await?),
        None => Ok(None),
    }
}
