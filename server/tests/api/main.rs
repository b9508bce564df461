//! API tests over real HTTP, each on a database of its own. They share one binary, because
//! cargo would link every file directly under `tests/` separately.

mod auth;
mod config;
mod conflicts;
mod health;
mod http;
mod numbers;
mod openapi;
mod pull;
mod push;
mod server_records;
mod sessions;
mod support;
