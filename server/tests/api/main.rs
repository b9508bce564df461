//! API tests over real HTTP, each on a database of its own. They share one binary, because
//! cargo would link every file directly under `tests/` separately.

mod auth;
mod config;
mod conflicts;
mod email_change;
mod events;
mod health;
mod http;
mod mail;
mod media;
mod numbers;
mod openapi;
mod pruning;
mod pull;
mod push;
mod rate_limits;
mod restore;
mod server_records;
mod sessions;
mod support;
