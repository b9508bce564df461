//! The IP address of the client, with or without reverse proxies.

use std::net::{IpAddr, SocketAddr};
use std::str::FromStr;

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const PRIVATE_NETWORKS: &str =
    "127.0.0.0/8,10.0.0.0/8,172.16.0.0/12,192.168.0.0/16,::1/128,fc00::/7";

/// The networks whose `X-Forwarded-For` entries are believed, parsed from a comma-separated list
/// in CIDR notation, or `none`. The default is the loopback and private ranges.
pub struct TrustedProxies(Vec<IpNet>);

impl Default for TrustedProxies {
    fn default() -> Self {
        PRIVATE_NETWORKS.parse().expect("PRIVATE_NETWORKS is valid")
    }
}

impl FromStr for TrustedProxies {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        if text == "none" {
            return Ok(Self(Vec::new()));
        }
        let networks = text.split(',').map(|network| {
            IpNet::from_str(network.trim())
                .with_context(|| format!("expected a network such as 10.0.0.0/8, got {network:?}"))
        });
        Ok(Self(networks.collect::<anyhow::Result<_>>()?))
    }
}

impl TrustedProxies {
    /// Follows `X-Forwarded-For` from the right while the sender is a trusted proxy. The entries
    /// further left come from the client, which can forge them.
    pub fn resolve_client_address(&self, peer_address: IpAddr, headers: &HeaderMap) -> IpAddr {
        let mut entries = headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|header| header.as_bytes().split(|&byte| byte == b','));
        let mut address = peer_address.to_canonical();
        while self.0.iter().any(|network| network.contains(&address))
            && let Some(forwarded_address) = entries.next_back().and_then(parse_forwarded_entry)
        {
            address = forwarded_address.to_canonical();
        }
        address
    }
}

/// Some proxies append the client's port.
fn parse_forwarded_entry(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    match SocketAddr::from_str(text) {
        Ok(socket_address) => Some(socket_address.ip()),
        Err(_) => text.parse().ok(),
    }
}

pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("router is served without ConnectInfo")?;
        let proxies = &state.config.trusted_proxies;
        Ok(Self(
            proxies.resolve_client_address(peer.ip(), &parts.headers),
        ))
    }
}
