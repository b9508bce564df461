//! The pages that lead from the provider's onboarding back to the app. The provider redirects only
//! to web addresses, so it cannot open the app itself.

use axum::response::Html;

pub const RETURN_PATH: &str = "/payments/onboarding/return";
pub const REFRESH_PATH: &str = "/payments/onboarding/refresh";

const PAGE_TEMPLATE: &str = include_str!("onboarding_page.html");

/// The page after the owner leaves onboarding, whether or not it is complete.
#[utoipa::path(
    get,
    path = RETURN_PATH,
    tag = "payments",
    security(()),
    responses((status = OK, description = "A link to the app.", content_type = "text/html", body = String))
)]
pub async fn show_return_page() -> Html<String> {
    render_page(
        "Your details are saved",
        "Go back to the app to see whether you can take card payments yet.",
    )
}

/// The page after an onboarding address has expired or been used.
#[utoipa::path(
    get,
    path = REFRESH_PATH,
    tag = "payments",
    security(()),
    responses((status = OK, description = "A link to the app.", content_type = "text/html", body = String))
)]
pub async fn show_refresh_page() -> Html<String> {
    render_page(
        "This page has expired",
        "Go back to the app and tap “Continue setup” to pick up where you left off.",
    )
}

fn render_page(title: &'static str, message: &'static str) -> Html<String> {
    Html(
        PAGE_TEMPLATE
            .replace("{title}", title)
            .replace("{message}", message),
    )
}
