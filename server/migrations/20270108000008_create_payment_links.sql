-- The owner's account with the payment provider.
CREATE TABLE merchants (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    provider_ref text NOT NULL UNIQUE
);

CREATE TYPE payment_link_status AS ENUM ('active', 'processing', 'paid', 'deactivated');

-- Devices can push any record, so the server trusts this table and not the `paymentLink` records.
CREATE TABLE payment_links (
    provider_ref text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    merchant_ref text NOT NULL,
    invoice_id uuid NOT NULL,
    invoice_number text NOT NULL,
    -- The quotes whose deposits count on the invoice.
    quote_ids uuid[] NOT NULL,
    url text NOT NULL,
    amount_cents bigint NOT NULL,
    status payment_link_status NOT NULL DEFAULT 'active',
    status_changed_at timestamptz NOT NULL DEFAULT now(),
    -- True from a deactivation until the provider has confirmed it.
    is_deactivation_pending boolean NOT NULL DEFAULT false,
    -- Reconciliation attempts since the last success.
    attempt_count integer NOT NULL DEFAULT 0,
    -- Null once the link is no longer reconciled.
    next_attempt_at timestamptz
);

CREATE INDEX payment_links_invoice_index ON payment_links (account_id, invoice_id);

CREATE UNIQUE INDEX payment_links_active_index ON payment_links (account_id, invoice_id)
WHERE status = 'active';

CREATE INDEX payment_links_next_attempt_at_index ON payment_links (next_attempt_at)
WHERE next_attempt_at IS NOT NULL;

-- Finds the account's time zone without scanning its records.
CREATE INDEX records_business_settings_index ON records (account_id)
WHERE entity = 'businessSettings';
