-- Payment links of deleted accounts that the provider has not deactivated yet.
CREATE TABLE orphaned_links (
    provider_ref text PRIMARY KEY,
    merchant_ref text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    -- Ends the retries for a merchant account that was closed or disconnected.
    expires_at timestamptz NOT NULL DEFAULT now() + interval '90 days'
);
