//! The rate limits of registration, login and password reset.

use std::net::IpAddr;
use std::time::Duration;

use ipnet::Ipv6Net;

use crate::error::ApiResult;
use crate::http::client_address::ClientAddress;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

/// One subscriber controls a whole network of this size.
const IPV6_PREFIX_LENGTH: u8 = 64;

/// Per e-mail address, whether or not it has an account.
pub const FAILED_LOGIN_LIMIT: RateLimit = RateLimit {
    name: "failed_login",
    max_attempt_count: 10,
    window: Duration::from_mins(15),
};

/// Per e-mail address, whether or not it has an account.
pub const RESET_REQUEST_LIMIT: RateLimit = RateLimit {
    name: "reset_request",
    max_attempt_count: 3,
    window: Duration::from_mins(15),
};

/// Counts a request against `AUTH_REQUESTS_PER_ADDRESS`.
pub async fn count_address_request(state: &AppState, address: ClientAddress) -> ApiResult<()> {
    let limit = RateLimit {
        name: "address",
        max_attempt_count: state.config.auth_requests_per_address.get().into(),
        window: Duration::from_mins(15),
    };
    let subject = match address.0 {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_PREFIX_LENGTH)
            .trunc()
            .to_string(),
    };
    limit.count_attempt(&state.pool, &subject).await
}
