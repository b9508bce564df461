-- The newest version of every synced record.
CREATE TABLE records (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    entity text NOT NULL,
    revision uuid NOT NULL,
    ancestor_revisions uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    data jsonb NOT NULL,
    -- The approximate size as JSON (39 bytes per ancestor, 250 for the other envelope fields).
    -- It bounds a pull page without reading `data` of the rows beyond the page.
    byte_count integer NOT NULL GENERATED ALWAYS AS (
        octet_length(data::text) + 39 * cardinality(ancestor_revisions) + 250
    ) STORED,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, sequence)
);

-- One row per transaction that wrote records. A restore from a backup loses the latest rows,
-- which invalidates the cursors that hold their tokens.
CREATE TABLE write_log (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    last_sequence bigint NOT NULL,
    token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    PRIMARY KEY (account_id, last_sequence)
);
