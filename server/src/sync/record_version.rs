//! The storage form of a record.

use anyhow::ensure;
use serde::{Deserialize, Serialize};
use serde_json::value::{RawValue, to_raw_value};
use sqlx::types::Json;
use uuid::Uuid;

use crate::entities::{EntityData, SyncRecord, Timestamp};

const CONFLICT_ENTITY: &str = "syncConflict";
const MAX_RECORD_BYTES: usize = 1024 * 1024;

pub type RawData = Json<Box<RawValue>>;

/// One version of a record. It has the JSON form of `SyncRecord`, but leaves `data` unparsed:
/// `data` is validated once, on the way in, and passed through from then on.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RecordVersion {
    pub entity: String,
    pub id: Uuid,
    pub revision: Uuid,
    pub ancestor_revisions: Vec<Uuid>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub deleted_at: Option<Timestamp>,
    pub data: RawData,
}

impl RecordVersion {
    pub fn is_newer_than(&self, other: &Self) -> bool {
        (self.updated_at, self.revision) > (other.updated_at, other.revision)
    }

    /// Whether `revision` is this version or one of its ancestors.
    pub fn includes_revision(&self, revision: Uuid) -> bool {
        self.revision == revision || self.ancestor_revisions.contains(&revision)
    }

    pub fn is_conflict(&self) -> bool {
        self.entity == CONFLICT_ENTITY
    }

    /// Wraps this version in a `syncConflict` record. The envelope derives from the version alone,
    /// so a device that detects the same conflict creates the same record.
    pub fn to_conflict(&self) -> anyhow::Result<Self> {
        Ok(Self {
            entity: CONFLICT_ENTITY.to_owned(),
            id: self.revision,
            revision: self.revision,
            ancestor_revisions: Vec::new(),
            created_at: self.updated_at,
            updated_at: self.updated_at,
            deleted_at: None,
            data: Json(to_raw_value(self)?),
        })
    }
}

impl TryFrom<&SyncRecord> for RecordVersion {
    type Error = anyhow::Error;

    fn try_from(record: &SyncRecord) -> anyhow::Result<Self> {
        validate_identifiers(record)?;
        let json = serde_json::to_string(record)?;
        ensure!(
            !contains_null_character(&json),
            "data must not contain the character U+0000"
        );
        let version: Self = serde_json::from_str(&json)?;
        // A conflict is measured by the version that it holds, so every valid version can become one.
        let byte_count = if version.is_conflict() {
            version.data.get().len()
        } else {
            json.len()
        };
        ensure!(
            byte_count <= MAX_RECORD_BYTES,
            "record must have at most {MAX_RECORD_BYTES} bytes, got {byte_count}"
        );
        Ok(version)
    }
}

/// A revision doubles as the id of the `syncConflict` record that would preserve its version.
fn validate_identifiers(record: &SyncRecord) -> anyhow::Result<()> {
    match &record.content {
        EntityData::SyncConflict(older) => ensure!(
            record.id == older.revision && record.revision == older.revision,
            "id and revision of a syncConflict must equal data.revision {}",
            older.revision
        ),
        _ => ensure!(record.revision != record.id, "revision must differ from id"),
    }
    Ok(())
}

/// JSONB cannot store U+0000. Escaped backslashes are skipped, because `\\u0000` is ordinary text.
fn contains_null_character(json: &str) -> bool {
    json.split(r"\\").any(|segment| segment.contains(r"\u0000"))
}
