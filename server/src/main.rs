use std::io::{IsTerminal, stdout};
use std::process::ExitCode;

use anyhow::{Context, bail};
use jackstand_server::config::Config;
use jackstand_server::database::open_database;
use jackstand_server::router::{build_router, render_openapi};
use jackstand_server::state::AppState;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "info,sqlx=warn";

#[tokio::main]
async fn main() -> ExitCode {
    let arguments: Vec<String> = std::env::args().skip(1).collect();
    match run_command(&arguments).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("jackstand-server: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(arguments: &[String]) -> anyhow::Result<()> {
    match arguments {
        [] => serve_api().await,
        [command, path] if command == "write-openapi" => {
            std::fs::write(path, render_openapi()?).with_context(|| format!("cannot write {path}"))
        }
        _ => bail!("usage: jackstand-server [write-openapi <path>]"),
    }
}

async fn serve_api() -> anyhow::Result<()> {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_ansi(stdout().is_terminal())
        .init();

    let config = Config::from_variables(std::env::vars())?;
    let pool = open_database(&config.database_url).await?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot bind BIND_ADDRESS {}", config.bind_address))?;
    let router = build_router(AppState::new(config, pool));
    let shutdown_signal = create_shutdown_signal()?;

    tracing::info!("listening on http://{}", listener.local_addr()?);
    axum::serve(listener, router)
        .with_graceful_shutdown(shutdown_signal)
        .await?;
    Ok(())
}

/// Returns a future that completes on SIGINT or SIGTERM.
fn create_shutdown_signal() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}
