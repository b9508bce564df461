//! Deactivates the links whose amount a push has outdated. It compares the fields that a balance
//! depends on before and after the push, and computes no balance.

use std::collections::{HashMap, HashSet};

use sqlx::PgTransaction;
use uuid::Uuid;

use super::link_store::{StoredLink, enqueue_deactivation, list_active_links};
use crate::entities::billing::{InvoiceData, PaymentData, StoredInvoiceStatus};
use crate::error::ApiResult;
use crate::sync::{RecordVersion, WriteOutcome};

const INVOICE_ENTITY: &str = "invoice";
const PAYMENT_ENTITY: &str = "payment";

#[derive(PartialEq)]
enum BalanceInput {
    Invoice {
        id: Uuid,
        is_void: bool,
        total_cents: i64,
        quote_ids: Vec<Uuid>,
    },
    Payment {
        document_id: Option<Uuid>,
        amount_cents: i64,
        credit_cents: Option<i64>,
    },
}

impl BalanceInput {
    /// The invoice, or for a deposit the quote, whose balance this input affects.
    fn get_document_id(&self) -> Option<Uuid> {
        match self {
            Self::Invoice { id, .. } => Some(*id),
            Self::Payment { document_id, .. } => *document_id,
        }
    }
}

/// Returns whether any deactivation was queued. A push without invoices and payments runs no query.
pub async fn deactivate_outdated_links(
    transaction: &mut PgTransaction<'_>,
    account_id: Uuid,
    outcome: &WriteOutcome,
) -> ApiResult<bool> {
    let has_billing_writes = outcome
        .written
        .iter()
        .any(|version| matches!(version.entity.as_str(), INVOICE_ENTITY | PAYMENT_ENTITY));
    if !has_billing_writes {
        return Ok(false);
    }
    let mut links = list_active_links(transaction, account_id).await?;
    if links.is_empty() {
        return Ok(false);
    }

    let changed_ids = collect_changed_document_ids(outcome, &links)?;
    links.retain(|link| {
        changed_ids.contains(&link.invoice_id)
            || link.quote_ids.iter().any(|id| changed_ids.contains(id))
    });
    for link in &links {
        enqueue_deactivation(transaction, link).await?;
    }
    Ok(!links.is_empty())
}

fn collect_changed_document_ids(
    outcome: &WriteOutcome,
    links: &[StoredLink],
) -> anyhow::Result<HashSet<Uuid>> {
    let linked_ids: HashSet<Uuid> = links.iter().map(|link| link.invoice_id).collect();
    let previous_by_id: HashMap<Uuid, &RecordVersion> = outcome
        .previous
        .iter()
        .map(|version| (version.id, version))
        .collect();
    let relevant_versions = outcome
        .written
        .iter()
        .filter(|version| version.entity == PAYMENT_ENTITY || linked_ids.contains(&version.id));

    let mut changed_ids = HashSet::new();
    for version in relevant_versions {
        let before = match previous_by_id.get(&version.id) {
            Some(previous) => parse_balance_input(previous)?,
            None => None,
        };
        let after = parse_balance_input(version)?;
        if before != after {
            changed_ids.extend(
                before
                    .iter()
                    .chain(&after)
                    .filter_map(BalanceInput::get_document_id),
            );
        }
    }
    Ok(changed_ids)
}

fn parse_balance_input(version: &RecordVersion) -> serde_json::Result<Option<BalanceInput>> {
    if version.deleted_at.is_some() {
        return Ok(None);
    }
    Ok(match version.entity.as_str() {
        INVOICE_ENTITY => {
            let invoice: InvoiceData = serde_json::from_str(version.data.get())?;
            Some(BalanceInput::Invoice {
                id: version.id,
                is_void: invoice.status == StoredInvoiceStatus::Void,
                total_cents: invoice.content.total_cents,
                quote_ids: invoice.quote_ids,
            })
        }
        PAYMENT_ENTITY => {
            let payment: PaymentData = serde_json::from_str(version.data.get())?;
            Some(BalanceInput::Payment {
                document_id: payment.invoice_id.or(payment.quote_id),
                amount_cents: payment.amount_cents,
                credit_cents: payment.credit_cents,
            })
        }
        _ => None,
    })
}
