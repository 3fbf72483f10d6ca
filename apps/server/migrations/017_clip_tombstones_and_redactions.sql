-- +goose Up
-- The ids of deleted clips that had been public. A phone that still queues one cannot post it again.
CREATE TABLE clip_tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE INDEX messages_redacted ON messages (crew_id) WHERE is_hidden OR user_id IS NULL;

-- +goose Down
DROP INDEX messages_redacted;
DROP TABLE clip_tombstones;
