//! Settings read from the environment and validated at start.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use crate::auth::JwtSecret;
use crate::http::client_address::TrustedProxies;
use crate::http::cors::AllowedOrigins;
use crate::logging::LogFormat;
use crate::mail::MailConfig;
use crate::parts::EbayConfig;
use crate::payments::{PaymentsConfig, StripeConfig};

const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 3000);
const DEFAULT_MEDIA_DIRECTORY: &str = "media";
/// Mobile carriers put many phones behind one IP address.
const DEFAULT_AUTH_REQUESTS_PER_ADDRESS: NonZeroU32 = NonZeroU32::new(1000).unwrap();
const DEFAULT_RECONCILIATION_SECONDS: NonZeroU32 = NonZeroU32::new(900).unwrap();

/// Holds secrets, so it does not implement `Debug`.
pub struct Config {
    pub database_url: String,
    pub jwt_secret: JwtSecret,
    pub bind_address: SocketAddr,
    pub allowed_origins: AllowedOrigins,
    pub trusted_proxies: TrustedProxies,
    /// Registration, login and reset requests per client address in 15 minutes.
    pub auth_requests_per_address: NonZeroU32,
    pub media_directory: PathBuf,
    pub mail: Option<MailConfig>,
    pub ebay: Option<EbayConfig>,
    pub payments: Option<PaymentsConfig>,
    pub log_format: LogFormat,
}

#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("environment variable {name} is required")]
    Missing { name: &'static str },
    #[error("environment variable {name} is invalid: {reason}")]
    Invalid { name: &'static str, reason: String },
}

impl Config {
    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> Result<Self, ConfigError> {
        let environment = Environment(variables.into_iter().collect());
        Ok(Self {
            database_url: environment.parse_required("DATABASE_URL")?,
            jwt_secret: environment.parse_required("JWT_SECRET")?,
            bind_address: environment
                .parse_optional("BIND_ADDRESS")?
                .unwrap_or(DEFAULT_BIND_ADDRESS),
            allowed_origins: environment
                .parse_optional("ALLOWED_ORIGINS")?
                .unwrap_or_default(),
            trusted_proxies: environment
                .parse_optional("TRUSTED_PROXIES")?
                .unwrap_or_default(),
            auth_requests_per_address: environment
                .parse_optional("AUTH_REQUESTS_PER_ADDRESS")?
                .unwrap_or(DEFAULT_AUTH_REQUESTS_PER_ADDRESS),
            media_directory: environment
                .parse_optional("MEDIA_DIRECTORY")?
                .unwrap_or_else(|| DEFAULT_MEDIA_DIRECTORY.into()),
            mail: parse_mail_config(&environment)?,
            ebay: parse_ebay_config(&environment)?,
            payments: parse_payments_config(&environment)?,
            log_format: environment
                .parse_optional("LOG_FORMAT")?
                .unwrap_or_default(),
        })
    }
}

fn parse_mail_config(environment: &Environment) -> Result<Option<MailConfig>, ConfigError> {
    let Some(smtp_url) = environment.parse_optional("SMTP_URL")? else {
        return Ok(None);
    };
    let sender = environment.parse_required("MAIL_FROM")?;
    Ok(Some(MailConfig { smtp_url, sender }))
}

fn parse_ebay_config(environment: &Environment) -> Result<Option<EbayConfig>, ConfigError> {
    let Some(client_id) = environment.parse_optional("EBAY_CLIENT_ID")? else {
        return Ok(None);
    };
    Ok(Some(EbayConfig {
        api_url: environment
            .parse_optional("EBAY_API_URL")?
            .unwrap_or_else(EbayConfig::get_production_url),
        client_id,
        client_secret: environment.parse_required("EBAY_CLIENT_SECRET")?,
    }))
}

fn parse_payments_config(environment: &Environment) -> Result<Option<PaymentsConfig>, ConfigError> {
    let Some(secret_key) = environment.parse_optional("STRIPE_SECRET_KEY")? else {
        return Ok(None);
    };
    let reconciliation_seconds = environment
        .parse_optional("PAYMENT_RECONCILIATION_SECONDS")?
        .unwrap_or(DEFAULT_RECONCILIATION_SECONDS);
    Ok(Some(PaymentsConfig {
        stripe: StripeConfig {
            api_url: environment
                .parse_optional("STRIPE_API_URL")?
                .unwrap_or_else(StripeConfig::get_production_url),
            secret_key,
            webhook_secret: environment.parse_required("STRIPE_WEBHOOK_SECRET")?,
        },
        public_url: environment.parse_required("PUBLIC_URL")?,
        reconciliation_interval: Duration::from_secs(reconciliation_seconds.get().into()),
    }))
}

struct Environment(HashMap<String, String>);

impl Environment {
    fn parse_required<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<T, ConfigError> {
        self.parse_optional(name)?
            .ok_or(ConfigError::Missing { name })
    }

    /// An empty variable counts as unset.
    fn parse_optional<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<Option<T>, ConfigError> {
        let Some(text) = self.0.get(name).filter(|text| !text.is_empty()) else {
            return Ok(None);
        };
        T::from_str(text)
            .map(Some)
            .map_err(|error| ConfigError::Invalid {
                name,
                reason: error.to_string(),
            })
    }
}
