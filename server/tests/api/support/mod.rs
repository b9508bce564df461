mod app;
mod client;
mod database;
mod device;
mod records;
mod smtp;

pub use app::{EMAIL, JWT_SECRET, PASSWORD, TestApp, build_config, start_device};
pub use client::{ApiClient, ApiResponse, send_request};
pub use database::{count_rows, execute_sql};
pub use device::{Device, JPEG_BYTES};
pub use records::{build_client, build_conflict, build_record, edit_record};
pub use smtp::SmtpStub;
