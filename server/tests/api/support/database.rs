use sqlx::{AssertSqlSafe, PgPool};

pub async fn execute_sql(pool: &PgPool, statements: &'static str) {
    sqlx::raw_sql(statements).execute(pool).await.unwrap();
}

pub async fn count_rows(pool: &PgPool, table_name: &'static str) -> i64 {
    let statement = AssertSqlSafe(format!("SELECT count(*) FROM {table_name}"));
    sqlx::query_scalar(statement).fetch_one(pool).await.unwrap()
}
