//! The PostgreSQL connection pool.

use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgConnection, PgPool, Postgres};

const MAX_CONNECTION_COUNT: u32 = 10;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
const MISSING_DATABASE_SQLSTATE: &str = "3D000";

/// Connects to `database_url`, creates the database if it is missing and applies the migrations.
pub async fn open_database(database_url: &str) -> anyhow::Result<PgPool> {
    create_missing_database(database_url)
        .await
        .map_err(|error| anyhow!("cannot open the PostgreSQL database at DATABASE_URL: {error}"))?;
    apply_migrations(database_url)
        .await
        .context("cannot apply the migrations")?;
    let pool = PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| Box::pin(set_timeouts(connection)))
        .connect(database_url)
        .await?;
    Ok(pool)
}

/// Uses a connection without the pool's timeouts, because a migration may rewrite a large table.
async fn apply_migrations(database_url: &str) -> anyhow::Result<()> {
    let mut connection = PgConnection::connect(database_url).await?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

/// Bounds how long a slow statement or a stalled instance can hold an account's row lock.
async fn set_timeouts(connection: &mut PgConnection) -> sqlx::Result<()> {
    connection
        .execute("SET statement_timeout = '60s'; SET idle_in_transaction_session_timeout = '60s'")
        .await?;
    Ok(())
}

/// Uses a single connection, which reports an unreachable server at once; a pool would retry
/// until `ACQUIRE_TIMEOUT` and hide the cause.
async fn create_missing_database(database_url: &str) -> sqlx::Result<()> {
    match PgConnection::connect(database_url).await {
        Ok(connection) => connection.close().await,
        Err(sqlx::Error::Database(error))
            if error.code().as_deref() == Some(MISSING_DATABASE_SQLSTATE) =>
        {
            Postgres::create_database(database_url).await
        }
        Err(error) => Err(error),
    }
}
