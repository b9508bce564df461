//! Settings read from the environment and validated at start.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::str::FromStr;

use crate::auth::JwtSecret;
use crate::http::cors::AllowedOrigins;

const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 3000);

/// Holds secrets, so it does not implement `Debug`.
pub struct Config {
    pub database_url: String,
    pub jwt_secret: JwtSecret,
    pub bind_address: SocketAddr,
    pub allowed_origins: AllowedOrigins,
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
        })
    }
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
