//! API tests over real HTTP, each on a database of its own. They share one binary, because
//! cargo would link every file directly under `tests/` separately.

mod account_deletion;
mod auth;
mod bulk_pull;
mod client_address;
mod config;
mod conflicts;
mod email_change;
mod events;
mod health;
mod http;
mod media;
mod numbers;
mod openapi;
mod password_reset;
mod pruning;
mod pull;
mod push;
mod push_budget;
mod rate_limits;
mod restore;
mod server_records;
mod sessions;
mod support;
