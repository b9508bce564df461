//! Scalar types that travel as JSON strings in one fixed format.

use std::fmt;
use std::str::FromStr;

use chrono::{DateTime, Datelike, NaiveDate, SecondsFormat, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const NANOSECONDS_PER_SECOND: u32 = 1_000_000_000;
const MAX_DECIMAL_LENGTH: usize = 40;
const LOCAL_DATE_LENGTH: usize = "YYYY-MM-DD".len();

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum ScalarError {
    #[error("invalid timestamp {0:?}, expected RFC 3339 such as \"2027-01-08T15:04:05.000Z\"")]
    Timestamp(String),
    #[error("invalid date {0:?}, expected YYYY-MM-DD")]
    LocalDate(String),
    #[error("invalid decimal {0:?}, expected digits with an optional sign and fraction")]
    Decimal(String),
}

/// A UTC instant, always written with three decimals so that text order is time order.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[sqlx(transparent)]
#[schema(value_type = String, format = DateTime, examples("2027-01-08T15:04:05.000Z"))]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn now() -> Self {
        Utc::now().into()
    }
}

impl From<DateTime<Utc>> for Timestamp {
    /// Truncates to milliseconds, so that two values compare as their text does.
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant.trunc_subsecs(3))
    }
}

impl From<Timestamp> for DateTime<Utc> {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0
    }
}

impl FromStr for Timestamp {
    type Err = ScalarError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        DateTime::parse_from_rfc3339(text)
            .ok()
            .map(|instant| instant.to_utc())
            // PostgreSQL has no year 0, and a fifth digit would break text order.
            .filter(|instant| (1..=9999).contains(&instant.year()))
            // chrono holds a leap second as excess nanoseconds; JavaScript cannot parse one.
            .filter(|instant| instant.timestamp_subsec_nanos() < NANOSECONDS_PER_SECOND)
            .map(Self::from)
            .ok_or_else(|| ScalarError::Timestamp(text.to_owned()))
    }
}

impl TryFrom<String> for Timestamp {
    type Error = ScalarError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

impl fmt::Display for Timestamp {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.to_string()
    }
}

/// A calendar date in the owner's time zone, as `YYYY-MM-DD`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Date, examples("2027-01-08"))]
pub struct LocalDate(NaiveDate);

impl From<NaiveDate> for LocalDate {
    fn from(date: NaiveDate) -> Self {
        Self(date)
    }
}

impl TryFrom<String> for LocalDate {
    type Error = ScalarError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        match text.parse() {
            // chrono also accepts unpadded fields and years with more than four digits.
            Ok(date) if text.len() == LOCAL_DATE_LENGTH => Ok(Self(date)),
            _ => Err(ScalarError::LocalDate(text)),
        }
    }
}

/// An exact decimal number without an exponent. The server stores it and does no arithmetic on it.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, examples("8.25"))]
pub struct DecimalString(String);

impl TryFrom<String> for DecimalString {
    type Error = ScalarError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let magnitude = text.strip_prefix('-').unwrap_or(&text);
        let has_only_digits = magnitude
            .splitn(2, '.')
            .all(|digits| !digits.is_empty() && digits.bytes().all(|byte| byte.is_ascii_digit()));
        if has_only_digits && text.len() <= MAX_DECIMAL_LENGTH {
            Ok(Self(text))
        } else {
            Err(ScalarError::Decimal(text))
        }
    }
}

impl Default for DecimalString {
    fn default() -> Self {
        Self("0".to_owned())
    }
}
