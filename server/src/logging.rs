//! Structured logs on standard output.

use std::io::{IsTerminal, stdout};
use std::str::FromStr;

use axum::extract::Request;
use tracing::Span;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

const DEFAULT_LOG_FILTER: &str = "info,sqlx=warn,tokio_cron_scheduler=warn";

#[derive(Clone, Copy, Default)]
pub enum LogFormat {
    #[default]
    Json,
    Text,
}

impl FromStr for LogFormat {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        match text {
            "json" => Ok(Self::Json),
            "text" => Ok(Self::Text),
            _ => anyhow::bail!("expected json or text, got {text:?}"),
        }
    }
}

pub fn initialize_logging(format: LogFormat) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    let subscriber = tracing_subscriber::fmt().with_env_filter(filter);
    match format {
        LogFormat::Json => subscriber
            .json()
            .flatten_event(true)
            .with_span_list(false)
            .init(),
        LogFormat::Text => subscriber.with_ansi(stdout().is_terminal()).init(),
    }
}

/// Omits the query string, the headers and the body, which can hold secrets. The `Session`
/// extractor records `account_id`.
pub fn create_request_span(request: &Request) -> Span {
    tracing::info_span!(
        "request",
        request_id = %Uuid::new_v4(),
        method = %request.method(),
        path = request.uri().path(),
        account_id = tracing::field::Empty,
    )
}
