//! The owner's review of a sync conflict.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConflictOutcome {
    KeptCurrent,
    RestoredOlder,
}

/// Marks an immutable `syncConflict` record as reviewed. Its id is a UUIDv5 of `conflictId`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConflictResolutionData {
    /// Id of the `syncConflict` record.
    pub conflict_id: Uuid,
    pub outcome: ConflictOutcome,
}
