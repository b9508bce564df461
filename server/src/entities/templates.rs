//! Reusable procedures.

use serde::{Deserialize, Serialize};
use serde_with::{apply, skip_serializing_none};
use utoipa::ToSchema;
use uuid::Uuid;

use super::documents::LineItem;

/// A procedure whose content a job copies, so that editing it changes no existing job.
#[skip_serializing_none]
#[apply(Option => #[schema(nullable = false)])]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlueprintData {
    pub title: String,
    /// Each step becomes a task.
    pub steps: Vec<String>,
    /// Markdown source, not HTML. Escape it before it goes into a document.
    pub notes_html: String,
    /// Flat-rate labor, parts and fees for one vehicle.
    #[serde(default)]
    #[schema(required)]
    pub line_items: Vec<LineItem>,
    /// The maintenance templates whose service this procedure performs.
    #[serde(default)]
    #[schema(required)]
    pub maintenance_template_ids: Vec<Uuid>,
    /// Typical duration for one vehicle.
    pub duration_minutes: Option<u32>,
}
