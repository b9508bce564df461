//! Photos, receipts and logos: a file on disk and a row of `media_files` each.

mod deletion;
mod routes;
mod storage;
mod upload;

pub use deletion::{delete_queued_media, enqueue_media_deletion};
pub use routes::build_routes;
pub use storage::MediaStorage;
