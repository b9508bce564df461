//! Argon2id password hashing, off the async threads and with bounded memory.

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, ParamsBuilder};
use tokio::sync::Semaphore;

/// 46 MiB with one iteration is one of OWASP's equivalent settings. The allocator returns a block
/// of this size to the operating system, while it retains blocks of argon2's default 19 MiB.
const MEMORY_COST_KIB: u32 = 46 * 1024;
const ITERATION_COUNT: u32 = 1;

/// Bounds the memory of a burst of logins to one hash.
static HASH_PERMITS: Semaphore = Semaphore::const_new(1);

/// Returns a salted hash in PHC string format.
pub async fn hash_password(password: String) -> anyhow::Result<String> {
    run_hash_task(move || {
        let parameters = ParamsBuilder::new()
            .m_cost(MEMORY_COST_KIB)
            .t_cost(ITERATION_COUNT)
            .build()?;
        let password_hash = Argon2::from(parameters).hash_password(password.as_bytes())?;
        Ok(password_hash.to_string())
    })
    .await
}

pub async fn verify_password(password: String, password_hash: String) -> anyhow::Result<bool> {
    run_hash_task(move || {
        let password_hash = PasswordHash::new(&password_hash)?;
        Ok(Argon2::default()
            .verify_password(password.as_bytes(), &password_hash)
            .is_ok())
    })
    .await
}

async fn run_hash_task<T: Send + 'static>(
    task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
) -> anyhow::Result<T> {
    let permit = HASH_PERMITS.acquire().await?;
    tokio::task::spawn_blocking(move || {
        // The thread owns the permit, because it keeps running when the request is cancelled.
        let _permit = permit;
        task()
    })
    .await?
}
