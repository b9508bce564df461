//! The `Stripe-Signature` header: `t=<seconds>,v1=<HMAC-SHA256 of "<t>.<body>">`.

use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

const TOLERANCE_SECONDS: u64 = 300;

/// `header` has several `v1` values while a secret is being rotated; one match is enough.
pub fn is_signature_valid(header: &str, body: &[u8], secret: &str, now_seconds: i64) -> bool {
    let Some(timestamp) = find_values(header, "t=").find_map(|text| text.parse::<i64>().ok())
    else {
        return false;
    };
    if timestamp.abs_diff(now_seconds) > TOLERANCE_SECONDS {
        return false;
    }
    let mac = Hmac::<Sha256>::new_from_slice(secret.as_bytes())
        .expect("HMAC accepts a key of any length")
        .chain_update(format!("{timestamp}."))
        .chain_update(body);
    find_values(header, "v1=")
        .filter_map(|text| hex::decode(text).ok())
        .any(|signature| mac.clone().verify_slice(&signature).is_ok())
}

fn find_values<'a>(header: &'a str, prefix: &'a str) -> impl Iterator<Item = &'a str> {
    header
        .split(',')
        .filter_map(move |pair| pair.strip_prefix(prefix))
}

#[cfg(test)]
mod tests {
    use super::is_signature_valid;

    const SECRET: &str = "whsec_test";
    const TIMESTAMP: i64 = 1_700_000_000;
    const BODY: &[u8] = br#"{"id":"evt_1","object":"event"}"#;
    const HEADER: &str =
        "t=1700000000,v1=4c15fb2a43f93ef61eaa3e0893866d57cad9cad4223242cfb96f362480cb4021";

    #[test]
    fn accepts_a_known_signature() {
        assert!(is_signature_valid(HEADER, BODY, SECRET, TIMESTAMP));
    }

    #[test]
    fn accepts_one_match_among_several_signatures() {
        let header = HEADER.replace(",v1=", ",v1=00ff,v1=");

        assert!(is_signature_valid(&header, BODY, SECRET, TIMESTAMP));
    }

    #[test]
    fn rejects_a_changed_body() {
        assert!(!is_signature_valid(HEADER, b"{}", SECRET, TIMESTAMP));
    }

    #[test]
    fn rejects_another_secret() {
        assert!(!is_signature_valid(HEADER, BODY, "whsec_other", TIMESTAMP));
    }

    #[test]
    fn rejects_a_header_without_a_signature() {
        assert!(!is_signature_valid(
            "t=1700000000,v1=",
            BODY,
            SECRET,
            TIMESTAMP
        ));
    }

    #[test]
    fn expires_a_signature_after_five_minutes() {
        assert!(is_signature_valid(HEADER, BODY, SECRET, TIMESTAMP + 300));
        assert!(!is_signature_valid(HEADER, BODY, SECRET, TIMESTAMP + 301));
    }
}
