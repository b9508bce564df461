//! Creates and deactivates an invoice's link. An invoice has at most one active link.

use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::link_store::{StoredLink, enqueue_deactivation, find_invoice_link, insert_link};
use super::merchants::find_merchant;
use super::provider::{LinkRequest, MerchantStatus};
use super::records::{find_invoice, has_invoice_changed};
use super::{PaymentService, require_service};
use crate::auth::Session;
use crate::entities::billing::PaymentLinkStatus::{Active, Processing};
use crate::entities::billing::StoredInvoiceStatus;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extract::{Json, Path};
use crate::state::AppState;
use crate::sync::{load_latest_entry, lock_account};

const AMOUNT_RANGE_CENTS: RangeInclusive<i64> = 50..=99_999_999;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentLinkRequest {
    /// The invoice's balance, which the app computes after a sync.
    #[schema(minimum = 50, maximum = 99999999)]
    amount_cents: i64,
}

#[derive(Serialize, ToSchema)]
pub struct PaymentLinkResponse {
    url: String,
    /// The provider's id for the link.
    #[serde(rename = "ref")]
    provider_ref: String,
}

impl From<StoredLink> for PaymentLinkResponse {
    fn from(link: StoredLink) -> Self {
        Self {
            url: link.url,
            provider_ref: link.provider_ref,
        }
    }
}

struct PayableInvoice {
    number: String,
    quote_ids: Vec<Uuid>,
}

/// Get a single-use link for an invoice.
///
/// An active link for the same amount is returned again. One for another amount is deactivated.
#[utoipa::path(
    post,
    path = "/invoices/{id}/payment-link",
    tag = "payments",
    params(("id" = Uuid, Path, description = "The invoice's record id.")),
    request_body = PaymentLinkRequest,
    responses(
        (status = OK, description = "The invoice's active link.", body = PaymentLinkResponse),
        (status = BAD_REQUEST, description = "`invalid_request`", body = ErrorBody),
        (status = NOT_FOUND, description = "`not_found`", body = ErrorBody),
        (status = CONFLICT, description = "`merchant_not_active` or `invoice_not_payable`", body = ErrorBody),
        (status = NOT_IMPLEMENTED, description = "`provider_not_configured`", body = ErrorBody),
        (status = BAD_GATEWAY, description = "`provider_unavailable`", body = ErrorBody),
    )
)]
pub async fn create_payment_link(
    State(state): State<AppState>,
    Session { account_id, .. }: Session,
    Path(invoice_id): Path<Uuid>,
    Json(PaymentLinkRequest { amount_cents }): Json<PaymentLinkRequest>,
) -> ApiResult<Json<PaymentLinkResponse>> {
    if !AMOUNT_RANGE_CENTS.contains(&amount_cents) {
        return Err(ApiError::InvalidRequest(format!(
            "amountCents must be in {AMOUNT_RANGE_CENTS:?}, got {amount_cents}"
        )));
    }
    let service = require_service(&state)?;

    let mut connection = state.pool.acquire().await?;
    let latest_write = load_latest_entry(&mut connection, account_id).await?;
    let invoice =
        load_payable_invoice(&mut connection, account_id, invoice_id, amount_cents).await?;
    let active_link = find_invoice_link(&mut connection, account_id, invoice_id, Active).await?;
    // No connection or lock is held while the provider is called.
    drop(connection);

    let merchant_ref = find_merchant(&state.pool, service, account_id)
        .await?
        .filter(|merchant| merchant.status == MerchantStatus::Active)
        .ok_or(ApiError::MerchantNotActive)?
        .provider_ref;
    if let Some(link) = active_link.filter(|link| is_reusable(link, &merchant_ref, amount_cents)) {
        return Ok(Json(link.into()));
    }

    let request = LinkRequest {
        invoice_id,
        invoice_number: &invoice.number,
        amount_cents,
    };
    let hosted_link = service
        .provider
        .create_link(&merchant_ref, &request)
        .await?;
    let link = StoredLink {
        provider_ref: hosted_link.provider_ref,
        account_id,
        merchant_ref,
        invoice_id,
        invoice_number: invoice.number,
        quote_ids: invoice.quote_ids,
        url: hosted_link.url,
        amount_cents,
        status: Active,
    };
    let link = activate_link(&state.pool, service, link, latest_write.last_sequence).await?;
    Ok(Json(link.into()))
}

