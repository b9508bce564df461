use std::process::ExitCode;

use anyhow::{Context, bail};
use jackstand_server::config::Config;
use jackstand_server::database::open_database;
use jackstand_server::logging::initialize_logging;
use jackstand_server::restore::finish_restore;
use jackstand_server::router::render_openapi;
use jackstand_server::server::run_server;
use jackstand_server::state::AppState;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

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
        [command, increment] if command == "finish-restore" => run_finish_restore(increment).await,
        _ => bail!("usage: jackstand-server [write-openapi <path> | finish-restore <increment>]"),
    }
}

async fn run_finish_restore(increment: &str) -> anyhow::Result<()> {
    let counter_increment = increment
        .parse()
        .with_context(|| format!("increment must be a positive integer, got {increment:?}"))?;
    let config = Config::from_variables(std::env::vars())?;
    let pool = open_database(&config.database_url).await?;
    let counter_count = finish_restore(&pool, counter_increment).await?;
    println!("raised {counter_count} counters by {counter_increment} and revoked all sessions");
    Ok(())
}

async fn serve_api() -> anyhow::Result<()> {
    let config = Config::from_variables(std::env::vars())?;
    initialize_logging(config.log_format);
    let pool = open_database(&config.database_url).await?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot bind BIND_ADDRESS {}", config.bind_address))?;
    let state = AppState::new(config, pool)?;
    cancel_on_signal(state.shutdown_token.clone())?;

    tracing::info!("listening on http://{}", listener.local_addr()?);
    run_server(listener, state).await
}

/// Cancels `shutdown_token` on SIGINT or SIGTERM.
fn cancel_on_signal(shutdown_token: CancellationToken) -> std::io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        shutdown_token.cancel();
    });
    Ok(())
}
