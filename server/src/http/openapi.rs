//! The parts of the OpenAPI document that belong to no route.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityRequirement, SecurityScheme};
use utoipa::openapi::{ComponentsBuilder, Info, OpenApi, OpenApiBuilder};

const SECURITY_SCHEME_NAME: &str = "sessionToken";

/// Declares the session token for every route. A public route opts out with `security(())`.
pub fn build_base_document() -> OpenApi {
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = ComponentsBuilder::new().security_scheme(SECURITY_SCHEME_NAME, bearer_scheme);
    let requirement = SecurityRequirement::new(SECURITY_SCHEME_NAME, Vec::<String>::new());
    OpenApiBuilder::new()
        .info(Info::new("Jackstand API", env!("CARGO_PKG_VERSION")))
        .components(Some(components.build()))
        .security(Some([requirement]))
        .build()
}
