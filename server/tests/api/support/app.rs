use std::path::PathBuf;

use jackstand_server::config::{Config, ConfigError};
use jackstand_server::server::run_server;
use jackstand_server::state::AppState;
use serde_json::json;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio::task::JoinHandle;

use super::{ApiClient, ApiResponse, Device};

pub const EMAIL: &str = "owner@example.com";
pub const PASSWORD: &str = "correct horse battery";
pub const JWT_SECRET: &str = "a test secret of at least 32 bytes";

/// Builds a valid configuration, with `overrides` replacing or adding environment variables.
pub fn build_config(overrides: &[(&str, &str)]) -> Result<Config, ConfigError> {
    let defaults = [
        ("DATABASE_URL", "postgres://localhost/unused"),
        ("JWT_SECRET", JWT_SECRET),
    ];
    let variables = defaults.iter().chain(overrides);
    Config::from_variables(variables.map(|(name, value)| (name.to_string(), value.to_string())))
}

/// A server on a loopback port that runs until the test ends.
pub struct TestApp {
    /// Sends no session token.
    pub client: ApiClient,
    pub state: AppState,
    pub server_task: JoinHandle<anyhow::Result<()>>,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_variables(pool, &[]).await
    }

    pub async fn start_with_variables(pool: PgPool, variables: &[(&str, &str)]) -> Self {
        let media_directory = TempDir::new().unwrap();
        let config = Config {
            media_directory: media_directory.path().into(),
            ..build_config(variables).unwrap()
        };
        let state = AppState::new(config, pool).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let client = ApiClient::new(listener.local_addr().unwrap());
        let server = run_server(listener, state.clone());
        let server_task = tokio::spawn(async move {
            // The task owns the directory, because it can outlive this struct.
            let _media_directory = media_directory;
            server.await
        });
        Self {
            client,
            state,
            server_task,
        }
    }

    pub async fn post_register(&self, email: &str, password: &str) -> ApiResponse {
        let body = json!({ "email": email, "password": password });
        self.client.post("/auth/register", body).await
    }

    pub async fn post_login(&self, email: &str, password: &str) -> ApiResponse {
        let body = json!({ "email": email, "password": password });
        self.client.post("/auth/login", body).await
    }

    /// Creates an account and returns its first device.
    pub async fn register_device(&self, email: &str) -> Device {
        Device::new(&self.client, self.post_register(email, PASSWORD).await)
    }

    /// Returns another device of an existing account.
    pub async fn log_in_device(&self, email: &str) -> Device {
        Device::new(&self.client, self.post_login(email, PASSWORD).await)
    }

    /// The directory that holds the media files of `device`'s account.
    pub fn get_account_directory(&self, device: &Device) -> PathBuf {
        let account_id = device.tokens.account_id.to_string();
        self.state.config.media_directory.join(account_id)
    }
}

/// Starts a server and returns the device of a new account.
pub async fn start_device(pool: PgPool) -> Device {
    TestApp::start(pool).await.register_device(EMAIL).await
}
