use axum::http::HeaderMap;
use jackstand_server::http::client_address::TrustedProxies;

fn resolve_client_address(peer_address: &str, forwarded_for: &str) -> String {
    let mut headers = HeaderMap::new();
    headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
    TrustedProxies::default()
        .resolve_client_address(peer_address.parse().unwrap(), &headers)
        .to_string()
}

#[test]
fn ignores_the_forwarded_header_of_a_public_peer() {
    assert_eq!(
        resolve_client_address("203.0.113.7", "198.51.100.1"),
        "203.0.113.7"
    );
}

#[test]
fn takes_the_last_public_address_behind_private_proxies() {
    let address = resolve_client_address("10.0.0.2", "198.51.100.1, 203.0.113.7, 10.0.0.1");

    assert_eq!(address, "203.0.113.7");
}
