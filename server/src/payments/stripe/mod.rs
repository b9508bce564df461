//! Stripe Connect and Payment Links. Charges are made directly on the owner's Stripe account.

mod accounts;
mod client;
mod events;
mod links;
mod signature;

pub use client::{StripeClient, StripeConfig};

pub const PROVIDER_NAME: &str = "Stripe";
