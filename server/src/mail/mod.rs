//! Outgoing mail: a queue in PostgreSQL, and a worker on each instance that sends it by SMTP.

mod queue;
mod worker;

pub use queue::{Mail, enqueue_mail};
pub use worker::{MailConfig, Mailer};
