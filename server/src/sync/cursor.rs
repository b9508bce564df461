//! The pull cursor. Devices treat its text as opaque.

use std::fmt;

use sqlx::PgConnection;
use uuid::Uuid;

use super::write_log;
use crate::error::{ApiError, ApiResult};

pub struct Cursor {
    /// The sequence of the last delivered record.
    pub sequence: i64,
    /// The account's latest write token in the snapshot that the page was read from.
    pub write_token: Uuid,
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}.{}", self.sequence, self.write_token.simple())
    }
}

/// Parses `text` and checks that the account's history still contains the write that it names.
/// After a restore from an older backup it does not, and its sequence may denote other records.
pub async fn verify_cursor(
    connection: &mut PgConnection,
    account_id: Uuid,
    text: &str,
) -> ApiResult<Cursor> {
    let cursor = parse_cursor(text).ok_or(ApiError::CursorInvalid)?;
    match write_log::find_entry(connection, account_id, cursor.write_token).await? {
        Some(entry) if (0..=entry.last_sequence).contains(&cursor.sequence) => Ok(cursor),
        _ => Err(ApiError::CursorInvalid),
    }
}

fn parse_cursor(text: &str) -> Option<Cursor> {
    let (sequence, write_token) = text.split_once('.')?;
    Some(Cursor {
        sequence: sequence.parse().ok()?,
        write_token: write_token.parse().ok()?,
    })
}
