//! The Jackstand server: accounts, sync, media, document numbers and payment links.

pub mod auth;
pub mod config;
pub mod database;
pub mod entities;
pub mod error;
pub mod events;
pub mod health;
pub mod http;
pub mod logging;
pub mod mail;
pub mod media;
pub mod numbers;
pub mod parts;
pub mod payments;
pub mod pruning;
pub mod queue_worker;
pub mod rate_limit;
pub mod restore;
pub mod router;
pub mod server;
pub mod state;
pub mod sync;
