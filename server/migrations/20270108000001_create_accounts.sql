CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lowercased by the server.
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per signed-in device. Deleting the row revokes the session.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    device_name text,
    -- The generation of the refresh token that was presented last.
    used_generation bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    refreshed_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sessions_account_id_index ON sessions (account_id);

-- A token's successor has the next generation. Superseded tokens are kept to detect their reuse.
CREATE TABLE refresh_tokens (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    generation bigint NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    PRIMARY KEY (session_id, generation)
);
