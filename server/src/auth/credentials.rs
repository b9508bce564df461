//! The body of a register or login request, and the rules for its fields.

use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

const MAX_EMAIL_BYTES: usize = 254;
const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_DEVICE_NAME_LENGTH: usize = 100;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Credentials {
    /// Case and surrounding whitespace are ignored.
    pub email: String,
    /// At least 8 characters.
    pub password: String,
    /// A label for the session, truncated to 100 characters.
    #[schema(nullable = false)]
    pub device_name: Option<String>,
}

/// Returns the trimmed, lowercase address, or `None` if `text` is not an e-mail address.
pub fn parse_email(text: &str) -> Option<String> {
    let email = text.trim().to_lowercase();
    let options = email_address::Options::default()
        .with_required_tld()
        .without_display_text();
    let is_valid = email.len() <= MAX_EMAIL_BYTES
        && email_address::EmailAddress::parse_with_options(&email, options).is_ok();
    is_valid.then_some(email)
}

pub fn validate_new_password(password: &str) -> ApiResult<()> {
    if password.chars().count() < MIN_PASSWORD_LENGTH {
        return Err(ApiError::InvalidPassword {
            min_length: MIN_PASSWORD_LENGTH,
        });
    }
    Ok(())
}

/// The operating system supplies the name, so an unusual one is cleaned and never blocks a login.
pub fn sanitize_device_name(device_name: &str) -> String {
    device_name
        .chars()
        .filter(|character| !character.is_control())
        .take(MAX_DEVICE_NAME_LENGTH)
        .collect()
}
