//! The error type of every route, sent as `{ "code", "message" }`.

use axum::Json;
use axum::extract::multipart::MultipartError;
use axum::extract::rejection::{BytesRejection, JsonRejection, PathRejection, QueryRejection};
use axum::http::header::RETRY_AFTER;
use axum::http::{Method, StatusCode};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

/// A connection exception, insufficient resources such as disk space, and a shutdown or start-up.
const OUTAGE_SQLSTATE_PREFIXES: [&str; 3] = ["080", "53", "57P"];

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("email must be an address of the form name@example.com")]
    InvalidEmail,
    #[error("password must have at least {min_length} characters")]
    InvalidPassword { min_length: usize },
    #[error("code is incorrect, expired or used")]
    InvalidResetCode,
    #[error("webhook signature is missing, incorrect or expired")]
    InvalidSignature,
    #[error("email or password is incorrect")]
    InvalidCredentials,
    #[error("token is missing, invalid, expired or revoked")]
    Unauthorized,
    #[error("{0} does not exist")]
    NotFound(String),
    #[error("route does not accept method {0}")]
    MethodNotAllowed(Method),
    #[error("request timed out")]
    RequestTimeout(#[from] tokio::time::error::Elapsed),
    #[error("an account with this email already exists")]
    EmailTaken,
    #[error("cursor is unknown to this server; pull again without since")]
    CursorInvalid,
    #[error("nextNumber must be greater than {last_reserved_number}, the last reserved number")]
    NumberReserved { last_reserved_number: i64 },
    #[error("account has no active merchant account with the payment provider")]
    MerchantNotActive,
    #[error("invoice cannot have a payment link: {0}")]
    InvoiceNotPayable(&'static str),
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("file must be a JPEG or PNG image")]
    UnsupportedMediaType,
    #[error(
        "X-Schema-Version {client_version} is lower than the server's version {server_version}"
    )]
    UpgradeRequired {
        client_version: u32,
        server_version: u32,
    },
    #[error("rate limit exceeded; retry after {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i64 },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("database is unavailable")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("media storage is unavailable")]
    MediaStorageUnavailable(#[from] std::io::Error),
    #[error("mail is unavailable because SMTP_URL is not set")]
    MailUnavailable,
    #[error("{0} is not configured on this server")]
    ProviderNotConfigured(&'static str),
    #[error("{0} is unavailable")]
    ProviderUnavailable(&'static str, #[source] anyhow::Error),
}

/// Identifies the kind of error. Clients branch on this value, never on `message`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidPassword,
    InvalidResetCode,
    InvalidSignature,
    InvalidCredentials,
    Unauthorized,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    EmailTaken,
    CursorInvalid,
    NumberReserved,
    MerchantNotActive,
    InvoiceNotPayable,
    PayloadTooLarge,
    UnsupportedMediaType,
    UpgradeRequired,
    RateLimited,
    InternalError,
    ServiceUnavailable,
    ProviderNotConfigured,
    ProviderUnavailable,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// A description for developers.
    message: String,
}

impl ApiError {
    fn from_body_rejection(status: StatusCode, message: String) -> Self {
        match status {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge(message),
            _ => Self::InvalidRequest(message),
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        match self {
            Self::InvalidRequest(_) => (StatusCode::BAD_REQUEST, ErrorCode::InvalidRequest),
            Self::InvalidEmail => (StatusCode::BAD_REQUEST, ErrorCode::InvalidEmail),
            Self::InvalidPassword { .. } => (StatusCode::BAD_REQUEST, ErrorCode::InvalidPassword),
            Self::InvalidResetCode => (StatusCode::BAD_REQUEST, ErrorCode::InvalidResetCode),
            Self::InvalidSignature => (StatusCode::BAD_REQUEST, ErrorCode::InvalidSignature),
            Self::InvalidCredentials => (StatusCode::UNAUTHORIZED, ErrorCode::InvalidCredentials),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, ErrorCode::Unauthorized),
            Self::NotFound(_) => (StatusCode::NOT_FOUND, ErrorCode::NotFound),
            Self::MethodNotAllowed(_) => {
                (StatusCode::METHOD_NOT_ALLOWED, ErrorCode::MethodNotAllowed)
            }
            Self::RequestTimeout(_) => (StatusCode::REQUEST_TIMEOUT, ErrorCode::RequestTimeout),
            Self::EmailTaken => (StatusCode::CONFLICT, ErrorCode::EmailTaken),
            Self::CursorInvalid => (StatusCode::CONFLICT, ErrorCode::CursorInvalid),
            Self::NumberReserved { .. } => (StatusCode::CONFLICT, ErrorCode::NumberReserved),
            Self::MerchantNotActive => (StatusCode::CONFLICT, ErrorCode::MerchantNotActive),
            Self::InvoiceNotPayable(_) => (StatusCode::CONFLICT, ErrorCode::InvoiceNotPayable),
            Self::PayloadTooLarge(_) => (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::PayloadTooLarge),
            Self::UnsupportedMediaType => (
                StatusCode::UNSUPPORTED_MEDIA_TYPE,
                ErrorCode::UnsupportedMediaType,
            ),
            Self::UpgradeRequired { .. } => {
                (StatusCode::UPGRADE_REQUIRED, ErrorCode::UpgradeRequired)
            }
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, ErrorCode::InternalError),
            Self::DatabaseUnavailable(_)
            | Self::MediaStorageUnavailable(_)
            | Self::MailUnavailable => (
                StatusCode::SERVICE_UNAVAILABLE,
                ErrorCode::ServiceUnavailable,
            ),
            Self::ProviderNotConfigured(_) => (
                StatusCode::NOT_IMPLEMENTED,
                ErrorCode::ProviderNotConfigured,
            ),
            Self::ProviderUnavailable(..) => {
                (StatusCode::BAD_GATEWAY, ErrorCode::ProviderUnavailable)
            }
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let message = self.to_string();
        let retry_header = match self {
            Self::RateLimited {
                retry_after_seconds,
            } => Some([(RETRY_AFTER, retry_after_seconds)]),
            _ => None,
        };
        if status.is_server_error() {
            // The chain of causes goes to the log only; the response carries the summary.
            tracing::error!("{:#}", anyhow::Error::new(self));
        }
        (status, retry_header, Json(ErrorBody { code, message })).into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_database_outage(&error) {
            Self::DatabaseUnavailable(error)
        } else {
            Self::Internal(error.into())
        }
    }
}

fn is_database_outage(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolClosed | sqlx::Error::PoolTimedOut => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|sqlstate| {
            OUTAGE_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| sqlstate.starts_with(prefix))
        }),
        _ => false,
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        Self::from_body_rejection(rejection.status(), rejection.body_text())
    }
}

impl From<BytesRejection> for ApiError {
    fn from(rejection: BytesRejection) -> Self {
        Self::from_body_rejection(rejection.status(), rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        Self::from_body_rejection(error.status(), error.body_text())
    }
}
