//! Spreadsheet imports.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;

use super::Timestamp;

/// `clients` includes their vehicles; `parts` includes their suppliers and opening counts.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportKind {
    Clients,
    Parts,
}

/// One imported file. Each record that it created holds its id as `importBatchId`, so the batch
/// stays small at any file size.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportBatchData {
    pub kind: ImportKind,
    pub file_name: String,
    pub imported_row_count: u32,
    /// Rows left out as duplicates or as invalid.
    pub skipped_row_count: u32,
    /// When the owner undid the import, which deletes its records.
    pub undone_at: Option<Timestamp>,
}
