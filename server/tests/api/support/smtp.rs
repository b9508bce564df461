use std::time::Duration;

use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::time::timeout;

use super::TestApp;

const ACCEPT_TIMEOUT: Duration = Duration::from_secs(30);

/// An SMTP server that serves one connection when the test asks for it.
pub struct SmtpStub(TcpListener);

impl SmtpStub {
    pub async fn bind() -> Self {
        Self(TcpListener::bind("127.0.0.1:0").await.unwrap())
    }

    pub async fn start_app(&self, pool: PgPool) -> TestApp {
        let smtp_url = format!("smtp://{}", self.0.local_addr().unwrap());
        let variables = [
            ("SMTP_URL", smtp_url.as_str()),
            ("MAIL_FROM", "app@example.com"),
        ];
        TestApp::start_with_variables(pool, &variables).await
    }

    pub async fn accept_connection(&self) -> TcpStream {
        timeout(ACCEPT_TIMEOUT, self.0.accept())
            .await
            .unwrap()
            .unwrap()
            .0
    }

    pub async fn receive_reset_code(&self) -> String {
        let (reader, mut writer) = self.accept_connection().await.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await.unwrap();
        while lines.next_line().await.unwrap().unwrap() != "DATA" {
            writer.write_all(b"250 ok\r\n").await.unwrap();
        }
        writer.write_all(b"354 continue\r\n").await.unwrap();
        let mut code = None;
        while let Some(line) = lines.next_line().await.unwrap().filter(|line| line != ".") {
            if line.parse::<u32>().is_ok() {
                code = Some(line);
            }
        }
        writer.write_all(b"250 queued\r\n").await.unwrap();
        code.expect("expected a line that holds the code")
    }
}
