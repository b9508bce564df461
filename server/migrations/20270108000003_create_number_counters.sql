CREATE TYPE number_kind AS ENUM ('invoice', 'quote');

CREATE TABLE number_counters (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind number_kind NOT NULL,
    next_number bigint NOT NULL DEFAULT 1,
    last_reserved_number bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (account_id, kind),
    CHECK (next_number > last_reserved_number)
);
