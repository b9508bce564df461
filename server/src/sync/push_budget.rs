//! Bounds the total size of the push bodies that an instance holds in memory.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, PoisonError};

use tokio::sync::{OwnedSemaphorePermit, Semaphore, SemaphorePermit};
use uuid::Uuid;

use super::push::MAX_BODY_BYTES;
use crate::router::DEFAULT_MAX_BODY_BYTES;

const ACCOUNT_BUDGET_BYTES: usize = MAX_BODY_BYTES;
/// A slow upload holds its bytes until it ends, so one account gets only a share of the total.
const TOTAL_BUDGET_BYTES: usize = 4 * ACCOUNT_BUDGET_BYTES;

/// A permit is one byte.
pub struct PushBudget {
    total_permits: Semaphore,
    permits_by_account: Mutex<HashMap<Uuid, Arc<Semaphore>>>,
}

/// Returns its bytes to the budget when dropped.
pub struct Reservation<'a> {
    _account_permit: OwnedSemaphorePermit,
    _total_permit: SemaphorePermit<'a>,
}

impl Default for PushBudget {
    fn default() -> Self {
        Self {
            total_permits: Semaphore::new(TOTAL_BUDGET_BYTES),
            permits_by_account: Mutex::default(),
        }
    }
}

impl PushBudget {
    /// Waits until `byte_count`, at most `MAX_BODY_BYTES`, is available. A body that every other
    /// route would accept needs no reservation, so it never waits.
    pub async fn reserve_bytes(
        &self,
        account_id: Uuid,
        byte_count: usize,
    ) -> anyhow::Result<Option<Reservation<'_>>> {
        if byte_count <= DEFAULT_MAX_BODY_BYTES {
            return Ok(None);
        }
        let permit_count = u32::try_from(byte_count)?;
        // In this order, pushes beyond an account's share never queue ahead of other accounts.
        let account_permits = self.get_account_permits(account_id);
        Ok(Some(Reservation {
            _account_permit: account_permits.acquire_many_owned(permit_count).await?,
            _total_permit: self.total_permits.acquire_many(permit_count).await?,
        }))
    }

    /// Also removes the semaphores that no push holds or waits for.
    fn get_account_permits(&self, account_id: Uuid) -> Arc<Semaphore> {
        let mut permits_by_account = self
            .permits_by_account
            .lock()
            .unwrap_or_else(PoisonError::into_inner);
        permits_by_account.retain(|_, permits| Arc::strong_count(permits) > 1);
        permits_by_account
            .entry(account_id)
            .or_insert_with(|| Arc::new(Semaphore::new(ACCOUNT_BUDGET_BYTES)))
            .clone()
    }
}
