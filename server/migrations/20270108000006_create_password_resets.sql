-- An account's newest reset code.
CREATE TABLE password_resets (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Unsent mail. A row is deleted once the SMTP server accepts it.
CREATE TABLE mail_queue (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE INDEX mail_queue_next_attempt_at_index ON mail_queue (next_attempt_at);

-- One fixed window per limit and subject. The key is a hash, so it holds no address.
CREATE TABLE rate_limits (
    key bytea PRIMARY KEY,
    attempt_count bigint NOT NULL,
    expires_at timestamptz NOT NULL
);
