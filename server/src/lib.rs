//! The Jackstand server: accounts, sync and document numbers for the phone app.

pub mod auth;
pub mod config;
pub mod database;
pub mod entities;
pub mod error;
pub mod health;
pub mod http;
pub mod numbers;
pub mod router;
pub mod state;
pub mod sync;
