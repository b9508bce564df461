//! The e-mail that tells the owner what happened on a link.

use std::time::Duration;

use sqlx::PgConnection;

use super::link_store::StoredLink;
use super::records::{Owner, find_invoice};
use crate::mail::{Mail, enqueue_mail};

const TIME_TO_LIVE: Duration = Duration::from_hours(72);

pub enum Notice {
    Paid { amount_cents: i64 },
    Refunded { amount_cents: i64 },
    DebitFailed,
}

pub async fn enqueue_notice(
    connection: &mut PgConnection,
    link: &StoredLink,
    owner: &Owner,
    notice: Notice,
) -> sqlx::Result<()> {
    let bill_to = find_invoice(connection, link.account_id, link.invoice_id)
        .await?
        .and_then(|invoice| invoice.content.bill_to);
    let client_name = bill_to
        .as_ref()
        .map_or("Your client", |client| &client.name);
    let (subject, body) = compose_notice(notice, link, client_name);
    let mail = Mail {
        account_id: link.account_id,
        recipient: owner.email.clone(),
        subject,
        body,
        time_to_live: TIME_TO_LIVE,
    };
    enqueue_mail(connection, mail).await
}

/// Returns the subject and the body.
fn compose_notice(notice: Notice, link: &StoredLink, client_name: &str) -> (String, String) {
    let number = &link.invoice_number;
    match notice {
        Notice::Paid { amount_cents } => {
            let amount = format_dollars(amount_cents);
            (
                format!("{amount} paid on {number}"),
                format!(
                    "{client_name} paid {amount} on invoice {number} through your payment link.\n\n\
                     The payment is already recorded in Jackstand.\n"
                ),
            )
        }
        Notice::Refunded { amount_cents } => {
            let amount = format_dollars(amount_cents);
            (
                format!("{amount} refunded on {number}"),
                format!(
                    "{client_name} was refunded {amount} on invoice {number}.\n\n\
                     The refund is already recorded in Jackstand.\n"
                ),
            )
        }
        Notice::DebitFailed => {
            let amount = format_dollars(link.amount_cents);
            (
                format!("Bank payment failed on {number}"),
                format!(
                    "{client_name} tried to pay {amount} on invoice {number}, but the bank payment \
                     failed.\n\nThat link no longer works. Open the invoice to send a new one.\n"
                ),
            )
        }
    }
}

/// `cents` is not negative.
fn format_dollars(cents: i64) -> String {
    let mut dollars = (cents / 100).to_string();
    for index in (1..dollars.len()).rev().skip(2).step_by(3) {
        dollars.insert(index, ',');
    }
    format!("${dollars}.{:02}", cents % 100)
}

#[cfg(test)]
mod tests {
    use super::format_dollars;

    #[test]
    fn formats_dollars_with_thousands_separators() {
        assert_eq!(
            [50, 99_905, 100_000, 99_999_999].map(format_dollars),
            ["$0.50", "$999.05", "$1,000.00", "$999,999.99"]
        );
    }
}
