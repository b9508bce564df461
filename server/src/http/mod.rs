//! Extractors and middleware that every resource shares.

pub mod ascii_json;
pub mod client_address;
pub mod compression;
pub mod cors;
pub mod extract;
pub mod openapi;
pub mod schema_version;
pub mod streaming;
