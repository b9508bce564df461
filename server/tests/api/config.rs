use crate::support::build_config;

fn get_error_message(name: &str, value: &str) -> String {
    let error = build_config(&[(name, value)]).err();
    error.expect("expected a configuration error").to_string()
}

#[test]
fn requires_a_database_url() {
    assert_eq!(
        get_error_message("DATABASE_URL", ""),
        "environment variable DATABASE_URL is required"
    );
}

#[test]
fn requires_a_jwt_secret() {
    assert_eq!(
        get_error_message("JWT_SECRET", ""),
        "environment variable JWT_SECRET is required"
    );
}

#[test]
fn rejects_a_jwt_secret_under_32_bytes() {
    assert_eq!(
        get_error_message("JWT_SECRET", &"x".repeat(31)),
        "environment variable JWT_SECRET is invalid: expected at least 32 bytes, got 31"
    );
}

#[test]
fn binds_to_loopback_by_default() {
    let config = build_config(&[]).unwrap();

    assert_eq!(config.bind_address.to_string(), "127.0.0.1:3000");
}

#[test]
fn rejects_a_bind_address_without_a_port() {
    let message = get_error_message("BIND_ADDRESS", "127.0.0.1");

    assert!(message.contains("BIND_ADDRESS is invalid"), "{message}");
}

#[test]
fn rejects_an_allowed_origin_with_a_path() {
    let message = get_error_message("ALLOWED_ORIGINS", "https://example.com/");

    assert!(message.contains("ALLOWED_ORIGINS is invalid"), "{message}");
}

#[test]
fn requires_a_sender_with_an_smtp_url() {
    assert_eq!(
        get_error_message("SMTP_URL", "smtps://smtp.example.com"),
        "environment variable MAIL_FROM is required"
    );
}

#[test]
fn requires_a_webhook_secret_with_a_stripe_key() {
    assert_eq!(
        get_error_message("STRIPE_SECRET_KEY", "sk_test_key"),
        "environment variable STRIPE_WEBHOOK_SECRET is required"
    );
}
