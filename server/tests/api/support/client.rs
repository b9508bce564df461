use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;

#[derive(Clone)]
pub struct ApiClient {
    http_client: reqwest::Client,
    pub address: SocketAddr,
    session_token: Option<String>,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        // Loopback HTTP needs no root certificates, and loading them is slow in a debug build.
        let http_client = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            http_client,
            address,
            session_token: None,
        }
    }

    pub fn with_session_token(&self, session_token: &str) -> Self {
        Self {
            session_token: Some(session_token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.address);
        let request = self.http_client.request(method, url);
        match &self.session_token {
            Some(session_token) => request.bearer_auth(session_token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    /// `body` is a JSON value, or text for JSON that `Value` cannot represent.
    pub async fn post(&self, path: &str, body: impl ToString) -> ApiResponse {
        let request = self
            .build_request(Method::POST, path)
            .header("content-type", "application/json");
        send_request(request.body(body.to_string())).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }
}

pub struct ApiResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    /// Null if the body is not JSON.
    pub body: Value,
}

impl ApiResponse {
    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            self.status.is_success(),
            "expected a 2xx status, got {}: {}",
            self.status,
            self.body
        );
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status, expected_status, "body: {}", self.body);
        assert_eq!(self.body["code"], expected_code);
        assert!(self.body["message"].is_string(), "body: {}", self.body);
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    ApiResponse {
        status: response.status(),
        headers: response.headers().clone(),
        body: response.json().await.unwrap_or_default(),
    }
}
