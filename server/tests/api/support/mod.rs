mod app;
mod client;
mod device;
mod records;

pub use app::{EMAIL, JWT_SECRET, PASSWORD, TestApp, build_config, start_device};
pub use client::{ApiClient, ApiResponse, send_request};
pub use device::Device;
pub use records::{build_client, build_conflict, build_record, edit_record};
