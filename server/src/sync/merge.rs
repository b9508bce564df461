//! Decides which version of each record is kept, and which become conflicts. Performs no I/O.

use std::collections::HashMap;

use uuid::Uuid;

use super::record_version::RecordVersion;

/// A version with another entity than its record has. A device has one table per entity, so it
/// would keep both versions.
#[derive(Debug, thiserror::Error)]
#[error("entity of record {id} must stay {expected_entity}, got {entity}")]
pub struct EntityChange {
    pub id: Uuid,
    pub revision: Uuid,
    entity: String,
    expected_entity: String,
}

/// Merges `incoming`, in order, into `stored`, which holds the stored record for each incoming
/// `id` and `revision` that has one.
///
/// Returns the versions to write, in sequence order and with each id at most once, and the
/// versions that were refused.
pub fn merge_versions(
    stored: Vec<RecordVersion>,
    incoming: Vec<RecordVersion>,
) -> anyhow::Result<(Vec<RecordVersion>, Vec<EntityChange>)> {
    let mut state = MergeState::new(stored);
    let mut entity_changes = Vec::new();
    for version in incoming {
        match state.find_entity_change(&version) {
            Some(entity_change) => entity_changes.push(entity_change),
            None => state.merge_version(version)?,
        }
    }
    Ok((state.into_writes(), entity_changes))
}

struct MergeState {
    versions_by_id: HashMap<Uuid, RecordVersion>,
    /// In write order. An id that occurs more than once is sequenced at its last occurrence.
    written_ids: Vec<Uuid>,
}

impl MergeState {
    fn new(stored: Vec<RecordVersion>) -> Self {
        Self {
            versions_by_id: stored
                .into_iter()
                .map(|version| (version.id, version))
                .collect(),
            written_ids: Vec::new(),
        }
    }

    fn find_entity_change(&self, incoming: &RecordVersion) -> Option<EntityChange> {
        let current = self.versions_by_id.get(&incoming.id)?;
        (current.entity != incoming.entity).then(|| EntityChange {
            id: incoming.id,
            revision: incoming.revision,
            entity: incoming.entity.clone(),
            expected_entity: current.entity.clone(),
        })
    }

    fn merge_version(&mut self, incoming: RecordVersion) -> anyhow::Result<()> {
        let Some(current) = self.versions_by_id.get(&incoming.id) else {
            self.write_version(incoming);
            return Ok(());
        };
        // Revisions and conflict records are immutable.
        if current.revision == incoming.revision || current.is_conflict() {
            return Ok(());
        }

        if incoming.is_newer_than(current) {
            if self.is_new_conflict(current, &incoming) {
                self.write_version(current.to_conflict()?);
            }
            self.write_version(incoming);
        } else if self.is_new_conflict(&incoming, current) {
            self.write_version(incoming.to_conflict()?);
            // Sequences the current version again, so that it follows its conflict.
            self.written_ids.push(incoming.id);
        }
        Ok(())
    }

    fn is_new_conflict(&self, older: &RecordVersion, newer: &RecordVersion) -> bool {
        let is_preserved = self.versions_by_id.contains_key(&older.revision);
        !newer.includes_revision(older.revision) && !is_preserved
    }

    fn write_version(&mut self, version: RecordVersion) {
        self.written_ids.push(version.id);
        self.versions_by_id.insert(version.id, version);
    }

    fn into_writes(mut self) -> Vec<RecordVersion> {
        let mut writes: Vec<_> = self
            .written_ids
            .iter()
            .rev()
            .filter_map(|id| self.versions_by_id.remove(id))
            .collect();
        writes.reverse();
        writes
    }
}
