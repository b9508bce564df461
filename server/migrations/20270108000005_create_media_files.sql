-- The content of a row is the file <MEDIA_DIRECTORY>/<account_id>/<id>.
CREATE TABLE media_files (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    content_type text NOT NULL,
    byte_count bigint NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, id)
);

-- Deleted accounts whose media directory has not been removed yet.
CREATE TABLE media_deletion_queue (
    account_id uuid PRIMARY KEY
);
