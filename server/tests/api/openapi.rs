use jackstand_server::router::render_openapi;
use serde_json::Value;
use sqlx::PgPool;

use crate::support::{TestApp, send_request};

#[test]
fn committed_document_matches_the_routes() {
    let is_current = render_openapi().unwrap() == include_str!("../../openapi.json");

    assert!(
        is_current,
        "server/openapi.json is stale; run `npm run generate:api`"
    );
}

#[sqlx::test]
async fn every_route_not_declared_public_requires_a_session(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let document: Value = serde_json::from_str(&render_openapi().unwrap()).unwrap();

    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            let is_public = operation.get("security").is_some();
            if !is_public {
                let request = app
                    .client
                    .build_request(method.to_uppercase().parse().unwrap(), path);
                assert_eq!(send_request(request).await.status, 401, "{method} {path}");
            }
        }
    }
}
