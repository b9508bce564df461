//! The synced records that payment links read and write. The server never edits an invoice.

use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;
use sqlx::types::Json;
use sqlx::{PgConnection, PgTransaction};
use uuid::{Uuid, uuid};

use super::link_store::StoredLink;
use super::provider::Transfer;
use crate::entities::billing::{
    InvoiceData, PaymentData, PaymentLinkData, PaymentLinkStatus, PaymentMethod,
};
use crate::entities::{EntityData, SyncRecord, Timestamp};
use crate::error::ApiResult;
use crate::sync::{load_versions, write_records};

/// Changing it would record every reconciled payment a second time.
const PROVIDER_NAMESPACE: Uuid = uuid!("6f1d0c52-8b7e-4a39-9c44-2e5a7d913b08");

pub struct Owner {
    pub email: String,
    pub business_name: Option<String>,
    /// UTC until the business settings name a known zone.
    pub time_zone: Tz,
}

pub async fn load_owner(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<Owner> {
    let row = sqlx::query!(
        "SELECT email, data ->> 'name' AS business_name, data ->> 'timeZone' AS time_zone
         FROM accounts
         LEFT JOIN records ON account_id = accounts.id AND entity = 'businessSettings'
         WHERE accounts.id = $1",
        account_id,
    )
    .fetch_one(connection)
    .await?;
    let time_zone = row.time_zone.and_then(|name| name.parse().ok());
    Ok(Owner {
        email: row.email,
        business_name: row.business_name,
        time_zone: time_zone.unwrap_or(Tz::UTC),
    })
}

pub async fn find_invoice(
    connection: &mut PgConnection,
    account_id: Uuid,
    invoice_id: Uuid,
) -> sqlx::Result<Option<InvoiceData>> {
    let data = sqlx::query_scalar!(
        r#"SELECT data AS "data: Json<InvoiceData>" FROM records
           WHERE account_id = $1 AND id = $2 AND entity = 'invoice' AND deleted_at IS NULL"#,
        account_id,
        invoice_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(data.map(|Json(invoice)| invoice))
}

/// Whether the link's invoice, or a payment or deposit on it, was written after `sequence`.
pub async fn has_invoice_changed(
    connection: &mut PgConnection,
    link: &StoredLink,
    sequence: i64,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM records
               WHERE account_id = $1 AND sequence > $2
                 AND (id = $3 OR entity = 'payment' AND (
                     (data ->> 'invoiceId')::uuid = $3 OR (data ->> 'quoteId')::uuid = ANY($4)
                 ))
           ) AS "exists!""#,
        link.account_id,
        sequence,
        link.invoice_id,
        &link.quote_ids,
    )
    .fetch_one(connection)
    .await
}

/// Writes the link's record as a successor of the stored version, so that it never conflicts.
pub async fn write_link_record(
    transaction: &mut PgTransaction<'_>,
    link: &StoredLink,
    status: PaymentLinkStatus,
) -> ApiResult<()> {
    let now = Timestamp::now();
    let mut record = SyncRecord {
        id: derive_record_id(&link.provider_ref),
        revision: Uuid::new_v4(),
        ancestor_revisions: Vec::new(),
        created_at: now,
        updated_at: now,
        deleted_at: None,
        content: EntityData::PaymentLink(PaymentLinkData {
            invoice_id: link.invoice_id,
            url: link.url.clone(),
            provider_ref: link.provider_ref.clone(),
            amount_cents: link.amount_cents,
            status,
        }),
    };
    let mut stored = load_versions(transaction, link.account_id, &[record.id]).await?;
    if let Some(previous) = stored.pop() {
        let next_instant = DateTime::<Utc>::from(previous.updated_at) + TimeDelta::milliseconds(1);
        record.ancestor_revisions = previous.ancestor_revisions;
        record.ancestor_revisions.push(previous.revision);
        record.created_at = previous.created_at;
        record.updated_at = now.max(next_instant.into());
    }
    write_records(transaction, link.account_id, &[record]).await
}

pub fn build_payment(invoice_id: Uuid, payment: &Transfer, time_zone: Tz) -> PaymentData {
    let local_time = payment.created_at.with_timezone(&time_zone);
    PaymentData {
        invoice_id: Some(invoice_id),
        quote_id: None,
        amount_cents: payment.amount_cents,
        credit_cents: None,
        credited_invoice_id: None,
        method: PaymentMethod::Link,
        date: local_time.date_naive().into(),
        reference: None,
        provider_ref: Some(payment.provider_ref.clone()),
        payment_group_id: None,
        refunded_payment_id: None,
    }
}

/// Credits the whole refund. The app leaves out any part of the credit that returns an overpayment.
pub fn build_refund(
    invoice_id: Uuid,
    payment: &Transfer,
    refund: &Transfer,
    time_zone: Tz,
) -> PaymentData {
    PaymentData {
        amount_cents: -refund.amount_cents,
        credit_cents: Some(refund.amount_cents),
        refunded_payment_id: Some(derive_record_id(&payment.provider_ref)),
        ..build_payment(invoice_id, refund, time_zone)
    }
}

/// Inserts the record of `transfer` unless any version of it exists, even a deleted one, and
/// returns whether it did. The caller holds the account's lock.
pub async fn insert_payment_once(
    transaction: &mut PgTransaction<'_>,
    account_id: Uuid,
    transfer: &Transfer,
    data: PaymentData,
) -> ApiResult<bool> {
    let id = derive_record_id(&transfer.provider_ref);
    if !load_versions(transaction, account_id, &[id])
        .await?
        .is_empty()
    {
        return Ok(false);
    }
    // The envelope derives from `transfer`, so a server restored from a backup writes the same
    // version that devices already hold.
    let record = SyncRecord {
        id,
        revision: Uuid::new_v5(&id, b"revision"),
        ancestor_revisions: Vec::new(),
        created_at: transfer.created_at.into(),
        updated_at: transfer.created_at.into(),
        deleted_at: None,
        content: EntityData::Payment(data),
    };
    write_records(transaction, account_id, &[record]).await?;
    Ok(true)
}

fn derive_record_id(provider_ref: &str) -> Uuid {
    Uuid::new_v5(&PROVIDER_NAMESPACE, provider_ref.as_bytes())
}
