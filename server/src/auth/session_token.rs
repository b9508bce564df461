//! Session tokens: short-lived JWTs that name a row of `sessions`.

use std::str::FromStr;

use anyhow::ensure;
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::sessions::Session;

const ALGORITHM: Algorithm = Algorithm::HS256;
const MIN_SECRET_BYTES: usize = 32;
const TOKEN_LIFETIME: TimeDelta = TimeDelta::hours(1);

/// The keys derived from `JWT_SECRET`.
pub struct JwtSecret {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl FromStr for JwtSecret {
    type Err = anyhow::Error;

    fn from_str(secret: &str) -> anyhow::Result<Self> {
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "expected at least {MIN_SECRET_BYTES} bytes, got {}",
            secret.len()
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
        })
    }
}

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sub")]
    account_id: Uuid,
    #[serde(rename = "sid")]
    session_id: Uuid,
    /// Makes two tokens issued in the same second differ.
    #[serde(rename = "jti")]
    token_id: Uuid,
    /// Unix time in seconds.
    #[serde(rename = "exp")]
    expires_at: i64,
}

pub fn encode_session_token(secret: &JwtSecret, session: Session) -> anyhow::Result<String> {
    let claims = Claims {
        account_id: session.account_id,
        session_id: session.id,
        token_id: Uuid::new_v4(),
        expires_at: (Utc::now() + TOKEN_LIFETIME).timestamp(),
    };
    let token = jsonwebtoken::encode(&Header::new(ALGORITHM), &claims, &secret.encoding_key)?;
    Ok(token)
}

/// Returns `None` if `token` is malformed, expired or signed with another secret.
pub fn decode_session_token(secret: &JwtSecret, token: &str) -> Option<Session> {
    let validation = Validation::new(ALGORITHM);
    let token_data =
        jsonwebtoken::decode::<Claims>(token, &secret.decoding_key, &validation).ok()?;
    Some(Session {
        id: token_data.claims.session_id,
        account_id: token_data.claims.account_id,
    })
}
