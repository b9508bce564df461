//! Brings a link's records in line with the provider's current state. Webhooks and the worker both
//! use it, so an event that repeats, arrives out of order or never arrives has the same result.

use anyhow::Context;
use sqlx::PgTransaction;

use super::PaymentService;
use super::link_store::{
    StoredLink, enqueue_deactivation, find_invoice_link, find_link, update_link_status,
};
use super::owner_mail::{Notice, enqueue_notice};
use super::provider::Checkout;
use super::records::{Owner, build_payment, build_refund, insert_payment_once, load_owner};
use crate::entities::billing::PaymentLinkStatus::{self, Active, Deactivated, Paid, Processing};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::sync::lock_account;

pub async fn reconcile_link(
    state: &AppState,
    service: &PaymentService,
    link: &StoredLink,
) -> ApiResult<()> {
    let checkouts = service
        .provider
        .list_checkouts(&link.merchant_ref, &link.provider_ref)
        .await?;
    if checkouts.is_empty() {
        return Ok(());
    }

    let mut transaction = state.pool.begin().await?;
    lock_account(&mut transaction, link.account_id).await?;
    // The status may have changed while the provider was called.
    let link = find_link(&mut *transaction, &link.merchant_ref, &link.provider_ref)
        .await?
        .context("payment link was deleted during reconciliation")?;
    let owner = load_owner(&mut transaction, link.account_id).await?;

    let mut notices = record_transfers(&mut transaction, &link, &owner, &checkouts).await?;
    let status = derive_status(&checkouts);
    // `Paid` is final: a concurrent reconciliation may have read a later state than this one.
    if status != link.status && link.status != Paid {
        update_link_status(&mut transaction, &link, status).await?;
        match status {
            Deactivated => notices.push(Notice::DebitFailed),
            _ => deactivate_replacement_link(&mut transaction, &link).await?,
        }
    }
    if state.mailer.is_some() {
        for notice in notices {
            enqueue_notice(&mut transaction, &link, &owner, notice).await?;
        }
    }
    transaction.commit().await?;

    service.wake_worker();
    if let Some(mailer) = &state.mailer {
        mailer.wake_worker();
    }
    Ok(())
}

/// Returns a notice for each payment and refund that was not recorded before.
async fn record_transfers(
    transaction: &mut PgTransaction<'_>,
    link: &StoredLink,
    owner: &Owner,
    checkouts: &[Checkout],
) -> ApiResult<Vec<Notice>> {
    let mut notices = Vec::new();
    for checkout in checkouts {
        let Checkout::Paid { payment, refunds } = checkout else {
            continue;
        };
        let data = build_payment(link.invoice_id, payment, owner.time_zone);
        if insert_payment_once(transaction, link.account_id, payment, data).await? {
            notices.push(Notice::Paid {
                amount_cents: payment.amount_cents,
            });
        }
        for refund in refunds {
            let data = build_refund(link.invoice_id, payment, refund, owner.time_zone);
            if insert_payment_once(transaction, link.account_id, refund, data).await? {
                notices.push(Notice::Refunded {
                    amount_cents: refund.amount_cents,
                });
            }
        }
    }
    Ok(notices)
}

/// A failed debit has used up the link's single checkout, so the provider has deactivated it.
fn derive_status(checkouts: &[Checkout]) -> PaymentLinkStatus {
    let mut status = Deactivated;
    for checkout in checkouts {
        match checkout {
            Checkout::Paid { .. } => return Paid,
            Checkout::Processing => status = Processing,
            Checkout::Failed => {}
        }
    }
    status
}

/// A client can submit a page that was opened before its link was replaced by a newer one.
async fn deactivate_replacement_link(
    transaction: &mut PgTransaction<'_>,
    link: &StoredLink,
) -> ApiResult<()> {
    match find_invoice_link(transaction, link.account_id, link.invoice_id, Active).await? {
        Some(replacement) => enqueue_deactivation(transaction, &replacement).await,
        None => Ok(()),
    }
}
