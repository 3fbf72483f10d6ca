-- +goose Up
CREATE TABLE blocks (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> user_id),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, user_id);

-- user_id is the reporter, and author_id the rider who is responsible for the target.
CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    author_id   uuid REFERENCES users ON DELETE SET NULL,
    target_type text NOT NULL CHECK (target_type IN ('clip', 'message', 'user')),
    target_id   uuid NOT NULL,
    reason      text NOT NULL,
    status      text NOT NULL CHECK (status IN ('open', 'hidden', 'dismissed')),
    created_at  timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_open ON reports (target_type, target_id, user_id) WHERE status = 'open';
CREATE INDEX reports_by_status ON reports (status, id);
CREATE INDEX reports_by_reporter ON reports (user_id);
CREATE INDEX reports_by_author ON reports (author_id);

-- +goose Down
DROP TABLE reports, blocks;
