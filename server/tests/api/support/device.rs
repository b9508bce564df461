use reqwest::Method;
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, ApiResponse, send_request};

pub const JPEG_BYTES: &[u8] = b"\xFF\xD8\xFF\xE0 image data";

/// A signed-in phone.
pub struct Device {
    /// Sends the device's session token.
    pub client: ApiClient,
    pub tokens: Tokens,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Tokens {
    pub account_id: Uuid,
    pub session_token: String,
    pub refresh_token: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Page {
    pub records: Vec<Value>,
    pub cursor: String,
    pub has_more: bool,
}

impl Device {
    pub fn new(client: &ApiClient, token_response: ApiResponse) -> Self {
        let tokens: Tokens = serde_json::from_value(token_response.expect_success()).unwrap();
        Self {
            client: client.with_session_token(&tokens.session_token),
            tokens,
        }
    }

    pub async fn post_refresh(&self) -> ApiResponse {
        let body = json!({ "refreshToken": self.tokens.refresh_token });
        self.client.post("/auth/refresh", body).await
    }

    /// Returns the device with the successors of its tokens.
    pub async fn refresh_tokens(&self) -> Self {
        Self::new(&self.client, self.post_refresh().await)
    }

    pub async fn post_push<'a>(&self, records: impl IntoIterator<Item = &'a Value>) -> ApiResponse {
        let body = json!({ "records": Vec::from_iter(records) });
        self.client.post("/sync/push", body).await
    }

    /// Asserts that the server accepts every record.
    pub async fn push_records<'a>(&self, records: impl IntoIterator<Item = &'a Value>) {
        let body = self.post_push(records).await.expect_success();
        assert_eq!(body, json!({ "rejectedRecords": [] }));
    }

    pub async fn post_media(&self, content: &[u8]) -> ApiResponse {
        let part_header = b"--boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";
        let request = self
            .client
            .build_request(Method::POST, "/media")
            .header("content-type", "multipart/form-data; boundary=boundary")
            .body([part_header, content, b"\r\n--boundary--\r\n"].concat());
        send_request(request).await
    }

    /// Returns the remote id.
    pub async fn upload_image(&self) -> String {
        let body = self.post_media(JPEG_BYTES).await.expect_success();
        body["remoteId"].as_str().unwrap().to_owned()
    }

    pub async fn pull_page(&self, query: &str) -> Page {
        let response = self.client.get(&format!("/sync/pull?{query}")).await;
        serde_json::from_value(response.expect_success()).unwrap()
    }

    pub async fn pull_first_page(&self) -> Page {
        self.pull_page("").await
    }

    pub async fn pull_next_page(&self, previous_page: &Page) -> Page {
        self.pull_page(&format!("since={}", previous_page.cursor))
            .await
    }

    /// Pulls every page, as a new device does.
    pub async fn pull_records(&self) -> Vec<Value> {
        let mut page = self.pull_first_page().await;
        let mut records = std::mem::take(&mut page.records);
        while page.has_more {
            page = self.pull_next_page(&page).await;
            records.append(&mut page.records);
        }
        records
    }
}
