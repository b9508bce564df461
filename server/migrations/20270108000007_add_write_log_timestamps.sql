ALTER TABLE write_log ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
