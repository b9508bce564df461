//! Accounts and sessions.

mod account;
mod credentials;
mod devices;
mod extractor;
mod limits;
mod password;
mod password_reset;
mod routes;
mod session_token;
mod sessions;
mod verification;

pub use routes::build_routes;
pub use session_token::JwtSecret;
pub use sessions::{Session, authenticate_session, prune_sessions, verify_session};
