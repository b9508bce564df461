//! The PostgreSQL connection pool.

use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgConnection, PgPool, Postgres};

const MAX_CONNECTION_COUNT: u32 = 10;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
const MISSING_DATABASE_SQLSTATE: &str = "3D000";

/// Connects to `database_url`, creates the database if it is missing and applies the migrations.
pub async fn open_database(database_url: &str) -> anyhow::Result<PgPool> {
    create_missing_database(database_url)
        .await
        .map_err(|error| anyhow!("cannot open the PostgreSQL database at DATABASE_URL: {error}"))?;
    let pool = PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect(database_url)
        .await?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot apply the migrations")?;
    Ok(pool)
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
