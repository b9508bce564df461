//! Record sync: devices push their changes and pull everyone's in sequence order.

mod bulk_pull;
mod cursor;
mod merge;
mod page;
mod pull;
mod push;
mod push_budget;
mod record_version;
mod socket;
mod store;
mod write_log;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub use push_budget::PushBudget;
pub use record_version::RecordVersion;
pub use store::{WriteOutcome, load_versions, lock_account, write_records};
pub use write_log::{load_latest_entry, prune_write_log};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(push::push_records))
        .routes(routes!(pull::pull_records))
        .routes(routes!(bulk_pull::pull_bulk_page))
        .routes(routes!(socket::open_event_socket))
}