/// Deactivate an invoice's active link, if it has one.
#[utoipa::path(
    delete,
    path = "/invoices/{id}/payment-link",
    tag = "payments",
    params(("id" = Uuid, Path, description = "The invoice's record id.")),
    responses(
        (status = NO_CONTENT, description = "The deactivation is queued."),
        (status = NOT_IMPLEMENTED, description = "`provider_not_configured`", body = ErrorBody),
    )
)]
pub async fn deactivate_payment_link(
    State(state): State<AppState>,
    Session { account_id, .. }: Session,
    Path(invoice_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let service = require_service(&state)?;
    let mut transaction = state.pool.begin().await?;
    lock_account(&mut transaction, account_id).await?;
    if let Some(link) = find_invoice_link(&mut transaction, account_id, invoice_id, Active).await? {
        enqueue_deactivation(&mut transaction, &link).await?;
    }
    transaction.commit().await?;
    service.wake_worker();
    Ok(StatusCode::NO_CONTENT)
}

fn is_reusable(link: &StoredLink, merchant_ref: &str, amount_cents: i64) -> bool {
    link.merchant_ref == merchant_ref && link.amount_cents == amount_cents
}

async fn load_payable_invoice(
    connection: &mut PgConnection,
    account_id: Uuid,
    invoice_id: Uuid,
    amount_cents: i64,
) -> ApiResult<PayableInvoice> {
    let invoice = find_invoice(connection, account_id, invoice_id)
        .await?
        .ok_or_else(|| ApiError::NotFound(format!("invoice {invoice_id}")))?;
    let Some(number) = invoice.number else {
        return Err(ApiError::InvoiceNotPayable("it has no number"));
    };
    if invoice.status == StoredInvoiceStatus::Void {
        return Err(ApiError::InvoiceNotPayable("its status is void"));
    }
    if amount_cents > invoice.content.total_cents {
        return Err(ApiError::InvoiceNotPayable(
            "amountCents exceeds totalCents",
        ));
    }
    let processing_link = find_invoice_link(connection, account_id, invoice_id, Processing).await?;
    if processing_link.is_some() {
        return Err(ApiError::InvoiceNotPayable("a bank debit is processing"));
    }
    Ok(PayableInvoice {
        number,
        quote_ids: invoice.quote_ids,
    })
}

/// Makes `link` the invoice's active link, unless a write after `checked_sequence` has outdated it
/// or a concurrent request has stored an equal one. A link that is not stored is never disclosed.
async fn activate_link(
    pool: &PgPool,
    service: &PaymentService,
    link: StoredLink,
    checked_sequence: i64,
) -> ApiResult<StoredLink> {
    let mut transaction = pool.begin().await?;
    lock_account(&mut transaction, link.account_id).await?;
    if has_invoice_changed(&mut transaction, &link, checked_sequence).await? {
        return Err(ApiError::InvoiceNotPayable("it changed during the request"));
    }
    let active_link =
        find_invoice_link(&mut transaction, link.account_id, link.invoice_id, Active).await?;
    if let Some(active_link) = active_link {
        if is_reusable(&active_link, &link.merchant_ref, link.amount_cents) {
            return Ok(active_link);
        }
        enqueue_deactivation(&mut transaction, &active_link).await?;
    }
    insert_link(&mut transaction, &link, service.reconciliation_interval).await?;
    transaction.commit().await?;
    service.wake_worker();
    Ok(link)
}
