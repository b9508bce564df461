//! The values that all handlers share.

use std::sync::Arc;

use anyhow::Context;
use axum::extract::FromRef;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use crate::events::EventBus;
use crate::mail::Mailer;
use crate::media::MediaStorage;
use crate::parts::EbayClient;
use crate::payments::PaymentService;
use crate::sync::PushBudget;

/// A handler extracts all of it with `State<AppState>`, or one field, as in `State<PgPool>`.
#[derive(Clone, FromRef)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    /// `None` if `EBAY_CLIENT_ID` is unset.
    pub ebay: Option<Arc<EbayClient>>,
    pub event_bus: EventBus,
    /// `None` if `SMTP_URL` is unset.
    pub mailer: Option<Mailer>,
    pub media_storage: MediaStorage,
    /// `None` if `STRIPE_SECRET_KEY` is unset.
    pub payments: Option<Arc<PaymentService>>,
    pub push_budget: Arc<PushBudget>,
    /// Cancelling it starts a graceful shutdown.
    pub shutdown_token: CancellationToken,
    /// The tasks that a graceful shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        let media_storage = MediaStorage::open(&config.media_directory).with_context(|| {
            format!(
                "cannot write to MEDIA_DIRECTORY {}",
                config.media_directory.display()
            )
        })?;
        let mailer = config.mail.as_ref().map(Mailer::new).transpose()?;
        let ebay = config.ebay.clone().map(EbayClient::new).transpose()?;
        let payments = config
            .payments
            .clone()
            .map(PaymentService::new)
            .transpose()?;
        Ok(Self {
            config: Arc::new(config),
            pool,
            ebay: ebay.map(Arc::new),
            event_bus: EventBus::default(),
            mailer,
            media_storage,
            payments: payments.map(Arc::new),
            push_budget: Arc::default(),
            shutdown_token: CancellationToken::new(),
            tasks: TaskTracker::new(),
        })
    }
}
