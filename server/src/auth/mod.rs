//! Accounts and sessions.

mod credentials;
mod extractor;
mod password;
mod routes;
mod session_token;
mod sessions;

pub use routes::build_routes;
pub use session_token::JwtSecret;
pub use sessions::{Session, authenticate_session};
