//! Sends queued mail, and retries with exponential backoff until it expires.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use sqlx::PgPool;
use tokio::sync::Notify;
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;

use super::queue::{QueuedMail, delete_mail, lease_next_mail, schedule_retry};
use crate::queue_worker::QueueWorker;

const POLL_INTERVAL: Duration = Duration::from_secs(5);
const SEND_TIMEOUT: Duration = Duration::from_secs(20);
/// Longer than `SEND_TIMEOUT`, so that two workers never send one mail concurrently.
const LEASE_DURATION: Duration = Duration::from_secs(60);
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(5);
/// Caps the retry delay at about 43 minutes.
const MAX_BACKOFF_EXPONENT: i32 = 9;

pub struct MailConfig {
    pub smtp_url: String,
    pub sender: Mailbox,
}

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    wake_signal: Arc<Notify>,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("environment variable SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender: config.sender.clone(),
            wake_signal: Arc::default(),
        })
    }

    pub fn wake_worker(&self) {
        self.wake_signal.notify_one();
    }

    /// Runs until `shutdown_token` is cancelled, and finishes the mail that it is sending.
    pub async fn run_worker(self, pool: PgPool, shutdown_token: CancellationToken) {
        let worker = QueueWorker {
            queue_name: "mail queue",
            poll_interval: POLL_INTERVAL,
            wake_signal: &self.wake_signal,
            shutdown_token: &shutdown_token,
        };
        worker.process_items(|| self.process_next_mail(&pool)).await;
    }

    /// Returns whether a mail was due.
    async fn process_next_mail(&self, pool: &PgPool) -> sqlx::Result<bool> {
        let Some(mail) = lease_next_mail(pool, LEASE_DURATION).await? else {
            return Ok(false);
        };
        let QueuedMail {
            id, attempt_count, ..
        } = mail;
        match self.send_mail(mail).await {
            Ok(()) => delete_mail(pool, id).await?,
            Err(error) => {
                tracing::warn!(mail_id = %id, attempt_count, "cannot send mail: {error}");
                schedule_retry(pool, id, calculate_retry_delay(attempt_count)).await?;
            }
        }
        Ok(true)
    }

    async fn send_mail(&self, mail: QueuedMail) -> anyhow::Result<()> {
        let message = Message::builder()
            // The same in every attempt, so that a mailbox can discard a duplicate.
            .message_id(Some(format!(
                "<{}@{}>",
                mail.id,
                self.sender.email.domain()
            )))
            .from(self.sender.clone())
            .to(mail.recipient.parse()?)
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}

fn calculate_retry_delay(attempt_count: i32) -> Duration {
    let exponent = (attempt_count - 1).clamp(0, MAX_BACKOFF_EXPONENT);
    FIRST_RETRY_DELAY * (1 << exponent)
}
