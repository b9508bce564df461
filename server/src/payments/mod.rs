//! Payment links: single-use hosted pages on which a client pays an invoice.
//!
//! Only `stripe` knows the provider's API. The other modules use the types in `provider`.

mod deactivation;
mod link_routes;
mod link_store;
mod merchants;
mod onboarding_pages;
mod orphaned_links;
mod owner_mail;
mod provider;
mod reconciliation;
mod records;
mod stripe;
mod webhook;
mod worker;

use std::time::Duration;

use axum::extract::DefaultBodyLimit;
use reqwest::Url;
use tokio::sync::Notify;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

pub use self::deactivation::deactivate_outdated_links;
pub use self::orphaned_links::enqueue_orphaned_links;
use self::stripe::StripeClient;
pub use self::stripe::StripeConfig;
pub use self::worker::run_worker;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(Clone)]
pub struct PaymentsConfig {
    /// The address at which the owner's browser reaches this server after onboarding.
    pub public_url: Url,
    /// The shortest time between two reconciliations of a link.
    pub reconciliation_interval: Duration,
    pub stripe: StripeConfig,
}

pub struct PaymentService {
    provider: StripeClient,
    public_url: Url,
    reconciliation_interval: Duration,
    wake_signal: Notify,
}

impl PaymentService {
    pub fn new(config: PaymentsConfig) -> reqwest::Result<Self> {
        Ok(Self {
            provider: StripeClient::new(config.stripe)?,
            public_url: config.public_url,
            reconciliation_interval: config.reconciliation_interval,
            wake_signal: Notify::new(),
        })
    }

    /// Sends committed deactivations ahead of the next poll.
    pub fn wake_worker(&self) {
        self.wake_signal.notify_one();
    }
}

fn require_service(state: &AppState) -> ApiResult<&PaymentService> {
    state
        .payments
        .as_deref()
        .ok_or(ApiError::ProviderNotConfigured(stripe::PROVIDER_NAME))
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    let webhook_body_limit = DefaultBodyLimit::max(webhook::MAX_BODY_BYTES);
    OpenApiRouter::new()
        .routes(routes!(merchants::get_merchant))
        .routes(routes!(merchants::start_onboarding))
        .routes(routes!(onboarding_pages::show_return_page))
        .routes(routes!(onboarding_pages::show_refresh_page))
        .routes(routes!(
            link_routes::create_payment_link,
            link_routes::deactivate_payment_link
        ))
        .routes(routes!(webhook::receive_stripe_event).layer(webhook_body_limit))
}
