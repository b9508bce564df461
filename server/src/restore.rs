//! Makes a database that was restored from a backup safe to serve.

use std::num::NonZeroU32;

use sqlx::PgPool;

/// Raises every counter by `counter_increment`, past the numbers that devices reserved after the
/// backup. Also deletes the sessions, reset codes and queued mail, because the backup may hold
/// ones that have since been revoked, used or sent. Returns the number of raised counters.
pub async fn finish_restore(pool: &PgPool, counter_increment: NonZeroU32) -> sqlx::Result<u64> {
    let mut transaction = pool.begin().await?;
    let counter_count = sqlx::query!(
        "UPDATE number_counters
         SET next_number = next_number + $1, last_reserved_number = next_number + $1 - 1",
        i64::from(counter_increment.get()),
    )
    .execute(&mut *transaction)
    .await?
    .rows_affected();
    sqlx::query!("TRUNCATE sessions, refresh_tokens, password_resets, mail_queue")
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(counter_count)
}
